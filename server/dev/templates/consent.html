{% extends "layout.html" %}
{% block title %}Fake Google sign-in{% endblock %}
{% block content %}
<h1>Fake Google sign-in</h1>
<p>
  An address at gmail.com or {{ workspace_domain }} joins the Vikha account that has it. Any other address gets a
  separate account without one.
</p>
<form method="post">
  <label>E-mail <input name="email" type="email" value="vikha.traveller@gmail.com" required></label>
  <button name="decision" value="continue">Continue</button>
  <button name="decision" value="deny" formnovalidate>Deny</button>
  <button name="decision" value="fail" formnovalidate>Fail</button>
</form>
{% endblock %}
