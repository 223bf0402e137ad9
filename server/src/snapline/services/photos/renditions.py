"""Storing and reading the resized copies of a version."""

from typing import Protocol
from uuid import UUID

from snapline.adapters.media_storage import MediaStorage
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.context import Runtime
from snapline.services.images import render_renditions
from snapline.services.job_outbox import JobType


class StoredVersion(Protocol):
    """A PhotoVersion, or a row with these columns of one."""

    @property
    def remote_key(self) -> str: ...

    @property
    def sha256(self) -> str: ...


def get_rendition_key(version: StoredVersion, rendition: Rendition) -> str:
    return f"{version.remote_key}.{rendition}"


def read_rendition(storage: MediaStorage, version: StoredVersion, rendition: Rendition) -> bytes:
    """Creates the renditions when the job has not done so yet."""
    try:
        return storage.read_bytes(get_rendition_key(version, rendition))
    except FileNotFoundError:
        return _store_renditions(storage, version)[rendition]


def get_rendition_size_bytes(storage: MediaStorage, version: StoredVersion, rendition: Rendition) -> int:
    """Returns an upper bound, which can include the 56 bytes that encryption adds. Creates absent renditions."""
    try:
        return storage.object_store.get_size_bytes(get_rendition_key(version, rendition))
    except FileNotFoundError:
        return len(_store_renditions(storage, version)[rendition])


def create_renditions(runtime: Runtime, version_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        version = context.session.get(PhotoVersion, version_id)
    if version is not None:
        _store_renditions(runtime.adapters.media_storage, version)


def _store_renditions(storage: MediaStorage, version: StoredVersion) -> dict[Rendition, bytes]:
    renditions = render_renditions(storage.read_bytes(version.remote_key))
    for rendition, content in renditions.items():
        storage.write_bytes(get_rendition_key(version, rendition), content)
    return renditions


CREATE_RENDITIONS_JOB = JobType("create_renditions", create_renditions)
