"""Changes to the catalog. The caller holds the sync lock and commits."""

from uuid import UUID

from sqlalchemy import exists, func, select

from callora.catalog.models import CatalogEntry, CatalogKind
from callora.catalog.schemas import CatalogEntryRequest, ProductSettingsRequest
from callora.errors import ApiError
from callora.extensions import db


def load_entry(entry_id: UUID) -> CatalogEntry:
    entry = db.session.get(CatalogEntry, entry_id)
    if entry is None:
        raise ApiError(404, "not_found", f"No catalog entry has id {entry_id}")
    return entry


def remove_duplicate_names(names: list[str]) -> list[str]:
    """Keep the first of the names that differ only in case."""
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault(name.casefold(), name)
    return list(names_by_key.values())


def apply_product_settings(entry: CatalogEntry, request: ProductSettingsRequest) -> None:
    if entry.kind != CatalogKind.PRODUCT:
        raise ApiError(422, "invalid_request", f"kind is {entry.kind}; expected product")
    entry.competitor_brands = remove_duplicate_names(request.competitor_brands)
    entry.yearly_sample_limit = request.yearly_sample_limit
    entry.requires_signature = request.requires_signature


def create_entry(request: CatalogEntryRequest) -> CatalogEntry:
    has_duplicate = exists().where(
        CatalogEntry.kind == request.kind, func.lower(CatalogEntry.name) == func.lower(request.name)
    )
    if db.session.scalar(select(has_duplicate)):
        raise ApiError(409, "catalog_name_taken", f"Another {request.kind} has name {request.name!r}")
    entry = CatalogEntry(kind=request.kind, name=request.name)
    if entry.kind == CatalogKind.PRODUCT:
        apply_product_settings(entry, request)
    db.session.add(entry)
    return entry
