"""The job that writes an export's ZIP file into media storage."""

import logging
from contextlib import closing
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from snapline.models.data_export import EXPORT_LIFETIME, DataExport, DataExportStatus
from snapline.models.user import User
from snapline.services.context import Context, Runtime
from snapline.services.exports.archive import Archive
from snapline.services.exports.contents import write_account, write_project
from snapline.services.exports.scope import ProjectScope, list_project_scopes
from snapline.services.job_outbox import JobType, renew_job_lease
from snapline.services.mail import MailContent, queue_mail
from snapline.services.outages import OUTAGE_ERRORS

logger = logging.getLogger(__name__)


class ExportDeletedError(Exception):
    """The export's row was deleted, with its account or project, while the job ran."""


def generate_export(runtime: Runtime, export_id: UUID) -> None:
    """An outage repeats the job. An unreadable file fails the export, so that no archive is ever incomplete."""
    with runtime.begin_transaction() as context:
        export = context.session.get(DataExport, export_id, with_for_update=True)
        if export is None or export.status != DataExportStatus.PENDING:
            return
        scopes = list_project_scopes(context, export)
        export.included_project_ids = [scope.project.id for scope in scopes]
        export.photo_count = sum(_count_photos(context, scope) for scope in scopes)
        export.exported_photo_count = 0

    try:
        size_bytes = _write_file(runtime, export, scopes)
        _mark_ready(runtime, export_id, size_bytes)
    except ExportDeletedError:
        runtime.adapters.media_storage.delete(export.file_key)
    except OUTAGE_ERRORS:
        raise
    except Exception:
        logger.exception("export failed: id=%s", export_id)
        with runtime.begin_transaction() as context:
            _lock_export(context, export_id).status = DataExportStatus.FAILED


def _count_photos(context: Context, scope: ProjectScope) -> int:
    return context.session.scalars(select(func.count()).where(scope.photo_condition)).one()


def _write_file(runtime: Runtime, export: DataExport, scopes: list[ProjectScope]) -> int:
    """Returns the size of the ZIP file in bytes."""
    with runtime.adapters.media_storage.open_writer(export.file_key) as stream, closing(Archive(stream)) as archive:
        if export.project_id is None:
            write_account(runtime, archive, export.user_id)
        for scope in scopes:
            for photo_count in write_project(runtime, archive, scope):
                with runtime.begin_transaction() as context:
                    _lock_export(context, export.id).exported_photo_count += photo_count
                    renew_job_lease(context, GENERATE_EXPORT_JOB, export.id)
    return archive.size_bytes


def _mark_ready(runtime: Runtime, export_id: UUID, size_bytes: int) -> None:
    with runtime.begin_transaction() as context:
        export = _lock_export(context, export_id)
        export.status = DataExportStatus.READY
        export.size_bytes = size_bytes
        export.expires_at = context.now + EXPORT_LIFETIME
        queue_mail(context, context.session.get_one(User, export.user_id).email, _build_ready_mail(export))


def _lock_export(context: Context, export_id: UUID) -> DataExport:
    export = context.session.get(DataExport, export_id, with_for_update=True)
    if export is None:
        raise ExportDeletedError(f"export was deleted: id={export_id}")
    return export


def _build_ready_mail(export: DataExport) -> MailContent:
    screen = "the project’s settings, then Export project" if export.project_id else "Account, then Export my data"
    return MailContent(
        subject="Your Snapline export is ready",
        heading="Your export is ready",
        paragraphs=[
            f"To download it, open the Snapline app and go to {screen}.",
            f"It’s available for {EXPORT_LIFETIME.days} days.",
        ],
    )


GENERATE_EXPORT_JOB = JobType("generate_export", generate_export, lease_duration=timedelta(minutes=5))
