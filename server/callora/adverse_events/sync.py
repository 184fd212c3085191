from callora.adverse_events.models import AdverseEvent, ReporterType
from callora.adverse_events.schemas import AdverseEventRecord
from callora.adverse_events.tasks import enqueue_forwarding
from callora.database import get_current_time
from callora.sync.merge import Row
from callora.sync.record_type import PushedType
from callora.sync.rules import AuthoredRules
from callora.sync.scope import Scope
from callora.sync.visibility import Visibility


class AdverseEventRules(AuthoredRules):
    def build_new_row(self, pushed_row: Row) -> Row:
        now = get_current_time()
        row = super().build_new_row(pushed_row)
        if row["reporter_type"] == ReporterType.PATIENT:
            row |= {"reporter_name": "", "reporter_contact": ""}
        # A report that returns after a restore is mailed again, because a device cannot prove a delivery.
        return row | {"reported_at": row["reported_at"] or now, "received_at": now, "forwarded_at": None}


ADVERSE_EVENTS = PushedType(
    name="adverseEvents",
    scope=Scope.TX,
    model=AdverseEvent,
    schema=AdverseEventRecord,
    owner_key="rep_id",
    write_check=Visibility.can_write_as_author,
    rules=AdverseEventRules,
    after_commit=enqueue_forwarding,
    has_server_fields=True,
)
