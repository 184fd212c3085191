from apiflask import APIBlueprint

from callora.auth import rate_limits
from callora.auth.guard import get_current_session
from callora.passwords import service
from callora.passwords.schemas import PasswordChangeRequest, PasswordResetRequest

blueprint = APIBlueprint("passwords", __name__, url_prefix="/auth")


@blueprint.post("/password-reset")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@rate_limits.limit_resets_per_address
@rate_limits.limit_resets_per_account
def request_password_reset(body: PasswordResetRequest) -> str:
    """Mail a reset link. The response is the same for known and unknown addresses."""
    service.request_password_reset(body.email)
    return ""


@blueprint.put("/password")
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@rate_limits.limit_password_changes
def change_password(body: PasswordChangeRequest) -> str:
    """Change the user's password and revoke their other sessions."""
    service.change_password(get_current_session(), body.current_password, body.new_password)
    return ""
