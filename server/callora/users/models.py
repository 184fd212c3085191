from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import SyncedModel


class Role(StrEnum):
    REP = "rep"
    MANAGER = "manager"
    ADMIN = "admin"


class User(SyncedModel):
    __tablename__ = "users"

    # The subject of the user's tokens.
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # None only for an admin.
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    # None until the user accepts the invitation.
    password_hash: Mapped[str | None]
    # None once the user has a password.
    invitation_expires_at: Mapped[datetime | None]
