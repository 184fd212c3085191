{% extends "passwords/layout.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<p>It has been used, has expired or was replaced by a newer one. If you have already set your password, sign in with it.</p>
<p>For a new reset link, tap <strong>Forgot your password?</strong> in the app. For a new invitation, ask your admin.</p>
<a class="button" href="callora://home">Open Callora</a>
{% endblock %}
