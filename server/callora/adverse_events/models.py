from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callora.database import SyncedModel, get_current_time
from callora.mail.models import OutgoingMail
from callora.territories.models import AuthoredByRep
from callora.users.models import User


class ReporterType(StrEnum):
    DOCTOR = "doctor"
    PHARMACIST = "pharmacist"
    NURSE = "nurse"
    PATIENT = "patient"
    OTHER = "other"


class AgeGroup(StrEnum):
    INFANT = "infant"
    CHILD = "child"
    ADOLESCENT = "adolescent"
    ADULT = "adult"
    ELDERLY = "elderly"


class PatientSex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class AdverseEvent(AuthoredByRep, SyncedModel):
    """None and an empty string mean that the author did not know the value."""

    __tablename__ = "adverse_events"

    # Not a foreign key: the call may still be a draft on the device, or may have been discarded.
    call_id: Mapped[UUID | None]
    reported_at: Mapped[datetime]
    product: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    is_serious: Mapped[bool | None]
    reporter_type: Mapped[ReporterType | None]
    reporter_name: Mapped[str] = mapped_column(default="")
    reporter_contact: Mapped[str] = mapped_column(default="")
    patient_age_group: Mapped[AgeGroup | None]
    patient_sex: Mapped[PatientSex | None]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the SMTP server accepted the mail.
    forwarded_at: Mapped[datetime | None] = mapped_column(index=True)
    mail_id: Mapped[UUID | None] = mapped_column(ForeignKey("outgoing_mails.id"), index=True)

    rep: Mapped[User] = relationship()
    mail: Mapped[OutgoingMail | None] = relationship()
