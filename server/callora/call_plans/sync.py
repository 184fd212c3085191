from typing import ClassVar

from callora.call_plans.models import UNIQUE_PLAN_INDEX, CallPlan, PlanStatus
from callora.call_plans.schemas import CallPlanRecord
from callora.sync.merge import Edits, Row
from callora.sync.record_type import PushedType
from callora.sync.rejections import RejectionCode
from callora.sync.rules import AuthoredRules
from callora.sync.scope import Scope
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
