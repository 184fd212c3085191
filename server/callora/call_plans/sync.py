from collections.abc import Sequence
from typing import ClassVar

from sqlalchemy import select

from callora.call_plans.models import UNIQUE_PLAN_INDEX, CallPlan, PlanStatus
from callora.call_plans.schemas import CallPlanRecord
from callora.database import get_current_time
from callora.extensions import db
from callora.sync.merge import Edits, Row
from callora.sync.record_type import Change, PushedType
from callora.sync.rejections import RejectionCode
from callora.sync.rules import AuthoredRules
from callora.sync.scope import Scope
from callora.sync.storage import build_server_change, load_rows, store_changes
from callora.sync.visibility import Visibility


class CallPlanRules(AuthoredRules):
    constraint_codes: ClassVar = {UNIQUE_PLAN_INDEX: RejectionCode.DUPLICATE_PLAN}

    def get_final_values(self, stored_row: Row, edits: Edits) -> Row:
        """A completed plan stays done, on its date, even if another device removed it."""
        completion: Row = {"status": PlanStatus.DONE, "deleted_at": None}
        if stored_row["status"] == PlanStatus.DONE:
            return completion | {"date": stored_row["date"]}
        if "status" in edits and edits["status"].value == PlanStatus.DONE:
            return completion
        return {}


def is_active_doctor(row: Row) -> bool:
    return row["active"] and row["deleted_at"] is None


def delete_plans_of_removed_doctors(doctor_changes: Sequence[Change]) -> list[Change]:
    """Delete the pending plans from the UTC date of a doctor's deactivation or deletion onwards.

    The device deletes only the plans that its user may write. A colleague's would become missed calls.
    """
    removal_dates = {
        change.new_row["id"]: change.new_row["updated_at"].date()
        for change in doctor_changes
        if change.old_row and is_active_doctor(change.old_row) and not is_active_doctor(change.new_row)
    }
    if not removal_dates:
        return []
    statement = select(CallPlan.id).where(
        CallPlan.doctor_id.in_(list(removal_dates)),
        CallPlan.status == PlanStatus.PLANNED,
        CallPlan.deleted_at.is_(None),
    )
    changes = [
        build_server_change(CALL_PLANS, row, {"deleted_at": get_current_time()})
        for row in load_rows(CALL_PLANS, db.session.scalars(statement).all()).values()
        if row["date"] >= removal_dates[row["doctor_id"]]
    ]
    return store_changes(CALL_PLANS, changes)


CALL_PLANS = PushedType(
    name="callPlans",
    scope=Scope.MASTER,
    model=CallPlan,
    schema=CallPlanRecord,
    owner_key="rep_id",
    write_check=Visibility.can_write_for_team,
    rules=CallPlanRules,
    fixed_fields=("rep_id", "territory_id", "doctor_id"),
)
