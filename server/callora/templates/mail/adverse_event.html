{% extends "mail/layout.html" %}
{% block content %}
{% for label, value in rows %}
<p>
  <span style="color: #5f6661; font-size: 13px">{{ label }}</span><br>
  <span style="white-space: pre-wrap">{{ value }}</span>
</p>
{% endfor %}
{% endblock %}
{% block footer %}
A report can arrive more than once. Copies have the same reference in their subject.
{% endblock %}
