from apiflask import APIBlueprint

blueprint = APIBlueprint("users", __name__, url_prefix="/users")
