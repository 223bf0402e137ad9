"""Reading and editing the captions and tags of photos."""

from uuid import UUID

from pydantic import ValidationError

from snapline.models.photo import Photo
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_batches import PhotoBatchTag
from snapline.schemas.photos import PhotoResponse, PhotoUpdate, deduplicate_tags
from snapline.services.access import require_permission, require_photo_access
from snapline.services.context import UserContext
from snapline.services.errors import InvalidInputError
from snapline.services.live_events import publish_project_change
from snapline.services.photos.batches import group_ids_by_project, lock_photos
from snapline.services.photos.history import record_metadata_events
from snapline.services.photos.responses import build_photo_response


def get_photo(context: UserContext, photo_id: UUID) -> PhotoResponse:
    access = require_photo_access(context, photo_id, Permission.VIEW)
    return build_photo_response(access.photo, access.role)


def update_photo(context: UserContext, photo_id: UUID, request: PhotoUpdate) -> PhotoResponse:
    [access] = lock_photos(context, [photo_id], Photo.deleted_at.is_(None))
    require_permission(access.role, Permission.EDIT_PHOTOS)
    _apply_update(context, access.photo, request)
    publish_project_change(context, access.photo.project_id, [photo_id])
    return build_photo_response(access.photo, access.role)


def tag_photos(context: UserContext, request: PhotoBatchTag) -> None:
    """Each photo keeps its other tags, including any that a teammate added since the caller read it."""
    accesses = lock_photos(context, request.photo_ids, Photo.deleted_at.is_(None))
    for access in accesses:
        require_permission(access.role, Permission.EDIT_PHOTOS)
        _apply_update(context, access.photo, _build_tag_update(access.photo, request))
    for project_id, photo_ids in group_ids_by_project(access.photo for access in accesses).items():
        publish_project_change(context, project_id, photo_ids)


def _build_tag_update(photo: Photo, request: PhotoBatchTag) -> PhotoUpdate:
    removed_keys = {tag.casefold() for tag in request.removed_tags}
    tags = deduplicate_tags([tag for tag in photo.tags if tag.casefold() not in removed_keys] + request.added_tags)
    try:
        return PhotoUpdate(tags=tags)
    except ValidationError as error:
        raise InvalidInputError("too_many_tags", f"too many tags: photoId={photo.id}, count={len(tags)}") from error


def _apply_update(context: UserContext, photo: Photo, update: PhotoUpdate) -> None:
    previous_caption, previous_tags = photo.caption, photo.tags
    for field_name, value in update.model_dump(exclude_unset=True).items():
        setattr(photo, field_name, value)
    record_metadata_events(context, photo, previous_caption=previous_caption, previous_tags=previous_tags)
