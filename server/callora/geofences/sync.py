from collections.abc import Sequence

from sqlalchemy import or_, select, tuple_

from callora.doctors.models import Doctor
from callora.extensions import db
from callora.geofences.models import Geofence
from callora.geofences.schemas import GeofenceRecord
from callora.sync.departures import record_departure
from callora.sync.merge import Edits, Row, merge_edits
from callora.sync.record_type import Change, PushedType, collect_replaced_values
from callora.sync.rules import PushRules
from callora.sync.scope import Scope
from callora.sync.storage import build_server_change, load_rows, store_changes
from callora.sync.visibility import Visibility


class GeofenceRules(PushRules):
    """A geofence syncs to the users of its territory, so one around a doctor has the doctor's territory."""

    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        super().__init__(visibility, pushed_rows)
        pushed_doctor_ids = [row["doctor_id"] for row in pushed_rows]
        stored_doctor_ids = select(Geofence.doctor_id).where(
            Geofence.id.in_([row["id"] for row in pushed_rows])
        )
        doctors = db.session.execute(
            select(Doctor.id, Doctor.territory_id).where(
                or_(Doctor.id.in_(pushed_doctor_ids), Doctor.id.in_(stored_doctor_ids)),
                Doctor.territory_id.in_(list(visibility.territories)),
                Doctor.deleted_at.is_(None),
            )
        )
        self.doctor_territory_ids = {doctor.id: doctor.territory_id for doctor in doctors}

    def build_new_row(self, pushed_row: Row) -> Row:
        """Use the first visible territory among the doctor's, the pushed one and the manager's own."""
        visibility = self.visibility
        territory_id = self.doctor_territory_ids.get(pushed_row["doctor_id"], pushed_row["territory_id"])
        if territory_id not in visibility.territories:
            territory_id = self.resolve_territory(visibility.user_id, pushed_row["territory_id"])
        # After a restore, a manager also pushes the geofences of the managers below them.
        is_creator_in_team = pushed_row["created_by"] in visibility.team
        created_by = pushed_row["created_by"] if is_creator_in_team else visibility.user_id
        return pushed_row | {"created_by": created_by, "territory_id": territory_id}

    def select_edits(self, stored_row: Row, edits: Edits) -> Edits:
        return {
            field: edit
            for field, edit in edits.items()
            if field != "territory_id" or edit.value in self.visibility.territories
        }

    def get_final_values(self, stored_row: Row, edits: Edits) -> Row:
        doctor_id = merge_edits(stored_row, edits, GEOFENCES.editable_aliases)["doctor_id"]
        territory_id = self.doctor_territory_ids.get(doctor_id)
        return {"territory_id": territory_id} if territory_id else {}


def move_geofences_with_doctors(doctor_changes: Sequence[Change]) -> list[Change]:
    """Move the geofences around each moved doctor from the doctor's previous territory to the new one."""
    new_territory_ids = {
        (change.old_row["id"], change.old_row["territory_id"]): change.new_row["territory_id"]
        for change in doctor_changes
        if change.old_row and change.has_changed("territory_id")
    }
    if not new_territory_ids:
        return []
    statement = select(Geofence.id).where(
        tuple_(Geofence.doctor_id, Geofence.territory_id).in_(list(new_territory_ids)),
        Geofence.deleted_at.is_(None),
    )
    changes = []
    for row in load_rows(GEOFENCES, db.session.scalars(statement).all()).values():
        territory_id = new_territory_ids[row["doctor_id"], row["territory_id"]]
        changes.append(build_server_change(GEOFENCES, row, {"territory_id": territory_id}))
    return store_changes(GEOFENCES, changes)


def record_moves(changes: Sequence[Change]) -> list[Change]:
    record_departure(collect_replaced_values(changes, "territory_id"))
    return []


GEOFENCES = PushedType(
    name="geofences",
    scope=Scope.MASTER,
    model=Geofence,
    schema=GeofenceRecord,
    owner_key="created_by",
    write_check=Visibility.can_write_as_manager,
    rules=GeofenceRules,
    fixed_fields=("created_by",),
    after_store=record_moves,
)
