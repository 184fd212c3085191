<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Callora</title>
    <style nonce="{{ nonce }}">{% include "passwords/page.css" %}</style>
  </head>
  <body>
    <header><span aria-hidden="true">{% include "passwords/logo.svg" %}</span>Callora</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
