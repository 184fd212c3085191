{% extends "mail/layout.html" %}
{% block content %}
<p>Hello {{ name }},</p>
<p>{{ inviter_name }} has invited you to Callora, your team's app for doctor calls, presentations and reports.</p>
<p>Choose a password, then sign in to the app as <strong>{{ email }}</strong>.</p>
{% include "mail/password_button.html" %}
{% endblock %}
{% block footer %}
The link works once and expires after {{ lifetime_days }} days. If you did not expect this invitation, you can ignore it.
{% endblock %}
