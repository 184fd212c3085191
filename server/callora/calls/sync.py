from collections.abc import Sequence

from callora.calls.models import Call, CallVoid, FormAnswer, SampleLine, ViewEvent
from callora.calls.schemas import (
    CallRecord,
    CallViewEventRecord,
    CallVoidRecord,
    FormAnswerRecord,
    SampleLineRecord,
    ViewEventRecord,
)
from callora.doctors.models import DoctorClass
from callora.doctors.sync import DOCTORS, restore_deleted_doctors
from callora.samples.flags import flag_new_calls
from callora.sync.merge import Row
from callora.sync.record_type import Change, ChildList, PushedType
from callora.sync.rejections import RecordForbiddenError, RecordRejectedError, RejectionCode
from callora.sync.rules import UNKNOWN_NAME, AuthoredRules
from callora.sync.scope import Scope
from callora.sync.storage import load_rows, load_visible_rows
from callora.sync.visibility import Visibility

UNKNOWN_DOCTOR: Row = {"name": UNKNOWN_NAME, "specialty": UNKNOWN_NAME, "doctor_class": DoctorClass.C}


class CallRules(AuthoredRules):
    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        super().__init__(visibility, pushed_rows)
        self.doctors = load_visible_rows(DOCTORS, {row["doctor_id"] for row in pushed_rows}, visibility)

    def build_new_row(self, pushed_row: Row) -> Row:
        call = super().build_new_row(pushed_row)
        doctor = self.doctors.get(call["doctor_id"], UNKNOWN_DOCTOR)
        authorship = {"rep_id": call["rep_id"], "territory_id": call["territory_id"]}
        return call | {
            "doctor_name": call["doctor_name"] or doctor["name"],
            "doctor_class": call["doctor_class"] or doctor["doctor_class"],
            "doctor_specialty": call["doctor_specialty"] or doctor["specialty"],
            "call_date": call["call_date"] or call["check_in_at"].date(),
            "view_events": [view_event | authorship for view_event in call["view_events"]],
        }


class ViewEventRules(AuthoredRules):
    def build_new_row(self, pushed_row: Row) -> Row:
        if pushed_row["call_id"]:
            message = "callId must be null; the view events of a call are pushed inside that call"
            raise RecordRejectedError(RejectionCode.INVALID_RECORD, message, {"callId": [message]})
        return super().build_new_row(pushed_row)


class CallAnnotationRules(AuthoredRules):
    """The rules of a record that a manager attaches to a call, such as a void."""

    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        super().__init__(visibility, pushed_rows)
        self.calls = load_rows(CALLS, {row["call_id"] for row in pushed_rows})

    def build_new_row(self, pushed_row: Row) -> Row:
        annotation = self.assign_creator(pushed_row)
        if call := self.calls.get(annotation["call_id"]):
            return annotation | {"rep_id": call["rep_id"], "territory_id": call["territory_id"]}
        # After a restore, an annotation can arrive before the representative's device returns the call.
        if annotation["rep_id"] is None:
            raise RecordForbiddenError
        return super().build_new_row(annotation)


def process_new_calls(changes: Sequence[Change]) -> list[Change]:
    flag_new_calls([change.new_row for change in changes])
    return restore_deleted_doctors({change.new_row["doctor_id"] for change in changes})


CALLS = PushedType(
    name="calls",
    scope=Scope.TX,
    model=Call,
    schema=CallRecord,
    children=(
        ChildList(field="sample_lines", model=SampleLine, schema=SampleLineRecord, parent_key="call_id"),
        ChildList(
            field="view_events",
            model=ViewEvent,
            schema=CallViewEventRecord,
            parent_key="call_id",
            order_by=("sort_order", "started_at", "id"),
        ),
        ChildList(field="form_answers", model=FormAnswer, schema=FormAnswerRecord, parent_key="call_id"),
    ),
    owner_key="rep_id",
    write_check=Visibility.can_write_as_author,
    rules=CallRules,
    after_store=process_new_calls,
)

VIEW_EVENTS = PushedType(
    name="viewEvents",
    scope=Scope.TX,
    model=ViewEvent,
    schema=ViewEventRecord,
    owner_key="rep_id",
    write_check=Visibility.can_write_as_author,
    rules=ViewEventRules,
    row_filter=ViewEvent.call_id.is_(None),
)

CALL_VOIDS = PushedType(
    name="callVoids",
    scope=Scope.TX,
    model=CallVoid,
    schema=CallVoidRecord,
    owner_key="rep_id",
    write_check=Visibility.can_write_as_manager,
    rules=CallAnnotationRules,
)
