import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from callora.database import EditableModel
from callora.territories.models import AuthoredByRep


class PlanStatus(StrEnum):
    PLANNED = "planned"
    DONE = "done"
    MISSED = "missed"


class CallPlan(AuthoredByRep, EditableModel):
    """Devices derive `id` from `rep_id`, `doctor_id` and `date`, so equal plans merge into one row."""

    __tablename__ = "call_plans"

    doctor_id: Mapped[UUID] = mapped_column(index=True)
    date: Mapped[datetime.date]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.PLANNED)
    sort_order: Mapped[int] = mapped_column(default=0)
