{% extends "pages/layout.html" %}

{% block title %}{{ translate("digest.open_title") }}{% endblock %}

{% block icon %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  <rect x="5.5" y="2" width="13" height="20" rx="3"/>
  <path d="M11 18h2"/>
</svg>
{% endblock %}

{% block content %}
<p class="lead">{{ translate("digest.open_text") }}</p>
<a class="button" href="{{ deep_link }}">{{ translate("digest.open_button") }}</a>
{% endblock %}
