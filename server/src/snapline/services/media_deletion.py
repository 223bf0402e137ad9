"""Deleting media objects after the commit that removes their rows, so that a rollback never loses a file."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from snapline.models.media_deletion import MediaDeletion
from snapline.services.context import Context, Runtime
from snapline.services.job_outbox import JobType, enqueue_job


def schedule_media_deletion(context: Context, keys: Iterable[str | None]) -> None:
    """Ignores None, so that a caller can pass the values of a nullable column."""
    deletion = MediaDeletion(id=uuid4(), keys=list(filter(None, keys)))
    if deletion.keys:
        context.session.add(deletion)
        enqueue_job(context, DELETE_MEDIA_JOB, deletion.id)


def delete_media(runtime: Runtime, deletion_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        deletion = context.session.get(MediaDeletion, deletion_id, with_for_update=True)
        if deletion is not None:
            for key in deletion.keys:
                context.adapters.media_storage.delete(key)
            context.session.delete(deletion)


DELETE_MEDIA_JOB = JobType("delete_media", delete_media)
