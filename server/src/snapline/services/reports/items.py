"""Resolving the photos and versions that a report refers to."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.report import ReportItem
from snapline.schemas.permissions import Permission
from snapline.schemas.reports import ReportItemInput, ReportPhotoCheckResponse
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.errors import InvalidInputError
from snapline.services.photos.filters import build_photo_condition


def build_report_items(context: Context, project_id: UUID, inputs: list[ReportItemInput]) -> list[ReportItem]:
    """An input without a version is pinned to its photo's current one."""
    current_version_ids = require_project_photos(context, project_id, {item.photo_id for item in inputs})
    items = [
        ReportItem(
            order=order,
            photo_id=item.photo_id,
            version_id=item.version_id or current_version_ids[item.photo_id],
            title=item.title,
            description=item.description,
        )
        for order, item in enumerate(inputs)
    ]
    _require_versions(context, items)
    return items


def require_project_photos(context: Context, project_id: UUID, photo_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Returns the current version id of each of `photo_ids`, which must all be live photos of the project."""
    current_version_ids = _get_current_version_ids(context, project_id, photo_ids)
    for photo_id in photo_ids:
        if photo_id not in current_version_ids:
            raise InvalidInputError("photo_unavailable", f"photo is deleted or not in the project: photoId={photo_id}")
    return current_version_ids


def check_photos(context: UserContext, project_id: UUID, photo_ids: list[UUID]) -> ReportPhotoCheckResponse:
    require_project_access(context, project_id, Permission.BUILD_REPORTS)
    available_ids = _get_current_version_ids(context, project_id, photo_ids)
    return ReportPhotoCheckResponse(
        unavailable_photo_ids=[photo_id for photo_id in photo_ids if photo_id not in available_ids]
    )


def _get_current_version_ids(context: Context, project_id: UUID, photo_ids: Collection[UUID]) -> dict[UUID, UUID]:
    rows = context.session.execute(
        select(Photo.id, Photo.current_version_id).where(build_photo_condition([project_id]), Photo.id.in_(photo_ids))
    )
    return dict(rows.all())


def _require_versions(context: Context, items: list[ReportItem]) -> None:
    rows = context.session.execute(
        select(PhotoVersion.id, PhotoVersion.photo_id).where(PhotoVersion.id.in_({item.version_id for item in items}))
    )
    photo_ids_by_version = dict(rows.all())
    for item in items:
        if photo_ids_by_version.get(item.version_id) != item.photo_id:
            raise InvalidInputError(
                "version_unavailable",
                f"photo has no such version: photoId={item.photo_id}, versionId={item.version_id}",
            )
