"""Reads and writes the rows of a pushed record type in bulk."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    ARRAY,
    JSON,
    Insert,
    Select,
    Table,
    Text,
    any_,
    bindparam,
    cast,
    column,
    delete,
    func,
    insert,
    select,
    update,
)

from callora.database import get_current_time
from callora.extensions import db
from callora.sync.merge import FieldEdit, Row, merge_edits
from callora.sync.record_type import Change, ChildList, PushedType
from callora.sync.visibility import Visibility


@cache
def select_by_ids(table: Table) -> Select[*tuple[Any, ...]]:
    return select(table).where(table.c.id == any_(bindparam("ids", type_=ARRAY(table.c.id.type))))


def load_rows(record_type: PushedType, ids: Collection[UUID]) -> dict[UUID, Row]:
    """Load the stored rows among `ids`. Those of an editable type include their child lists."""
    result = db.session.execute(select_by_ids(record_type.table), {"ids": list(ids)})
    rows = {row["id"]: dict(row) for row in result.mappings()}
    if record_type.is_editable:
        for child_list in record_type.children:
            attach_children(child_list, rows)
    return rows


def load_visible_rows(
    record_type: PushedType, ids: Collection[UUID], visibility: Visibility
) -> dict[UUID, Row]:
    return {
        row_id: row
        for row_id, row in load_rows(record_type, ids).items()
        if visibility.can_read(row[record_type.owner_key], row["territory_id"])
    }


def attach_children(child_list: ChildList, parents: dict[UUID, Row]) -> None:
    for parent in parents.values():
        parent[child_list.field] = []
    columns = child_list.table.c
    children = db.session.execute(
        select(*(columns[field] for field in [child_list.parent_key, *child_list.aliases]))
        .where(columns[child_list.parent_key].in_(list(parents)))
        .order_by(*(columns[field] for field in child_list.order_by))
    )
    for child in children.mappings():
        parents[child[child_list.parent_key]][child_list.field].append(dict(child))


def build_server_change(record_type: PushedType, stored_row: Row, values: Row) -> Change:
    """Build an edit by the server, stamped later than every stored edit of the row."""
    edited_at = max(get_current_time(), stored_row["updated_at"] + timedelta(milliseconds=1))
    edits = {field: FieldEdit(value, edited_at) for field, value in values.items()}
    return Change(record_type, stored_row, merge_edits(stored_row, edits, record_type.editable_aliases))


def store_changes(record_type: PushedType, changes: Sequence[Change]) -> list[Change]:
    """Write `changes` under the sync lock, and return them with the changes that they caused.

    Every write of a push passes through here with its old and new values.
    """
    if not changes:
        return []
    table = record_type.table
    if new_rows := [select_columns(table, change.new_row) for change in changes if not change.old_row]:
        insert_rows(table, new_rows)
    if edited_rows := [select_columns(table, change.new_row) for change in changes if change.old_row]:
        for row in edited_rows:
            row["row_id"] = row.pop("id")
        db.session.execute(update(table).where(table.c.id == bindparam("row_id")), edited_rows)
    for child_list in record_type.children:
        replace_children(child_list, [change for change in changes if change.has_changed(child_list.field)])
    caused_changes = record_type.after_store(changes) if record_type.after_store else []
    return [*changes, *caused_changes]


def replace_children(child_list: ChildList, changes: Sequence[Change]) -> None:
    table = child_list.table
    if parent_ids := [change.old_row["id"] for change in changes if change.old_row]:
        db.session.execute(delete(table).where(table.c[child_list.parent_key].in_(parent_ids)))
    children = [
        child | {"sort_order": index}
        for change in changes
        for index, child in enumerate(change.new_row[child_list.field])
    ]
    if children:
        insert_rows(table, children)


@cache
def build_json_insert(table: Table, fields: tuple[str, ...]) -> Insert:
    records = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(field, table.c[field].type) for field in fields))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(fields, select(records))


def insert_rows(table: Table, rows: Sequence[Row]) -> None:
    """Insert `rows`, which have equal keys, in one statement. executemany would send one for each row."""
    db.session.execute(build_json_insert(table, tuple(rows[0])), {"rows": orjson.dumps(rows).decode()})


def select_columns(table: Table, row: Row) -> Row:
    """Omit the child lists, and `sync_version`, which the database assigns."""
    return {field: value for field, value in row.items() if field in table.c and field != "sync_version"}
