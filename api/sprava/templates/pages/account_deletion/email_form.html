{% extends "pages/layout.html" %}
{% from "pages/account_deletion/field.html" import render_field %}

{% block title %}{{ translate("account_deletion.title") }}{% endblock %}

{% block icon %}
<svg class="icon danger" viewBox="0 0 24 24" aria-hidden="true">
  <path d="M3.5 6.5h17M9 6.5V3h6v3.5M5.5 6.5l1 14.5h11l1-14.5M10 11v5.5M14 11v5.5"/>
</svg>
{% endblock %}

{% block content %}
<p class="lead">{{ translate("account_deletion.introduction") }}</p>
<div class="card">
  <ul>
    <li>{{ translate("account_deletion.effect_erased") }}</li>
    <li>{{ translate("account_deletion.effect_ended") }}</li>
    <li>{{ translate("account_deletion.effect_kept") }}</li>
  </ul>
</div>
<form method="post" action="{{ url_for('.send_deletion_code', language=language) }}">
  {{ render_field(
    "email", translate("account_deletion.email_label"), error,
    type="email", value=email, autocomplete="email", placeholder="name@example.com"
  ) }}
  <button class="button">{{ translate("account_deletion.send_code") }}</button>
</form>
{% endblock %}
