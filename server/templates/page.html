<!doctype html>
{%- let language_code = messages.language.as_str() %}
<html lang="{{ language_code }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Vikha</title>
    {#- An empty icon stops browsers from requesting /favicon.ico. #}
    <link rel="icon" href="data:,">
    {%- block head %}{% endblock %}
    <style>{{ crate::pages::response::STYLESHEET|safe }}</style>
  </head>
  <body>
    <main>
      {%- block main %}{% endblock %}
    </main>
    <footer>
      <a href="/privacy?lang={{ language_code }}">{{ messages.privacy }}</a>
      <a href="/terms?lang={{ language_code }}">{{ messages.terms }}</a>
      {%- block language_switch %}
      {%- if language_code == "en" %}
      <a href="?lang=uk" lang="uk" hreflang="uk">Українська</a>
      {%- else %}
      <a href="?lang=en" lang="en" hreflang="en">English</a>
      {%- endif %}
      {%- endblock %}
    </footer>
  </body>
</html>
