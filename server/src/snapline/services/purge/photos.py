"""Permanent deletion of photos."""

from sqlalchemy import ColumnElement, delete, select

from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import Rendition
from snapline.services.context import Context
from snapline.services.media_deletion import schedule_media_deletion
from snapline.services.photos.renditions import get_rendition_key

BATCH_SIZE = 500


def purge_photos(context: Context, condition: ColumnElement[bool]) -> None:
    """Deletes the photos that match `condition`, the rows that cascade from them, and their files."""
    # The lock keeps a concurrent restore from committing a photo whose files are scheduled for deletion.
    batch_statement = select(Photo.id).where(condition).limit(BATCH_SIZE).with_for_update()
    while photo_ids := context.session.scalars(batch_statement).all():
        versions = context.session.scalars(select(PhotoVersion).where(PhotoVersion.photo_id.in_(photo_ids)))
        schedule_media_deletion(context, [key for version in versions for key in _list_file_keys(version)])
        context.session.execute(delete(Photo).where(Photo.id.in_(photo_ids)))


def _list_file_keys(version: PhotoVersion) -> list[str]:
    return [version.remote_key, *(get_rendition_key(version, rendition) for rendition in Rendition)]
