"""Queuing all of a project's photos for its links. Uploads wait for each batch, so a batch is small."""

from uuid import UUID

from sqlalchemy import Select, select

from snapline.models.photo import Photo
from snapline.services.context import Context, Runtime
from snapline.services.drives.sync_job import DRIVE_QUEUE_NAME
from snapline.services.drives.sync_queue import lock_project_sync, queue_photo_sync
from snapline.services.job_outbox import JobType, enqueue_job, renew_job_lease
from snapline.services.live_events import publish_project_change
from snapline.services.photos.filters import build_photo_condition

BATCH_SIZE = 500


def start_backfill(context: Context, project_id: UUID) -> None:
    """Queues the first batch in this transaction, and leaves any other photos to a job."""
    lock_project_sync(context, project_id)
    photo_ids = context.session.scalars(_select_photo_ids(project_id).limit(BATCH_SIZE)).all()
    if len(photo_ids) == BATCH_SIZE:
        enqueue_job(context, BACKFILL_LINKS_JOB, project_id)
    queue_photo_sync(context, project_id, photo_ids)


def backfill_links(runtime: Runtime, project_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        photo_ids = context.session.scalars(_select_photo_ids(project_id)).all()
    for start in range(0, len(photo_ids), BATCH_SIZE):
        with runtime.begin_transaction() as context:
            queue_photo_sync(context, project_id, photo_ids[start : start + BATCH_SIZE])
            renew_job_lease(context, BACKFILL_LINKS_JOB, project_id)
    with runtime.begin_transaction() as context:
        publish_project_change(context, project_id)


def _select_photo_ids(project_id: UUID) -> Select[UUID]:
    """Newest first, because a link that is enabled again usually lacks only the newest photos."""
    return (
        select(Photo.id).where(build_photo_condition([project_id])).order_by(Photo.captured_at.desc(), Photo.id.desc())
    )


BACKFILL_LINKS_JOB = JobType("backfill_links", backfill_links, queue_name=DRIVE_QUEUE_NAME)
