from fastapi import APIRouter

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.deletion import DeletedProject
from snapline.schemas.projects import ProjectResponse
from snapline.services import deleted_projects

router = APIRouter(tags=["projects"], route_class=JsonRoute)


@router.get("/deleted-projects")
def list_deleted_projects(transaction: UserTransaction) -> Page[DeletedProject]:
    with transaction as context:
        return Page(items=deleted_projects.list_deleted_projects(context))


@router.post("/projects/{id}/restore")
def restore_project(project_id: PathId, transaction: UserTransaction) -> ProjectResponse:
    with transaction as context:
        return deleted_projects.restore_project(context, project_id)
