{% extends "pages/layout.html" %}

{% block title %}{{ translate("account_deletion." ~ result ~ "_title") }}{% endblock %}

{% block icon %}
<svg class="icon success" viewBox="0 0 24 24" aria-hidden="true">
  <path d="M4.5 12.5l5 5 10-11"/>
</svg>
{% endblock %}

{% block content %}
<p class="lead">{{ translate("account_deletion." ~ result ~ "_text") }}</p>
{% endblock %}
