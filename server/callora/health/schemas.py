from pydantic import Field

from callora.schemas import ApiSchema


class ReadinessResponse(ApiSchema):
    is_redis_available: bool = Field(description="Without Redis, jobs wait and socket events are dropped")
