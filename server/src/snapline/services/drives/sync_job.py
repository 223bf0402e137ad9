"""The job that carries out a connection's pending transfers, one at a time, on the drive queue."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select, update

from snapline.adapters.drives.errors import DriveError, DriveUnavailableError
from snapline.models.drive import DriveConnection, DriveErrorCode, DriveExport, DriveExportStatus, DriveLink
from snapline.models.job import Job
from snapline.services.context import Context, Runtime
from snapline.services.drives.clients import TRANSIENT_ERROR_CODES, create_client, get_error_code
from snapline.services.drives.conditions import (
    HAS_VALID_GRANT,
    build_due_connection_condition,
    build_due_link_condition,
    select_due_files,
)
from snapline.services.drives.connections import build_same_grant_condition, pause_connection
from snapline.services.drives.export_transfers import find_export_transfer
from snapline.services.drives.photo_transfers import find_due_photo_transfer
from snapline.services.drives.transfers import Transfer
from snapline.services.job_outbox import JobType, enqueue_job

DRIVE_QUEUE_NAME = "drives"
# After this time the connection goes to the end of the queue, so that a backfill does not delay other drives.
BATCH_DURATION_SECONDS = 20
FIRST_RETRY_DELAY_SECONDS = 0.25
MAX_RETRY_EXPONENT = 11
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60
# A longer delay ends the job, and the periodic schedule starts the next one.
MAX_SLEEP_SECONDS = 1
# Users see a transient error only after this many consecutive failures.
REPORTED_FAILURE_COUNT = 6

logger = logging.getLogger(__name__)


def schedule_due_syncs(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Enqueues a job for each connection that matches `conditions`, has work that is due, and has no job waiting."""
    has_export = exists().where(
        DriveExport.connection_id == DriveConnection.id, DriveExport.status == DriveExportStatus.PENDING
    )
    has_file = select(DriveLink.id).where(build_due_link_condition(context.now), select_due_files(context.now).exists())
    has_waiting_job = exists().where(
        Job.name == SYNC_DRIVE_JOB.name, Job.subject_id == DriveConnection.id, Job.attempt_count == 0
    )
    connection_ids = context.session.scalars(
        select(DriveConnection.id).where(
            *conditions,
            build_due_connection_condition(context.now),
            or_(has_export, has_file.exists()),
            ~has_waiting_job,
        )
    )
    for connection_id in connection_ids.all():
        enqueue_job(context, SYNC_DRIVE_JOB, connection_id)


def sync_drive(runtime: Runtime, connection_id: UUID) -> None:
    with _try_lock_connection(runtime, connection_id) as is_locked:
        if not is_locked:
            return
        deadline = time.monotonic() + BATCH_DURATION_SECONDS
        while time.monotonic() < deadline and (work := _find_due_work(runtime, connection_id)):
            _run_transfer(runtime, *work)
    # This also covers work that arrived just now, whose own job found the connection locked.
    with runtime.begin_transaction() as context:
        schedule_due_syncs(context, DriveConnection.id == connection_id)


@contextmanager
def _try_lock_connection(runtime: Runtime, connection_id: UUID) -> Iterator[bool]:
    """An advisory lock blocks no request, and PostgreSQL releases it at once when the worker dies."""
    with runtime.begin_transaction() as context:
        lock_key = func.hashtextextended(f"drive_connection:{connection_id}", 0)
        yield bool(context.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def _find_due_work(runtime: Runtime, connection_id: UUID) -> tuple[DriveConnection, Transfer] | None:
    """An export goes first, because a user is waiting for it."""
    with runtime.begin_transaction() as context:
        connection = context.session.scalar(
            select(DriveConnection).filter_by(id=connection_id).where(build_due_connection_condition(context.now))
        )
        if connection is None:
            return None
        transfer = find_export_transfer(context, connection_id) or find_due_photo_transfer(context, connection_id)
        return (connection, transfer) if transfer else None


def _run_transfer(runtime: Runtime, connection: DriveConnection, transfer: Transfer) -> None:
    try:
        transfer.send_file(runtime, create_client(runtime, connection))
    except Exception as error:
        # An unexpected exception, such as an unreadable file, must not stop the other files either.
        is_unexpected = not isinstance(error, DriveError)
        logger.warning("transfer failed: connection_id=%s, error=%r", connection.id, error, exc_info=is_unexpected)
        _handle_failure(runtime, connection, transfer, error)
    else:
        _reset_failure_count(runtime, connection)


def _handle_failure(runtime: Runtime, connection: DriveConnection, transfer: Transfer, error: Exception) -> None:
    error_code = get_error_code(error)
    with runtime.begin_transaction() as context:
        if error_code == DriveErrorCode.RECONNECT_REQUIRED:
            pause_connection(context, connection)
            return
        transfer.record_failure(context, error_code)
    if error_code in TRANSIENT_ERROR_CODES:
        _delay_connection(runtime, connection, error)
    else:
        _reset_failure_count(runtime, connection)


def _delay_connection(runtime: Runtime, connection: DriveConnection, error: Exception) -> None:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** min(connection.failure_count, MAX_RETRY_EXPONENT)
    if isinstance(error, DriveUnavailableError):
        delay_seconds = max(delay_seconds, min(error.retry_after_seconds, MAX_RETRY_AFTER_SECONDS))
    failure_count = connection.failure_count + 1
    with runtime.begin_transaction() as context:
        _update_connection(
            context,
            connection,
            failure_count=failure_count,
            last_error=get_error_code(error) if failure_count >= REPORTED_FAILURE_COUNT else None,
            available_at=context.now + timedelta(seconds=delay_seconds),
        )
    if delay_seconds <= MAX_SLEEP_SECONDS:
        time.sleep(delay_seconds)


def _reset_failure_count(runtime: Runtime, connection: DriveConnection) -> None:
    if connection.failure_count > 0:
        with runtime.begin_transaction() as context:
            _update_connection(context, connection, failure_count=0, last_error=None)


def _update_connection(context: Context, connection: DriveConnection, **values: object) -> None:
    context.session.execute(
        update(DriveConnection).where(build_same_grant_condition(connection), HAS_VALID_GRANT).values(**values)
    )


SYNC_DRIVE_JOB = JobType("sync_drive", sync_drive, queue_name=DRIVE_QUEUE_NAME)
