{% extends "card.html" %}

{% block title %}{{ messages.not_found_title }}{% endblock %}

{% block card %}
<h1>{{ messages.not_found_title }}</h1>
<p class="muted">{{ messages.not_found_body }}</p>
{%- endblock %}
