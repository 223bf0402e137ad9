"""Reading and editing the captions and tags of photos."""

from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import column, update, values

from snapline.models.photo import Photo
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_batches import PhotoBatchTag
from snapline.schemas.photos import PhotoResponse, PhotoUpdate, deduplicate_tags
from snapline.services.access import require_permission, require_photo_access
from snapline.services.context import UserContext
from snapline.services.errors import InvalidInputError
from snapline.services.live_events import publish_project_change
from snapline.services.photos.batches import group_ids_by_project, lock_photos
from snapline.services.photos.history import record_metadata_events, record_tag_event
from snapline.services.photos.responses import build_photo_response


def get_photo(context: UserContext, photo_id: UUID) -> PhotoResponse:
    access = require_photo_access(context, photo_id, Permission.VIEW)
    return build_photo_response(access.photo, access.role)


def update_photo(context: UserContext, photo_id: UUID, request: PhotoUpdate) -> PhotoResponse:
    [access] = lock_photos(context, [photo_id], Photo.deleted_at.is_(None))
    require_permission(access.role, Permission.EDIT_PHOTOS)
    photo = access.photo
    previous_caption, previous_tags = photo.caption, photo.tags
    for field_name, value in request.model_dump(exclude_unset=True).items():
        setattr(photo, field_name, value)
    record_metadata_events(context, photo, previous_caption=previous_caption, previous_tags=previous_tags)
    publish_project_change(context, photo.project_id, [photo_id])
    return build_photo_response(photo, access.role)


def tag_photos(context: UserContext, request: PhotoBatchTag) -> None:
    """Each photo keeps its other tags, including any that a teammate added since the caller read it."""
    accesses = lock_photos(context, request.photo_ids, Photo.deleted_at.is_(None))
    tags_by_photo_id = {}
    for access in accesses:
        require_permission(access.role, Permission.EDIT_PHOTOS)
        tags = _merge_tags(access.photo, request)
        if tags != access.photo.tags:
            tags_by_photo_id[access.photo.id] = tags
            record_tag_event(context, access.photo.id, tags)
    if tags_by_photo_id:
        _save_tags(context, tags_by_photo_id)
    for project_id, photo_ids in group_ids_by_project(access.photo for access in accesses).items():
        publish_project_change(context, project_id, photo_ids)


def _merge_tags(photo: Photo, request: PhotoBatchTag) -> list[str]:
    removed_keys = {tag.casefold() for tag in request.removed_tags}
    tags = deduplicate_tags([tag for tag in photo.tags if tag.casefold() not in removed_keys] + request.added_tags)
    try:
        return PhotoUpdate(tags=tags).tags
    except ValidationError as error:
        raise InvalidInputError("too_many_tags", f"too many tags: photoId={photo.id}, count={len(tags)}") from error


def _save_tags(context: UserContext, tags_by_photo_id: dict[UUID, list[str]]) -> None:
    """Uses one statement, where a flush would use one for each photo."""
    rows = values(column("id", Photo.id.type), column("tags", Photo.tags.type), name="new_tags")
    rows = rows.data(list(tags_by_photo_id.items()))
    context.session.execute(update(Photo).where(Photo.id == rows.c.id).values(tags=rows.c.tags))
