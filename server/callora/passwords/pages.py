"""The web page that invitation and reset links open."""

import secrets

from apiflask import APIBlueprint
from flask import Response, make_response, render_template, request

from callora.auth.schemas import MAX_PASSWORD_LENGTH
from callora.passwords.links import build_password_url, find_valid_link
from callora.passwords.schemas import MIN_PASSWORD_LENGTH, has_valid_length
from callora.passwords.service import redeem_link
from callora.users.models import User

blueprint = APIBlueprint("password_page", __name__, enable_openapi=False)
blueprint.add_app_template_global(build_password_url)


def render_page(template: str, status_code: int = 200, **context: object) -> Response:
    nonce = secrets.token_urlsafe()
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": (
            f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
            "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
        ),
        "Referrer-Policy": "no-referrer",
    }
    body = render_template(f"passwords/{template}.html", nonce=nonce, **context)
    return make_response(body, status_code, headers)


def render_form(user: User, token: str, errors: dict[str, str]) -> Response:
    status_code = 422 if errors else 200
    return render_page(
        "form", status_code, user=user, token=token, errors=errors, min_length=MIN_PASSWORD_LENGTH
    )


def validate_form(password: str, confirmation: str) -> dict[str, str]:
    if not has_valid_length(password):
        return {"password": f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."}
    if confirmation != password:
        return {"confirmation": "The two passwords were not the same. Enter them again."}
    return {}


@blueprint.get("/password")
def open_link() -> Response:
    """Render a page that posts the token from the URL's fragment."""
    return render_page("open")


@blueprint.post("/password")
def submit_form() -> Response:
    """Render the form for a token alone, so that a mail scanner does not consume the link."""
    token = request.form.get("token", "")
    link = find_valid_link(token)
    if link is None:
        return render_page("invalid", 410)
    user = link.user
    password = request.form.get("password")
    if password is None:
        return render_form(user, token, errors={})
    if errors := validate_form(password, request.form.get("confirmation", "")):
        return render_form(user, token, errors)
    if not redeem_link(token, password):
        return render_page("invalid", 410)
    return render_page("done", user=user)
