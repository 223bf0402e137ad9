"""The SQL conditions that decide what syncs. They read the current roles and photos, so nothing has to cancel work."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, select

from snapline.models.drive import DriveConnection, DriveErrorCode, DriveLink, DriveLinkFile
from snapline.models.membership import Membership, Role
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.services.access import build_membership_condition, has_permission

SYNC_MANAGER_ROLES = [role for role in Role if has_permission(role, Permission.MANAGE_SYNC)]

# For a query that has DriveLink and its DriveConnection.
IS_LINK_PERMITTED = (
    select(Project.id)
    .join(Membership, build_membership_condition(DriveConnection.user_id))
    .where(Project.id == DriveLink.project_id, Membership.role.in_(SYNC_MANAGER_ROLES))
    .correlate(DriveLink, DriveConnection)
    .exists()
)
HAS_VALID_GRANT = DriveConnection.last_error.is_distinct_from(DriveErrorCode.RECONNECT_REQUIRED)
IS_ACTIVE_LINK = and_(DriveLink.connection_id == DriveConnection.id, DriveLink.enabled, IS_LINK_PERMITTED)


def select_pending_files() -> Select[DriveLinkFile]:
    """A subquery for the enclosing query's DriveLink. It omits photos that were deleted or moved to another project."""
    return (
        select(DriveLinkFile)
        .join(PhotoVersion, PhotoVersion.id == DriveLinkFile.version_id)
        .join(Photo, Photo.id == PhotoVersion.photo_id)
        .where(
            DriveLinkFile.link_id == DriveLink.id,
            DriveLinkFile.synced_at.is_(None),
            Photo.project_id == DriveLink.project_id,
            Photo.deleted_at.is_(None),
        )
        .correlate(DriveLink)
    )


def select_due_files(now: datetime) -> Select[DriveLinkFile]:
    return select_pending_files().where(DriveLinkFile.available_at <= now)


def build_due_link_condition(now: datetime) -> ColumnElement[bool]:
    return and_(IS_ACTIVE_LINK, DriveLink.available_at <= now)


def build_due_connection_condition(now: datetime) -> ColumnElement[bool]:
    return and_(HAS_VALID_GRANT, DriveConnection.available_at <= now)
