"""Server settings, read from environment variables with the same names in upper case."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from snapline.config.drive_settings import DriveSettings
from snapline.config.mail_settings import MailSettings
from snapline.config.sign_in_settings import SignInSettings
from snapline.config.storage_settings import StorageSettings

SETTINGS_CONFIG = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SETTINGS_CONFIG

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")


class Settings(DatabaseSettings, DriveSettings, MailSettings, SignInSettings, StorageSettings):
    model_config = SETTINGS_CONFIG

    # Of each process.
    database_max_connections: int = Field(20, ge=4)
    redis_url: str = Field(pattern="^rediss?://")
    # Separates deployments that share one Redis database.
    redis_key_prefix: str = "snapline:"
    token_secret: SecretStr = Field(min_length=32)
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_process_count: int = Field(1, ge=1)
    # Comma-separated addresses or networks whose X-Forwarded-For and X-Forwarded-Proto headers are used.
    trusted_proxies: str = "127.0.0.1,::1"
    shutdown_timeout_seconds: int = Field(30, ge=1)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    access_token_ttl_seconds: int = 15 * 60
    refresh_token_ttl_days: int = 180
    bcrypt_rounds: int = 12
    # US cents per seat and month.
    essential_price_cents: int = Field(1200, gt=0)
    pro_price_cents: int = Field(2900, gt=0)
