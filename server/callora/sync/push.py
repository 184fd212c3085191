from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

import structlog
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import DataError, DBAPIError, IntegrityError

from callora.database import get_current_time
from callora.extensions import db
from callora.schemas import EditableRecord
from callora.sync import merge
from callora.sync.events import emit_sync_for_changes
from callora.sync.lock import acquire_sync_lock
from callora.sync.merge import Row
from callora.sync.record_type import Change, PushedType
from callora.sync.rejections import RecordForbiddenError, RecordRejectedError, RejectionCode
from callora.sync.results import Outcome, render_results
from callora.sync.rules import PushRules
from callora.sync.storage import load_rows, store_changes
from callora.sync.validation import ValidRecord, validate_item
from callora.sync.visibility import Visibility

logger = structlog.get_logger(__name__)


def push_records(visibility: Visibility, items: dict[PushedType, list[object]]) -> list[dict[str, Any]]:
    """Store the valid `items` in one transaction, and return one result for each item."""
    now = get_current_time()
    batches = [Batch(key, type_items, visibility, now) for key, type_items in items.items() if type_items]
    for batch in batches:
        batch.validate_items()
        batch.answer_repeated_records()

    if unanswered_batches := [batch for batch in batches if batch.records]:
        acquire_sync_lock()
        changes = [change for batch in unanswered_batches for change in batch.store_all_records()]
        db.session.commit()
        emit_sync_for_changes(changes)
        for record_type in {change.record_type for change in changes}:
            if record_type.after_commit:
                record_type.after_commit()

    return [
        result
        for batch in batches
        for result in render_results(batch.record_type, batch.items, batch.outcomes, visibility)
    ]


@dataclass
class Batch:
    """The items of one record type in a push. `records` and `outcomes` are keyed by index in `items`."""

    record_type: PushedType
    items: list[object]
    visibility: Visibility
    now: datetime
    # The valid records that need the sync lock.
    records: dict[int, ValidRecord] = field(default_factory=dict)
    outcomes: dict[int, Outcome] = field(default_factory=dict)

    def validate_items(self) -> None:
        for index, item in enumerate(self.items):
            try:
                self.records[index] = validate_item(self.record_type, item, self.now)
            except RecordRejectedError as rejection:
                self.outcomes[index] = Outcome(rejection=rejection)

    def answer_repeated_records(self) -> None:
        """Answer immutable records that are already stored, so that a retry does not take the lock."""
        if self.record_type.is_editable:
            return
        stored_rows = load_rows(self.record_type, [pushed.record.id for pushed in self.records.values()])
        for index, pushed in list(self.records.items()):
            if stored_row := stored_rows.get(pushed.record.id):
                can_write = self.record_type.can_write(self.visibility, stored_row)
                self.outcomes[index] = Outcome(rejection=None if can_write else RecordForbiddenError())
                del self.records[index]

    def store_all_records(self) -> list[Change]:
        return [*self.store_earlier_versions(), *self.store_latest_versions()]

    def store_earlier_versions(self) -> list[Change]:
        """Merge each version separately, so that it gets its own audit event. Outcomes are not reported."""
        versions: list[object] = [
            version
            for pushed in self.records.values()
            if isinstance(pushed.record, EditableRecord)
            for version in pushed.record.list_earlier_versions()
        ]
        batch = Batch(self.record_type, versions, self.visibility, self.now)
        batch.validate_items()
        return batch.store_separately(list(batch.records))

    def store_latest_versions(self) -> list[Change]:
        ids = {pushed.record.id for pushed in self.records.values()}
        if len(ids) < len(self.records):
            # The second copy of a record must merge into the result of the first.
            return self.store_separately(list(self.records))
        return self.store_in_bulk(list(self.records))

    def store_separately(self, indexes: Sequence[int]) -> list[Change]:
        return [change for index in indexes for change in self.store_in_bulk([index])]

    def store_in_bulk(self, indexes: Sequence[int]) -> list[Change]:
        try:
            with db.session.begin_nested():
                return store_changes(self.record_type, self.build_changes(indexes))
        except (DataError, IntegrityError) as error:
            rejection = self.convert_database_error(error)
        if len(indexes) > 1:
            return self.store_separately(indexes)
        self.outcomes[indexes[0]] = Outcome(rejection=rejection)
        return []

    def convert_database_error(self, error: DBAPIError) -> RecordRejectedError:
        if not isinstance(error.orig, UniqueViolation):
            logger.error("record_refused_by_database", record_type=self.record_type.name, exc_info=error)
            message = f"The database refused the record with {type(error.orig).__name__}"
            return RecordRejectedError(RejectionCode.INVALID_RECORD, message)
        constraint = str(error.orig.diag.constraint_name)
        code = self.record_type.rules.constraint_codes.get(constraint, RejectionCode.ID_CONFLICT)
        return RecordRejectedError(code, f"The record violates the unique constraint {constraint}")

    def build_changes(self, indexes: Sequence[int]) -> list[Change]:
        pushed_rows = [self.records[index].row for index in indexes]
        stored_rows = load_rows(self.record_type, [row["id"] for row in pushed_rows])
        rules = self.record_type.rules(self.visibility, pushed_rows)
        changes = []
        for index in indexes:
            pushed = self.records[index]
            stored_row = stored_rows.get(pushed.record.id)
            try:
                if stored_row is None:
                    row, self.outcomes[index] = self.build_new_row(pushed, rules), Outcome()
                else:
                    row, self.outcomes[index] = self.merge_record(pushed, stored_row, rules)
            except RecordRejectedError as rejection:
                self.outcomes[index] = Outcome(rejection=rejection)
                continue
            if row != stored_row:
                changes.append(Change(self.record_type, stored_row, row))
        return changes

    def build_new_row(self, pushed: ValidRecord, rules: PushRules) -> Row:
        # A new record with edit times may be a pulled copy that a restore removed from the server.
        # If it is someone else's, it must not fall back to this user's ownership.
        if pushed.row.get("field_updated_at") and pushed.row[self.record_type.owner_key]:
            self.require_write_access(pushed.row)
        row = rules.build_new_row(pushed.row)
        self.require_write_access(row)
        if not isinstance(pushed.record, EditableRecord):
            return row
        aliases = self.record_type.editable_aliases
        times = merge.read_pushed_times(pushed.record, aliases, self.now)
        return merge.stamp_new_row(row, pushed.row, times, aliases)

    def merge_record(self, pushed: ValidRecord, stored_row: Row, rules: PushRules) -> tuple[Row, Outcome]:
        self.require_write_access(stored_row)
        record = pushed.record
        if not isinstance(record, EditableRecord):
            return stored_row, Outcome()
        aliases = self.record_type.editable_aliases
        names = merge.list_changed_fields(record, aliases)
        if record.updated_at is None:
            # The server's time differs on each retry, which must not count as another edit.
            names = [name for name in names if pushed.row[name] != stored_row[name]]
        times = merge.read_pushed_times(record, aliases, self.now)
        edits = {name: merge.FieldEdit(pushed.row[name], times[name]) for name in names}
        edits = rules.select_edits(stored_row, edits)
        row = merge.merge_edits(stored_row, edits, aliases) | rules.get_final_values(stored_row, edits)
        superseded_fields = [aliases[name] for name in merge.list_superseded_fields(row, edits)]
        return row, Outcome(superseded_fields=superseded_fields)

    def require_write_access(self, row: Row) -> None:
        if not self.record_type.can_write(self.visibility, row):
            raise RecordForbiddenError
