"""Reading and editing the metadata of one photo."""

from uuid import UUID

from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoResponse, PhotoUpdate
from snapline.services.access import require_photo_access
from snapline.services.context import UserContext
from snapline.services.photos.responses import build_photo_response


def get_photo(context: UserContext, photo_id: UUID) -> PhotoResponse:
    access = require_photo_access(context, photo_id, Permission.VIEW)
    return build_photo_response(access.photo, access.role)


def update_photo(context: UserContext, photo_id: UUID, request: PhotoUpdate) -> PhotoResponse:
    access = require_photo_access(context, photo_id, Permission.EDIT_PHOTOS)
    for field_name, value in request.model_dump(exclude_unset=True).items():
        setattr(access.photo, field_name, value)
    return build_photo_response(access.photo, access.role)
