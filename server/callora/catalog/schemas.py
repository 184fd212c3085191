from callora.catalog.models import CatalogKind
from callora.schemas import Record


class CatalogEntryRecord(Record):
    kind: CatalogKind
    name: str
    is_retired: bool
    competitor_brands: list[str]
    yearly_sample_limit: int | None
    requires_signature: bool
