from apiflask import APIBlueprint

blueprint = APIBlueprint("health", __name__, url_prefix="/health")


@blueprint.get("/live")
@blueprint.output({}, status_code=204)
def check_liveness() -> tuple[str, int, dict[str, str]]:
    """Confirm that the process serves requests. The app's reachability probe calls this route."""
    return "", 204, {"Cache-Control": "no-store"}
