"""The one photo filter, which the gallery, the map, the daily log and search share."""

from collections.abc import Collection, Iterator
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, literal

from snapline.models.photo import Photo
from snapline.models.photo_tag import photo_tags
from snapline.schemas.photo_filters import PhotoFilter

MAX_UTC_OFFSET = timedelta(hours=24)


def build_photo_condition(
    project_ids: Collection[UUID], photo_filter: PhotoFilter | None = None
) -> ColumnElement[bool]:
    """Matches the photos of `project_ids` that are not deleted. The caller checks access to those projects."""
    return and_(
        Photo.project_id.in_(project_ids),
        Photo.deleted_at.is_(None),
        *_build_filter_conditions(photo_filter or PhotoFilter()),
    )


def _build_filter_conditions(photo_filter: PhotoFilter) -> Iterator[ColumnElement[bool]]:
    # The captured_at bounds exclude no photo. They let a scan in gallery order start and stop near the dates.
    if photo_filter.start_date:
        yield Photo.local_date >= photo_filter.start_date
        yield Photo.captured_at > _build_utc_midnight(photo_filter.start_date) - MAX_UTC_OFFSET
    if photo_filter.end_date:
        yield Photo.local_date <= photo_filter.end_date
        yield Photo.captured_at < _build_utc_midnight(photo_filter.end_date) + (timedelta(days=1) + MAX_UTC_OFFSET)
    if photo_filter.uploader_ids:
        yield Photo.uploader_id.in_(photo_filter.uploader_ids)
    for tag in photo_filter.tags:
        yield _build_tag_condition(tag)
    if photo_filter.has_location is not None:
        yield Photo.lat.is_not(None) if photo_filter.has_location else Photo.lat.is_(None)
    if photo_filter.south is not None:
        yield Photo.lat >= photo_filter.south
    if photo_filter.north is not None:
        yield Photo.lat < photo_filter.north
    if photo_filter.west is not None:
        yield Photo.lng >= photo_filter.west
    if photo_filter.east is not None:
        yield Photo.lng < photo_filter.east


def _build_utc_midnight(day: date) -> ColumnElement[datetime]:
    """A SQL value, because Python's arithmetic overflows at date.min and date.max."""
    return literal(datetime.combine(day, time(), UTC))


def _build_tag_condition(tag: str) -> ColumnElement[bool]:
    # With every column of ix_photo_tags_gallery in the join, the planner can read that index in gallery order.
    return exists().where(
        photo_tags.c.project_id == Photo.project_id,
        photo_tags.c.tag_key == func.lower(tag),
        photo_tags.c.captured_at == Photo.captured_at,
        photo_tags.c.photo_id == Photo.id,
    )
