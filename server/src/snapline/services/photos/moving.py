"""Moving photos to another project. Their bytes and stamps do not change."""

from uuid import UUID

from snapline.models.membership import Role
from snapline.models.photo import Photo
from snapline.models.photo_event import PhotoEventKind
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.schemas.photo_batches import PhotoBatchMove
from snapline.services.access import PhotoAccess, require_permission
from snapline.services.context import UserContext
from snapline.services.errors import PermissionDeniedError
from snapline.services.photos.batches import (
    group_ids_by_project,
    lock_photos,
    record_added_photos,
    record_removed_photos,
    require_delete_permission,
    sum_storage_bytes,
)
from snapline.services.photos.history import record_photo_event
from snapline.services.plans.entitlements import require_storage
from snapline.services.projects import get_project, list_projects


def move_photos(context: UserContext, request: PhotoBatchMove) -> None:
    accesses = lock_photos(context, request.photo_ids, Photo.deleted_at.is_(None))
    destination = get_project(context, request.project_id)
    require_permission(destination.role, Permission.CAPTURE)
    accesses = [access for access in accesses if access.photo.project_id != destination.id]
    for access in accesses:
        require_delete_permission(context, access)

    photos = [access.photo for access in accesses]
    photo_ids_by_source = group_ids_by_project(photos)
    sources = {project.id: project for project in list_projects(context, Project.id.in_(photo_ids_by_source))}
    _require_owner_change(
        context,
        [access for access in accesses if sources[access.photo.project_id].owner_id != destination.owner_id],
        destination.id,
    )

    for photo in photos:
        record_photo_event(context, photo.id, PhotoEventKind.MOVED, sources[photo.project_id].name)
        photo.project_id = destination.id
    # Moves in opposite directions lock the two projects in the same order.
    for project_id in sorted([*sources, destination.id]):
        if project_id == destination.id:
            record_added_photos(context, project_id, [photo.id for photo in photos])
        else:
            record_removed_photos(context, project_id, photo_ids_by_source[project_id])


def _require_owner_change(context: UserContext, accesses: list[PhotoAccess], destination_id: UUID) -> None:
    """`accesses` are the photos whose project has a different owner than the destination."""
    if any(access.role != Role.OWNER for access in accesses):
        raise PermissionDeniedError(
            "move_needs_owner", f"only the owner moves a photo to another owner's project: projectId={destination_id}"
        )
    if accesses:
        require_storage(context, destination_id, sum_storage_bytes(context, [access.photo.id for access in accesses]))
