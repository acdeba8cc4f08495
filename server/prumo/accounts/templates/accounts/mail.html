<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 24px 12px; background: #f3f5f9">
    <div style="max-width: 440px; margin: auto; padding: 24px; border-radius: 14px; background: #fff; color: #0b1020; font: 16px/1.5 system-ui, sans-serif">
      <h1 style="margin: 0; font-size: 22px; line-height: 1.25">{{ subject }}</h1>
      <p>{{ body }}</p>
      {% if code %}
      <p style="padding: 14px; border-radius: 12px; background: #ebeef4; font: 700 22px monospace; letter-spacing: 2px; text-align: center">{{ code }}</p>
      {% endif %}
      {% if link %}
      <a href="{{ link.url }}" style="display: block; padding: 14px; border-radius: 14px; background: {{ link.color }}; color: {{ link.text_color }}; font-weight: 700; text-align: center; text-decoration: none">{{ link.label }}</a>
      {% endif %}
      {% if footer %}
      <p style="margin-bottom: 0; color: #556070; font-size: 13px">{{ footer }}</p>
      {% endif %}
    </div>
  </body>
</html>
