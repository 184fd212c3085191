from pydantic import Field

from callora.auth.schemas import MAX_PASSWORD_LENGTH
from callora.schemas import ApiSchema
from callora.users.schemas import NormalizedEmail

MIN_PASSWORD_LENGTH = 10


def has_valid_length(password: str) -> bool:
    return MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH


class PasswordResetRequest(ApiSchema):
    email: NormalizedEmail


class PasswordChangeRequest(ApiSchema):
    current_password: str = Field(max_length=MAX_PASSWORD_LENGTH)
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
