from typing import Annotated

from pydantic import Field, StringConstraints

from callora.schemas import ApiSchema, storable_text
from callora.users.schemas import UserRecord

NormalizedEmail = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=254), storable_text
]


class LoginRequest(ApiSchema):
    email: NormalizedEmail
    password: str = Field(max_length=200)


class LoginResponse(ApiSchema):
    access_token: str
    refresh_token: str
    user: UserRecord


class RefreshResponse(ApiSchema):
    access_token: str
