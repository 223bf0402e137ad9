from typing import Annotated

from fastapi import APIRouter, Query

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.photo_filters import GalleryQuery, PhotoCountResponse, PhotoFilter, UploaderResponse
from snapline.schemas.photo_map import PhotoMapResponse
from snapline.schemas.photos import PhotoPage
from snapline.services.photos import filter_options, listing, map_cells

router = APIRouter(tags=["gallery"], route_class=JsonRoute)


@router.get("/projects/{id}/photos")
def list_photos(project_id: PathId, query: Annotated[GalleryQuery, Query()], transaction: UserTransaction) -> PhotoPage:
    with transaction as context:
        return listing.list_photos(context, project_id, query)


@router.get("/projects/{id}/photo-count")
def count_photos(
    project_id: PathId, photo_filter: Annotated[PhotoFilter, Query()], transaction: UserTransaction
) -> PhotoCountResponse:
    with transaction as context:
        return listing.count_photos(context, project_id, photo_filter)


@router.get("/projects/{id}/tags")
def list_project_tags(project_id: PathId, transaction: UserTransaction) -> Page[str]:
    with transaction as context:
        return Page(items=filter_options.list_project_tags(context, project_id))


@router.get("/projects/{id}/uploaders")
def list_project_uploaders(project_id: PathId, transaction: UserTransaction) -> Page[UploaderResponse]:
    with transaction as context:
        return Page(items=filter_options.list_project_uploaders(context, project_id))


@router.get("/projects/{id}/map")
def get_photo_map(
    project_id: PathId, photo_filter: Annotated[PhotoFilter, Query()], transaction: UserTransaction
) -> PhotoMapResponse:
    with transaction as context:
        return map_cells.get_photo_map(context, project_id, photo_filter)
