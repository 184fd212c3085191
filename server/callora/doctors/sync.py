from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from callora.call_plans.sync import delete_plans_of_removed_doctors
from callora.calls.models import Call
from callora.doctors.models import Doctor
from callora.doctors.schemas import DoctorRecord
from callora.extensions import db
from callora.geofences.sync import move_geofences_with_doctors
from callora.sync.departures import record_departure
from callora.sync.merge import Edits, FieldEdit, Row
from callora.sync.record_type import Change, PushedType, collect_replaced_values
from callora.sync.rules import OwnedRules
from callora.sync.scope import Scope
from callora.sync.storage import build_server_change, load_rows, store_changes
from callora.sync.visibility import Visibility
from callora.users.models import User

# Replaces the deletion of a doctor who has calls.
DEACTIVATION: Row = {"deleted_at": None, "active": False}


class DoctorRules(OwnedRules):
    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        super().__init__(visibility, pushed_rows)
        deleted_ids = [row["id"] for row in pushed_rows if row["deleted_at"]]
        self.undeletable_ids = set(
            db.session.scalars(select(Call.doctor_id).where(Call.doctor_id.in_(deleted_ids)).distinct())
        )

    def build_new_row(self, pushed_row: Row) -> Row:
        row = super().build_new_row(pushed_row)
        if not self.visibility.is_manager:
            row["monthly_call_target"] = None
        return row | DEACTIVATION if row["id"] in self.undeletable_ids else row

    def select_edits(self, stored_row: Row, edits: Edits) -> Edits:
        edits = {field: edit for field, edit in edits.items() if self.can_set_field(field, edit.value)}
        if "deleted_at" in edits and stored_row["id"] in self.undeletable_ids:
            edits["active"] = FieldEdit(False, edits.pop("deleted_at").edited_at)
        return edits

    def can_set_field(self, field: str, value: object) -> bool:
        match field:
            case "owner_id":
                return self.visibility.is_manager and value in self.visible_owner_ids
            case "territory_id":
                return self.visibility.is_manager and value in self.visibility.territories
            case "monthly_call_target":
                return self.visibility.is_manager
            case _:
                return True


def update_dependent_records(changes: Sequence[Change]) -> list[Change]:
    territory_ids = collect_replaced_values(changes, "territory_id")
    if owner_ids := collect_replaced_values(changes, "owner_id"):
        territory_ids.update(db.session.scalars(select(User.territory_id).where(User.id.in_(owner_ids))))
    record_departure(territory_ids)
    return [*move_geofences_with_doctors(changes), *delete_plans_of_removed_doctors(changes)]


def restore_deleted_doctors(doctor_ids: Collection[UUID]) -> list[Change]:
    """Turn the deleted doctors among `doctor_ids` into inactive ones."""
    deleted_rows = [row for row in load_rows(DOCTORS, doctor_ids).values() if row["deleted_at"]]
    return store_changes(DOCTORS, [build_server_change(DOCTORS, row, DEACTIVATION) for row in deleted_rows])


DOCTORS = PushedType(
    name="doctors",
    scope=Scope.MASTER,
    model=Doctor,
    schema=DoctorRecord,
    owner_key="owner_id",
    write_check=Visibility.can_read,
    rules=DoctorRules,
    after_store=update_dependent_records,
)
