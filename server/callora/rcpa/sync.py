from collections.abc import Sequence
from uuid import UUID

from callora.chemists.sync import CHEMISTS
from callora.doctors.sync import DOCTORS
from callora.rcpa.models import RcpaEntry, RcpaLine
from callora.rcpa.schemas import RcpaEntryRecord, RcpaLineRecord
from callora.sync.merge import Edits, FieldEdit, Row
from callora.sync.record_type import ChildList, PushedType
from callora.sync.rules import UNKNOWN_NAME, AuthoredRules
from callora.sync.scope import Scope
from callora.sync.storage import load_visible_rows
from callora.sync.visibility import Visibility

# Maps each reference of an entry to the field that keeps the referenced record's name.
NAME_FIELDS = {"doctor_id": "doctor_name", "chemist_id": "chemist_name"}


class RcpaEntryRules(AuthoredRules):
    """Fills in the names that a pushed entry omits."""

    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        super().__init__(visibility, pushed_rows)
        self.referenced_rows = {
            id_field: load_visible_rows(record_type, {row[id_field] for row in pushed_rows}, visibility)
            for id_field, record_type in [("doctor_id", DOCTORS), ("chemist_id", CHEMISTS)]
        }

    def get_referenced_name(self, id_field: str, record_id: UUID) -> str:
        row = self.referenced_rows[id_field].get(record_id)
        return str(row["name"]) if row else UNKNOWN_NAME

    def build_new_row(self, pushed_row: Row) -> Row:
        return super().build_new_row(pushed_row) | {
            name_field: pushed_row[name_field] or self.get_referenced_name(id_field, pushed_row[id_field])
            for id_field, name_field in NAME_FIELDS.items()
        }

    def select_edits(self, stored_row: Row, edits: Edits) -> Edits:
        edits = {
            field: edit for field, edit in edits.items() if edit.value or field not in NAME_FIELDS.values()
        }
        for id_field, name_field in NAME_FIELDS.items():
            id_edit = edits.get(id_field)
            if id_edit and id_edit.value != stored_row[id_field] and name_field not in edits:
                name = self.get_referenced_name(id_field, id_edit.value)
                edits[name_field] = FieldEdit(name, id_edit.edited_at)
        return edits


RCPA_ENTRIES = PushedType(
    name="rcpaEntries",
    scope=Scope.TX,
    model=RcpaEntry,
    schema=RcpaEntryRecord,
    children=(ChildList(field="lines", model=RcpaLine, schema=RcpaLineRecord, parent_key="entry_id"),),
    owner_key="rep_id",
    write_check=Visibility.can_write_as_author,
    rules=RcpaEntryRules,
    fixed_fields=("rep_id", "territory_id"),
)
