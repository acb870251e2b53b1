{% extends "card.html" %}

{% macro page_title() -%}
  {% if let Some(name) = page.display_name %}{{ name }} · {% endif -%}
  {{ messages.places_visited.format_count(*page.visited_place_count) }}
{%- endmacro %}

{% block title %}{{ page_title() }}{% endblock %}

{% block open_graph %}
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Vikha">
    <meta property="og:url" content="{{ page.url }}">
    <meta property="og:title" content="{{ page_title() }}">
    <meta property="og:description" content="{{ messages.passport }}. {{ messages.tagline }}.">
{%- endblock %}

{% block card %}
<p class="owner">
  {%- if let Some(name) = page.display_name %}<bdi>{{ name }}</bdi>{% else %}{{ messages.passport }}{% endif -%}
</p>
<h1>{{ messages.places_visited.format_count(*page.visited_place_count) }}</h1>
{%- if page.visited_place_count == 0 %}
<p class="muted">{{ messages.no_visits }}</p>
{%- else if !started_collections.is_empty() %}
<p class="muted">{{ messages.across_journeys.format_count(started_collections.len()) }}</p>
<ul class="collections">
  {%- for collection in started_collections %}
  {%- let (title, title_language) = collection.title.get_translation(*messages.language) %}
  {%- let is_complete = collection.visited_count == collection.place_count %}
  <li{% if is_complete %} class="complete"{% endif %}>
    <span class="collection-title" lang="{{ title_language.as_str() }}">
      {{- title }}
      {%- if title_language != messages.language %} <small>{{ title_language.as_str()|upper }}</small>{% endif -%}
    </span>
    <span class="count">
      {%- if is_complete -%}
      <svg class="icon" viewBox="0 0 16 16" role="img" aria-label="{{ messages.journey_complete }}">
        <path d="m3 8.5 3.5 3.5L13 4.5"/>
      </svg>
      {%- endif -%}
      {{ collection.visited_count }}/{{ collection.place_count -}}
    </span>
    <progress value="{{ collection.visited_count }}" max="{{ collection.place_count }}" aria-hidden="true"></progress>
  </li>
  {%- endfor %}
</ul>
{%- endif %}
{%- endblock %}

{% block footnote %}
<p class="footnote">
  <svg class="icon" viewBox="0 0 16 16" aria-hidden="true"><path d="M3 7h10v7H3zM5 7V5a3 3 0 0 1 6 0v2"/></svg>
  {{- messages.share_privacy }}
</p>
{%- endblock %}
