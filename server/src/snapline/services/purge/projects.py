"""Permanent deletion of projects."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from snapline.models.data_export import DataExport
from snapline.models.photo import Photo
from snapline.models.project import Project
from snapline.models.report import Report, ReportPdf
from snapline.services.context import Context, Runtime
from snapline.services.deleted_projects import build_retention_ended_condition
from snapline.services.exports.requests import delete_exports
from snapline.services.job_outbox import JobType
from snapline.services.media_deletion import schedule_media_deletion
from snapline.services.purge.photos import purge_photos

PURGE_LEASE_DURATION = timedelta(minutes=30)


def purge_projects(context: Context, condition: ColumnElement[bool]) -> None:
    """Deletes the projects that match `condition`, the rows that cascade from them, and their files."""
    for project_id in context.session.scalars(select(Project.id).where(condition).with_for_update()).all():
        pdf_keys = context.session.scalars(
            select(ReportPdf.remote_key).join(Report).where(Report.project_id == project_id)
        )
        schedule_media_deletion(context, pdf_keys)
        delete_exports(context, DataExport.project_id == project_id)
        purge_photos(context, Photo.project_id == project_id)
        context.session.execute(delete(Project).where(Project.id == project_id))


def purge_deleted_project(runtime: Runtime, project_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        purge_projects(context, (Project.id == project_id) & build_retention_ended_condition(context))


PURGE_PROJECT_JOB = JobType("purge_project", purge_deleted_project, PURGE_LEASE_DURATION)
