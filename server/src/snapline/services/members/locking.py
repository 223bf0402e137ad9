"""Serializes the changes to one project's memberships, so that each sees the roles that the previous one left."""

from uuid import UUID

from sqlalchemy import func, select

from snapline.schemas.permissions import Permission
from snapline.services.access import ProjectAccess, require_project_access
from snapline.services.context import Context, UserContext


def lock_memberships(context: Context, project_id: UUID) -> None:
    """Holds an advisory lock until the transaction ends. A lock on the project's row would also block uploads."""
    context.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"memberships:{project_id}", 0))))


def lock_project_access(context: UserContext, project_id: UUID, permission: Permission) -> ProjectAccess:
    """Like require_project_access, and no role in the project changes until the transaction ends."""
    lock_memberships(context, project_id)
    return require_project_access(context, project_id, permission)
