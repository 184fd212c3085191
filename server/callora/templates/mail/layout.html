{# Mail clients need tables and inline styles. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f7f5">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; color: #1a1a1a; font: 16px/24px Roboto, Helvetica, Arial, sans-serif; word-break: break-word">
      <tr>
        <td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background: #2b7a3d; color: #ffffff; font-size: 22px; font-weight: bold">Callora</td>
      </tr>
      <tr>
        <td style="padding: 24px 24px 12px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{ subject }}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #5f6661; font-size: 13px; line-height: 18px">{% block footer %}{% endblock %}</td>
      </tr>
    </table>
  </body>
</html>
