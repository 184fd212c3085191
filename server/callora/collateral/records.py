"""The collateral records that devices pull."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from callora.collateral.models import CollateralStatus, CollateralType, FileFormat, SlideKind
from callora.schemas import ApiSchema, Name, Ordinal, Record

Fraction = Annotated[float, Field(ge=0, le=1)]


class Hotspot(ApiSchema):
    """A rectangle in fractions of the slide, with either `targetIndex` or the collateral ID `formId`."""

    x: Fraction
    y: Fraction
    w: Fraction
    h: Fraction
    target_index: Ordinal | None = None
    form_id: UUID | None = None


class FormField(ApiSchema):
    kind: Literal["text", "singleChoice", "multipleChoice", "rating"]
    question: Name
    options: list[Name] = Field(default_factory=list, max_length=50)


class SlideRecord(Record):
    collateral_id: UUID
    version: int
    index: int = Field(description="Starts at 1")
    kind: SlideKind
    file: str = Field(description="Path inside the package, or the name under which a single file is stored")
    page: int | None = Field(description="Page of `file` for a PDF slide")
    title: str
    topics: list[str]
    hotspots: list[Hotspot]
    width: int
    height: int
    duration_seconds: int | None
    form_fields: list[FormField]


class CollateralVersionRecord(Record):
    collateral_id: UUID
    version: int
    format: FileFormat
    sha256: str
    size_bytes: int
    published_at: AwareDatetime


class CollateralRecord(Record):
    title: str
    type: CollateralType
    products: list[str]
    specialties: list[str]
    tags: list[str]
    priority: int
    file_key: str
    version: int
    size_bytes: int
    status: CollateralStatus
    approval_code: str | None
    expiry_date: date | None = Field(description="Last date on which the item may be shown")
    thumbnail: str | None = Field(description="Data URI of the cover image")
    updated_at: AwareDatetime
    versions: list[CollateralVersionRecord]
    slides: list[SlideRecord] = Field(description="Slides of every published version")
