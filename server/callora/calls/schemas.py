from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from callora.doctors.models import DoctorClass
from callora.schemas import Count, Instant, Latitude, Longitude, Meters, Name, NameList, Note, Ordinal, Record


class SampleLineRecord(Record):
    product: Name
    qty: int = Field(ge=1, le=999)
    lot_number: Name | None = None


class CallViewEventRecord(Record):
    collateral_id: UUID
    collateral_version: Ordinal | None = None
    slide_index: Ordinal
    started_at: Instant
    seconds: Count
    liked: bool = False


class ViewEventRecord(CallViewEventRecord):
    """A view outside a call."""

    call_id: UUID | None = None
    rep_id: UUID | None = None


class FormAnswerRecord(Record):
    collateral_id: UUID
    collateral_version: Ordinal
    question: Note
    answers: list[Note] = Field(max_length=50)
    answered_at: Instant


class CallRecord(Record):
    rep_id: UUID | None = None
    territory_id: UUID | None = None
    doctor_id: UUID
    doctor_name: Name | None = None
    doctor_class: DoctorClass | None = None
    doctor_specialty: Name | None = None
    plan_id: UUID | None = None
    call_date: date | None = None
    check_in_at: Instant
    check_out_at: Instant
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: Meters | None = None
    distance_m: Meters | None = None
    off_location: bool | None = None
    is_late: bool = False
    products_discussed: NameList = Field(min_length=1)
    feedback_score: int = Field(ge=1, le=5)
    note: Note = ""
    next_visit: date | None = None
    signature: str | None = Field(default=None, max_length=50_000, pattern=r"^[ML0-9 .,-]+$")
    status: Literal["submitted"] = "submitted"
    sample_lines: list[SampleLineRecord] = Field(default_factory=list)
    view_events: list[CallViewEventRecord] = Field(default_factory=list)
    form_answers: list[FormAnswerRecord] = Field(default_factory=list)

    @field_validator("check_out_at")
    @classmethod
    def validate_check_out_time(cls, check_out_at: datetime, info: ValidationInfo) -> datetime:
        check_in_at = info.data.get("check_in_at")
        if check_in_at is not None and check_out_at <= check_in_at:
            raise ValueError(f"checkOutAt ({check_out_at}) must be after checkInAt ({check_in_at})")
        return check_out_at


class CallAnnotationRecord(Record):
    call_id: UUID
    rep_id: UUID | None = None
    territory_id: UUID | None = None
    created_by: UUID | None = None
    created_at: Instant


class CallVoidRecord(CallAnnotationRecord):
    reason: Note = Field(min_length=1)
