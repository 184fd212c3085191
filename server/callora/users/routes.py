from uuid import UUID

from apiflask import APIBlueprint

from callora.administration import authorize_admin_request, change_master_data
from callora.auth.guard import get_current_user
from callora.mail.tasks import enqueue_mail_delivery
from callora.passwords.links import add_invitation
from callora.sync.events import disconnect_user
from callora.users import handover, service
from callora.users.commands import create_admin
from callora.users.rules import load_user
from callora.users.schemas import HandoverRequest, UserRecord, UserRequest, UserSummary
from callora.users.summary import build_summary

blueprint = APIBlueprint("users", __name__, url_prefix="/users", cli_group="users")
blueprint.before_request(authorize_admin_request)
blueprint.cli.help = "Manage users."
blueprint.cli.add_command(create_admin)


@blueprint.post("")
@blueprint.input(UserRequest, arg_name="body")
@blueprint.output(UserRecord, status_code=201)
def invite_user(body: UserRequest) -> UserRecord:
    with change_master_data():
        user = service.create_user(body)
        add_invitation(user, get_current_user())
    enqueue_mail_delivery()
    return UserRecord.model_validate(user)


@blueprint.put("/<uuid:user_id>")
@blueprint.input(UserRequest, arg_name="body")
@blueprint.output(UserRecord)
def update_user(user_id: UUID, body: UserRequest) -> UserRecord:
    """Replace the user's details. An invited user whose `email` changes receives a new invitation."""
    with change_master_data():
        user = load_user(user_id)
        service.update_user(user, body, get_current_user())
    enqueue_mail_delivery()
    return UserRecord.model_validate(user)


@blueprint.get("/<uuid:user_id>/summary")
@blueprint.output(UserSummary)
def get_summary(user_id: UUID) -> UserSummary:
    return build_summary(load_user(user_id))


@blueprint.post("/<uuid:user_id>/invitation")
@blueprint.output({}, status_code=204)
def resend_invitation(user_id: UUID) -> str:
    """Mail a new invitation and revoke the earlier links."""
    with change_master_data():
        service.resend_invitation(load_user(user_id), get_current_user())
    enqueue_mail_delivery()
    return ""


@blueprint.post("/<uuid:user_id>/disable")
@blueprint.output({}, status_code=204)
def disable_user(user_id: UUID) -> str:
    """Disable the user and revoke their sessions and links."""
    with change_master_data():
        service.disable_user(load_user(user_id))
    disconnect_user(user_id)
    return ""


@blueprint.post("/<uuid:user_id>/enable")
@blueprint.output({}, status_code=204)
def enable_user(user_id: UUID) -> str:
    """Enable the user. One without a password receives a new invitation."""
    with change_master_data():
        service.enable_user(load_user(user_id), get_current_user())
    enqueue_mail_delivery()
    return ""


@blueprint.post("/<uuid:user_id>/handover")
@blueprint.input(HandoverRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def hand_over_territory(user_id: UUID, body: HandoverRequest) -> str:
    """Give the user's territory, manager, reports, doctors, chemists and upcoming plans to a successor."""
    with change_master_data():
        leaver = load_user(user_id)
        handover.hand_over_territory(leaver, load_user(body.successor_id))
        if body.disables_leaver:
            service.disable_user(leaver)
    if body.disables_leaver:
        disconnect_user(user_id)
    return ""
