from apiflask import APIBlueprint

from callora.errors import ApiError
from callora.registry.commands import load_registry
from callora.registry.schemas import RegistryRecord
from callora.registry.service import get_registry

blueprint = APIBlueprint("registry", __name__, url_prefix="/registry", cli_group="registry")
blueprint.cli.help = "Manage the registry of doctors."
blueprint.cli.add_command(load_registry)


# The path converter admits IDs that contain a slash, such as KMC/2011/482.
@blueprint.get("/<path:registry_id>")
@blueprint.output(RegistryRecord)
def get_record(registry_id: str) -> RegistryRecord:
    record = get_registry().find_record(registry_id)
    if record is None:
        raise ApiError(404, "not_found", f"The registry has no record with registry_id {registry_id!r}")
    return record
