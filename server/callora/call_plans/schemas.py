import datetime
from uuid import UUID

from callora.call_plans.models import PlanStatus
from callora.schemas import Count, EditableRecord


class CallPlanRecord(EditableRecord):
    rep_id: UUID | None = None
    territory_id: UUID | None = None
    doctor_id: UUID
    date: datetime.date
    status: PlanStatus = PlanStatus.PLANNED
    sort_order: Count = 0
