from typing import Annotated

from fastapi import APIRouter, Query

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.search import SearchPage, SearchQuery
from snapline.services.search import results

router = APIRouter(tags=["search"], route_class=JsonRoute)


@router.get("/search")
def search_all_projects(query: Annotated[SearchQuery, Query()], transaction: UserTransaction) -> SearchPage:
    with transaction as context:
        return results.search_all_projects(context, query)


@router.get("/projects/{id}/search")
def search_project(
    project_id: PathId, query: Annotated[SearchQuery, Query()], transaction: UserTransaction
) -> SearchPage:
    with transaction as context:
        return results.search_project(context, project_id, query)
