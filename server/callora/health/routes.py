from apiflask import APIBlueprint
from flask import Response
from redis import Redis, RedisError
from sqlalchemy import select

from callora.config import REDIS_TIMEOUT_OPTIONS, get_settings
from callora.extensions import db
from callora.health.schemas import ReadinessResponse

blueprint = APIBlueprint("health", __name__, url_prefix="/health")


@blueprint.after_request
def forbid_caching(response: Response) -> Response:
    response.cache_control.no_store = True
    return response


def ping_redis() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            return bool(redis.ping())
    except RedisError:
        return False


@blueprint.get("/live")
@blueprint.output({}, status_code=204)
def check_liveness() -> str:
    """Confirm that the process serves requests. The app's reachability probe calls this route."""
    return ""


@blueprint.get("/ready")
@blueprint.output(ReadinessResponse)
def check_readiness() -> ReadinessResponse:
    """Confirm that PostgreSQL responds.

    A Redis outage does not fail the check, because devices can sync without Redis.
    """
    with db.engine.connect() as connection:
        connection.execute(select(1))
    return ReadinessResponse(is_redis_available=ping_redis())
