{% extends "page.html" %}

{% block head %}
    <meta name="robots" content="noindex">
    {%- block open_graph %}{% endblock %}
{%- endblock %}

{% block main %}
<article class="card">
  {% include "landscape.svg" %}
  <div class="card-body">
    {%- block card %}{% endblock %}
    <p class="brand"><span class="wordmark">Vikha</span> {{ messages.tagline }}</p>
  </div>
</article>
{%- block footnote %}{% endblock %}
{%- endblock %}
