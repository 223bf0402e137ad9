"""Receiving a photo."""

import hashlib
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion, VersionKind
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoCreate, PhotoResponse
from snapline.services.access import require_project_access
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError, InvalidInputError
from snapline.services.images import validate_jpeg
from snapline.services.job_outbox import enqueue_job
from snapline.services.photos.history import record_upload_events
from snapline.services.photos.renditions import CREATE_RENDITIONS_JOB
from snapline.services.photos.responses import build_photo_response
from snapline.services.projects import update_project_totals


def create_photo(context: UserContext, request: PhotoCreate, content: bytes) -> tuple[PhotoResponse, bool]:
    """Returns the photo and whether this call created it. Repeating an upload changes nothing.

    The file is on disk before the transaction commits, so a committed photo always has its bytes.
    """
    access = require_project_access(context, request.project_id, Permission.CAPTURE)
    _verify_sha256(content, request.sha256)
    width, height = validate_jpeg(content)

    photo = _insert_photo(context, request)
    if photo is None:
        return build_photo_response(_get_replayed_photo(context, request), access.role), False

    version = PhotoVersion(
        id=photo.id,
        photo_id=photo.id,
        kind=VersionKind.ORIGINAL,
        remote_key=f"versions/{photo.id.hex[:2]}/{photo.id}",
        sha256=request.sha256,
        size_bytes=len(content),
        width=width,
        height=height,
        created_by=context.user.id,
        created_at=context.now,
    )
    context.session.add(version)
    record_upload_events(context, photo)
    enqueue_job(context, CREATE_RENDITIONS_JOB, version.id)
    # The version's primary key reserves remote_key, so the row is inserted before the file is written.
    context.session.flush()
    context.adapters.media_storage.write_bytes(version.remote_key, content)
    update_project_totals(context, photo.project_id, photo_count_delta=1, bytes_delta=len(content))
    return build_photo_response(photo, access.role), True


def _verify_sha256(content: bytes, expected_sha256: str) -> None:
    actual_sha256 = hashlib.sha256(content).hexdigest()
    if actual_sha256 != expected_sha256:
        raise InvalidInputError(
            "sha256_mismatch", f"sha256 mismatch: expected={expected_sha256}, actual={actual_sha256}"
        )


def _insert_photo(context: UserContext, request: PhotoCreate) -> Photo | None:
    """Returns None when the id exists. A concurrent insert of the same id waits here for the first one to end."""
    utc_offset = request.captured_at.utcoffset() or timedelta()
    return context.session.scalar(
        insert(Photo)
        .values(
            **request.model_dump(include=set(PhotoCreate.model_fields)),
            uploader_id=context.user.id,
            utc_offset_minutes=utc_offset // timedelta(minutes=1),
            local_date=request.captured_at.date(),
            current_version_id=request.id,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(Photo)
    )


def _get_replayed_photo(context: UserContext, request: PhotoCreate) -> Photo:
    photo = context.session.get_one(Photo, request.id)
    if photo.sha256 != request.sha256 or photo.uploader_id != context.user.id or photo.project_id != request.project_id:
        raise ConflictError(
            "photo_id_conflict", f"photo id exists with a different sha256, uploader or project: id={request.id}"
        )
    return photo
