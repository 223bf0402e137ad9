"""The permission table and the access checks. To a non-member, a project and its photos do not exist."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, select

from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.photo import Photo
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.services.context import UserContext
from snapline.services.errors import NotFoundError, PermissionDeniedError

_VIEWER = [Permission.VIEW]
_EDITOR = [*_VIEWER, Permission.CAPTURE, Permission.EDIT_PHOTOS, Permission.DELETE_OWN_PHOTOS, Permission.BUILD_REPORTS]
_ADMIN = [
    *_EDITOR,
    Permission.DELETE_ANY_PHOTO,
    Permission.EDIT_PROJECT,
    Permission.MANAGE_MEMBERS,
    Permission.MANAGE_SYNC,
    Permission.MANAGE_SHARING,
    Permission.EXPORT_PROJECT,
]
_OWNER = [*_ADMIN, Permission.DELETE_PROJECT, Permission.TRANSFER_OWNERSHIP]

ROLE_PERMISSIONS = {Role.VIEWER: _VIEWER, Role.EDITOR: _EDITOR, Role.ADMIN: _ADMIN, Role.OWNER: _OWNER}


@dataclass(frozen=True)
class ProjectAccess:
    project: Project
    role: Role


@dataclass(frozen=True)
class PhotoAccess:
    photo: Photo
    role: Role


def has_permission(role: Role, permission: Permission) -> bool:
    return permission in ROLE_PERMISSIONS[role]


def require_permission(role: Role, permission: Permission) -> None:
    if not has_permission(role, permission):
        raise PermissionDeniedError("role_forbidden", f"role lacks permission: role={role}, permission={permission}")


def build_membership_condition(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """The join condition between Project and Membership that keeps the projects visible to `user_id`."""
    return and_(
        Membership.project_id == Project.id,
        Membership.user_id == user_id,
        Membership.status == MembershipStatus.ACTIVE,
        ~Membership.is_unconfirmed,
        Project.deleted_at.is_(None),
    )


_IS_MEMBER = build_membership_condition(bindparam("user_id"))
_SELECT_PROJECT_ACCESS = (
    select(Project, Membership.role).join(Membership, _IS_MEMBER).where(Project.id == bindparam("project_id"))
)
_SELECT_PHOTO_ACCESS = (
    select(Photo, Membership.role)
    .join(Project, Project.id == Photo.project_id)
    .join(Membership, _IS_MEMBER)
    .where(Photo.id == bindparam("photo_id"), Photo.deleted_at.is_(None))
)


def find_project_access(context: UserContext, project_id: UUID) -> ProjectAccess | None:
    parameters = {"user_id": context.user.id, "project_id": project_id}
    row = context.session.execute(_SELECT_PROJECT_ACCESS, parameters).one_or_none()
    return ProjectAccess(*row) if row else None


def require_project_access(context: UserContext, project_id: UUID, permission: Permission) -> ProjectAccess:
    access = find_project_access(context, project_id)
    if access is None:
        raise NotFoundError("project_not_found", f"project not found: id={project_id}")
    require_permission(access.role, permission)
    return access


def require_photo_access(context: UserContext, photo_id: UUID, permission: Permission) -> PhotoAccess:
    parameters = {"user_id": context.user.id, "photo_id": photo_id}
    row = context.session.execute(_SELECT_PHOTO_ACCESS, parameters).one_or_none()
    if row is None:
        raise NotFoundError("photo_not_found", f"photo not found: id={photo_id}")
    access = PhotoAccess(*row)
    require_permission(access.role, permission)
    return access
