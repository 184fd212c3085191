from uuid import UUID

from apiflask import APIBlueprint
from flask import g, request

from callora.audit import service
from callora.audit.actor import set_audit_actor
from callora.audit.schemas import AuditLogQuery, AuditPage, AuditPageQuery
from callora.auth.guard import get_current_user, require_role
from callora.doctors.sync import DOCTORS
from callora.errors import ApiError
from callora.sync.storage import load_visible_rows
from callora.sync.visibility import load_visibility
from callora.users.models import Role

blueprint = APIBlueprint("audit", __name__, url_prefix="/audit")


@blueprint.before_app_request
def set_request_actor() -> None:
    """Runs for every route of the application, after `authenticate_request`."""
    if request.method != "GET" and "auth_session" in g:
        set_audit_actor(get_current_user().id)


@blueprint.get("/events")
@blueprint.input(AuditLogQuery, location="query")
@blueprint.output(AuditPage)
def list_admin_events(query_data: AuditLogQuery) -> AuditPage:
    require_role(Role.ADMIN)
    return service.read_admin_events(query_data)


@blueprint.get("/doctors/<uuid:doctor_id>")
@blueprint.input(AuditPageQuery, location="query")
@blueprint.output(AuditPage)
def list_doctor_events(doctor_id: UUID, query_data: AuditPageQuery) -> AuditPage:
    require_role(Role.MANAGER)
    if not load_visible_rows(DOCTORS, [doctor_id], load_visibility(get_current_user().id)):
        raise ApiError(404, "doctor_not_synced", f"The user can read no doctor with id {doctor_id}")
    return service.read_doctor_events(doctor_id, query_data)
