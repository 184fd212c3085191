{% extends "passwords/layout.html" %}
{% block title %}Opening your link{% endblock %}
{% block content %}
<noscript><p>Turn on JavaScript in this browser, then open the link again.</p></noscript>
<form method="post" action="password" hidden><input type="hidden" name="token"></form>
<script nonce="{{ nonce }}">
  const [form] = document.forms
  form.elements.token.value = location.hash.slice(1)
  form.submit()
</script>
{% endblock %}
