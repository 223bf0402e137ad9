from typing import Annotated

from pydantic import Field

from snapline.models.platform_identity import PlatformProvider
from snapline.schemas.base import Schema
from snapline.schemas.fields import Email
from snapline.schemas.users import DisplayName, UserResponse

Password = Annotated[str, Field(max_length=256)]
NewPassword = Annotated[Password, Field(min_length=8)]
MailedCode = Annotated[str, Field(max_length=40)]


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


class NonceResponse(Schema):
    nonce: str = Field(description="Pass it unchanged to the provider, which copies it into the identity token.")


class PlatformCredential(Schema):
    provider: PlatformProvider
    identity_token: str = Field(max_length=8000)


class PlatformSignInRequest(PlatformCredential):
    authorization_code: str = Field("", max_length=2000, description="Required for Apple.")
    display_name: DisplayName | None = Field(None, description="Used only when the account is created.")


class IdentityProof(Schema):
    """The caller's password, or a new credential of a provider that is linked to the account."""

    password: Password | None = None
    platform: PlatformCredential | None = None


class PasswordChange(IdentityProof):
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class PasswordReset(PasswordResetRequest):
    code: MailedCode
    new_password: NewPassword


class EmailVerification(Schema):
    code: MailedCode
