{% extends "passwords/layout.html" %}
{% block title %}Your password is set{% endblock %}
{% block content %}
<p>Open Callora on your phone or tablet and sign in as <strong>{{ user.email }}</strong>.</p>
<a class="button" href="callora://home">Open Callora</a>
{% endblock %}
