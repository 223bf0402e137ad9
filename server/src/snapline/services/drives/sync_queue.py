"""Adding photos to the sync state of a project's links."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from snapline.models.drive import DriveConnection, DriveLink, DriveLinkFile
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.project import Project
from snapline.services.context import Context
from snapline.services.drives.sync_job import schedule_due_syncs

_LOCK_PROJECT = select(Project.id).where(Project.id == bindparam("project_id")).with_for_update(key_share=True)
_LOCK_ENABLED_LINKS = (
    select(DriveLink)
    .filter_by(project_id=bindparam("project_id"), enabled=True)
    .with_for_update(read=True, key_share=True)
)


def lock_project_sync(context: Context, project_id: UUID) -> None:
    """Orders an upload and a concurrent backfill, so that the later one sees the earlier one's rows."""
    context.session.execute(_LOCK_PROJECT, {"project_id": project_id})


def queue_photo_sync(context: Context, project_id: UUID, photo_ids: Collection[UUID]) -> None:
    """Queues the original and the current version of `photo_ids` for each enabled link.

    Locks the project's row until the commit, so call it after any slow work in the transaction.
    """
    lock_project_sync(context, project_id)
    for link in context.session.scalars(_LOCK_ENABLED_LINKS, {"project_id": project_id}).all():
        _insert_files(context, link, photo_ids)
        schedule_due_syncs(context, DriveConnection.id == link.connection_id)


def _insert_files(context: Context, link: DriveLink, photo_ids: Collection[UUID]) -> None:
    rows = (
        select(func.gen_random_uuid(), literal(link.id), PhotoVersion.id, literal(0), literal(context.now))
        .join(Photo, Photo.id == PhotoVersion.photo_id)
        .where(
            Photo.id.in_(photo_ids),
            Photo.project_id == link.project_id,
            Photo.deleted_at.is_(None),
            PhotoVersion.id.in_([Photo.id, Photo.current_version_id]),
        )
    )
    context.session.execute(
        insert(DriveLinkFile)
        .from_select(["id", "link_id", "version_id", "failure_count", "available_at"], rows)
        .on_conflict_do_nothing()
    )
