from apiflask import APIBlueprint

blueprint = APIBlueprint("territories", __name__, url_prefix="/territories")
