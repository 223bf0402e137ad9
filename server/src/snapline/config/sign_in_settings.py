"""Settings of sign-up and platform sign-in. A provider without settings is disabled."""

from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings


class SignInSettings(BaseSettings):
    # Per client IP address, in the notation of the `limits` library.
    signup_rate_limit: str = "200/hour"
    # The app's bundle identifier.
    apple_client_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    # The content of the key's .p8 file.
    apple_private_key: SecretStr = SecretStr("")
    google_web_client_id: str = ""
    google_ios_client_id: str = ""

    @model_validator(mode="after")
    def validate_apple_settings(self) -> Self:
        values = [self.apple_client_id, self.apple_team_id, self.apple_key_id, self.apple_private_key]
        if any(values) and not all(values):
            raise ValueError("APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must be set together")
        return self
