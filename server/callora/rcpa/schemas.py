import datetime
from uuid import UUID

from pydantic import Field

from callora.schemas import Count, EditableRecord, Name, Record


class RcpaLineRecord(Record):
    product: Name | None = None
    brand: Name
    is_own: bool
    units: Count


class RcpaEntryRecord(EditableRecord):
    rep_id: UUID | None = None
    territory_id: UUID | None = None
    chemist_id: UUID
    chemist_name: Name | None = None
    doctor_id: UUID
    doctor_name: Name | None = None
    date: datetime.date
    lines: list[RcpaLineRecord] = Field(default_factory=list, max_length=200)
