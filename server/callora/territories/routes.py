from uuid import UUID, uuid4

from apiflask import APIBlueprint

from callora.administration import authorize_admin_request, change_master_data
from callora.territories import service
from callora.territories.models import Territory
from callora.territories.schemas import TerritoryRecord, TerritoryRequest

blueprint = APIBlueprint("territories", __name__, url_prefix="/territories")
blueprint.before_request(authorize_admin_request)


@blueprint.post("")
@blueprint.input(TerritoryRequest, arg_name="body")
@blueprint.output(TerritoryRecord, status_code=201)
def create_territory(body: TerritoryRequest) -> TerritoryRecord:
    territory = Territory(id=uuid4())
    with change_master_data():
        service.save_territory(territory, body)
    return TerritoryRecord.model_validate(territory)


@blueprint.put("/<uuid:territory_id>")
@blueprint.input(TerritoryRequest, arg_name="body")
@blueprint.output(TerritoryRecord)
def update_territory(territory_id: UUID, body: TerritoryRequest) -> TerritoryRecord:
    with change_master_data():
        territory = service.require_territory(territory_id)
        service.save_territory(territory, body)
    return TerritoryRecord.model_validate(territory)


@blueprint.delete("/<uuid:territory_id>")
@blueprint.output({}, status_code=204)
def delete_territory(territory_id: UUID) -> str:
    """Delete a territory that has no child territory, user, doctor or chemist."""
    with change_master_data():
        service.delete_territory(service.require_territory(territory_id))
    return ""
