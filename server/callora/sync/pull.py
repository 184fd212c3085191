from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from orjson import Fragment
from sqlalchemy import Row, Select, func, literal, select, union_all

from callora.extensions import db
from callora.sync.cursor import Cursor, compute_visibility_hash, parse_cursor
from callora.sync.record_type import RecordType
from callora.sync.registry import RECORD_TYPES
from callora.sync.scope import Scope
from callora.sync.serialization import render_records
from callora.sync.visibility import Visibility


@dataclass(frozen=True)
class Page:
    records: dict[str, list[Fragment]]
    cursor: Cursor
    is_reset: bool

    @property
    def has_more(self) -> bool:
        return self.cursor.remaining_count > 0


def begin_snapshot() -> None:
    """Replace the current transaction with one in which every query sees the same commits."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def read_page(visibility: Visibility, scope: Scope, since: str, limit: int) -> Page:
    """Read the next `limit` records after `since`. Call `begin_snapshot` before loading `visibility`."""
    record_types = [record_type for record_type in RECORD_TYPES if record_type.scope == scope]
    visibility_hash = compute_visibility_hash(visibility, scope)
    previous_cursor = parse_cursor(since, visibility_hash)
    is_reset = bool(since) and previous_cursor is None
    start = previous_cursor or Cursor(visibility_hash)

    # The end is the unfiltered maximum, so the next pull does not scan other teams' rows again.
    end = Cursor(visibility_hash, read_latest_version(record_types))
    if end.version <= start.version:
        return Page({}, end, is_reset)

    key_queries = [select_keys(record_type, visibility, start.version) for record_type in record_types]
    keys = list_first_keys(key_queries, limit + 1)
    if len(keys) > limit:
        keys = keys[:limit]
        record_count = start.remaining_count if start.remaining_count > limit else count_keys(key_queries)
        end = Cursor(visibility_hash, keys[-1].sync_version, remaining_count=record_count - limit)

    records = {}
    for record_type in record_types:
        if ids := [key.id for key in keys if key.type_name == record_type.name]:
            records[record_type.name] = list(render_records(record_type, ids, visibility).values())
    return Page(records, end, is_reset)


def read_latest_version(record_types: Sequence[RecordType]) -> int:
    maximums = [
        select(func.max(record_type.table.c.sync_version)).scalar_subquery() for record_type in record_types
    ]
    return db.session.scalar(select(func.greatest(*maximums))) or 0


def select_keys(
    record_type: RecordType, visibility: Visibility, after_version: int
) -> Select[str, UUID, int]:
    columns = record_type.table.c
    return select(literal(record_type.name).label("type_name"), columns.id, columns.sync_version).where(
        columns.sync_version > after_version, record_type.build_read_filter(visibility)
    )


def list_first_keys(
    key_queries: Sequence[Select[str, UUID, int]], limit: int
) -> Sequence[Row[*tuple[Any, ...]]]:
    keys = union_all(*(query.order_by("sync_version").limit(limit) for query in key_queries))
    return db.session.execute(keys.order_by("sync_version").limit(limit)).all()


def count_keys(key_queries: Sequence[Select[str, UUID, int]]) -> int:
    return db.session.scalars(select(func.count()).select_from(union_all(*key_queries).subquery())).one()
