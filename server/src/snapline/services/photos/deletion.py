"""Recently Deleted. A deleted photo uses no plan storage, and can be restored until RETENTION_PERIOD has passed."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import joinedload

from snapline.models.membership import Role
from snapline.models.photo import Photo
from snapline.models.photo_event import PhotoEventKind
from snapline.models.user import User
from snapline.schemas.base import Page
from snapline.schemas.deleted_photos import DeletedPhotoResponse
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoListQuery, Rendition
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.photos.batches import (
    group_ids_by_project,
    lock_photos,
    record_added_photos,
    record_removed_photos,
    require_delete_permission,
    sum_storage_bytes,
)
from snapline.services.photos.cursors import decode_cursor, encode_cursor
from snapline.services.photos.files import PhotoFile
from snapline.services.photos.history import record_photo_event
from snapline.services.photos.responses import build_photo_response
from snapline.services.plans.entitlements import require_storage
from snapline.services.purge.photos import purge_photos
from snapline.services.user_names import get_display_name

RETENTION_PERIOD = timedelta(days=30)


def delete_photos(context: UserContext, photo_ids: list[UUID]) -> None:
    accesses = lock_photos(context, photo_ids)
    for access in accesses:
        require_delete_permission(context, access)

    photos = [access.photo for access in accesses if access.photo.deleted_at is None]
    for photo in photos:
        photo.deleted_at, photo.deleted_by = context.now, context.user.id
        record_photo_event(context, photo.id, PhotoEventKind.DELETED)
    for project_id, deleted_ids in group_ids_by_project(photos).items():
        record_removed_photos(context, project_id, deleted_ids)


def restore_photos(context: UserContext, project_id: UUID, photo_ids: list[UUID]) -> None:
    require_project_access(context, project_id, Permission.DELETE_ANY_PHOTO)
    is_available = Photo.deleted_at.is_(None) | _build_restorable_condition(context)
    accesses = lock_photos(context, photo_ids, Photo.project_id == project_id, is_available)
    photos = [access.photo for access in accesses if access.photo.deleted_at]
    if not photos:
        return

    restored_ids = [photo.id for photo in photos]
    require_storage(context, project_id, sum_storage_bytes(context, restored_ids))
    for photo in photos:
        photo.deleted_at, photo.deleted_by = None, None
        record_photo_event(context, photo.id, PhotoEventKind.RESTORED)
    record_added_photos(context, project_id, restored_ids)


def list_deleted_photos(context: UserContext, project_id: UUID, query: PhotoListQuery) -> Page[DeletedPhotoResponse]:
    """Most recently deleted first."""
    role = require_project_access(context, project_id, Permission.DELETE_ANY_PHOTO).role
    statement = (
        select(Photo, User)
        .outerjoin(User, User.id == Photo.deleted_by)
        .options(joinedload(Photo.uploader), joinedload(Photo.current_version))
        .where(Photo.project_id == project_id, _build_restorable_condition(context))
        .order_by(Photo.deleted_at.desc(), Photo.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(tuple_(Photo.deleted_at, Photo.id) < decode_cursor(query.cursor))
    rows = context.session.execute(statement).all()
    items = [_build_deleted_photo_response(photo, user, role) for photo, user in rows[: query.limit]]
    next_cursor = encode_cursor(items[-1].deleted_at, items[-1].id) if len(rows) > query.limit else None
    return Page(items=items, next_cursor=next_cursor)


def get_deleted_photo_file(context: UserContext, project_id: UUID, photo_id: UUID, rendition: Rendition) -> PhotoFile:
    require_project_access(context, project_id, Permission.DELETE_ANY_PHOTO)
    photo = context.session.scalar(
        select(Photo).where(Photo.id == photo_id, Photo.project_id == project_id, _build_restorable_condition(context))
    )
    if photo is None:
        raise NotFoundError("photo_not_found", f"deleted photo not found: id={photo_id}")
    return PhotoFile(context.adapters.media_storage, photo.current_version, rendition)


def purge_expired_photos(context: Context) -> None:
    purge_photos(context, Photo.deleted_at <= context.now - RETENTION_PERIOD)


def _build_restorable_condition(context: Context) -> ColumnElement[bool]:
    return Photo.deleted_at > context.now - RETENTION_PERIOD


def _build_deleted_photo_response(photo: Photo, deleting_user: User | None, role: Role) -> DeletedPhotoResponse:
    assert photo.deleted_at is not None
    return DeletedPhotoResponse(
        **dict(build_photo_response(photo, role)),
        deleted_at=photo.deleted_at,
        deleted_by_name=get_display_name(deleting_user),
        expires_at=photo.deleted_at + RETENTION_PERIOD,
    )
