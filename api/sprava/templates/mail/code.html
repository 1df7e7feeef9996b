{% extends "mail/layout.html" %}

{% block content %}
<p style="margin: 0 0 16px">{{ instruction }}</p>
<p style="margin: 0; padding: 16px; background: #fcefd6; border-radius: 14px; font-size: 32px; line-height: 40px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
{% endblock %}

{% block footnote %}{{ footnote }}{% endblock %}
