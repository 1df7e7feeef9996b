{% extends "pages/layout.html" %}
{% from "pages/account_deletion/field.html" import render_field %}

{% block title %}{{ translate("account_deletion.code_title") }}{% endblock %}

{% block icon %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  <rect x="2.5" y="4.5" width="19" height="15" rx="3"/>
  <path d="M3 8l9 6 9-6"/>
</svg>
{% endblock %}

{% block content %}
<p class="lead">{{ translate("account_deletion.code_instruction") }} <strong>{{ email }}</strong></p>
<form method="post" action="{{ url_for('.confirm_deletion', language=language) }}">
  <input type="hidden" name="email" value="{{ email }}">
  {{ render_field(
    "code", translate("account_deletion.code_label"), error,
    class="code-input", inputmode="numeric", autocomplete="one-time-code"
  ) }}
  <button class="button danger">{{ translate("account_deletion.confirm") }}</button>
  <button
    class="button secondary"
    formaction="{{ url_for('.send_deletion_code', language=language) }}"
    formnovalidate
  >{{ translate("account_deletion.resend_code") }}</button>
</form>
{% endblock %}
