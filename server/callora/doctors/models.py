from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import EditableModel
from callora.territories.models import InTerritory


class DoctorClass(StrEnum):
    A = "A"
    B = "B"
    C = "C"


class Doctor(InTerritory, EditableModel):
    __tablename__ = "doctors"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    registry_id: Mapped[str | None]
    name: Mapped[str]
    specialty: Mapped[str]
    clinic: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    doctor_class: Mapped[DoctorClass]
    # None selects the default of the class.
    monthly_call_target: Mapped[int | None]
    interests: Mapped[list[str]] = mapped_column(default=list)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    tagged_at: Mapped[datetime | None]
    active: Mapped[bool] = mapped_column(default=True)
