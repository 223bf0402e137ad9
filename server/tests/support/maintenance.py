from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select

from snapline.jobs import JOB_TYPES
from snapline.models.job import Job
from snapline.models.project import Project
from snapline.services import maintenance
from snapline.services.job_outbox import run_job

MAINTENANCE_JOB_NAMES = ["refresh_subscription", "purge_project", "purge_account", "delete_media"]


def run_jobs_by_name(runtime, *job_names):
    for job_name in job_names:
        with runtime.begin_transaction() as context:
            job_ids = context.session.scalars(select(Job.id).where(Job.name == job_name)).all()
        for job_id in job_ids:
            run_job(runtime, JOB_TYPES, job_id)


def run_maintenance(runtime, days_later=0):
    """Runs the hourly task as it would run `days_later` from now, and then the jobs that it enqueues."""
    with runtime.begin_transaction() as context:
        maintenance.run_maintenance(replace(context, now=context.now + timedelta(days=days_later)))
        for job in context.session.scalars(select(Job).where(Job.name.in_(MAINTENANCE_JOB_NAMES))):
            job.available_at = context.now
    run_jobs_by_name(runtime, *MAINTENANCE_JOB_NAMES)


def backdate_project_deletion(runtime, project, day_count):
    with runtime.begin_transaction() as context:
        context.session.get(Project, project["id"]).deleted_at -= timedelta(days=day_count)
