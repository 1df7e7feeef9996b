{% extends "pages/layout.html" %}

{% block title %}{{ translate("digest.unsubscribe_title") }}{% endblock %}

{% block icon %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  <path d="M9 3.8A6 6 0 0 1 18 9v3.5M6 8v5l-2 4h13M10 21h4M3 3l18 18"/>
</svg>
{% endblock %}

{% block content %}
<p class="lead">{{ translate("digest.unsubscribe_text") }}</p>
<form method="post">
  <button class="button">{{ translate("digest.unsubscribe") }}</button>
</form>
{% endblock %}
