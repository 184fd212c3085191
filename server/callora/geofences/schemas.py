from uuid import UUID

from pydantic import Field

from callora.schemas import EditableRecord, Latitude, Longitude, Name


class GeofenceRecord(EditableRecord):
    created_by: UUID | None = None
    territory_id: UUID | None = None
    lat: Latitude
    lng: Longitude
    radius_m: int = Field(ge=100, le=5000)
    label: Name
    doctor_id: UUID | None = None
