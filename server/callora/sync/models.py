from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import Base


class OrderedChild:
    """A row that syncs in a list field of its parent. `sort_order` is its index in that list."""

    sort_order: Mapped[int] = mapped_column(server_default="0")


class UserSyncTime(Base):
    """Separate from `users`, where each update would cause another sync."""

    __tablename__ = "user_sync_times"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    last_sync_at: Mapped[datetime]


class FormerTerritory(Base):
    """A territory that a user has left. The user's device may still hold unsent records created there."""

    __tablename__ = "former_territories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id"), primary_key=True)
