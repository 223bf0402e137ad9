"""Adding and listing the versions of a photo, and choosing the current one."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from snapline.models.photo import Photo
from snapline.models.photo_event import PhotoEventKind
from snapline.models.photo_version import PhotoVersion, VersionKind
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoResponse
from snapline.schemas.versions import VersionCreate, VersionPage, VersionResponse
from snapline.services.access import PhotoAccess, require_photo_access
from snapline.services.context import UserContext
from snapline.services.drives.sync_queue import queue_photo_sync
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_project_change
from snapline.services.photos.history import record_photo_event
from snapline.services.photos.responses import build_photo_response
from snapline.services.photos.version_storage import store_version, verify_image
from snapline.services.plans.entitlements import require_storage
from snapline.services.projects import update_project_totals

EVENT_KINDS = {VersionKind.MARKUP: PhotoEventKind.MARKED_UP, VersionKind.EDIT: PhotoEventKind.EDITED}


def create_version(
    context: UserContext, photo_id: UUID, request: VersionCreate, content: bytes
) -> tuple[VersionResponse, bool]:
    """Returns the version and whether this call created it. A new version becomes current; a replay changes nothing."""
    photo = _lock_editable_photo(context, photo_id).photo
    image = verify_image(content, request.sha256)

    replayed_version = context.session.scalar(
        select(PhotoVersion).filter_by(
            id=request.id, photo_id=photo.id, kind=request.kind, sha256=image.sha256, created_by=context.user.id
        )
    )
    if replayed_version:
        return VersionResponse.model_validate(replayed_version), False

    require_storage(context, photo.project_id, len(content))
    version = store_version(
        context,
        image,
        version_id=request.id,
        photo_id=photo.id,
        kind=VersionKind(request.kind),
        markup_json=request.markup_json,
    )
    photo.current_version = version
    record_photo_event(context, photo.id, EVENT_KINDS[version.kind])
    update_project_totals(context, photo.project_id, photo_count_delta=0, bytes_delta=version.size_bytes)
    publish_project_change(context, photo.project_id, [photo.id])
    queue_photo_sync(context, photo.project_id, [photo.id])
    return VersionResponse.model_validate(version), True


def list_versions(context: UserContext, photo_id: UUID) -> VersionPage:
    require_photo_access(context, photo_id, Permission.VIEW)
    versions = context.session.scalars(
        select(PhotoVersion)
        .options(joinedload(PhotoVersion.author), undefer(PhotoVersion.markup_json))
        .where(PhotoVersion.photo_id == photo_id)
        .order_by(PhotoVersion.created_at, PhotoVersion.id)
    )
    return VersionPage(items=[VersionResponse.model_validate(version) for version in versions])


def set_current_version(context: UserContext, photo_id: UUID, version_id: UUID) -> PhotoResponse:
    access = _lock_editable_photo(context, photo_id)
    if access.photo.current_version_id != version_id:
        access.photo.current_version = require_version(context, photo_id, version_id)
        record_photo_event(context, photo_id, PhotoEventKind.REVERTED)
        publish_project_change(context, access.photo.project_id, [photo_id])
        context.session.flush()
        queue_photo_sync(context, access.photo.project_id, [photo_id])
    return build_photo_response(access.photo, access.role)


def require_version(context: UserContext, photo_id: UUID, version_id: UUID) -> PhotoVersion:
    version = context.session.get(PhotoVersion, version_id)
    if version is None or version.photo_id != photo_id:
        raise NotFoundError("version_not_found", f"version not found: photoId={photo_id}, id={version_id}")
    return version


def _lock_editable_photo(context: UserContext, photo_id: UUID) -> PhotoAccess:
    """The lock serializes this change with other versions of the photo, and with its deletion or move."""
    context.session.execute(select(Photo.id).where(Photo.id == photo_id).with_for_update(key_share=True))
    return require_photo_access(context, photo_id, Permission.EDIT_PHOTOS)
