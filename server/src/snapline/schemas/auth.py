from typing import Annotated

from pydantic import Field

from snapline.schemas.base import Schema
from snapline.schemas.fields import Email
from snapline.schemas.users import DisplayName, UserResponse

Password = Annotated[str, Field(max_length=256)]
NewPassword = Annotated[Password, Field(min_length=8)]


class SignupRequest(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName


class LoginRequest(Schema):
    email: Email
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: str = Field(max_length=2000)


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class AuthResponse(TokenPair):
    user: UserResponse
