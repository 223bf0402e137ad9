"""Access to the PDF of a report."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from snapline.models.project import Project
from snapline.models.report import Report
from snapline.schemas.permissions import Permission
from snapline.services.context import Context, UserContext
from snapline.services.file_names import sanitize_file_name
from snapline.services.reports.access import require_pdf, require_report_access


@dataclass(frozen=True)
class PdfFile:
    """An authorized file. Reading `chunks` needs no database connection."""

    file_name: str
    size_bytes: int
    chunks: Iterator[bytes]


def get_pdf_file(context: UserContext, report_id: UUID) -> PdfFile:
    return open_pdf_file(context, require_report_access(context, report_id, Permission.VIEW).report)


def open_pdf_file(context: Context, report: Report) -> PdfFile:
    pdf = require_pdf(report)
    project = context.session.get_one(Project, report.project_id)
    file_name = sanitize_file_name(f"{report.title} - {project.name}", "Report") + ".pdf"
    return PdfFile(file_name, pdf.size_bytes, context.adapters.media_storage.iter_chunks(pdf.remote_key))
