"""Renders records as JSON in PostgreSQL, so that Python handles one string per record."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from orjson import Fragment
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Select,
    Subquery,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
)

from callora.extensions import db
from callora.sync.record_type import ChildList, RecordType, TableMapping
from callora.sync.visibility import Visibility

# The format of JavaScript's toISOString. The connection's time zone is UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def build_child_array(parent: TableMapping, child_list: ChildList) -> ColumnElement[Any]:
    columns = child_list.table.c
    children = (
        select_fields(child_list)
        .where(columns[child_list.parent_key] == parent.table.c.id)
        .order_by(*(columns[field] for field in child_list.order_by))
        .correlate(parent.table)
    )
    rows = select(children.subquery().table_valued())
    return func.array_to_json(func.array(rows.scalar_subquery()))


def build_field_value(mapping: TableMapping, field: str) -> ColumnElement[Any]:
    for child_list in mapping.children:
        if child_list.field == field:
            return build_child_array(mapping, child_list)
    column = mapping.table.c[field]
    return func.to_char(column, INSTANT_FORMAT) if isinstance(column.type, DateTime) else column


@cache
def select_fields(mapping: TableMapping) -> Select[*tuple[Any, ...]]:
    return select(
        *(build_field_value(mapping, field).label(alias) for field, alias in mapping.aliases.items())
    )


def build_json_text(records: Subquery) -> ColumnElement[str]:
    return cast(func.row_to_json(records.table_valued()), Text)


def render_records(
    record_type: RecordType, ids: Collection[UUID], visibility: Visibility
) -> dict[UUID, Fragment]:
    """Render the visible records among `ids`."""
    conditions = record_type.table.c.id.in_(ids), record_type.build_read_filter(visibility)
    records = select_fields(record_type).where(*conditions).subquery()
    rows = db.session.execute(select(records.c.id, build_json_text(records)))
    return {record_id: Fragment(json_text) for record_id, json_text in rows}


@cache
def select_json_by_version(record_type: RecordType) -> Select[str]:
    version = record_type.table.c.sync_version
    has_listed_version = version == any_(bindparam("versions", type_=ARRAY(version.type)))
    return select(
        build_json_text(select_fields(record_type).where(has_listed_version).order_by(version).subquery())
    )


def render_records_by_version(record_type: RecordType, visible_versions: list[int]) -> list[Fragment]:
    """Render the records whose `sync_version` is in `visible_versions`, in version order."""
    json_texts = db.session.scalars(select_json_by_version(record_type), {"versions": visible_versions})
    return [Fragment(json_text) for json_text in json_texts.all()]
