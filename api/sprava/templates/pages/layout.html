<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Sprava</title>
    <style>{% include "pages/styles.css" %}</style>
  </head>
  <body>
    <header>
      <svg width="36" height="36" viewBox="0 0 64 64" fill="#18150f" aria-hidden="true">
        <rect width="64" height="64" rx="18" fill="#f7a21b"/>
        <path d="M33 11a13 13 0 0 0 0 26zM31 53a13 13 0 0 0 0-26z"/>
        <circle cx="41.5" cy="17" r="5"/>
        <circle cx="22.5" cy="47" r="5"/>
      </svg>
      <span class="brand">Sprava</span>
      {% for other_language, url in translation_urls.items() %}
      <a class="chip" href="{{ url }}" lang="{{ other_language }}">{{ translate("pages.language_" ~ other_language) }}</a>
      {% endfor %}
    </header>
    <main>
      {% block icon %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/legal/terms?language={{ language }}">{{ translate("pages.terms") }}</a>
      <a href="/legal/privacy?language={{ language }}">{{ translate("pages.privacy") }}</a>
      <a href="/legal/support?language={{ language }}">{{ translate("pages.support") }}</a>
      <a href="/account-deletion?language={{ language }}">{{ translate("pages.account_deletion") }}</a>
    </footer>
  </body>
</html>
