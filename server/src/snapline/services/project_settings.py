"""Editing and deleting a project."""

from uuid import UUID

from snapline.schemas.permissions import Permission
from snapline.schemas.project_settings import ProjectUpdate
from snapline.schemas.projects import ProjectResponse
from snapline.services.access import require_project_access
from snapline.services.context import UserContext
from snapline.services.live_events import publish_project_change
from snapline.services.members.locking import lock_project_access
from snapline.services.projects import get_project


def update_project(context: UserContext, project_id: UUID, request: ProjectUpdate) -> ProjectResponse:
    project = require_project_access(context, project_id, Permission.EDIT_PROJECT).project
    for field_name, value in request.model_dump(exclude_unset=True).items():
        setattr(project, field_name, value)
    publish_project_change(context, project_id)
    return get_project(context, project_id)


def delete_project(context: UserContext, project_id: UUID) -> None:
    """Hides the project from every member. Its rows and files stay until they are purged."""
    project = lock_project_access(context, project_id, Permission.DELETE_PROJECT).project
    project.deleted_at = context.now
    publish_project_change(context, project_id)
