{% extends "card.html" %}

{% block title %}{{ messages.expired_link_title }}{% endblock %}

{% block card %}
<h1>{{ messages.expired_link_title }}</h1>
<p class="muted">{{ messages.expired_link_body }}</p>
{%- endblock %}

{% block language_switch %}{% endblock %}
