{% extends "pages/layout.html" %}

{% block title %}{{ translate("digest.invalid_link_title") }}{% endblock %}

{% block icon %}
<svg class="icon danger" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="9.5"/>
  <path d="M12 7.5v5M12 16.4v.1"/>
</svg>
{% endblock %}

{% block content %}
<p class="lead">{{ translate("digest.invalid_link_text") }}</p>
{% endblock %}
