"""Settings of media storage: a directory, or a bucket of an S3-compatible store."""

from pathlib import Path
from typing import Self

from pydantic import SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings
from tink import TinkError, json_proto_keyset_format, secret_key_access


class StorageSettings(BaseSettings):
    # A Tink keyset in JSON, as `snapline generate-keyset` prints it.
    media_keyset: SecretStr
    media_directory: Path | None = None
    s3_bucket: str | None = None
    # None selects Amazon S3.
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    # None selects boto3's default credentials, such as the machine's IAM role.
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    @field_validator("media_keyset")
    @classmethod
    def validate_media_keyset(cls, media_keyset: SecretStr) -> SecretStr:
        try:
            json_proto_keyset_format.parse(media_keyset.get_secret_value(), secret_key_access.TOKEN)
        except TinkError:
            # Tink's message can quote the key.
            raise ValueError("expected the JSON that `snapline generate-keyset` prints, with its quotes") from None
        return media_keyset

    @model_validator(mode="after")
    def validate_storage_settings(self) -> Self:
        if (self.media_directory is None) == (self.s3_bucket is None):
            raise ValueError("exactly one of MEDIA_DIRECTORY and S3_BUCKET must be set")
        return self
