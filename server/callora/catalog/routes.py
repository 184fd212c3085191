from uuid import UUID

from apiflask import APIBlueprint

from callora.administration import authorize_admin_request, change_master_data
from callora.catalog import service
from callora.catalog.schemas import CatalogEntryRecord, CatalogEntryRequest, ProductSettingsRequest

blueprint = APIBlueprint("catalog", __name__, url_prefix="/catalog")
blueprint.before_request(authorize_admin_request)


@blueprint.post("")
@blueprint.input(CatalogEntryRequest, arg_name="body")
@blueprint.output(CatalogEntryRecord, status_code=201)
def create_entry(body: CatalogEntryRequest) -> CatalogEntryRecord:
    with change_master_data():
        entry = service.create_entry(body)
    return CatalogEntryRecord.model_validate(entry)


@blueprint.put("/<uuid:entry_id>")
@blueprint.input(ProductSettingsRequest, arg_name="body")
@blueprint.output(CatalogEntryRecord)
def update_product(entry_id: UUID, body: ProductSettingsRequest) -> CatalogEntryRecord:
    """Replace the settings of a product. Records store an entry's name, so it cannot change."""
    with change_master_data():
        entry = service.load_entry(entry_id)
        service.apply_product_settings(entry, body)
    return CatalogEntryRecord.model_validate(entry)


@blueprint.post("/<uuid:entry_id>/retire")
@blueprint.output({}, status_code=204)
def retire_entry(entry_id: UUID) -> str:
    with change_master_data():
        service.load_entry(entry_id).is_retired = True
    return ""


@blueprint.post("/<uuid:entry_id>/restore")
@blueprint.output({}, status_code=204)
def restore_entry(entry_id: UUID) -> str:
    with change_master_data():
        service.load_entry(entry_id).is_retired = False
    return ""
