"""Builds the `results` of a push response."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from callora.schemas import UNSTORABLE_CHARACTERS
from callora.sync.record_type import PushedType
from callora.sync.rejections import RecordRejectedError
from callora.sync.schemas import PushStatus
from callora.sync.serialization import render_records
from callora.sync.visibility import Visibility


@dataclass(frozen=True)
class Outcome:
    """The default values mean that the record is accepted."""

    superseded_fields: Sequence[str] = ()
    rejection: RecordRejectedError | None = None


def render_results(
    record_type: PushedType, items: Sequence[object], outcomes: dict[int, Outcome], visibility: Visibility
) -> list[dict[str, Any]]:
    results = [
        {"type": record_type.name, "id": get_item_id(item), **render_outcome(outcomes[index])}
        for index, item in enumerate(items)
    ]
    if record_type.is_editable or record_type.has_server_fields:
        ids = [parse_uuid(result["id"]) for result in results]
        records = render_records(record_type, list(filter(None, ids)), visibility)
        for record_id, result in zip(ids, results, strict=True):
            if record_id in records:
                result["record"] = records[record_id]
    return results


def render_outcome(outcome: Outcome) -> dict[str, Any]:
    if rejection := outcome.rejection:
        details = {"fieldErrors": rejection.field_errors} if rejection.field_errors else {}
        return {
            "status": PushStatus.REJECTED,
            "code": rejection.code,
            "message": rejection.message,
            **details,
        }
    if outcome.superseded_fields:
        return {"status": PushStatus.SUPERSEDED, "supersededFields": outcome.superseded_fields}
    return {"status": PushStatus.ACCEPTED}


def get_item_id(item: object) -> str | None:
    """Return the `id` of an item that may have failed validation."""
    item_id = item.get("id") if isinstance(item, dict) else None
    return UNSTORABLE_CHARACTERS.sub("", item_id) if isinstance(item_id, str) else None


def parse_uuid(text: str | None) -> UUID | None:
    try:
        return UUID(text or "")
    except ValueError:
        return None
