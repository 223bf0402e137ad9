"""Which projects and photos an export has."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, select

from snapline.models.data_export import DataExport
from snapline.models.membership import Membership, Role
from snapline.models.photo import Photo
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.services.access import build_membership_condition, has_permission
from snapline.services.context import Context


@dataclass(frozen=True)
class ProjectScope:
    project: Project
    role: Role
    # True for everything in the project; False for only the user's own photos.
    is_complete: bool
    photo_condition: ColumnElement[bool]


def list_project_scopes(context: Context, export: DataExport) -> list[ProjectScope]:
    statement = (
        select(Project, Membership.role)
        .join(Membership, build_membership_condition(export.user_id))
        .order_by(Project.created_at, Project.id)
    )
    if export.project_id:
        statement = statement.where(Project.id == export.project_id)
    return [_build_scope(export, project, role) for project, role in context.session.execute(statement)]


def _build_scope(export: DataExport, project: Project, role: Role) -> ProjectScope:
    is_complete = has_permission(role, Permission.EXPORT_PROJECT) if export.project_id else role == Role.OWNER
    photo_condition = Photo.project_id == project.id
    if not is_complete:
        photo_condition &= (Photo.uploader_id == export.user_id) & Photo.deleted_at.is_(None)
    return ProjectScope(project, role, is_complete, photo_condition)
