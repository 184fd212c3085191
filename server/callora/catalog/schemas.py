from pydantic import ConfigDict, Field

from callora.catalog.models import CatalogKind
from callora.schemas import ApiSchema, Name, NameList, Ordinal, Record


class CatalogEntryRecord(Record):
    kind: CatalogKind
    name: str
    is_retired: bool
    competitor_brands: list[str]
    yearly_sample_limit: int | None
    requires_signature: bool


class ProductSettingsRequest(ApiSchema):
    # Refuses `name`, which would otherwise be ignored without notice.
    model_config = ConfigDict(extra="forbid")

    competitor_brands: NameList = Field(default_factory=list)
    # Units per doctor and calendar year. None means no limit.
    yearly_sample_limit: Ordinal | None = None
    requires_signature: bool = False


class CatalogEntryRequest(ProductSettingsRequest):
    """The product settings are ignored unless `kind` is `product`."""

    kind: CatalogKind
    name: Name
