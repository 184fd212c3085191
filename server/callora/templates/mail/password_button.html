{% set url = build_password_url(link_id) -%}
<p style="margin: 24px 0">
  <a href="{{ url }}"
    style="display: inline-block; padding: 12px 24px; border-radius: 12px; background: #2b7a3d; color: #ffffff; font-weight: bold; text-align: center; text-decoration: none">Choose your password</a>
</p>
<p style="color: #5f6661; font-size: 13px; line-height: 18px">
  If the button does not work, copy this address into your browser:<br>
  <span style="word-break: break-all">{{ url }}</span>
</p>
