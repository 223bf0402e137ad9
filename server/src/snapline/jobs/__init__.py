"""The Celery tasks and their schedule."""

from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from snapline.adapters.job_queue import RUN_JOB_TASK_NAME
from snapline.config.allocator import raise_malloc_thresholds
from snapline.services import job_outbox, maintenance
from snapline.services.context import Runtime
from snapline.services.drives.backfill import BACKFILL_LINKS_JOB
from snapline.services.drives.sync_job import SYNC_DRIVE_JOB, schedule_due_syncs
from snapline.services.exports.generation import GENERATE_EXPORT_JOB
from snapline.services.mail import SEND_MAIL_JOB
from snapline.services.media_deletion import DELETE_MEDIA_JOB
from snapline.services.photos.renditions import CREATE_RENDITIONS_JOB
from snapline.services.plans.billing import REFRESH_SUBSCRIPTION_JOB
from snapline.services.platform_auth.apple_grants import REVOKE_APPLE_GRANT_JOB
from snapline.services.purge.accounts import PURGE_ACCOUNT_JOB
from snapline.services.purge.projects import PURGE_PROJECT_JOB
from snapline.services.reports.generation import RENDER_REPORT_JOB

JOB_TYPES = {
    job_type.name: job_type
    for job_type in [
        CREATE_RENDITIONS_JOB,
        RENDER_REPORT_JOB,
        SEND_MAIL_JOB,
        SYNC_DRIVE_JOB,
        BACKFILL_LINKS_JOB,
        REVOKE_APPLE_GRANT_JOB,
        DELETE_MEDIA_JOB,
        GENERATE_EXPORT_JOB,
        REFRESH_SUBSCRIPTION_JOB,
        PURGE_PROJECT_JOB,
        PURGE_ACCOUNT_JOB,
    ]
}
DISPATCH_INTERVAL_SECONDS = 10


def create_worker(runtime: Runtime) -> Celery:
    raise_malloc_thresholds()
    celery_app = runtime.adapters.job_queue.celery_app

    @celery_app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job(job_id: str) -> None:
        job_outbox.run_job(runtime, JOB_TYPES, UUID(job_id))

    @celery_app.task(name="snapline.dispatch_overdue_jobs", shared=False)
    def dispatch_overdue_jobs() -> None:
        with runtime.begin_transaction() as context:
            job_outbox.dispatch_overdue_jobs(context)
            schedule_due_syncs(context)

    @celery_app.task(name="snapline.run_maintenance", shared=False)
    def run_maintenance() -> None:
        with runtime.begin_transaction() as context:
            maintenance.run_maintenance(context)

    celery_app.add_periodic_task(crontab(minute="0"), run_maintenance.s())
    celery_app.add_periodic_task(DISPATCH_INTERVAL_SECONDS, dispatch_overdue_jobs.s())
    return celery_app
