"""The requests and responses of the collateral endpoints."""

from datetime import date
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, AwareDatetime, Field

from callora.collateral.content import CollateralDetails, ContentSlide, FindingGroup, PackageLayout
from callora.collateral.failures import ProcessingFailure
from callora.collateral.models import CollateralStatus, CollateralType, FileFormat, ProcessingState
from callora.collateral.records import CollateralVersionRecord, FormField
from callora.schemas import ApiSchema, Name, Ordinal


def validate_form_field(field: FormField) -> FormField:
    if field.kind in ("text", "rating"):
        if field.options:
            raise ValueError(f"options must be empty for kind {field.kind}")
    elif len(field.options) < 2 or len(set(field.options)) < len(field.options):
        raise ValueError(f"options must be two or more distinct values for kind {field.kind}")
    return field


def validate_distinct_questions(fields: list[FormField]) -> list[FormField]:
    # An answer is stored under the text of its question.
    if len({field.question for field in fields}) < len(fields):
        raise ValueError("questions must be distinct")
    return fields


class FileRequest(ApiSchema):
    file: UploadFile


class NewItemRequest(ApiSchema):
    id: UUID | None = Field(default=None, description="A retry with the same `id` creates no second item")
    title: Name


class CreateCollateralRequest(NewItemRequest, FileRequest):
    type: CollateralType


class FormRequest(ApiSchema):
    fields: Annotated[
        list[Annotated[FormField, AfterValidator(validate_form_field)]],
        Field(min_length=1, max_length=50),
        AfterValidator(validate_distinct_questions),
    ]


class CreateFormRequest(NewItemRequest, FormRequest):
    pass


class VersionQuery(ApiSchema):
    version: Ordinal | None = Field(default=None, description="The version that the client expects")


class CollateralSummary(CollateralDetails):
    """An item as its admin edits it: the draft if there is one, otherwise the latest version."""

    id: UUID
    status: CollateralStatus
    version: int = Field(description="The latest published version, or 0")
    published_expiry_date: date | None = Field(description="`expiryDate` of the latest published version")
    has_draft: bool
    processing_state: ProcessingState
    failure: ProcessingFailure | None
    file_name: str | None = Field(description="Name of the uploaded file; null for a form")
    format: FileFormat | None
    layout: PackageLayout | None
    sha256: str | None
    size_bytes: int
    slide_count: int
    duration_seconds: int | None = Field(description="Null unless `format` is `video`")
    thumbnail: str | None = Field(description="Data URI of the cover image")
    updated_at: AwareDatetime


class CollateralListResponse(ApiSchema):
    items: list[CollateralSummary] = Field(description="Most recently updated first")


class VersionHistoryEntry(CollateralVersionRecord):
    publisher_name: str
    file_name: str | None
    details: CollateralDetails


class CollateralResponse(CollateralSummary):
    slides: list[ContentSlide] = Field(description="Empty unless `processingState` is `ready`")
    finding_groups: list[FindingGroup]
    versions: list[VersionHistoryEntry] = Field(description="Newest first")
