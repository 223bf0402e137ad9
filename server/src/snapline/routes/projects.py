from fastapi import APIRouter, Response

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.project_settings import ProjectUpdate
from snapline.schemas.projects import ProjectCreate, ProjectResponse
from snapline.services import project_settings, projects

router = APIRouter(tags=["projects"], route_class=JsonRoute)


@router.post("/projects", status_code=201, responses={200: {"model": ProjectResponse, "description": "A replay."}})
def create_project(body: ProjectCreate, transaction: UserTransaction, response: Response) -> ProjectResponse:
    with transaction as context:
        project, is_created = projects.create_project(context, body)
    response.status_code = 201 if is_created else 200
    return project


@router.get("/projects")
def list_projects(transaction: UserTransaction) -> Page[ProjectResponse]:
    """All of the caller's projects in one page, because the camera chooses among all of them offline."""
    with transaction as context:
        return Page(items=projects.list_projects(context))


@router.get("/projects/{id}")
def get_project(project_id: PathId, transaction: UserTransaction) -> ProjectResponse:
    with transaction as context:
        return projects.get_project(context, project_id)


@router.patch("/projects/{id}")
def update_project(project_id: PathId, body: ProjectUpdate, transaction: UserTransaction) -> ProjectResponse:
    with transaction as context:
        return project_settings.update_project(context, project_id, body)


@router.delete("/projects/{id}", status_code=204)
def delete_project(project_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        project_settings.delete_project(context, project_id)
