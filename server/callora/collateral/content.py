"""The values that a draft and a published version store as JSON."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Any

from pydantic import AfterValidator, Field

from callora.collateral.models import CollateralType, FileFormat, SlideKind
from callora.collateral.records import FormField, Hotspot
from callora.schemas import ApiSchema, Count, Name, NameList, Note, ShortText

# Allows for fractions that were rounded separately.
MAX_EDGE_FRACTION = 1.001


class PackageLayout(StrEnum):
    MANIFEST = "manifest"
    HTML_PAGES = "htmlPages"
    IMAGES = "images"
    VEEVA_VAULT = "veevaVault"
    VEEVA_LEGACY = "veevaLegacy"
    VEEVA_MIXED = "veevaMixed"
    OCE = "oce"


VEEVA_LAYOUTS = {PackageLayout.VEEVA_VAULT, PackageLayout.VEEVA_LEGACY, PackageLayout.VEEVA_MIXED}


class FindingKind(StrEnum):
    MISSING_FILE = "missingFile"
    REMOTE_RESOURCE = "remoteResource"
    UNSUPPORTED_CALL = "unsupportedCall"


class Finding(ApiSchema):
    target: Note = Field(description="The missing path, the remote URL or the name of the call")
    source_file: Note = Field(description="The first file that refers to `target`")
    source_file_count: int


class FindingGroup(ApiSchema):
    """The parts of a package that will not work in the app. They do not prevent publication."""

    kind: FindingKind
    total_count: int
    findings: list[Finding] = Field(description="May be truncated to fewer than `totalCount`")


def validate_hotspot(hotspot: Hotspot) -> Hotspot:
    if (hotspot.target_index is None) == (hotspot.form_id is None):
        raise ValueError("expected exactly one of targetIndex and formId")
    if hotspot.w == 0 or hotspot.h == 0:
        raise ValueError("w and h must be greater than 0")
    if max(hotspot.x + hotspot.w, hotspot.y + hotspot.h) > MAX_EDGE_FRACTION:
        raise ValueError("x + w and y + h must not exceed 1")
    return hotspot


HotspotList = Annotated[list[Annotated[Hotspot, AfterValidator(validate_hotspot)]], Field(max_length=50)]


class CollateralDetails(ApiSchema):
    title: Name
    type: CollateralType
    products: NameList
    specialties: NameList
    tags: NameList
    priority: Count
    approval_code: Name | None
    expiry_date: date | None = Field(description="Last date on which the item may be shown")


class SlideAnnotations(ApiSchema):
    """The part of a slide that an admin can edit."""

    title: ShortText
    topics: NameList
    hotspots: HotspotList


class ContentSlide(SlideAnnotations):
    """The fields of `SlideRecord` that do not depend on the version."""

    index: int
    kind: SlideKind
    file: str
    page: int | None
    width: int
    height: int
    duration_seconds: int | None
    form_fields: list[FormField]


class Content(ApiSchema):
    """A stored file and its slides."""

    format: FileFormat
    layout: PackageLayout | None
    file_key: str
    sha256: str
    size_bytes: int
    thumbnail: str
    slides: list[ContentSlide]
    finding_groups: list[FindingGroup] = Field(default_factory=list)

    @property
    def duration_seconds(self) -> int | None:
        return self.slides[0].duration_seconds if self.format == FileFormat.VIDEO else None


def serialize_schema(value: ApiSchema) -> dict[str, Any]:
    return value.model_dump(mode="json", by_alias=True)


def check_target_indexes(hotspots: list[Hotspot], slide_count: int) -> None:
    for hotspot in hotspots:
        if hotspot.target_index and hotspot.target_index > slide_count:
            raise ValueError(f"targetIndex is {hotspot.target_index}; the slide count is {slide_count}")
