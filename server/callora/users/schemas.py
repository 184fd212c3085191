from uuid import UUID

from callora.schemas import Record
from callora.users.models import Role


class UserRecord(Record):
    auth_id: str
    name: str
    email: str
    role: Role
    manager_id: UUID | None
    territory_id: UUID | None
    active: bool
