"""Merges a pushed record into a stored row, field by field.

`aliases` maps each editable field to its JSON name, which `fieldUpdatedAt` and `changedFields` use.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from callora.schemas import EditableRecord

# Maps a column or child list to its value.
Row = dict[str, Any]

# The edit time of a value that the server chose. Every edit by a user is newer.
NEVER_EDITED = datetime.fromtimestamp(0, UTC)


@dataclass(frozen=True)
class FieldEdit:
    value: Any
    edited_at: datetime


Edits = dict[str, FieldEdit]


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's `toISOString` does."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def read_pushed_times(record: EditableRecord, aliases: dict[str, str], now: datetime) -> dict[str, datetime]:
    default_time = record.updated_at or now
    return {field: record.field_updated_at.get(alias, default_time) for field, alias in aliases.items()}


def read_stored_times(row: Row, aliases: dict[str, str]) -> dict[str, datetime]:
    times = row["field_updated_at"]
    return {
        field: datetime.fromisoformat(times[alias]) if alias in times else row["updated_at"]
        for field, alias in aliases.items()
    }


def build_time_columns(times: dict[str, datetime], aliases: dict[str, str]) -> Row:
    return {
        "updated_at": max(times.values()),
        "field_updated_at": {aliases[field]: format_instant(time) for field, time in times.items()},
    }


def stamp_new_row(row: Row, pushed_row: Row, times: dict[str, datetime], aliases: dict[str, str]) -> Row:
    """Add `times` to `row`. A value that replaced the pushed one gets none, so any later push corrects it."""
    replaced_fields = [field for field in aliases if row[field] != pushed_row[field]]
    return row | build_time_columns(times | dict.fromkeys(replaced_fields, NEVER_EDITED), aliases)


def list_changed_fields(record: EditableRecord, aliases: dict[str, str]) -> list[str]:
    if record.changed_fields is None:
        return [field for field in aliases if field in record.model_fields_set]
    return [field for field, alias in aliases.items() if alias in record.changed_fields]


def merge_edits(stored_row: Row, edits: Edits, aliases: dict[str, str]) -> Row:
    """Apply the `edits` that are newer than the stored values. The stored value wins a tie."""
    times = read_stored_times(stored_row, aliases)
    newer_edits = {field: edit for field, edit in edits.items() if edit.edited_at > times[field]}
    if not newer_edits:
        return stored_row
    times |= {field: edit.edited_at for field, edit in newer_edits.items()}
    values = {field: edit.value for field, edit in newer_edits.items()}
    return stored_row | values | build_time_columns(times, aliases)


def list_superseded_fields(merged_row: Row, edits: Edits) -> list[str]:
    """List the fields whose edit lost. Two deletions agree, although their times differ."""
    return [
        field
        for field, edit in edits.items()
        if edit.value != merged_row[field]
        and not (field == "deleted_at" and edit.value and merged_row[field])
    ]
