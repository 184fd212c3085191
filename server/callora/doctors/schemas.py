from uuid import UUID

from pydantic import Field

from callora.doctors.models import DoctorClass
from callora.schemas import EditableRecord, Instant, Latitude, Longitude, Name, NameList, Note, ShortText


class DoctorRecord(EditableRecord):
    owner_id: UUID | None = None
    territory_id: UUID | None = None
    registry_id: ShortText | None = None
    name: Name
    specialty: Name
    clinic: ShortText = ""
    address: Note = ""
    phone: ShortText | None = None
    doctor_class: DoctorClass = Field(alias="class")
    monthly_call_target: int | None = Field(default=None, ge=1, le=30)
    interests: NameList = Field(default_factory=list)
    lat: Latitude | None = None
    lng: Longitude | None = None
    tagged_at: Instant | None = None
    active: bool = True
