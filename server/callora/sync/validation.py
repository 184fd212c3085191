"""Validates the items of a push. It needs no database, so it runs before the sync lock is taken."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import ValidationError

from callora.schemas import EditableRecord, Record
from callora.sync.merge import Row, format_instant
from callora.sync.record_type import PushedType
from callora.sync.rejections import RecordRejectedError, RejectionCode

MAX_CLOCK_SKEW = timedelta(minutes=1)


@dataclass(frozen=True)
class ValidRecord:
    record: Record
    # The values of `record`, in which each child refers to its parent.
    row: Row


def validate_item(record_type: PushedType, item: object, now: datetime) -> ValidRecord:
    try:
        record = record_type.schema.model_validate(item)
    except ValidationError as error:
        raise convert_validation_error(error) from error
    if isinstance(record, EditableRecord):
        check_edit_times(record, now)
    row = record.model_dump()
    for child_list in record_type.children:
        for child in row[child_list.field]:
            child[child_list.parent_key] = record.id
    return ValidRecord(record, row)


def convert_validation_error(error: ValidationError) -> RecordRejectedError:
    field_errors: dict[str, list[str]] = {}
    for detail in error.errors():
        field_errors.setdefault(".".join(map(str, detail["loc"])) or "record", []).append(detail["msg"])
    message = "; ".join(f"{field}: {messages[0]}" for field, messages in field_errors.items())
    return RecordRejectedError(RejectionCode.INVALID_RECORD, message, field_errors)


def check_edit_times(record: EditableRecord, now: datetime) -> None:
    latest_time = max([record.updated_at or now, *record.field_updated_at.values()])
    if latest_time > now + MAX_CLOCK_SKEW:
        raise RecordRejectedError(
            RejectionCode.CLOCK_AHEAD,
            f"Edit time {format_instant(latest_time)} is more than {MAX_CLOCK_SKEW.seconds} s "
            f"after the server time {format_instant(now)}",
        )
