from apiflask import APIBlueprint

from callora.administration import authorize_admin_request
from callora.adverse_events.models import AdverseEvent
from callora.adverse_events.schemas import AdverseEventRecord, UnforwardedEvent, UnforwardedEventsResponse
from callora.adverse_events.service import list_unforwarded_events
from callora.config import get_settings

blueprint = APIBlueprint("adverse_events", __name__, url_prefix="/adverse-events")
blueprint.before_request(authorize_admin_request)


def build_unforwarded_item(event: AdverseEvent) -> UnforwardedEvent:
    mail = event.mail
    return UnforwardedEvent(
        event=AdverseEventRecord.model_validate(event),
        author_name=event.rep.name,
        attempt_count=mail.attempt_count if mail else 0,
        has_failed=mail is not None and mail.last_error is not None,
        next_attempt_at=mail.next_attempt_at if mail else None,
    )


@blueprint.get("/unforwarded")
@blueprint.output(UnforwardedEventsResponse)
def get_unforwarded_events() -> UnforwardedEventsResponse:
    return UnforwardedEventsResponse(
        safety_email=get_settings().safety_email or None,
        items=[build_unforwarded_item(event) for event in list_unforwarded_events()],
    )
