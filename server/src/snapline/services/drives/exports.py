"""Copying a report's PDF to a folder of the caller's drive."""

from uuid import UUID

from sqlalchemy import select

from snapline.config.drive_providers import MAX_DRIVE_FILE_BYTES
from snapline.models.drive import DriveConnection, DriveErrorCode, DriveExport, DriveExportStatus
from snapline.schemas.drives import DriveDestination, DriveExportResponse
from snapline.schemas.permissions import Permission
from snapline.services.context import UserContext
from snapline.services.drives.connections import require_connection
from snapline.services.drives.sync_job import schedule_due_syncs
from snapline.services.errors import ConflictError, NotFoundError, TooLargeError
from snapline.services.file_names import sanitize_file_name
from snapline.services.reports.access import require_pdf, require_report_access


def create_export(context: UserContext, report_id: UUID, destination: DriveDestination) -> DriveExportResponse:
    """Repeating the request adds no file, because a folder that has the same PDF under its name counts as a success."""
    report = require_report_access(context, report_id, Permission.BUILD_REPORTS).report
    connection = require_connection(context, destination.drive_id)
    pdf = require_pdf(report)
    if connection.needs_reconnect:
        raise ConflictError(DriveErrorCode.RECONNECT_REQUIRED, f"the drive's grant is revoked: id={connection.id}")
    if pdf.size_bytes > MAX_DRIVE_FILE_BYTES:
        raise TooLargeError("drive_file_too_large", f"PDF is too large: limit_bytes={MAX_DRIVE_FILE_BYTES}")

    export = DriveExport(
        connection_id=connection.id,
        pdf_id=pdf.id,
        folder_ref=destination.folder_ref,
        file_name=f"{sanitize_file_name(report.title, 'Report')}.pdf",
        status=DriveExportStatus.PENDING,
    )
    context.session.add(export)
    context.session.flush()
    schedule_due_syncs(context, DriveConnection.id == connection.id)
    return DriveExportResponse.model_validate(export)


def get_export(context: UserContext, export_id: UUID) -> DriveExportResponse:
    export = context.session.scalar(
        select(DriveExport)
        .join(DriveConnection)
        .where(DriveExport.id == export_id, DriveConnection.user_id == context.user.id)
    )
    if export is None:
        raise NotFoundError("drive_export_not_found", f"drive export not found: id={export_id}")
    return DriveExportResponse.model_validate(export)
