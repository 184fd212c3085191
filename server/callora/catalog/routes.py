from apiflask import APIBlueprint

blueprint = APIBlueprint("catalog", __name__, url_prefix="/catalog")
