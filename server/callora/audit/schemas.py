from typing import Any
from uuid import UUID

from pydantic import Field

from callora.audit.models import AuditAction, AuditedType
from callora.schemas import ApiSchema, Instant, ShortText

MAX_EVENT_ID = 2**53 - 1


class AuditPageQuery(ApiSchema):
    cursor: int | None = Field(default=None, ge=1, le=MAX_EVENT_ID, description="The previous `nextCursor`")
    limit: int = Field(default=50, ge=1, le=1000)


class AuditLogQuery(AuditPageQuery):
    record_type: AuditedType | None = None
    since: Instant | None = None
    search: ShortText = Field(default="", description="Part of the actor's or the record's name")


class AuditEventRecord(ApiSchema):
    id: int
    recorded_at: Instant
    edited_at: Instant | None
    actor_id: UUID | None
    actor_name: str | None
    action: AuditAction
    record_type: AuditedType
    record_id: UUID
    record_name: str
    old_values: dict[str, Any]
    new_values: dict[str, Any]


class AuditPage(ApiSchema):
    events: list[AuditEventRecord] = Field(description="Newest first")
    names: dict[str, str] = Field(description="Names of the referenced users, territories and forms, by ID")
    next_cursor: int | None
    total_count: int | None = Field(description="Number of matching events. Only on the first page")
