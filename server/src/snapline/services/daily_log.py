"""The daily log. It is derived from the photos on each request, so a late upload or a deletion shows at once."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta, timezone
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select

from snapline.models.photo import Photo
from snapline.models.user import User
from snapline.schemas.daily_log import Contributor, DailyLogDay, DailyLogPage, DailyLogQuery
from snapline.schemas.permissions import Permission
from snapline.schemas.projects import CoverPhoto
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.photos.filters import build_photo_condition

THUMBNAIL_COUNT = 4
MAIN_TAG_COUNT = 3


class _LoggedPhoto(NamedTuple):
    id: UUID
    current_version_id: UUID
    local_date: date
    captured_at: datetime
    utc_offset_minutes: int
    tags: list[str]
    uploader_id: UUID
    uploader_name: str


def list_days(context: UserContext, project_id: UUID, query: DailyLogQuery) -> DailyLogPage:
    """Returns the days that have photos, newest first."""
    require_project_access(context, project_id, Permission.VIEW)
    condition = build_photo_condition([project_id])
    dates = _list_dates(context, condition, query)
    photos = _list_photos(context, condition & Photo.local_date.in_(dates[: query.limit]))
    return DailyLogPage(
        items=[_summarize_day(list(day_photos)) for _, day_photos in groupby(photos, lambda photo: photo.local_date)],
        next_cursor=dates[query.limit - 1].isoformat() if len(dates) > query.limit else None,
    )


def _list_dates(context: Context, condition: ColumnElement[bool], query: DailyLogQuery) -> Sequence[date]:
    """Returns one date more than the limit when a next page exists."""
    statement = select(Photo.local_date).distinct().where(condition).order_by(Photo.local_date.desc())
    if query.cursor:
        statement = statement.where(Photo.local_date < query.cursor)
    return context.session.scalars(statement.limit(query.limit + 1)).all()


def _list_photos(context: Context, condition: ColumnElement[bool]) -> Iterable[_LoggedPhoto]:
    """Returns the newest day first, and the photos of a day in capture order."""
    rows = context.session.execute(
        select(
            Photo.id,
            Photo.current_version_id,
            Photo.local_date,
            Photo.captured_at,
            Photo.utc_offset_minutes,
            Photo.tags,
            Photo.uploader_id,
            User.display_name,
        )
        .join(Photo.uploader)
        .where(condition)
        .order_by(Photo.local_date.desc(), Photo.captured_at, Photo.id)
    )
    return map(_LoggedPhoto._make, rows.all())


def _summarize_day(photos: Sequence[_LoggedPhoto]) -> DailyLogDay:
    photo_counts = Counter((photo.uploader_id, photo.uploader_name) for photo in photos)
    contributors = [
        Contributor(id=user_id, display_name=display_name, photo_count=photo_count)
        for (user_id, display_name), photo_count in photo_counts.most_common()
    ]
    thumbnail_indexes = sorted({index * len(photos) // THUMBNAIL_COUNT for index in range(THUMBNAIL_COUNT)})
    return DailyLogDay(
        date=photos[0].local_date,
        photo_count=len(photos),
        photo_ids=[photo.id for photo in photos],
        contributor_ids=[contributor.id for contributor in contributors],
        contributors=contributors,
        first_at=_get_stamp_time(photos[0]),
        last_at=_get_stamp_time(photos[-1]),
        main_tags=_list_main_tags([tag for photo in photos for tag in photo.tags]),
        thumbnails=[CoverPhoto.model_validate(photos[index]) for index in thumbnail_indexes],
    )


def _get_stamp_time(photo: _LoggedPhoto) -> datetime:
    return photo.captured_at.astimezone(timezone(timedelta(minutes=photo.utc_offset_minutes)))


def _list_main_tags(tags: Sequence[str]) -> list[str]:
    """Tags that differ only in case count as one, in the spelling that came first."""
    spellings = {tag.lower(): tag for tag in reversed(tags)}
    return [spellings[key] for key, _ in Counter(map(str.lower, tags)).most_common(MAIN_TAG_COUNT)]
