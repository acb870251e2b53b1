<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <link rel="icon" href="data:,">
  <title>{% block title %}{% endblock %}</title>
  <style>
    body { font: 16px/1.5 system-ui, sans-serif; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
    article { border-top: 1px solid GrayText; padding: 1rem 0; }
    h2 { font-size: 1.1rem; margin: 0; }
    code { font-size: 1.25rem; letter-spacing: 0.1em; user-select: all; }
    iframe { width: 100%; height: 36rem; border: 0; }
    input, button { font: inherit; min-height: 44px; padding: 0 1rem; box-sizing: border-box; }
    input { display: block; width: 100%; margin: 0.25rem 0 1rem; }
  </style>
</head>
<body>
  {% block content %}{% endblock %}
</body>
</html>
