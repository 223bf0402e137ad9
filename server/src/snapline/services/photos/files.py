"""Access to the image files of a photo."""

from dataclasses import dataclass
from uuid import UUID

from snapline.adapters.media_storage import MediaStorage
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoFileQuery, Rendition
from snapline.services.access import require_photo_access
from snapline.services.context import UserContext
from snapline.services.photos.renditions import read_rendition
from snapline.services.photos.versions import require_version


@dataclass(frozen=True)
class PhotoFile:
    """An authorized file. Reading it needs no database connection."""

    storage: MediaStorage
    version: PhotoVersion
    rendition: Rendition | None

    def read_bytes(self) -> bytes:
        if self.rendition:
            return read_rendition(self.storage, self.version, self.rendition)
        return self.storage.read_bytes(self.version.remote_key)


def get_photo_file(context: UserContext, photo_id: UUID, query: PhotoFileQuery) -> PhotoFile:
    photo = require_photo_access(context, photo_id, Permission.VIEW).photo
    version = require_version(context, photo.id, query.version_id or photo.current_version_id)
    return PhotoFile(context.adapters.media_storage, version, query.rendition)
