{% extends "mail/layout.html" %}

{% block content %}
<p style="margin: 0">{{ text }}</p>
{% endblock %}
