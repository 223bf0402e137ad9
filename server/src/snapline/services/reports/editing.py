"""Creating, changing and deleting reports."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from snapline.models.report import Report, ReportStatus
from snapline.models.report_charge import ReportCharge
from snapline.schemas.permissions import Permission
from snapline.schemas.reports import ReportCreate, ReportResponse, ReportUpdate
from snapline.services.access import require_project_access
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError
from snapline.services.live_events import publish_project_change
from snapline.services.media_deletion import schedule_media_deletion
from snapline.services.plans.entitlements import require_reports
from snapline.services.reports.access import lock_managed_report
from snapline.services.reports.generation import abort_generation
from snapline.services.reports.items import build_report_items
from snapline.services.reports.listing import get_report


def create_report(context: UserContext, project_id: UUID, request: ReportCreate) -> tuple[ReportResponse, bool]:
    """Returns the report and whether this call created it. Repeating a request with the same id changes nothing."""
    require_project_access(context, project_id, Permission.BUILD_REPORTS)
    require_reports(context, project_id)
    report = context.session.scalar(
        insert(Report)
        .values(
            **request.model_dump(exclude={"items"}),
            project_id=project_id,
            status=ReportStatus.DRAFT,
            created_by=context.user.id,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report:
        _require_uncharged_id(context, request.id)
        report.items = build_report_items(context, project_id, request.items)
        publish_project_change(context, project_id)
    elif context.session.get_one(Report, request.id).project_id != project_id:
        raise ConflictError("report_id_conflict", f"report id is in use in another project: id={request.id}")
    return get_report(context, request.id), report is not None


def update_report(context: UserContext, report_id: UUID, request: ReportUpdate) -> ReportResponse:
    """The existing PDF and its link stay available until the report is generated again."""
    report = lock_managed_report(context, report_id).report
    require_reports(context, report.project_id)
    report.items = build_report_items(context, report.project_id, request.items)
    report.title = request.title
    report.page_size = request.page_size
    abort_generation(context, report, ReportStatus.DRAFT)
    return get_report(context, report_id)


def delete_report(context: UserContext, report_id: UUID) -> None:
    report = lock_managed_report(context, report_id).report
    abort_generation(context, report, ReportStatus.DRAFT)
    if report.pdf:
        schedule_media_deletion(context, [report.pdf.remote_key])
    context.session.delete(report)


def _require_uncharged_id(context: UserContext, report_id: UUID) -> None:
    """The quota is charged once per id, so a new report with the id of a deleted one would cost nothing."""
    if context.session.scalar(select(exists().where(ReportCharge.report_id == report_id))):
        raise ConflictError("report_deleted", f"report id belongs to a deleted report: id={report_id}")
