"""Pages of photos, newest first."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import joinedload

from snapline.models.photo import Photo
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_filters import GalleryQuery, PhotoCountResponse, PhotoFilter
from snapline.schemas.photos import PhotoListQuery, PhotoPage
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.photos.cursors import decode_cursor, encode_cursor
from snapline.services.photos.filters import build_photo_condition
from snapline.services.photos.responses import build_photo_response


def list_photos(context: UserContext, project_id: UUID, query: GalleryQuery) -> PhotoPage:
    access = require_project_access(context, project_id, Permission.VIEW)
    condition = build_photo_condition([project_id], query)
    photos, next_cursor = fetch_photo_page(context, condition, query)
    return PhotoPage(
        items=[build_photo_response(photo, access.role) for photo in photos],
        next_cursor=next_cursor,
        day_counts=count_photos_by_day(context, condition, {photo.local_date for photo in photos}),
    )


def count_photos(context: UserContext, project_id: UUID, photo_filter: PhotoFilter) -> PhotoCountResponse:
    require_project_access(context, project_id, Permission.VIEW)
    statement = select(func.count()).select_from(Photo).where(build_photo_condition([project_id], photo_filter))
    return PhotoCountResponse(photo_count=context.session.execute(statement).scalar_one())


def fetch_photo_page(
    context: Context, condition: ColumnElement[bool], query: PhotoListQuery
) -> tuple[list[Photo], str | None]:
    """Returns the photos, with their uploader and current version loaded, and the cursor of the next page."""
    newest_first = (Photo.captured_at.desc(), Photo.id.desc())
    # Selecting only ids lets the indexes alone answer a filter. The extra row shows whether a next page exists.
    page_ids = select(Photo.id).where(condition).order_by(*newest_first).limit(query.limit + 1).correlate(None)
    if query.cursor:
        page_ids = page_ids.where(tuple_(Photo.captured_at, Photo.id) < decode_cursor(query.cursor))
    statement = (
        select(Photo)
        .options(joinedload(Photo.uploader), joinedload(Photo.current_version))
        .where(Photo.id.in_(page_ids))
        .order_by(*newest_first)
    )
    rows = list(context.session.scalars(statement))
    photos = rows[: query.limit]
    return photos, encode_cursor(photos[-1].local_captured_at, photos[-1].id) if len(rows) > query.limit else None


def count_photos_by_day(context: Context, condition: ColumnElement[bool], days: Collection[date]) -> dict[date, int]:
    rows = context.session.execute(
        select(Photo.local_date, func.count()).where(condition, Photo.local_date.in_(days)).group_by(Photo.local_date)
    )
    return dict(rows.all())
