"""Checking and storing the file of a version, original or not."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from snapline.models.photo_version import PhotoVersion, VersionKind
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError, InvalidInputError
from snapline.services.images import validate_jpeg
from snapline.services.job_outbox import enqueue_job
from snapline.services.photos.renditions import CREATE_RENDITIONS_JOB

_INSERT_VERSION = insert(PhotoVersion).on_conflict_do_nothing().returning(PhotoVersion)


@dataclass(frozen=True)
class VerifiedImage:
    content: bytes
    sha256: str
    width: int
    height: int


def verify_image(content: bytes, expected_sha256: str) -> VerifiedImage:
    actual_sha256 = hashlib.sha256(content).hexdigest()
    if actual_sha256 != expected_sha256:
        raise InvalidInputError(
            "sha256_mismatch", f"sha256 mismatch: expected={expected_sha256}, actual={actual_sha256}"
        )
    return VerifiedImage(content, actual_sha256, *validate_jpeg(content))


def store_version(
    context: UserContext,
    image: VerifiedImage,
    *,
    version_id: UUID,
    photo_id: UUID,
    kind: VersionKind,
    markup_json: str | None = None,
) -> PhotoVersion:
    """The row's primary key reserves remote_key, so the row is inserted before the file is written."""
    values = {
        "id": version_id,
        "photo_id": photo_id,
        "kind": kind,
        "remote_key": f"versions/{version_id.hex[:2]}/{version_id}",
        "sha256": image.sha256,
        "size_bytes": len(image.content),
        "width": image.width,
        "height": image.height,
        "markup_json": markup_json,
        "created_by": context.user.id,
        "created_at": context.now,
    }
    version = context.session.scalar(_INSERT_VERSION, values)
    if version is None:
        raise ConflictError("version_id_conflict", f"version id is already in use: id={version_id}")
    enqueue_job(context, CREATE_RENDITIONS_JOB, version.id)
    context.adapters.media_storage.write_bytes(version.remote_key, image.content)
    return version
