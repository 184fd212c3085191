from apiflask import APIBlueprint

from callora.auth import rate_limits, service
from callora.auth.guard import get_current_session
from callora.auth.schemas import LoginRequest, LoginResponse, RefreshResponse
from callora.users.schemas import UserRecord

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/login")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(LoginResponse)
@rate_limits.limit_logins_per_address
@rate_limits.limit_logins_per_account
def log_in(body: LoginRequest) -> LoginResponse:
    session = service.create_session(service.verify_credentials(body.email, body.password))
    rate_limits.clear_login_attempts(body.email)
    return LoginResponse(
        access_token=service.issue_access_token(session),
        refresh_token=service.issue_refresh_token(session),
        user=UserRecord.model_validate(session.user),
    )


@blueprint.post("/refresh")
@blueprint.output(RefreshResponse)
def refresh_access_token() -> RefreshResponse:
    """Issue an access token.

    The bearer token is the refresh token. It is not rotated, so a lost response does not invalidate it.
    """
    session = get_current_session()
    service.extend_session(session)
    return RefreshResponse(access_token=service.issue_access_token(session))


@blueprint.post("/logout")
@blueprint.output({}, status_code=204)
def log_out() -> str:
    """Revoke the session of the bearer refresh token."""
    service.revoke_session(get_current_session())
    return ""
