from apiflask import APIBlueprint

blueprint = APIBlueprint("registry", __name__, url_prefix="/registry")
