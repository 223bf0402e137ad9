"""The hourly work that ends retention periods and keeps store subscriptions current."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import InstrumentedAttribute

from snapline.models.account_deletion import AccountDeletion
from snapline.models.data_export import DataExport
from snapline.models.job import Job
from snapline.models.project import Project
from snapline.models.subscription import Subscription
from snapline.services.context import Context
from snapline.services.deleted_projects import build_retention_ended_condition
from snapline.services.exports.requests import delete_exports
from snapline.services.job_outbox import JobType, enqueue_job
from snapline.services.photos.deletion import purge_expired_photos
from snapline.services.plans.account_plans import build_active_condition
from snapline.services.plans.billing import REFRESH_SUBSCRIPTION_JOB
from snapline.services.purge.accounts import ACCOUNT_PURGE_DELAY, PURGE_ACCOUNT_JOB
from snapline.services.purge.projects import PURGE_PROJECT_JOB


def run_maintenance(context: Context) -> None:
    purge_expired_photos(context)
    delete_exports(context, DataExport.expires_at <= context.now)
    _enqueue_jobs(context, PURGE_PROJECT_JOB, Project.id, build_retention_ended_condition(context))
    is_purge_due = AccountDeletion.created_at <= context.now - ACCOUNT_PURGE_DELAY
    _enqueue_jobs(context, PURGE_ACCOUNT_JOB, AccountDeletion.id, is_purge_due)
    is_active = build_active_condition(context.now)
    can_change = Subscription.purchase_token.is_not(None) & (Subscription.will_renew | is_active)
    _enqueue_jobs(context, REFRESH_SUBSCRIPTION_JOB, Subscription.id, can_change)
    # After the commit, so that a storage outage does not undo the rest.
    context.commit_callbacks.append(context.adapters.media_storage.object_store.delete_abandoned_writes)


def _enqueue_jobs(
    context: Context, job_type: JobType, id_column: InstrumentedAttribute[UUID], condition: ColumnElement[bool]
) -> None:
    """Enqueues a job for each row that matches `condition` and has no such job yet."""
    has_job = exists().where(Job.name == job_type.name, Job.subject_id == id_column)
    for subject_id in context.session.scalars(select(id_column).where(condition, ~has_job)):
        enqueue_job(context, job_type, subject_id)
