"""Previews and stores an import for one owner."""

from uuid import UUID, uuid4

from sqlalchemy import func, select

from callora.catalog.models import CatalogEntry
from callora.database import get_current_time
from callora.errors import ApiError
from callora.extensions import db
from callora.imports.duplicates import DuplicateIndex, build_text_key
from callora.imports.kinds import ImportKind
from callora.imports.preview import PreviewInput, build_preview
from callora.imports.schemas import (
    ImportPreview,
    ImportPreviewRequest,
    ImportRecord,
    ImportRequest,
    ImportResult,
    ImportRow,
    RowStatus,
)
from callora.imports.threads import run_in_thread
from callora.schemas import normalize_instant
from callora.sync.events import emit_sync_to_affected
from callora.sync.lock import acquire_sync_lock
from callora.sync.merge import Row, format_instant
from callora.sync.record_type import Change
from callora.sync.storage import store_changes
from callora.sync.visibility import load_visibility
from callora.users.models import User

# A chunk holds the sync lock about as long as one full push.
CHUNK_ROW_COUNT = 200


class Importer:
    """Handles one request. `owner_id` must be `user_id` or an active user below them."""

    def __init__(self, kind: ImportKind, user_id: UUID, owner_id: UUID) -> None:
        territory_id = load_visibility(user_id).team.get(owner_id)
        if territory_id is None or not db.session.get_one(User, owner_id).active:
            raise ApiError(
                403, "forbidden", f"ownerId {owner_id} is not an active team member with a territory"
            )
        self.kind = kind
        self.columns = kind.record_type.table.c
        self.owner_id = owner_id
        self.territory_id = territory_id
        self.owner_visibility = load_visibility(owner_id)
        # Every record up to this sync_version has been compared with the file.
        self.compared_version = 0
        # The records that other requests stored after the preview was built.
        self.concurrent_records = DuplicateIndex()

    def preview_file(self, request: ImportPreviewRequest) -> ImportPreview:
        source = PreviewInput(
            kind=self.kind,
            content=request.file.read(),
            sheet_name=request.sheet_name,
            mapping=request.mapping,
            catalog_names={
                build_text_key(name): name for name in db.session.scalars(select(CatalogEntry.name))
            },
            stored_rows=self.load_uncompared_rows(),
        )
        # Returns the connection to the pool while the file is parsed.
        db.session.commit()
        return run_in_thread(lambda: build_preview(source))

    def import_file(self, request: ImportRequest) -> ImportResult:
        rows = self.preview_file(request).rows
        included_row_numbers = set(request.included_row_numbers or [])
        selected_rows = [
            row
            for row in rows
            if row.status == RowStatus.NEW
            or (row.duplicate_of and not row.duplicate_of.is_exact and row.row_number in included_row_numbers)
        ]
        imported_count = 0
        for start_index in range(0, len(selected_rows), CHUNK_ROW_COUNT):
            imported_count += self.store_chunk(selected_rows[start_index : start_index + CHUNK_ROW_COUNT])
        if imported_count:
            emit_sync_to_affected(
                self.kind.record_type.scope, user_ids=[self.owner_id], territory_ids=[self.territory_id]
            )
        invalid_count = sum(row.status == RowStatus.INVALID for row in rows)
        return ImportResult(
            imported_count=imported_count,
            duplicate_count=len(rows) - imported_count - invalid_count,
            invalid_count=invalid_count,
        )

    def read_latest_version(self) -> int:
        return db.session.scalar(select(func.max(self.columns.sync_version))) or 0

    def load_uncompared_rows(self) -> list[Row]:
        """Load the owner's visible records that changed since the previous call."""
        previous_version, self.compared_version = self.compared_version, self.read_latest_version()
        if previous_version == self.compared_version:
            return []
        result = db.session.execute(
            select(*(self.columns[name] for name in self.kind.identity_columns)).where(
                self.kind.record_type.build_read_filter(self.owner_visibility),
                self.columns.deleted_at.is_(None),
                self.columns.sync_version > previous_version,
            )
        )
        return [dict(row) for row in result.mappings()]

    def build_new_row(self, record: ImportRecord) -> Row:
        record_type = self.kind.record_type
        now = normalize_instant(get_current_time())
        values = record.model_dump(exclude_unset=True) | {
            "id": uuid4(),
            "owner_id": self.owner_id,
            "territory_id": self.territory_id,
            "tagged_at": None if record.lat is None else now,
            "updated_at": now,
        }
        edit_times = dict.fromkeys(record_type.editable_aliases.values(), format_instant(now))
        return record_type.schema.model_validate(values).model_dump() | {"field_updated_at": edit_times}

    def is_stored_concurrently(self, row: ImportRow) -> bool:
        if not self.concurrent_records.entries:
            return False
        match = self.concurrent_records.find_match(self.kind.build_identity(row.record.model_dump()))
        return match is not None and (match.is_exact or row.status == RowStatus.NEW)

    def store_chunk(self, rows: list[ImportRow]) -> int:
        """Store `rows` in one transaction, and return the number of inserted records."""
        new_rows = [self.build_new_row(row.record) for row in rows]
        acquire_sync_lock()
        for stored_row in self.load_uncompared_rows():
            self.concurrent_records.add_record(self.kind.build_identity(stored_row), stored_row)
        changes = [
            Change(self.kind.record_type, None, new_row)
            for row, new_row in zip(rows, new_rows, strict=True)
            if not self.is_stored_concurrently(row)
        ]
        store_changes(self.kind.record_type, changes)
        self.compared_version = self.read_latest_version()
        db.session.commit()
        return len(changes)
