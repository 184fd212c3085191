"""References to doctors, plans and collateral have no foreign key: a call is stored even if they are gone."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callora.database import SyncedModel, UuidModel
from callora.doctors.models import DoctorClass
from callora.sync.models import OrderedChild
from callora.territories.models import AuthoredByRep


class SampleLine(OrderedChild, UuidModel):
    __tablename__ = "sample_lines"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), index=True)
    product: Mapped[str]
    qty: Mapped[int]
    lot_number: Mapped[str | None] = mapped_column(index=True)


class ViewEvent(OrderedChild, AuthoredByRep, SyncedModel):
    __tablename__ = "view_events"
    __table_args__ = (
        Index("ix_view_events_outside_call", "sync_version", postgresql_where="call_id IS NULL"),
    )

    # None for a view outside a call.
    call_id: Mapped[UUID | None] = mapped_column(ForeignKey("calls.id"), index=True)
    collateral_id: Mapped[UUID]
    collateral_version: Mapped[int | None]
    slide_index: Mapped[int]
    started_at: Mapped[datetime]
    seconds: Mapped[int]
    liked: Mapped[bool] = mapped_column(default=False)


class FormAnswer(OrderedChild, UuidModel):
    __tablename__ = "form_answers"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), index=True)
    collateral_id: Mapped[UUID]
    collateral_version: Mapped[int]
    question: Mapped[str]
    # One element, or one per selected option of a multiple-choice question.
    answers: Mapped[list[str]]
    answered_at: Mapped[datetime]


class Call(AuthoredByRep, SyncedModel):
    """A submitted call report. It is immutable; drafts stay on the device."""

    __tablename__ = "calls"

    doctor_id: Mapped[UUID] = mapped_column(index=True)
    doctor_name: Mapped[str]
    doctor_class: Mapped[DoctorClass]
    doctor_specialty: Mapped[str]
    plan_id: Mapped[UUID | None]
    call_date: Mapped[date]
    check_in_at: Mapped[datetime]
    check_out_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[float | None]
    # None if the position or the doctor's tag is missing, or the position is too coarse to decide.
    off_location: Mapped[bool | None]
    is_late: Mapped[bool] = mapped_column(default=False)
    products_discussed: Mapped[list[str]]
    feedback_score: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    next_visit: Mapped[date | None]
    # SVG path data of the doctor's signature for the samples.
    signature: Mapped[str | None]
    status: Mapped[str] = mapped_column(default="submitted")

    sample_lines: Mapped[list[SampleLine]] = relationship()
    view_events: Mapped[list[ViewEvent]] = relationship()
    form_answers: Mapped[list[FormAnswer]] = relationship()


class CallVoid(AuthoredByRep, SyncedModel):
    """Excludes a call from reports. `rep_id` and `territory_id` are those of the call."""

    __tablename__ = "call_voids"

    call_id: Mapped[UUID] = mapped_column(index=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    reason: Mapped[str]
