"""Listing, pausing and disconnecting a user's drives."""

import logging
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, select, update

from snapline.adapters.drives import Drives
from snapline.adapters.drives.errors import DriveError
from snapline.config.drive_providers import DRIVE_PROVIDER_NAMES
from snapline.models.drive import DriveConnection, DriveErrorCode, DriveExport, DriveExportStatus, DriveLink
from snapline.schemas.drives import DrivePage, DriveProviderResponse, DriveResponse
from snapline.services.context import Context, UserContext
from snapline.services.drives.conditions import HAS_VALID_GRANT, IS_ACTIVE_LINK
from snapline.services.drives.notifications import (
    publish_connection_change,
    queue_export_failure_mail,
    queue_reconnect_mail,
)
from snapline.services.errors import NotFoundError

logger = logging.getLogger(__name__)


def list_drives(context: UserContext) -> DrivePage:
    providers = context.adapters.drives.configured_providers
    return DrivePage(
        items=fetch_drive_responses(context, DriveConnection.user_id == context.user.id),
        providers=[DriveProviderResponse(id=provider, name=DRIVE_PROVIDER_NAMES[provider]) for provider in providers],
    )


def fetch_drive_responses(context: Context, condition: ColumnElement[bool]) -> list[DriveResponse]:
    link_count = select(func.count(DriveLink.id)).where(IS_ACTIVE_LINK).correlate(DriveConnection).scalar_subquery()
    rows = context.session.execute(
        select(DriveConnection, link_count).where(condition).order_by(DriveConnection.created_at)
    )
    return [
        DriveResponse(
            id=connection.id,
            provider=connection.provider,
            provider_name=DRIVE_PROVIDER_NAMES[connection.provider],
            account_email=connection.account_email,
            needs_reconnect=connection.needs_reconnect,
            project_count=project_count,
        )
        for connection, project_count in rows
    ]


def require_connection(context: UserContext, connection_id: UUID) -> DriveConnection:
    connection = context.session.get(DriveConnection, connection_id)
    if connection is None or connection.user_id != context.user.id:
        raise NotFoundError("drive_not_found", f"drive not found: id={connection_id}")
    return connection


def build_same_grant_condition(connection: DriveConnection) -> ColumnElement[bool]:
    """Matches the row of `connection` unless the user has reconnected since it was loaded."""
    return and_(DriveConnection.id == connection.id, DriveConnection.authorized_at == connection.authorized_at)


def pause_connection(context: Context, connection: DriveConnection) -> None:
    """Records that the grant was revoked. Only the first call for a grant has an effect, so no mail is repeated."""
    paused_connection = context.session.scalar(
        update(DriveConnection)
        .where(build_same_grant_condition(connection), HAS_VALID_GRANT)
        .values(last_error=DriveErrorCode.RECONNECT_REQUIRED)
        .returning(DriveConnection)
    )
    if paused_connection is None:
        return
    failed_file_names = context.session.scalars(
        update(DriveExport)
        .filter_by(connection_id=connection.id, status=DriveExportStatus.PENDING)
        .values(status=DriveExportStatus.FAILED, error_code=DriveErrorCode.RECONNECT_REQUIRED)
        .returning(DriveExport.file_name)
    )
    for file_name in failed_file_names.all():
        queue_export_failure_mail(context, paused_connection, file_name)
    queue_reconnect_mail(context, paused_connection)
    publish_connection_change(context, paused_connection)


def disconnect_drive(context: UserContext, connection_id: UUID) -> None:
    _delete_connection(context, require_connection(context, connection_id))


def disconnect_user_drives(context: Context, user_id: UUID) -> None:
    for connection in context.session.scalars(select(DriveConnection).filter_by(user_id=user_id)).all():
        _delete_connection(context, connection)


def _delete_connection(context: Context, connection: DriveConnection) -> None:
    publish_connection_change(context, connection)
    context.session.execute(delete(DriveConnection).filter_by(id=connection.id))
    # Google revokes all of an account's grants at once, and several users can have connected one office account.
    is_account_in_use = exists().where(
        DriveConnection.provider == connection.provider, DriveConnection.account_id == connection.account_id
    )
    if not context.session.scalar(select(is_account_in_use)):
        context.commit_callbacks.append(partial(_revoke_grant, context.adapters.drives, connection))


def _revoke_grant(drives: Drives, connection: DriveConnection) -> None:
    """A failure is not retried: the only copy of the tokens is already deleted."""
    tokens = drives.token_cipher.decrypt_tokens(connection.encrypted_tokens, connection.user_id)
    try:
        drives.create_client(connection.provider, tokens).revoke_grant()
    except DriveError as error:
        logger.info("grant not revoked: provider=%s, error=%r", connection.provider, error)
