from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import EditableModel
from callora.territories.models import InTerritory


class Geofence(InTerritory, EditableModel):
    __tablename__ = "geofences"

    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    label: Mapped[str]
    doctor_id: Mapped[UUID | None]
