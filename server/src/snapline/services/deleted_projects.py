"""Listing and restoring the deleted projects of an owner."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from snapline.models.project import Project
from snapline.schemas.deletion import DeletedProject
from snapline.schemas.projects import ProjectResponse
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_project_change
from snapline.services.plans.entitlements import require_project_capacity
from snapline.services.plans.usage import build_ownership_condition
from snapline.services.projects import get_project

PROJECT_RETENTION = timedelta(days=30)


def build_retention_ended_condition(context: Context) -> ColumnElement[bool]:
    return Project.deleted_at.is_not(None) & (Project.deleted_at <= context.now - PROJECT_RETENTION)


def list_deleted_projects(context: UserContext) -> list[DeletedProject]:
    rows = context.session.execute(
        select(
            Project.id, Project.name, Project.photo_count, (Project.deleted_at + PROJECT_RETENTION).label("purge_at")
        )
        .where(_build_retained_condition(context), Project.deleted_at.is_not(None))
        .order_by(Project.deleted_at.desc())
    )
    return [DeletedProject.model_validate(row) for row in rows]


def restore_project(context: UserContext, project_id: UUID) -> ProjectResponse:
    """Restoring a project that is not deleted changes nothing."""
    project = context.session.scalar(
        select(Project).where(Project.id == project_id, _build_retained_condition(context)).with_for_update()
    )
    if project is None:
        raise NotFoundError("project_not_found", f"no restorable project: id={project_id}")
    if project.deleted_at:
        require_project_capacity(context, project_id, context.user.id)
        project.deleted_at = None
        publish_project_change(context, project_id)
    return get_project(context, project_id)


def _build_retained_condition(context: UserContext) -> ColumnElement[bool]:
    return build_ownership_condition(context.user.id) & ~build_retention_ended_condition(context)
