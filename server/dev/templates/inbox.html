{% extends "layout.html" %}
{% block title %}Development inbox{% endblock %}
{% block content %}
<h1>Development inbox</h1>
{% for email in emails %}
<article>
  <h2>{{ email.subject }}</h2>
  <p>To {{ email.to }}, at {{ email.sent_at.format("%T UTC") }}</p>
  <p><a href="{{ email.link }}">Open the sign-in link</a> or type the code <code>{{ email.code }}</code></p>
  <details>
    <summary>Show the message</summary>
    <iframe title="Message" sandbox loading="lazy" srcdoc="{{ email.html }}"></iframe>
  </details>
</article>
{% else %}
<p>No mail yet. Ask for a sign-in link in the app, then reload this page.</p>
{% endfor %}
{% endblock %}
