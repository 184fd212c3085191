from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import SyncedModel


class Territory(SyncedModel):
    __tablename__ = "territories"

    name: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    deleted_at: Mapped[datetime | None]
    # Rises when a record or user leaves the territory, which resets the master pull of its devices.
    departure_count: Mapped[int] = mapped_column(default=0)


class InTerritory:
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id"), index=True)


class AuthoredByRep(InTerritory):
    """`territory_id` is the representative's territory at creation, so a successor inherits the record."""

    rep_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
