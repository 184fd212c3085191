from uuid import UUID

from callora.schemas import EditableRecord, Instant, Latitude, Longitude, Name, Note, ShortText


class ChemistRecord(EditableRecord):
    owner_id: UUID | None = None
    territory_id: UUID | None = None
    name: Name
    address: Note = ""
    phone: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    tagged_at: Instant | None = None
