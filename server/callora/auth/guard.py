"""Requires a token on every route that is not in PUBLIC_ENDPOINTS."""

from typing import cast
from uuid import UUID

from flask import g, request
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from structlog.contextvars import bind_contextvars

from callora.auth.models import AuthSession
from callora.auth.service import load_valid_session
from callora.errors import ApiError
from callora.users.models import Role, User

PUBLIC_ENDPOINTS = {
    "auth.log_in",
    "health.check_liveness",
    "health.check_readiness",
    "password_page.open_link",
    "password_page.submit_form",
    "passwords.request_password_reset",
}
REFRESH_TOKEN_ENDPOINTS = {"auth.refresh_access_token", "auth.log_out"}


def authenticate_request() -> None:
    if request.endpoint is None or request.endpoint in PUBLIC_ENDPOINTS or request.method == "OPTIONS":
        return
    try:
        verify_jwt_in_request(refresh=request.endpoint in REFRESH_TOKEN_ENDPOINTS)
    except (JWTExtendedException, PyJWTError) as error:
        raise ApiError(401, "invalid_token", "The bearer token is missing, invalid or expired") from error
    g.auth_session = load_valid_session(UUID(get_jwt()["sid"]))
    bind_contextvars(user_id=str(g.auth_session.user_id))


def get_current_session() -> AuthSession:
    return cast(AuthSession, g.auth_session)


def get_current_user() -> User:
    return get_current_session().user


def require_role(*roles: Role) -> None:
    role = get_current_user().role
    if role not in roles:
        raise ApiError(403, "forbidden", f"role is {role}; expected {' or '.join(roles)}")
