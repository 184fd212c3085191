{% extends "passwords/layout.html" %}
{% block title %}Opening your link{% endblock %}
{% block content %}
<noscript><p>Turn on JavaScript in this browser, then open the link again.</p></noscript>
<script nonce="{{ nonce }}">submitLinkToken()</script>
{% endblock %}
