from apiflask import APIBlueprint

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")
