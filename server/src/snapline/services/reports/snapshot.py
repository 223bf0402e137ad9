"""Reads a report's rows in one transaction, and turns them into the content of its PDF outside of any."""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib import pagesizes
from sqlalchemy import select
from sqlalchemy.orm import joinedload, load_only

from snapline.models.company import Company
from snapline.models.photo import Photo
from snapline.models.photo_version import VersionKind
from snapline.models.project import Project
from snapline.models.report import PageSize, Report, ReportItem
from snapline.services.companies import get_branding
from snapline.services.context import Context, Runtime
from snapline.services.photos.formatting import format_date_range, format_photo_metadata
from snapline.services.reports.pdf.content import ItemContent, Letterhead, ReportContent
from snapline.services.sharing.urls import get_verify_url

PAGE_SIZES_PT = {PageSize.LETTER: pagesizes.LETTER, PageSize.A4: pagesizes.A4}


@dataclass(frozen=True)
class ReportSnapshot:
    report: Report
    project: Project
    company: Company
    author_name: str
    items: Sequence[ReportItem]


def load_snapshot(context: Context, report: Report) -> ReportSnapshot:
    items = context.session.scalars(
        select(ReportItem)
        .options(
            load_only(ReportItem.title, ReportItem.description),
            joinedload(ReportItem.version, innerjoin=True),
            joinedload(ReportItem.photo, innerjoin=True).selectinload(Photo.uploader),
        )
        .where(ReportItem.report_id == report.id)
        .order_by(ReportItem.order)
    )
    return ReportSnapshot(
        report=report,
        project=context.session.get_one(Project, report.project_id),
        company=get_branding(context, report.project_id, report.created_by) or Company(),
        author_name=report.author.display_name,
        items=items.all(),
    )


def build_content(runtime: Runtime, snapshot: ReportSnapshot) -> ReportContent:
    days = [item.photo.local_date for item in snapshot.items]
    return ReportContent(
        title=snapshot.report.title,
        date_range=format_date_range(min(days), max(days)),
        author_name=snapshot.author_name,
        letterhead=_build_letterhead(runtime, snapshot.company, snapshot.project),
        page_size_pt=PAGE_SIZES_PT[snapshot.report.page_size],
        verify_url=get_verify_url(runtime.settings),
        items=list(map(_build_item_content, snapshot.items)),
    )


def _build_letterhead(runtime: Runtime, company: Company, project: Project) -> Letterhead:
    storage = runtime.adapters.media_storage
    return Letterhead(
        company_name=company.name or "",
        contact_line=company.contact_line or "",
        logo_png=storage.read_bytes(company.logo_key) if company.logo_key else None,
        project_name=project.name,
        project_address=project.address or "",
    )


def _build_item_content(item: ReportItem) -> ItemContent:
    if item.version.kind == VersionKind.ORIGINAL:
        hashes_by_label = {"SHA-256": item.version.sha256}
    else:
        hashes_by_label = {
            "SHA-256 of this edited version": item.version.sha256,
            "SHA-256 of the original": item.photo.sha256,
        }
    return ItemContent(
        title=item.title,
        description=item.description,
        aspect_ratio=item.version.width / item.version.height,
        metadata_by_label=format_photo_metadata(item.photo),
        hashes_by_label=hashes_by_label,
    )
