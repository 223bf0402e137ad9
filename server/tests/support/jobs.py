from sqlalchemy import select, update

from snapline.jobs import JOB_TYPES
from snapline.models.job import Job
from snapline.services.job_outbox import run_job


def list_jobs(runtime, subject_id):
    with runtime.begin_transaction() as context:
        return list(context.session.scalars(select(Job).where(Job.subject_id == subject_id)))


def run_jobs(runtime, subject_id):
    """Runs the pending jobs of `subject_id` in this process, as a worker would."""
    for job in list_jobs(runtime, subject_id):
        run_job(runtime, JOB_TYPES, job.id)


def retry_jobs(runtime, subject_id):
    """Like run_jobs, without waiting for a retry delay."""
    with runtime.begin_transaction() as context:
        context.session.execute(update(Job).where(Job.subject_id == subject_id).values(available_at=context.now))
    run_jobs(runtime, subject_id)
