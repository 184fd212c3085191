"""Renders records as JSON in PostgreSQL, so that Python handles one string per record."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from orjson import Fragment
from sqlalchemy import ColumnElement, DateTime, Text, cast, func, select

from callora.extensions import db
from callora.sync.record_type import ChildList, RecordType, TableMapping
from callora.sync.visibility import Visibility

# The format of JavaScript's toISOString. The connection's time zone is UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def build_child_array(parent: TableMapping, child_list: ChildList) -> ColumnElement[Any]:
    columns = child_list.table.c
    children = (
        select(build_json_object(child_list))
        .select_from(child_list.table)
        .where(columns[child_list.parent_key] == parent.table.c.id)
        .order_by(*(columns[field] for field in child_list.order_by))
        .correlate(parent.table)
    )
    return func.array_to_json(func.array(children.scalar_subquery()))


def build_field_value(mapping: TableMapping, field: str) -> ColumnElement[Any]:
    for child_list in mapping.children:
        if child_list.field == field:
            return build_child_array(mapping, child_list)
    column = mapping.table.c[field]
    return func.to_char(column, INSTANT_FORMAT) if isinstance(column.type, DateTime) else column


@cache
def build_json_object(mapping: TableMapping) -> ColumnElement[Any]:
    values = [build_field_value(mapping, field).label(alias) for field, alias in mapping.aliases.items()]
    record = select(*values).correlate(mapping.table).subquery()
    return select(func.row_to_json(record.table_valued())).scalar_subquery()


def render_records(
    record_type: RecordType, ids: Collection[UUID], visibility: Visibility
) -> dict[UUID, Fragment]:
    """Render the visible records among `ids`, in version order."""
    columns = record_type.table.c
    rows = db.session.execute(
        select(columns.id, cast(build_json_object(record_type), Text))
        .where(columns.id.in_(ids), record_type.build_read_filter(visibility))
        .order_by(columns.sync_version)
    )
    return {record_id: Fragment(json_text) for record_id, json_text in rows}
