"""An object store on Amazon S3 or a compatible server."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from tempfile import TemporaryFile
from typing import BinaryIO, cast

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from snapline.adapters.object_store import ObjectStore, StoredObject, convert_errors
from snapline.config.storage_settings import StorageSettings

S3_ERRORS = (BotoCoreError, ClientError, OSError)
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard"},
    # One for each request thread.
    max_pool_connections=40,
)


class S3ObjectStore(ObjectStore):
    is_remote = True

    def __init__(self, settings: StorageSettings) -> None:
        secret_key = settings.s3_secret_access_key
        self._bucket = str(settings.s3_bucket)
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
            config=CLIENT_CONFIG,
        )

    @contextmanager
    def open_reader(self, key: str) -> Iterator[BinaryIO]:
        with convert_errors(S3_ERRORS):
            try:
                body = self._client.get_object(Bucket=self._bucket, Key=key)["Body"]
            except self._client.exceptions.NoSuchKey as error:
                raise FileNotFoundError(f"object not found: key={key}") from error
            with closing(body):
                yield cast(BinaryIO, body)

    @contextmanager
    def open_writer(self, key: str) -> Iterator[BinaryIO]:
        """Buffers the object in a temporary file, so that the upload starts only when the content is complete."""
        with convert_errors(S3_ERRORS), TemporaryFile() as buffer:
            yield buffer
            buffer.seek(0)
            self._client.upload_fileobj(buffer, self._bucket, key)

    def get_size_bytes(self, key: str) -> int:
        with convert_errors(S3_ERRORS):
            try:
                return int(self._client.head_object(Bucket=self._bucket, Key=key)["ContentLength"])
            except ClientError as error:
                # A response to HEAD has no body, so boto3 does not raise NoSuchKey.
                if error.response["Error"]["Code"] == "404":
                    raise FileNotFoundError(f"object not found: key={key}") from error
                raise

    def delete(self, key: str) -> None:
        with convert_errors(S3_ERRORS):
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def delete_abandoned_writes(self) -> None:
        """Does nothing: the bucket's lifecycle rule aborts incomplete multipart uploads."""

    def list_objects(self) -> Iterator[StoredObject]:
        with convert_errors(S3_ERRORS):
            for page in self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket):
                for entry in page.get("Contents", []):
                    yield StoredObject(entry["Key"], entry["LastModified"])

    def check_access(self) -> None:
        with convert_errors(S3_ERRORS):
            self._client.head_bucket(Bucket=self._bucket)
