<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f9f8f6; color: #18150f; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="display: none">{% block preview %}{% endblock %}</div>
    <div style="max-width: 440px; margin: 0 auto; padding: 28px 24px; background: #ffffff; border: 1px solid #e6e2dc; border-radius: 18px; word-break: break-word">
      <p style="margin: 0 0 24px; font-size: 22px; font-weight: 700; letter-spacing: -0.02em">Sprava</p>
      {% block content %}{% endblock %}
      <p style="margin: 24px 0 0; color: #6f6554; font-size: 13px; line-height: 18px">
        {% block footnote %}{% endblock %}
      </p>
    </div>
  </body>
</html>
