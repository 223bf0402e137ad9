"""Reading reports."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import joinedload, selectinload

from snapline.models.membership import Role
from snapline.models.photo import Photo
from snapline.models.report import Report, ReportItem
from snapline.schemas.base import Page
from snapline.schemas.permissions import Permission
from snapline.schemas.reports import (
    ReportCover,
    ReportItemResponse,
    ReportListQuery,
    ReportPdfResponse,
    ReportResponse,
    ReportSummary,
)
from snapline.services.access import has_permission, require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.photos.cursors import decode_cursor, encode_cursor
from snapline.services.photos.filters import build_photo_condition
from snapline.services.reports.access import get_manage_permission, require_report_access
from snapline.services.sharing.urls import get_report_url


def get_report(context: UserContext, report_id: UUID) -> ReportResponse:
    access = require_report_access(context, report_id, Permission.VIEW)
    (summary,) = _build_summaries(context, access.project.id, access.role, [access.report])
    return ReportResponse(**dict(summary), items=list(map(ReportItemResponse.model_validate, access.report.items)))


def list_reports(context: UserContext, project_id: UUID, query: ReportListQuery) -> Page[ReportSummary]:
    """Newest first. A member who cannot build reports gets only those that have a PDF."""
    role = require_project_access(context, project_id, Permission.VIEW).role
    statement = (
        select(Report)
        .options(joinedload(Report.author), selectinload(Report.pdf))
        .where(Report.project_id == project_id)
        .order_by(Report.created_at.desc(), Report.id.desc())
        .limit(query.limit + 1)
    )
    if not has_permission(role, Permission.BUILD_REPORTS):
        statement = statement.where(Report.pdf.has())
    if query.cursor:
        statement = statement.where(tuple_(Report.created_at, Report.id) < decode_cursor(query.cursor))
    rows = context.session.scalars(statement).all()
    reports = rows[: query.limit]
    next_cursor = encode_cursor(reports[-1].created_at, reports[-1].id) if len(rows) > query.limit else None
    return Page(items=_build_summaries(context, project_id, role, reports), next_cursor=next_cursor)


def _build_summaries(
    context: UserContext, project_id: UUID, role: Role, reports: Sequence[Report]
) -> list[ReportSummary]:
    report_ids = [report.id for report in reports]
    item_counts = _count_items(context, report_ids)
    covers = _find_covers(context, project_id, report_ids)
    summaries = []
    for report in reports:
        can_manage = has_permission(role, get_manage_permission(context, report))
        share_token = report.live_share_token
        summaries.append(
            ReportSummary(
                id=report.id,
                project_id=project_id,
                title=report.title,
                page_size=report.page_size,
                status=report.status,
                item_count=item_counts.get(report.id, 0),
                rendered_item_count=report.rendered_item_count,
                cover=covers.get(report.id),
                pdf=ReportPdfResponse.model_validate(report.pdf) if report.pdf else None,
                is_shared=share_token is not None,
                share_url=get_report_url(context.settings, share_token) if share_token and can_manage else None,
                can_manage=can_manage,
                created_by=report.created_by,
                author_name=report.author.display_name,
                created_at=report.created_at,
            )
        )
    return summaries


def _count_items(context: Context, report_ids: list[UUID]) -> dict[UUID, int]:
    rows = context.session.execute(
        select(ReportItem.report_id, func.count())
        .where(ReportItem.report_id.in_(report_ids))
        .group_by(ReportItem.report_id)
    )
    return dict(rows.all())


def _find_covers(context: Context, project_id: UUID, report_ids: list[UUID]) -> dict[UUID, ReportCover]:
    rows = context.session.execute(
        select(ReportItem.report_id, ReportItem.photo_id, ReportItem.version_id)
        .ext(distinct_on(ReportItem.report_id))
        .join(Photo, Photo.id == ReportItem.photo_id)
        .where(ReportItem.report_id.in_(report_ids), build_photo_condition([project_id]))
        .order_by(ReportItem.report_id, ReportItem.order)
    )
    return {row.report_id: ReportCover.model_validate(row) for row in rows}
