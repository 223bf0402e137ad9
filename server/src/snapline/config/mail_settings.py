"""Settings of outgoing mail and of the links in it."""

from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings

BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class MailSettings(BaseSettings):
    # The address at which browsers reach this server.
    public_url: BaseUrl
    # Followed by a route of the app, it is a link that opens that route.
    app_link_prefix: str = "snapline://"
    app_store_url: BaseUrl | None = None
    play_store_url: BaseUrl | None = None
    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
