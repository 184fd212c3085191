from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from orjson import Fragment
from sqlalchemy import Row, Select, func, literal, select, union_all

from callora.extensions import db
from callora.sync.cursor import Cursor, compute_visibility_hash, parse_cursor
from callora.sync.record_type import RecordType
from callora.sync.registry import RECORD_TYPES
from callora.sync.scope import Scope
from callora.sync.serialization import render_records_by_version
from callora.sync.visibility import Visibility


@dataclass(frozen=True)
class Page:
    records: dict[str, list[Fragment]]
    cursor: Cursor
    is_reset: bool
    # The `cursor` that the next page will have if its records do not change. None if that page is the last.
    prefetch_cursor: Cursor | None = None

    @property
    def has_more(self) -> bool:
        return self.cursor.remaining_count > 0


def begin_snapshot() -> None:
    """Begin a transaction in which every query sees the same commits. Call it before the first query."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def read_page(visibility: Visibility, scope: Scope, since: str, limit: int) -> Page:
    """Read the next `limit` records after `since`. Call `begin_snapshot` before loading `visibility`."""
    visibility_hash = compute_visibility_hash(visibility, scope)
    previous_cursor = parse_cursor(since, visibility_hash)
    is_reset = bool(since) and previous_cursor is None
    start = previous_cursor or Cursor(visibility_hash)

    latest_versions = read_latest_versions(scope)
    # The end is the unfiltered maximum, so the next pull does not scan other teams' rows again.
    end = Cursor(visibility_hash, max(latest_versions.values()))
    if end.version <= start.version:
        return Page({}, end, is_reset)

    record_types = [
        record_type for record_type, version in latest_versions.items() if version > start.version
    ]
    key_queries = [select_keys(record_type, visibility, start.version) for record_type in record_types]
    keys = list_first_keys(key_queries, 2 * limit + 1)
    prefetch_cursor = None
    if len(keys) > limit:
        record_count = (
            start.remaining_count if start.remaining_count >= len(keys) else count_keys(key_queries)
        )
        end = Cursor(visibility_hash, keys[limit - 1].sync_version, record_count - limit)
        if len(keys) > 2 * limit:
            prefetch_cursor = Cursor(visibility_hash, keys[-2].sync_version, record_count - 2 * limit)

    records = {}
    for record_type in record_types:
        if versions := [version for type_name, version in keys[:limit] if type_name == record_type.name]:
            records[record_type.name] = render_records_by_version(record_type, versions)
    return Page(records, end, is_reset, prefetch_cursor)


def list_record_types(scope: Scope) -> list[RecordType]:
    return [record_type for record_type in RECORD_TYPES if record_type.scope == scope]


@cache
def select_latest_versions(scope: Scope) -> Select[*tuple[Any, ...]]:
    maximums = [
        select(func.max(record_type.table.c.sync_version)).scalar_subquery()
        for record_type in list_record_types(scope)
    ]
    return select(*maximums)


def read_latest_versions(scope: Scope) -> dict[RecordType, int]:
    versions = db.session.execute(select_latest_versions(scope)).one()
    return {
        record_type: version or 0
        for record_type, version in zip(list_record_types(scope), versions, strict=True)
    }


def select_keys(record_type: RecordType, visibility: Visibility, after_version: int) -> Select[str, int]:
    columns = record_type.table.c
    return select(literal(record_type.name).label("type_name"), columns.sync_version).where(
        columns.sync_version > after_version, record_type.build_read_filter(visibility)
    )


def list_first_keys(key_queries: Sequence[Select[str, int]], limit: int) -> Sequence[Row[*tuple[Any, ...]]]:
    keys = union_all(*(query.order_by("sync_version").limit(limit) for query in key_queries)).subquery()
    return db.session.execute(select(keys).order_by(keys.c.sync_version).limit(limit)).all()


def count_keys(key_queries: Sequence[Select[str, int]]) -> int:
    return db.session.scalars(select(func.count()).select_from(union_all(*key_queries).subquery())).one()
