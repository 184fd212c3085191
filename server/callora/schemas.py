"""The base classes and field types of the API's schemas."""

import re
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    """Remove NUL and unpaired surrogates, which PostgreSQL text cannot hold."""
    return UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def normalize_instant(value: datetime) -> datetime:
    """Convert `value` to UTC with the millisecond precision of the devices."""
    if not 1900 <= value.year <= 9000:
        raise ValueError(f"year is {value.year}; expected 1900 to 9000")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


storable_text = BeforeValidator(remove_unstorable_characters)

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), storable_text]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), storable_text]
Note = Annotated[str, StringConstraints(max_length=4000), storable_text]
NameList = Annotated[list[Name], Field(max_length=200)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Meters = Annotated[float, Field(ge=0, allow_inf_nan=False)]
Count = Annotated[int, Field(ge=0, le=1_000_000)]
Ordinal = Annotated[int, Field(ge=1, le=1_000_000)]


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, hide_input_in_errors=True
    )


class Record(ApiSchema):
    id: UUID


class EditableRecord(Record):
    # A pushed record without updated_at is stamped with the server's time.
    updated_at: Instant | None = None
    field_updated_at: dict[str, Instant] = Field(default_factory=dict)
    deleted_at: Instant | None = None
    # Push only. None means that every field changed.
    changed_fields: list[str] | None = Field(default=None, exclude=True)

    def list_earlier_versions(self) -> list[Record]:
        """Return the unsent versions that a push stores before this one, oldest first."""
        return []


class ErrorResponse(ApiSchema):
    code: str
    message: str
    field_errors: dict[str, list[str]] | None = None
