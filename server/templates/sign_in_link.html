{% extends "card.html" %}

{% block title %}{{ messages.sign_in_title }}{% endblock %}

{% block card %}
<h1>{{ messages.sign_in_title }}</h1>
<p class="muted">{{ messages.sign_in_prompt }}</p>
<a class="button" href="{{ app_url }}">{{ messages.open_app }}</a>
<p class="muted">{{ messages.code_hint }}</p>
{%- endblock %}

{# The switch would replace the query, which holds the token. #}
{% block language_switch %}{% endblock %}
