"""A lot is identified by `product` and `lot_number`. Its balance is derived and never stored."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import SyncedModel
from callora.territories.models import AuthoredByRep


class MovementKind(StrEnum):
    ISSUE = "issue"
    RETURN = "return"


class FlagKind(StrEnum):
    YEARLY_LIMIT = "yearly_limit"
    LOT_BALANCE = "lot_balance"


class StockMovement(AuthoredByRep, SyncedModel):
    """Units of a lot that the manager `created_by` issued to `rep_id` or took back."""

    __tablename__ = "stock_movements"

    kind: Mapped[MovementKind]
    product: Mapped[str]
    lot_number: Mapped[str]
    expiry_date: Mapped[date]
    qty: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class SampleFlag(AuthoredByRep, SyncedModel):
    """Marks a call that took part in exceeding a limit. `rep_id` and `territory_id` are those of the call."""

    __tablename__ = "sample_flags"

    call_id: Mapped[UUID]
    kind: Mapped[FlagKind]
    product: Mapped[str]
    # None for a yearly limit.
    lot_number: Mapped[str | None]
    # The limit, and the units of all calls under it when the flag was created.
    allowed_qty: Mapped[int]
    given_qty: Mapped[int]


class SampleReview(AuthoredByRep, SyncedModel):
    """Closes the flags of a call. `rep_id` and `territory_id` are those of the call."""

    __tablename__ = "sample_reviews"

    call_id: Mapped[UUID]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
