"""Answering an upload whose photo the server already has."""

from snapline.models.membership import Role
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.schemas.photos import PhotoCreate, PhotoResponse
from snapline.services.access import find_project_access
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError
from snapline.services.photos.responses import build_photo_response


def build_replay_response(context: UserContext, request: PhotoCreate) -> PhotoResponse:
    """The photo may have been moved or deleted since. The replay still succeeds, so that the phone stops sending it."""
    photo = context.session.get_one(Photo, request.id)
    if photo.sha256 != request.sha256 or photo.uploader_id != context.user.id:
        raise ConflictError("photo_id_conflict", f"photo id exists with another sha256 or uploader: id={request.id}")
    if access := find_project_access(context, photo.project_id):
        return build_photo_response(photo, access.role)

    # The caller is not in the photo's project, so the response has nothing that its members have changed.
    original = context.session.get_one(PhotoVersion, photo.id)
    return build_photo_response(photo, Role.VIEWER).model_copy(
        update={
            "caption": request.caption,
            "tags": request.tags,
            "current_version_id": original.id,
            "width": original.width,
            "height": original.height,
            "size_bytes": original.size_bytes,
        }
    )
