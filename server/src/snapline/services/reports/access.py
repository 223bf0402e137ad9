"""Access checks for reports. Every member reads them; the author and the Admins change and share them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from snapline.models.membership import Membership, Role
from snapline.models.project import Project
from snapline.models.report import Report, ReportPdf
from snapline.schemas.permissions import Permission
from snapline.services.access import build_membership_condition, require_permission
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError, NotFoundError


@dataclass(frozen=True)
class ReportAccess:
    report: Report
    project: Project
    role: Role


def require_report_access(
    context: UserContext, report_id: UUID, permission: Permission, *, for_update: bool = False
) -> ReportAccess:
    statement = (
        select(Report, Project, Membership.role)
        .join(Project, Project.id == Report.project_id)
        .join(Membership, build_membership_condition(context.user.id))
        .where(Report.id == report_id)
    )
    row = context.session.execute(statement.with_for_update(of=Report) if for_update else statement).one_or_none()
    if row is None:
        raise NotFoundError("report_not_found", f"report not found: id={report_id}")
    access = ReportAccess(*row)
    require_permission(access.role, permission)
    return access


def get_manage_permission(context: UserContext, report: Report) -> Permission:
    """Returns the permission that the caller needs to change, share or delete `report`."""
    return Permission.BUILD_REPORTS if report.created_by == context.user.id else Permission.MANAGE_SHARING


def lock_managed_report(context: UserContext, report_id: UUID) -> ReportAccess:
    """Requires that the caller may change the report, and locks its row until the commit."""
    access = require_report_access(context, report_id, Permission.BUILD_REPORTS, for_update=True)
    require_permission(access.role, get_manage_permission(context, access.report))
    return access


def require_pdf(report: Report) -> ReportPdf:
    if report.pdf is None:
        raise ConflictError("pdf_not_ready", f"report has no PDF: id={report.id}, status={report.status}")
    return report.pdf
