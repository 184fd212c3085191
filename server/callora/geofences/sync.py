from collections.abc import Sequence

from callora.doctors.sync import DOCTORS
from callora.geofences.models import Geofence
from callora.geofences.schemas import GeofenceRecord
from callora.sync.departures import record_departure
from callora.sync.merge import Edits, Row
from callora.sync.record_type import Change, PushedType, collect_replaced_values
from callora.sync.rules import PushRules
from callora.sync.scope import Scope
from callora.sync.storage import load_visible_rows
from callora.sync.visibility import Visibility


class GeofenceRules(PushRules):
    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        super().__init__(visibility, pushed_rows)
        self.doctors = load_visible_rows(DOCTORS, {row["doctor_id"] for row in pushed_rows}, visibility)

    def build_new_row(self, pushed_row: Row) -> Row:
        """Use the first visible territory among the pushed one, the doctor's and the manager's own."""
        visibility = self.visibility
        territory_id = pushed_row["territory_id"]
        if territory_id not in visibility.territories:
            territory_id = self.doctors.get(pushed_row["doctor_id"], {}).get("territory_id")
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
