from datetime import date
from uuid import UUID

from pydantic import Field

from callora.calls.schemas import CallAnnotationRecord
from callora.samples.models import FlagKind, MovementKind
from callora.schemas import Instant, Name, Record


class StockMovementRecord(Record):
    rep_id: UUID
    territory_id: UUID | None = None
    kind: MovementKind
    product: Name
    lot_number: Name
    expiry_date: date
    qty: int = Field(ge=1, le=99_999)
    created_by: UUID | None = None
    created_at: Instant


class SampleFlagRecord(Record):
    call_id: UUID
    kind: FlagKind
    product: str
    lot_number: str | None
    allowed_qty: int
    given_qty: int


class SampleReviewRecord(CallAnnotationRecord):
    pass
