"""The links between a project and drives, and their status."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from snapline.adapters.drives.client import DriveFolder
from snapline.config.drive_providers import DRIVE_PROVIDER_NAMES
from snapline.models.drive import DriveConnection, DriveErrorCode, DriveLink, DriveLinkFile
from snapline.schemas.drives import DriveLinkResponse
from snapline.schemas.permissions import Permission
from snapline.services.access import find_project_access, require_permission, require_project_access
from snapline.services.context import UserContext
from snapline.services.drives.backfill import start_backfill
from snapline.services.drives.conditions import IS_LINK_PERMITTED, select_pending_files
from snapline.services.drives.connections import require_connection
from snapline.services.drives.sync_queue import lock_project_sync
from snapline.services.errors import NotFoundError
from snapline.services.file_names import sanitize_file_name
from snapline.services.live_events import publish_project_change


def list_links(context: UserContext, project_id: UUID) -> list[DriveLinkResponse]:
    require_project_access(context, project_id, Permission.MANAGE_SYNC)
    return _fetch_link_responses(context, DriveLink.project_id == project_id)


def require_linkable_connection(context: UserContext, project_id: UUID, connection_id: UUID) -> DriveConnection:
    require_project_access(context, project_id, Permission.MANAGE_SYNC)
    return require_connection(context, connection_id)


def create_link(context: UserContext, project_id: UUID, connection_id: UUID, folder: DriveFolder) -> DriveLinkResponse:
    """A project has one link per drive. A different folder replaces the link, so that it receives every photo."""
    project = require_project_access(context, project_id, Permission.MANAGE_SYNC).project
    identity = {"project_id": project.id, "connection_id": require_connection(context, connection_id).id}
    lock_project_sync(context, project.id)
    context.session.execute(delete(DriveLink).filter_by(**identity).where(DriveLink.folder_ref != folder.ref))
    link_id = context.session.scalars(
        insert(DriveLink)
        .values(
            **identity,
            folder_ref=folder.ref,
            folder_name=folder.name,
            project_folder_name=sanitize_file_name(project.name, "Project"),
            enabled=True,
            available_at=context.now,
        )
        .on_conflict_do_update(index_elements=list(identity), set_={"folder_name": folder.name})
        .returning(DriveLink.id)
    ).one()
    return set_link_enabled(context, link_id, enabled=True)


def set_link_enabled(context: UserContext, link_id: UUID, *, enabled: bool) -> DriveLinkResponse:
    """Switching on, also when already on, queues the photos that the drive lacks and retries failures at once."""
    link = _require_link(context, link_id)
    lock_project_sync(context, link.project_id)
    link.enabled = enabled
    if enabled:
        link.last_error = None
        link.available_at = context.now
        context.session.execute(
            update(DriveLinkFile)
            .where(DriveLinkFile.link_id == link.id, DriveLinkFile.synced_at.is_(None), DriveLinkFile.failure_count > 0)
            .values(failure_count=0, available_at=context.now)
        )
        start_backfill(context, link.project_id)
    publish_project_change(context, link.project_id)
    return _fetch_link_responses(context, DriveLink.id == link.id)[0]


def delete_link(context: UserContext, link_id: UUID) -> None:
    link = _require_link(context, link_id)
    context.session.delete(link)
    publish_project_change(context, link.project_id)


def _require_link(context: UserContext, link_id: UUID) -> DriveLink:
    link = context.session.get(DriveLink, link_id)
    if link is None or (access := find_project_access(context, link.project_id)) is None:
        raise NotFoundError("drive_link_not_found", f"drive link not found: id={link_id}")
    require_permission(access.role, Permission.MANAGE_SYNC)
    return link


def _fetch_link_responses(context: UserContext, condition: ColumnElement[bool]) -> list[DriveLinkResponse]:
    rows = context.session.execute(
        select(
            DriveLink,
            IS_LINK_PERMITTED,
            select_pending_files().where(DriveLinkFile.failure_count > 0).exists(),
            select_pending_files().with_only_columns(func.count()).scalar_subquery(),
            select(func.count(DriveLinkFile.synced_at)).where(DriveLinkFile.link_id == DriveLink.id).scalar_subquery(),
        )
        .join(DriveLink.connection)
        .options(contains_eager(DriveLink.connection).joinedload(DriveConnection.user))
        .where(condition)
        .order_by(DriveLink.created_at)
    )
    return [
        DriveLinkResponse(
            id=link.id,
            project_id=link.project_id,
            user_id=link.connection.user_id,
            user_name=link.connection.user.display_name,
            drive_id=link.connection_id,
            is_own_drive=link.connection.user_id == context.user.id,
            provider=link.connection.provider,
            provider_name=DRIVE_PROVIDER_NAMES[link.connection.provider],
            account_email=link.connection.account_email,
            folder_ref=link.folder_ref,
            folder_name=link.folder_name,
            project_folder_name=link.project_folder_name,
            enabled=link.enabled,
            pending_count=pending_count,
            synced_count=synced_count,
            last_sync_at=link.last_sync_at,
            last_error=_get_last_error(link, is_permitted=is_permitted, has_failed_files=has_failed_files),
        )
        for link, is_permitted, has_failed_files, pending_count, synced_count in rows
    ]


def _get_last_error(link: DriveLink, *, is_permitted: bool, has_failed_files: bool) -> DriveErrorCode | None:
    """Returns the error with the widest scope."""
    if not is_permitted:
        return DriveErrorCode.PERMISSION_LOST
    file_error = DriveErrorCode.REQUEST_FAILED if has_failed_files else None
    return link.connection.last_error or link.last_error or file_error
