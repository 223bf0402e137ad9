"""Carrying out a pending report export."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from snapline.adapters.drives.client import DriveClient
from snapline.models.drive import DriveConnection, DriveErrorCode, DriveExport, DriveExportStatus
from snapline.models.report import ReportPdf
from snapline.services.context import Context, Runtime
from snapline.services.drives.notifications import queue_export_failure_mail
from snapline.services.drives.transfers import upload_item

EXPORT_RETRY_PERIOD = timedelta(hours=1)


@dataclass(frozen=True)
class ExportTransfer:
    export: DriveExport
    pdf: ReportPdf

    def send_file(self, runtime: Runtime, client: DriveClient) -> None:
        file_name = upload_item(
            runtime,
            client,
            self.export,
            folder_ref=client.get_folder(self.export.folder_ref).ref,
            file_name=self.export.file_name,
            remote_key=self.pdf.remote_key,
        )
        with runtime.begin_transaction() as context:
            self._update_export(context, status=DriveExportStatus.DONE, file_name=file_name)

    def record_failure(self, context: Context, error_code: DriveErrorCode) -> None:
        if error_code == DriveErrorCode.UNAVAILABLE and context.now < self.export.created_at + EXPORT_RETRY_PERIOD:
            return
        self._update_export(context, status=DriveExportStatus.FAILED, error_code=error_code)
        # The user may have left the screen that shows the result.
        if connection := context.session.get(DriveConnection, self.export.connection_id):
            queue_export_failure_mail(context, connection, self.export.file_name)

    def _update_export(self, context: Context, **values: object) -> None:
        context.session.execute(update(DriveExport).filter_by(id=self.export.id).values(**values))


def find_export_transfer(context: Context, connection_id: UUID) -> ExportTransfer | None:
    row = context.session.execute(
        select(DriveExport, ReportPdf)
        .join(ReportPdf, ReportPdf.id == DriveExport.pdf_id)
        .where(DriveExport.connection_id == connection_id, DriveExport.status == DriveExportStatus.PENDING)
        .order_by(DriveExport.created_at)
        .limit(1)
    ).one_or_none()
    return ExportTransfer(*row) if row else None
