from uuid import UUID

from pydantic import Field

from callora.doctors.models import DoctorClass
from callora.schemas import (
    ApiSchema,
    EditableRecord,
    Instant,
    Latitude,
    Longitude,
    Name,
    NameList,
    Note,
    Record,
    ShortText,
)

MAX_REPLACED_TAG_COUNT = 20


class ReplacedTag(ApiSchema):
    """A location tag that the device replaced before it was pushed."""

    lat: Latitude
    lng: Longitude
    tagged_at: Instant
    edited_at: Instant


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
    # Push only, oldest first.
    replaced_tags: list[ReplacedTag] = Field(
        default_factory=list, max_length=MAX_REPLACED_TAG_COUNT, exclude=True
    )

    def list_earlier_versions(self) -> list[Record]:
        """Skip a tag that is not older than the current one, which it would supersede in the merge."""
        current_tag_time = self.field_updated_at.get("taggedAt", self.updated_at)
        return [
            self.copy_with_tag(tag)
            for tag in self.replaced_tags
            if current_tag_time and tag.edited_at < current_tag_time
        ]

    def copy_with_tag(self, tag: ReplacedTag) -> Record:
        times = self.field_updated_at | dict.fromkeys(("lat", "lng", "taggedAt"), tag.edited_at)
        return self.model_copy(
            update={"lat": tag.lat, "lng": tag.lng, "tagged_at": tag.tagged_at, "field_updated_at": times}
        )
