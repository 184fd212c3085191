"""The descriptors through which the pull and push loops handle a record type."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Table, and_

from callora.database import EditableModel, UuidModel
from callora.schemas import Record
from callora.sync.merge import Row
from callora.sync.rules import PushRules
from callora.sync.scope import Scope
from callora.sync.visibility import Visibility

PROTOCOL_FIELDS = {"id", "updated_at", "field_updated_at"}


@dataclass(frozen=True, kw_only=True, eq=False)
class TableMapping:
    """Each field of `schema` is a column of `model`, or a list in `children`."""

    model: type[UuidModel]
    schema: type[Record]
    children: tuple["ChildList", ...] = ()

    @property
    def table(self) -> Table:
        return cast(Table, self.model.__table__)

    @cached_property
    def aliases(self) -> dict[str, str]:
        """Maps each stored field to its name in JSON."""
        fields = self.schema.model_fields
        return {name: field.alias or name for name, field in fields.items() if not field.exclude}


@dataclass(frozen=True, kw_only=True, eq=False)
class ChildList(TableMapping):
    """Rows that sync in the list `field` of their parent."""

    field: str
    parent_key: str
    order_by: tuple[str, ...] = ("sort_order", "id")


@dataclass(frozen=True, kw_only=True, eq=False)
class ReadOnlyType(TableMapping):
    """A record type that devices pull and REST endpoints write."""

    name: str
    scope: Scope
    build_read_filter: Callable[[Visibility], ColumnElement[bool]]


@dataclass(frozen=True, kw_only=True, eq=False)
class PushedType(TableMapping):
    """A record type that devices pull and push. It is immutable unless `model` is an `EditableModel`."""

    name: str
    scope: Scope
    # The user column that decides visibility together with `territory_id`.
    owner_key: str
    write_check: Callable[[Visibility, UUID, UUID], bool]
    rules: type[PushRules]
    # Fields that keep the value from the record's creation.
    fixed_fields: tuple[str, ...] = ()
    # Runs in the transaction that stored the changes. Returns the further changes that it stored.
    after_store: Callable[[Sequence["Change"]], list["Change"]] | None = None
    # Runs after the commit of a push that changed a record of this type.
    after_commit: Callable[[], None] | None = None
    # The server updates fields of the otherwise immutable record, so each push result includes its copy.
    has_server_fields: bool = False
    # Selects the rows of this type when the table also holds children of another type.
    row_filter: ColumnElement[bool] | None = None

    @property
    def is_editable(self) -> bool:
        return issubclass(self.model, EditableModel)

    @cached_property
    def editable_aliases(self) -> dict[str, str]:
        excluded_fields = PROTOCOL_FIELDS.union(self.fixed_fields)
        return {name: alias for name, alias in self.aliases.items() if name not in excluded_fields}

    def build_read_filter(self, visibility: Visibility) -> ColumnElement[bool]:
        is_visible = visibility.build_record_filter(self.table.c[self.owner_key], self.table.c.territory_id)
        return is_visible if self.row_filter is None else and_(is_visible, self.row_filter)

    def can_write(self, visibility: Visibility, row: Row) -> bool:
        return self.write_check(visibility, row[self.owner_key], row["territory_id"])


RecordType = ReadOnlyType | PushedType


@dataclass(frozen=True)
class Change:
    record_type: PushedType
    # None for an insert.
    old_row: Row | None
    new_row: Row

    def has_changed(self, field: str) -> bool:
        return self.old_row is None or self.old_row[field] != self.new_row[field]


def collect_replaced_values(changes: Sequence[Change], field: str) -> set[Any]:
    return {change.old_row[field] for change in changes if change.old_row and change.has_changed(field)}
