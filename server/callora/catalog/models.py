from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import SyncedModel


class CatalogKind(StrEnum):
    PRODUCT = "product"
    TOPIC = "topic"
    SPECIALTY = "specialty"


class CatalogEntry(SyncedModel):
    """Records store `name`, so an entry is retired and never renamed."""

    __tablename__ = "catalog_entries"
    __table_args__ = (UniqueConstraint("kind", "name"),)

    kind: Mapped[CatalogKind]
    name: Mapped[str]
    is_retired: Mapped[bool] = mapped_column(default=False)
    competitor_brands: Mapped[list[str]] = mapped_column(default=list)
    yearly_sample_limit: Mapped[int | None]
    requires_signature: Mapped[bool] = mapped_column(default=False)
