from uuid import UUID

from pydantic import AwareDatetime

from callora.schemas import Record


class TerritoryRecord(Record):
    name: str
    parent_id: UUID | None
    deleted_at: AwareDatetime | None
