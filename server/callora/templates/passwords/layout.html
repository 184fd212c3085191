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
    <form name="link" method="post" action="password" hidden><input type="hidden" name="token"></form>
    <script nonce="{{ nonce }}">
      function submitLinkToken() {
        document.forms.link.elements.token.value = location.hash.slice(1)
        document.forms.link.submit()
      }
      // Another link that is opened in this tab changes only the fragment, which loads no page.
      addEventListener('hashchange', submitLinkToken)
    </script>
    <header><span aria-hidden="true">{% include "passwords/logo.svg" %}</span>Callora</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
