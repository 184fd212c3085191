from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import PydanticUseDefault

from callora.adverse_events.models import AgeGroup, PatientSex, ReporterType
from callora.schemas import ApiSchema, Instant, Record, storable_text

# Five times the limit of the app's form.
MAX_TEXT_LENGTH = 20_000


def use_default_if_invalid(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError as error:
        raise PydanticUseDefault from error


def truncate_text(text: str) -> str:
    return text[:MAX_TEXT_LENGTH]


default_if_invalid = WrapValidator(use_default_if_invalid)
LenientText = Annotated[str, storable_text, AfterValidator(truncate_text), default_if_invalid]
LenientInstant = Annotated[Instant | None, default_if_invalid]


class AdverseEventRecord(Record):
    """A report is never rejected for its content: an invalid value is stored as unknown."""

    rep_id: UUID | None = None
    territory_id: Annotated[UUID | None, default_if_invalid] = None
    call_id: Annotated[UUID | None, default_if_invalid] = None
    reported_at: LenientInstant = None
    product: LenientText = ""
    description: LenientText = ""
    is_serious: Annotated[bool | None, default_if_invalid] = None
    reporter_type: Annotated[ReporterType | None, default_if_invalid] = None
    reporter_name: LenientText = ""
    reporter_contact: LenientText = ""
    patient_age_group: Annotated[AgeGroup | None, default_if_invalid] = None
    patient_sex: Annotated[PatientSex | None, default_if_invalid] = None
    received_at: LenientInstant = Field(default=None, description="Set by the server")
    forwarded_at: LenientInstant = Field(default=None, description="Set by the server")


class UnforwardedEvent(ApiSchema):
    event: AdverseEventRecord
    author_name: str
    attempt_count: int
    has_failed: bool = Field(description="At least one attempt to send the mail has failed")
    next_attempt_at: AwareDatetime | None


class UnforwardedEventsResponse(ApiSchema):
    safety_email: str | None = Field(description="Null if the server has no `SAFETY_EMAIL`")
    items: list[UnforwardedEvent]
