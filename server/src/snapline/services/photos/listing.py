"""Pages of photos, newest first."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import joinedload

from snapline.models.photo import Photo
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoListQuery, PhotoPage
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.photos.cursors import decode_cursor, encode_cursor
from snapline.services.photos.responses import build_photo_response


def list_photos(context: UserContext, project_id: UUID, query: PhotoListQuery) -> PhotoPage:
    access = require_project_access(context, project_id, Permission.VIEW)
    photo_filter = (Photo.project_id == project_id) & Photo.deleted_at.is_(None)
    photos, next_cursor = _fetch_page(context, photo_filter, query)
    return PhotoPage(
        items=[build_photo_response(photo, access.role) for photo in photos],
        next_cursor=next_cursor,
        day_counts=_count_photos_by_day(context, photo_filter, {photo.local_date for photo in photos}),
    )


def _fetch_page(
    context: Context, photo_filter: ColumnElement[bool], query: PhotoListQuery
) -> tuple[list[Photo], str | None]:
    statement = (
        select(Photo)
        .options(joinedload(Photo.uploader), joinedload(Photo.current_version))
        .where(photo_filter)
        .order_by(Photo.captured_at.desc(), Photo.id.desc())
        # The extra row shows whether a next page exists.
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(tuple_(Photo.captured_at, Photo.id) < decode_cursor(query.cursor))
    rows = list(context.session.scalars(statement))
    photos = rows[: query.limit]
    return photos, encode_cursor(photos[-1]) if len(rows) > query.limit else None


def _count_photos_by_day(context: Context, photo_filter: ColumnElement[bool], days: set[date]) -> dict[date, int]:
    rows = context.session.execute(
        select(Photo.local_date, func.count())
        .where(photo_filter, Photo.local_date.in_(days))
        .group_by(Photo.local_date)
    )
    return dict(rows.all())
