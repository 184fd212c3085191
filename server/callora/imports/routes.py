from apiflask import APIBlueprint

blueprint = APIBlueprint("imports", __name__, url_prefix="/imports")
