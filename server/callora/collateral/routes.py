from apiflask import APIBlueprint

blueprint = APIBlueprint("collateral", __name__, url_prefix="/collateral")
