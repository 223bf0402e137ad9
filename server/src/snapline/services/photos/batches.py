"""What the actions on several photos have in common."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from snapline.models.membership import Membership
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.services.access import PhotoAccess, build_membership_condition, require_permission
from snapline.services.context import Context, UserContext
from snapline.services.drives.sync_queue import queue_photo_sync
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_project_change
from snapline.services.projects import update_project_totals


def lock_photos(
    context: UserContext, photo_ids: Collection[UUID], *conditions: ColumnElement[bool]
) -> list[PhotoAccess]:
    """Raises NotFoundError unless every photo is in one of the caller's projects and matches `conditions`."""
    # With a join, the planner can start from the caller's projects and read all of their photos.
    role = (
        select(Membership.role)
        .join(Project, build_membership_condition(context.user.id))
        .where(Project.id == Photo.project_id)
        .scalar_subquery()
    )
    rows = context.session.execute(
        select(Photo, role)
        .where(Photo.id.in_(photo_ids), role.is_not(None), *conditions)
        # Overlapping batches take their locks in the same order.
        .order_by(Photo.id)
        .with_for_update(of=Photo, key_share=True)
    )
    accesses = [PhotoAccess(*row) for row in rows]
    if missing_ids := set(photo_ids) - {access.photo.id for access in accesses}:
        raise NotFoundError("photo_not_found", f"photo not found: id={min(missing_ids)}")
    return accesses


def require_delete_permission(context: UserContext, access: PhotoAccess) -> None:
    is_own_photo = access.photo.uploader_id == context.user.id
    require_permission(access.role, Permission.DELETE_OWN_PHOTOS if is_own_photo else Permission.DELETE_ANY_PHOTO)


def group_ids_by_project(photos: Iterable[Photo]) -> dict[UUID, list[UUID]]:
    """The keys are sorted, which is the order in which to lock the projects."""
    photo_ids_by_project = defaultdict(list)
    for photo in photos:
        photo_ids_by_project[photo.project_id].append(photo.id)
    return dict(sorted(photo_ids_by_project.items()))


def sum_storage_bytes(context: Context, photo_ids: Collection[UUID]) -> int:
    """Counts every version."""
    statement = select(func.sum(PhotoVersion.size_bytes)).where(PhotoVersion.photo_id.in_(photo_ids))
    return context.session.scalar(statement) or 0


def record_added_photos(context: Context, project_id: UUID, photo_ids: list[UUID]) -> None:
    size_bytes = sum_storage_bytes(context, photo_ids)
    update_project_totals(context, project_id, photo_count_delta=len(photo_ids), bytes_delta=size_bytes)
    publish_project_change(context, project_id, photo_ids)
    queue_photo_sync(context, project_id, photo_ids)


def record_removed_photos(context: Context, project_id: UUID, photo_ids: list[UUID]) -> None:
    size_bytes = sum_storage_bytes(context, photo_ids)
    update_project_totals(context, project_id, photo_count_delta=-len(photo_ids), bytes_delta=-size_bytes)
    publish_project_change(context, project_id, photo_ids)
