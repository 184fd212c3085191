from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callora.database import Base, SyncedModel, UuidModel, get_current_time


class CollateralType(StrEnum):
    DOCUMENT = "document"
    PICTURE = "picture"
    PRESENTATION = "presentation"
    BROCHURE = "brochure"
    FORM = "form"
    VIDEO = "video"


class CollateralStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class FileFormat(StrEnum):
    PACKAGE = "package"
    PDF = "pdf"
    IMAGE = "image"
    VIDEO = "video"
    FORM = "form"


class SlideKind(StrEnum):
    HTML = "html"
    IMAGE = "image"
    PDF = "pdf"
    VIDEO = "video"
    FORM = "form"


class ProcessingState(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Slide(UuidModel):
    """A slide of one published version."""

    __tablename__ = "slides"
    __table_args__ = (UniqueConstraint("collateral_id", "version", "index"),)

    collateral_id: Mapped[UUID] = mapped_column(ForeignKey("collateral.id"))
    version: Mapped[int]
    index: Mapped[int]
    kind: Mapped[SlideKind]
    file: Mapped[str]
    page: Mapped[int | None]
    title: Mapped[str] = mapped_column(default="")
    topics: Mapped[list[str]] = mapped_column(default=list)
    hotspots: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    width: Mapped[int]
    height: Mapped[int]
    duration_seconds: Mapped[int | None]
    form_fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)


class CollateralVersion(UuidModel):
    """A published version. It is immutable."""

    __tablename__ = "collateral_versions"
    __table_args__ = (UniqueConstraint("collateral_id", "version"),)

    collateral_id: Mapped[UUID] = mapped_column(ForeignKey("collateral.id"))
    version: Mapped[int]
    format: Mapped[FileFormat]
    sha256: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    publisher_name: Mapped[str] = mapped_column(server_default="")
    # The values of the published draft. Later drafts and republications start from them.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
    file_name: Mapped[str | None]


class CollateralDraft(Base):
    """The unpublished changes of one item. Devices never pull it."""

    __tablename__ = "collateral_drafts"

    collateral_id: Mapped[UUID] = mapped_column(ForeignKey("collateral.id"), primary_key=True)
    # A serialized CollateralDetails.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # A serialized Content: the result of the last upload that was processed successfully.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    file_name: Mapped[str | None]
    processing_state: Mapped[ProcessingState] = mapped_column(default=ProcessingState.READY)
    # A serialized ProcessingFailure.
    failure: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Set while processing_state is PROCESSING.
    upload_key: Mapped[str | None] = mapped_column(unique=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    attempt_started_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)


class Collateral(SyncedModel):
    """The metadata of the latest published version. `version` is 0 before the first publication."""

    __tablename__ = "collateral"

    title: Mapped[str]
    type: Mapped[CollateralType]
    products: Mapped[list[str]] = mapped_column(default=list)
    specialties: Mapped[list[str]] = mapped_column(default=list)
    tags: Mapped[list[str]] = mapped_column(default=list)
    priority: Mapped[int] = mapped_column(default=0)
    file_key: Mapped[str] = mapped_column(default="")
    version: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    status: Mapped[CollateralStatus] = mapped_column(default=CollateralStatus.DRAFT)
    approval_code: Mapped[str | None]
    expiry_date: Mapped[date | None]
    thumbnail: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    versions: Mapped[list[CollateralVersion]] = relationship(order_by=CollateralVersion.version)
    slides: Mapped[list[Slide]] = relationship(order_by=(Slide.version, Slide.index))
    draft: Mapped[CollateralDraft | None] = relationship(cascade="all, delete-orphan")
