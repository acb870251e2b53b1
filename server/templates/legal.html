{% extends "page.html" %}

{% block title %}{{ title }}{% endblock %}

{% block main %}
<article class="document">
  <p class="wordmark">Vikha</p>
  <h1>{{ title }}</h1>
  {%- match (document, messages.language) %}
  {%- when (LegalDocument::Privacy, Language::En) %}{% include "legal/privacy.en.html" %}
  {%- when (LegalDocument::Privacy, Language::Uk) %}{% include "legal/privacy.uk.html" %}
  {%- when (LegalDocument::Terms, Language::En) %}{% include "legal/terms.en.html" %}
  {%- when (LegalDocument::Terms, Language::Uk) %}{% include "legal/terms.uk.html" %}
  {%- when (LegalDocument::AccountDeletion, Language::En) %}{% include "legal/account_deletion.en.html" %}
  {%- when (LegalDocument::AccountDeletion, Language::Uk) %}{% include "legal/account_deletion.uk.html" %}
  {%- endmatch %}
  <h2>{{ messages.contact }}</h2>
  <p>{{ messages.contact_prompt }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</article>
{%- endblock %}
