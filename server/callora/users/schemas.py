from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, AwareDatetime, StringConstraints

from callora.schemas import ApiSchema, Name, Record, storable_text
from callora.users.models import Role


def validate_mailbox(email: str) -> str:
    # Flask-Mail does not support SMTPUTF8.
    validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return email


NormalizedEmail = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=254), storable_text
]


class UserRecord(Record):
    auth_id: str
    name: str
    email: str
    role: Role
    manager_id: UUID | None
    territory_id: UUID | None
    active: bool
    invitation_expires_at: AwareDatetime | None


class UserRequest(ApiSchema):
    """`managerId` and `territoryId` are ignored for an admin. The other roles require `territoryId`."""

    name: Name
    email: Annotated[NormalizedEmail, AfterValidator(validate_mailbox)]
    role: Role
    manager_id: UUID | None = None
    territory_id: UUID | None = None


class HandoverRequest(ApiSchema):
    successor_id: UUID
    disables_leaver: bool


class UserSummary(ApiSchema):
    doctor_count: int
    chemist_count: int
    sample_unit_count: int
    last_sync_at: AwareDatetime | None
    has_undelivered_mail: bool
