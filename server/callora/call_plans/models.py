import datetime
from enum import StrEnum
from hashlib import sha256
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import EditableModel
from callora.territories.models import AuthoredByRep

UNIQUE_PLAN_INDEX = "uq_call_plans_rep_id_doctor_id_date"


class PlanStatus(StrEnum):
    PLANNED = "planned"
    DONE = "done"
    MISSED = "missed"


def derive_plan_id(context: DefaultExecutionContext) -> UUID:
    """Return the ID that the app's `deriveId(repId, doctorId, date)` gives the inserted row."""
    row = context.get_current_parameters()  # type: ignore[no-untyped-call]
    digest = sha256(f"{row['rep_id']}/{row['doctor_id']}/{row['date']}".encode()).digest()
    return UUID(bytes=digest[:16], version=4)


class CallPlan(AuthoredByRep, EditableModel):
    """Devices derive `id` from `rep_id`, `doctor_id` and `date`, so equal plans merge into one row."""

    __tablename__ = "call_plans"
    __table_args__ = (
        Index(
            UNIQUE_PLAN_INDEX,
            "rep_id",
            "doctor_id",
            "date",
            unique=True,
            postgresql_where="deleted_at IS NULL",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=derive_plan_id, sort_order=-1)
    doctor_id: Mapped[UUID] = mapped_column(index=True)
    date: Mapped[datetime.date]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.PLANNED)
    sort_order: Mapped[int] = mapped_column(default=0)
