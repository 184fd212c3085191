import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callora.database import EditableModel, UuidModel
from callora.sync.models import OrderedChild
from callora.territories.models import AuthoredByRep


class RcpaLine(OrderedChild, UuidModel):
    __tablename__ = "rcpa_lines"

    entry_id: Mapped[UUID] = mapped_column(ForeignKey("rcpa_entries.id"), index=True)
    # The own product that `brand` is compared with.
    product: Mapped[str | None]
    brand: Mapped[str]
    is_own: Mapped[bool]
    units: Mapped[int]


class RcpaEntry(AuthoredByRep, EditableModel):
    __tablename__ = "rcpa_entries"

    chemist_id: Mapped[UUID]
    chemist_name: Mapped[str]
    doctor_id: Mapped[UUID]
    doctor_name: Mapped[str]
    date: Mapped[datetime.date]

    # Merges as one field.
    lines: Mapped[list[RcpaLine]] = relationship(cascade="all, delete-orphan")
