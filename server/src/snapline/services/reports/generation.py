"""Requesting a PDF, and the job that renders and stores it."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from snapline.models.report import Report, ReportPdf, ReportStatus
from snapline.schemas.reports import ReportResponse
from snapline.services.context import Context, Runtime, UserContext
from snapline.services.errors import ConflictError
from snapline.services.job_outbox import JobType, enqueue_job
from snapline.services.live_events import publish_project_change
from snapline.services.media_deletion import schedule_media_deletion
from snapline.services.outages import OUTAGE_ERRORS
from snapline.services.plans.entitlements import release_report_quota, reserve_report_quota
from snapline.services.reports.access import lock_managed_report
from snapline.services.reports.images import iter_report_images
from snapline.services.reports.items import require_project_photos
from snapline.services.reports.listing import get_report
from snapline.services.reports.pdf.document import PdfSummary, write_report_pdf
from snapline.services.reports.pdf.file_size import compute_photo_budget_bytes
from snapline.services.reports.snapshot import ReportSnapshot, build_content, load_snapshot

PROGRESS_INTERVAL_SECONDS = 0.25

logger = logging.getLogger(__name__)


class _ReportChangedError(Exception):
    """Discards the file of a report that was edited, deleted or completed during its rendering."""


def request_pdf(context: UserContext, report_id: UUID) -> ReportResponse:
    """Does nothing while the report is being generated."""
    report = lock_managed_report(context, report_id).report
    if report.status != ReportStatus.GENERATING:
        if not report.items:
            raise ConflictError("report_empty", f"all photos of the report were purged: id={report_id}")
        require_project_photos(context, report.project_id, {item.photo_id for item in report.items})
        reserve_report_quota(context, report.project_id, report.id)
        _set_status(context, report, ReportStatus.GENERATING)
        enqueue_job(context, RENDER_REPORT_JOB, report.id)
    return get_report(context, report_id)


def abort_generation(context: Context, report: Report, status: ReportStatus) -> None:
    """Makes a running job discard its result. A report that has never had a PDF costs no quota."""
    _set_status(context, report, status)
    if report.pdf is None:
        release_report_quota(context, report.id)


def render_report(runtime: Runtime, report_id: UUID) -> None:
    """An outage repeats the job. Any other error marks the report as failed, because a user is waiting for it."""
    with runtime.begin_transaction() as context:
        report = context.session.get(Report, report_id, with_for_update={"read": True})
        if report is None or report.status != ReportStatus.GENERATING:
            return
        snapshot = load_snapshot(context, report)
    try:
        _store_pdf(runtime, snapshot)
    except _ReportChangedError:
        logger.info("report changed during rendering: id=%s", report_id)
    except OUTAGE_ERRORS:
        raise
    except Exception:
        logger.exception("report rendering failed: id=%s", report_id)
        with runtime.begin_transaction() as context:
            if current_report := _lock_unchanged_report(context, report):
                abort_generation(context, current_report, ReportStatus.FAILED)


def _set_status(context: Context, report: Report, status: ReportStatus) -> None:
    report.status = status
    report.generation_id = uuid4() if status == ReportStatus.GENERATING else None
    report.rendered_item_count = 0
    publish_project_change(context, report.project_id)


def _lock_unchanged_report(context: Context, report: Report) -> Report | None:
    """Returns None when `report` was edited, deleted or completed after the job read it."""
    return context.session.scalar(
        select(Report).where(Report.id == report.id, Report.generation_id == report.generation_id).with_for_update()
    )


def _create_progress_recorder(runtime: Runtime, report: Report) -> Callable[[int], None]:
    recorded_at = time.monotonic()

    def record_progress(item_count: int) -> None:
        nonlocal recorded_at
        if time.monotonic() - recorded_at < PROGRESS_INTERVAL_SECONDS:
            return
        with runtime.begin_transaction() as context:
            if current_report := _lock_unchanged_report(context, report):
                current_report.rendered_item_count = item_count
        recorded_at = time.monotonic()

    return record_progress


def _store_pdf(runtime: Runtime, snapshot: ReportSnapshot) -> None:
    report, storage = snapshot.report, runtime.adapters.media_storage
    content = build_content(runtime, snapshot)
    versions = [item.version for item in snapshot.items]
    record_progress = _create_progress_recorder(runtime, report)
    jpegs = iter_report_images(storage, versions, compute_photo_budget_bytes(content), record_progress)
    # A job that runs again after a crash overwrites any file that its earlier attempt stored.
    remote_key = f"reports/{report.id.hex[:2]}/{report.id}.{report.generation_id}"
    # On exit, the file is stored and then the transaction commits, both under the report's lock.
    with runtime.begin_transaction() as context, storage.open_writer(remote_key) as stream:
        summary = write_report_pdf(content, jpegs, stream)
        current_report = _lock_unchanged_report(context, report)
        if current_report is None:
            raise _ReportChangedError
        _replace_pdf(context, current_report, remote_key, summary)


def _replace_pdf(context: Context, report: Report, remote_key: str, summary: PdfSummary) -> None:
    if report.pdf:
        report.pdf.superseded_at = context.now
        schedule_media_deletion(context, [report.pdf.remote_key])
        context.session.flush()
    context.session.add(
        ReportPdf(
            report_id=report.id,
            remote_key=remote_key,
            sha256=summary.sha256,
            size_bytes=summary.size_bytes,
            page_count=summary.page_count,
            created_at=context.now,
        )
    )
    _set_status(context, report, ReportStatus.READY)


RENDER_REPORT_JOB = JobType("render_report", render_report, lease_duration=timedelta(minutes=3))
