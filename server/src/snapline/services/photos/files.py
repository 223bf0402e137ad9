"""Access to the image files of a photo."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from snapline.adapters.media_storage import MediaStorage
from snapline.models.auth_session import AuthSession
from snapline.models.membership import Membership
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoFileQuery, Rendition
from snapline.services.access import build_membership_condition, require_permission, require_photo_access
from snapline.services.auth_sessions import begin_user_transaction
from snapline.services.context import Runtime
from snapline.services.errors import NotFoundError
from snapline.services.photos.renditions import StoredVersion, read_rendition
from snapline.services.tokens import TokenClaims

_SESSION_USER_ID = select(AuthSession.user_id).where(AuthSession.id == bindparam("auth_session_id")).scalar_subquery()
_SELECT_VISIBLE_VERSION = (
    select(PhotoVersion.remote_key, PhotoVersion.sha256, Membership.role)
    .join_from(PhotoVersion, Photo, Photo.id == PhotoVersion.photo_id)
    .join(Project, Project.id == Photo.project_id)
    .join(Membership, build_membership_condition(_SESSION_USER_ID))
    .where(
        Photo.id == bindparam("photo_id"),
        Photo.deleted_at.is_(None),
        PhotoVersion.id == func.coalesce(bindparam("version_id", type_=Uuid), Photo.current_version_id),
    )
)


@dataclass(frozen=True)
class PhotoFile:
    """An authorized file. Reading it needs no database connection."""

    storage: MediaStorage
    version: StoredVersion
    rendition: Rendition | None

    def read_bytes(self) -> bytes:
        if self.rendition:
            return read_rendition(self.storage, self.version, self.rendition)
        return self.storage.read_bytes(self.version.remote_key)


def get_photo_file(runtime: Runtime, claims: TokenClaims, photo_id: UUID, query: PhotoFileQuery) -> PhotoFile:
    """A gallery page requests dozens of files, so one query checks the session, the membership and the version."""
    row = runtime.fetch_row(
        _SELECT_VISIBLE_VERSION, auth_session_id=claims.auth_session_id, photo_id=photo_id, version_id=query.version_id
    )
    if row is None:
        # The separate checks raise the error that names the cause.
        with begin_user_transaction(runtime, claims) as context:
            require_photo_access(context, photo_id, Permission.VIEW)
        raise NotFoundError("version_not_found", f"version not found: photoId={photo_id}, id={query.version_id}")
    require_permission(row.role, Permission.VIEW)
    return PhotoFile(runtime.adapters.media_storage, row, query.rendition)
