"""Background work as rows in PostgreSQL. Broker messages only point to rows, so a lost message loses no work."""

import logging
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from structlog.contextvars import bound_contextvars

from snapline.adapters.job_queue import DEFAULT_QUEUE_NAME
from snapline.models.job import Job
from snapline.services.context import Context, Runtime

REDISPATCH_DELAY = timedelta(seconds=30)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_EXPONENT = 8

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class JobType:
    """`handler` receives the subject id. It must be idempotent: it runs again after a failure or an expired lease."""

    name: str
    handler: Callable[[Runtime, UUID], None]
    lease_duration: timedelta = timedelta(minutes=1)
    queue_name: str = DEFAULT_QUEUE_NAME


def enqueue_job(context: Context, job_type: JobType, subject_id: UUID) -> None:
    """Adds the job to the current transaction and dispatches it after the commit."""
    job = Job(
        id=uuid4(),
        name=job_type.name,
        queue_name=job_type.queue_name,
        subject_id=subject_id,
        available_at=context.now,
        dispatched_at=context.now,
    )
    context.session.add(job)
    _dispatch_after_commit(context, job)


def dispatch_overdue_jobs(context: Context) -> None:
    """Dispatches the jobs whose message was lost, whose worker died, or whose retry delay has passed."""
    overdue_ids = (
        select(Job.id)
        .where(Job.available_at <= context.now, Job.dispatched_at <= context.now - REDISPATCH_DELAY)
        .with_for_update(skip_locked=True)
    )
    jobs = context.session.scalars(
        update(Job).where(Job.id.in_(overdue_ids)).values(dispatched_at=context.now).returning(Job)
    )
    for job in jobs:
        _dispatch_after_commit(context, job)


def renew_job_lease(context: Context, job_type: JobType, subject_id: UUID) -> None:
    """A handler that can outlast its lease calls this as it makes progress."""
    context.session.execute(
        update(Job)
        .filter_by(name=job_type.name, subject_id=subject_id)
        .values(available_at=context.now + job_type.lease_duration)
    )


def run_job(runtime: Runtime, job_types: Mapping[str, JobType], job_id: UUID) -> None:
    """Does nothing when the job has finished, is leased to another worker, or is waiting for a retry."""
    with runtime.begin_transaction() as context:
        job = context.session.get(Job, job_id, with_for_update=True)
        if job is None or job.available_at > context.now:
            return
        job_type = job_types[job.name]
        job.available_at = context.now + job_type.lease_duration
        job.attempt_count += 1

    try:
        with bound_contextvars(job_id=str(job.id)):
            job_type.handler(runtime, job.subject_id)
    except Exception:
        logger.exception("job failed: name=%s, id=%s, attempt_count=%d", job.name, job.id, job.attempt_count)
        retry_delay = FIRST_RETRY_DELAY * 2 ** min(job.attempt_count - 1, MAX_RETRY_EXPONENT)
        with runtime.begin_transaction() as context:
            context.session.execute(update(Job).where(Job.id == job_id).values(available_at=context.now + retry_delay))
    else:
        with runtime.begin_transaction() as context:
            context.session.execute(delete(Job).where(Job.id == job_id))
        logger.info("job finished: name=%s, id=%s, attempt_count=%d", job.name, job.id, job.attempt_count)


def _dispatch_after_commit(context: Context, job: Job) -> None:
    context.commit_callbacks.append(partial(context.adapters.job_queue.dispatch_job, job.id, job.queue_name))
