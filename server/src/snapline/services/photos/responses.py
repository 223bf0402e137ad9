from snapline.models.membership import Role
from snapline.models.photo import Photo
from snapline.schemas.permissions import Permission
from snapline.schemas.photos import PhotoResponse
from snapline.services.access import has_permission
from snapline.services.photos.clock_skew import is_clock_wrong


def build_photo_response(photo: Photo, role: Role) -> PhotoResponse:
    """`role` is the caller's role in the photo's project."""
    return PhotoResponse(
        id=photo.id,
        project_id=photo.project_id,
        uploader_id=photo.uploader_id,
        uploader_name=photo.uploader.display_name,
        captured_at=photo.local_captured_at,
        local_date=photo.local_date,
        received_at=photo.created_at,
        lat=photo.lat,
        lng=photo.lng,
        accuracy_m=photo.accuracy_m,
        heading_deg=photo.heading_deg,
        altitude_m=photo.altitude_m,
        is_location_mocked=photo.is_location_mocked,
        clock_skew_seconds=photo.clock_skew_seconds,
        is_clock_wrong=is_clock_wrong(photo.clock_skew_seconds),
        stamp_text=photo.stamp_text,
        caption=photo.caption,
        tags=photo.tags,
        sha256=photo.sha256,
        current_version_id=photo.current_version_id,
        width=photo.current_version.width,
        height=photo.current_version.height,
        size_bytes=photo.current_version.size_bytes,
        can_edit=has_permission(role, Permission.EDIT_PHOTOS),
    )
