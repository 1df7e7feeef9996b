{% extends "mail/layout.html" %}

{% block preview %}{{ items[0].title }} · {{ items[0].body }}{% endblock %}

{% block content %}
<h1 style="margin: 0 0 16px; font-size: 26px; line-height: 32px; letter-spacing: -0.02em">{{ translate("digest.heading") }}</h1>
<table role="presentation" width="100%" style="border-collapse: collapse">
  {% for item in items %}
  <tr style="border-top: 1px solid #e6e2dc">
    <td width="20" valign="top" style="padding: 21px 0 0">
      <div style="width: 8px; height: 8px; background: #f7a21b; border-radius: 4px"></div>
    </td>
    <td style="padding: 0">
      <a href="{{ build_open_url(item.link_path) }}" style="display: block; padding: 14px 0; color: #18150f; text-decoration: none">
        <span style="display: block; font-weight: 600; line-height: 22px">{{ item.title }}</span>
        <span style="display: block; color: #6f6554; font-size: 14px; line-height: 20px">{{ item.body }}</span>
      </a>
    </td>
    <td width="20" align="right" aria-hidden="true" style="padding: 0; color: #948b7c; font-size: 24px">›</td>
  </tr>
  {% endfor %}
</table>
{% if omitted_count %}
<p style="margin: 0; padding: 14px 0 4px; border-top: 1px solid #e6e2dc; color: #6f6554; font-size: 14px">{{ translate("digest.more", count=omitted_count) }}</p>
{% endif %}
<a href="{{ build_open_url(items[0].link_path) }}" style="display: block; margin: 12px 0 0; padding: 14px 24px; background: #f7a21b; border-radius: 999px; color: #18150f; font-weight: 600; text-align: center; text-decoration: none">{{ translate("digest.open_button") }}</a>
{% endblock %}

{% block footnote %}
{{ translate("digest.footnote") }}
<a href="{{ unsubscribe_url }}" style="color: #925000">{{ translate("digest.unsubscribe") }}</a>
{% endblock %}
