from uuid import UUID

from pydantic import AwareDatetime

from callora.schemas import ApiSchema, Name, Record


class TerritoryRecord(Record):
    name: str
    parent_id: UUID | None
    deleted_at: AwareDatetime | None


class TerritoryRequest(ApiSchema):
    name: Name
    parent_id: UUID | None = None
