from pydantic import Field

from callora.schemas import ApiSchema
from callora.users.schemas import NormalizedEmail, UserRecord

MAX_PASSWORD_LENGTH = 200


class LoginRequest(ApiSchema):
    email: NormalizedEmail
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class LoginResponse(ApiSchema):
    access_token: str
    refresh_token: str
    user: UserRecord


class RefreshResponse(ApiSchema):
    access_token: str
