"""Receiving a photo."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from snapline.models.photo import Photo
from snapline.models.photo_version import VersionKind
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoCreate, PhotoResponse
from snapline.services.access import require_project_access
from snapline.services.context import UserContext
from snapline.services.drives.sync_queue import queue_photo_sync
from snapline.services.live_events import publish_project_change
from snapline.services.photos.clock_skew import measure_clock_skew_seconds
from snapline.services.photos.history import record_upload_events
from snapline.services.photos.replay import build_replay_response
from snapline.services.photos.responses import build_photo_response
from snapline.services.photos.version_storage import store_version, verify_image
from snapline.services.plans.entitlements import require_storage
from snapline.services.projects import update_project_totals

_INSERT_PHOTO = insert(Photo).on_conflict_do_nothing().returning(Photo)


def create_photo(context: UserContext, request: PhotoCreate, content: bytes) -> tuple[PhotoResponse, bool]:
    """Returns the photo and whether this call created it. Repeating an upload changes nothing.

    The file is on disk before the transaction commits, so a committed photo always has its bytes.
    """
    access = require_project_access(context, request.project_id, Permission.CAPTURE)
    image = verify_image(content, request.sha256)

    photo = _insert_photo(context, request, len(content))
    if photo is None:
        return build_replay_response(context, request), False

    require_storage(context, photo.project_id, len(content))
    record_upload_events(context, photo)
    # The session references objects weakly, so without this assignment the response would load the version again.
    photo.current_version = store_version(
        context, image, version_id=photo.id, photo_id=photo.id, kind=VersionKind.ORIGINAL
    )
    publish_project_change(context, photo.project_id)
    update_project_totals(context, photo.project_id, photo_count_delta=1, bytes_delta=len(content))
    queue_photo_sync(context, photo.project_id, [photo.id])
    return build_photo_response(photo, access.role), True


def _insert_photo(context: UserContext, request: PhotoCreate, size_bytes: int) -> Photo | None:
    """Returns None when the id exists. A concurrent insert of the same id waits here for the first one to end."""
    utc_offset = request.captured_at.utcoffset() or timedelta()
    values = request.model_dump(include=set(PhotoCreate.model_fields) - {"sent_at"}) | {
        "clock_skew_seconds": measure_clock_skew_seconds(request, context.now, size_bytes),
        "uploader_id": context.user.id,
        "utc_offset_minutes": utc_offset // timedelta(minutes=1),
        "local_date": request.captured_at.date(),
        "current_version_id": request.id,
        "created_at": context.now,
    }
    return context.session.scalar(_INSERT_PHOTO, values)
