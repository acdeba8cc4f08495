<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }}</title>
    <style>
      :root { color-scheme: light dark; --page: #f3f5f9; --text: #0b1020; --secondary: #556070; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #050816; --text: #f9fafb; --secondary: #9ca3af; }
      }
      body {
        display: grid; place-items: center; min-height: 100svh; margin: 0;
        background: radial-gradient(circle at 50% 0, {{ color }}40, transparent 60%) var(--page);
        color: var(--text); font: 16px/1.45 system-ui, sans-serif; text-align: center;
      }
      main { box-sizing: border-box; width: 100%; max-width: 400px; padding: 24px; }
      h1 { margin: 20px 0 8px; font-size: 28px; line-height: 1.2; overflow-wrap: anywhere; }
      p { margin: 0; color: var(--secondary); }
      a, .logo { background: {{ color }}; color: {{ text_color }}; font-weight: 700; }
      a { display: block; margin: 28px 0 20px; padding: 15px; border-radius: 14px; text-decoration: none; }
      .logo { display: inline-block; width: 88px; height: 88px; border-radius: 24px; font-size: 34px; line-height: 88px; }
      img.logo { background: #fff; object-fit: contain; }
    </style>
  </head>
  <body>
    <main>
      {% if logo_path %}
      <img class="logo" src="{{ logo_path }}" alt="" />
      {% else %}
      <span class="logo" aria-hidden="true">{{ initials }}</span>
      {% endif %}
      <h1>{{ title }}</h1>
      <p>{{ message }}</p>
      {% if app_url %}
      <a href="{{ app_url }}">{{ button_label }}</a>
      <p>{{ hint }}</p>
      {% endif %}
    </main>
  </body>
</html>
