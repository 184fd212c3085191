"""The bodies of push and pull. The response schemas only document them; the routes write the JSON."""

from enum import StrEnum
from types import GenericAlias
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, SkipValidation, create_model

from callora.schemas import ApiSchema
from callora.sync.registry import PUSHED_TYPES, RECORD_TYPES
from callora.sync.rejections import RejectionCode
from callora.sync.scope import Scope


def create_lists_schema(schema_name: str, item_types: dict[str, Any]) -> type[ApiSchema]:
    """Create a schema with one optional list for each entry of `item_types`."""
    fields: dict[str, Any] = {
        name: (GenericAlias(list, item_type), Field(default_factory=list))
        for name, item_type in item_types.items()
    }
    return create_model(schema_name, __base__=ApiSchema, **fields)


# The push validates each record separately, so that an invalid one does not fail the request.
PushRequest = create_lists_schema(
    "PushRequest",
    {record_type.name: Annotated[record_type.schema, SkipValidation] for record_type in PUSHED_TYPES},
)

PulledRecords = create_lists_schema(
    "PulledRecords", {record_type.name: record_type.schema for record_type in RECORD_TYPES}
)


class PushStatus(StrEnum):
    ACCEPTED = "accepted"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


class PushResult(ApiSchema):
    type: str = Field(description="Name of the request's list that held the record")
    id: str | None = Field(description="Null if the pushed item had no string `id`")
    status: PushStatus
    record: dict[str, Any] | None = Field(
        default=None, description="The server's copy of an editable record, if the user may read it"
    )
    superseded_fields: list[str] | None = None
    code: RejectionCode | None = None
    message: str | None = None
    field_errors: dict[str, list[str]] | None = None


class SyncResponse(ApiSchema):
    server_time: AwareDatetime
    database_id: str = Field(description="The device repeats it in the `X-Database-Id` header")


class PushResponse(SyncResponse):
    results: list[PushResult]


class PullQuery(ApiSchema):
    scope: Scope
    since: str = Field(default="", description="The `cursor` of the previous page. Empty for a first sync")
    limit: int = Field(default=500, ge=1, le=1000, description="Page size, not counting child rows")


class UserSyncTimeRecord(ApiSchema):
    user_id: UUID
    last_sync_at: AwareDatetime


class PullResponse(SyncResponse):
    records: PulledRecords  # type: ignore[valid-type]
    cursor: str
    prefetch_cursor: str | None = Field(
        description="The expected `cursor` of the next page, unless that page is the last. "
        "A page requested with it is valid only if the next page has that `cursor`"
    )
    has_more: bool
    is_reset: bool = Field(description="`since` is no longer valid, and this is the first page of the scope")
    remaining_count: int = Field(description="Estimated number of records after this page")
    user_sync_times: list[UserSyncTimeRecord] = Field(
        description="The team's last syncs on a manager's last `tx` page, otherwise empty"
    )


class DatabaseChangedResponse(ApiSchema):
    code: Literal["database_changed"]
    message: str
    database_id: str
