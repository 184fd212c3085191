{% extends "passwords/layout.html" %}
{% block title %}{{ "Choose a new password" if user.password_hash else "Welcome to Callora" }}{% endblock %}
{% block content %}
{% macro render_field(name, label, hint="") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="password" autocomplete="new-password" required
    minlength="{{ min_length }}" aria-describedby="{{ name }}-message"
    {% if name in errors %}aria-invalid="true"{% endif %}>
  <p id="{{ name }}-message" {% if name in errors %}role="alert"{% endif %}>{{ errors.get(name, hint) }}</p>
</div>
{% endmacro %}
<p>Hello {{ user.name }}. Choose the password for <strong>{{ user.email }}</strong>.</p>
<form method="post" action="password">
  <input type="hidden" name="token" value="{{ token }}">
  <input type="text" autocomplete="username" value="{{ user.email }}" hidden>
  {{ render_field("password", "New password", "At least %d characters. A few words work well." % min_length) }}
  {{ render_field("confirmation", "Repeat the password") }}
  <button class="button">Set password</button>
</form>
<script nonce="{{ nonce }}">
  // A second submission would replace the success page with the page for a used link.
  const button = document.querySelector('button')
  addEventListener('submit', () => (button.disabled = true))
  addEventListener('pageshow', () => (button.disabled = false))
</script>
{% endblock %}
