from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import EditableModel
from callora.territories.models import InTerritory


class Chemist(InTerritory, EditableModel):
    __tablename__ = "chemists"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    tagged_at: Mapped[datetime | None]
