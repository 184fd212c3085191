{% extends "mail/layout.html" %}
{% block content %}
<p>Hello {{ name }},</p>
<p>Someone asked to reset the password for <strong>{{ email }}</strong>. Choosing a new one signs you out on every device. Your saved work stays there.</p>
{% include "mail/password_button.html" %}
{% endblock %}
{% block footer %}
The link works once and expires after {{ lifetime_minutes }} minutes. If you did not ask for it, ignore this e-mail and your password stays the same.
{% endblock %}
