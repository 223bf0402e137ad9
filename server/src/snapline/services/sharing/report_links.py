"""A report's share link, which always opens its latest PDF."""

from uuid import UUID

from sqlalchemy import select

from snapline.models.project import Project
from snapline.models.report import Report
from snapline.schemas.reports import ReportShareResponse
from snapline.services.auth_sessions import lock_auth_session
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_project_change
from snapline.services.reports.access import lock_managed_report, require_pdf
from snapline.services.reports.files import PdfFile, open_pdf_file
from snapline.services.sharing.urls import generate_share_token, get_report_url


def share_report(context: UserContext, report_id: UUID) -> ReportShareResponse:
    """Returns the live link, so that sharing twice breaks none that was sent. Without one, creates a new link."""
    report = lock_managed_report(context, report_id).report
    require_pdf(report)
    share_token = report.live_share_token
    if share_token is None:
        lock_auth_session(context)
        share_token = report.share_token = generate_share_token()
        report.share_revoked = False
        report.shared_at = context.now
        publish_project_change(context, report.project_id)
    return ReportShareResponse(share_token=share_token, share_url=get_report_url(context.settings, share_token))


def revoke_report_link(context: UserContext, report_id: UUID) -> None:
    report = lock_managed_report(context, report_id).report
    report.share_revoked = True
    publish_project_change(context, report.project_id)


def get_shared_pdf_file(context: Context, share_token: str) -> PdfFile:
    report = context.session.scalar(
        select(Report)
        .join(Project, Project.id == Report.project_id)
        .where(Report.share_token == share_token, ~Report.share_revoked, Project.deleted_at.is_(None))
    )
    if report is None:
        raise NotFoundError("link_not_found", "report link is unknown or revoked, or its project is deleted")
    return open_pdf_file(context, report)
