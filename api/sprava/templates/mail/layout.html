<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 32px 16px; background: #f9f8f6; color: #18150f; font: 16px/24px -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 32px; background: #ffffff; border: 1px solid #e6e2dc; border-radius: 18px">
      <p style="margin: 0 0 24px; font-size: 22px; font-weight: 700">Sprava</p>
      {% block content %}{% endblock %}
      <p style="margin: 24px 0 0; color: #6f6554; font-size: 13px; line-height: 18px">
        {% block footnote %}{% endblock %}
      </p>
    </div>
  </body>
</html>
