from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.downloads import JPEG_RESPONSES
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.deleted_photos import DeletedPhotoResponse
from snapline.schemas.photo_batches import PhotoBatch
from snapline.schemas.photos import PhotoListQuery, Rendition
from snapline.services.photos import deletion

router = APIRouter(tags=["gallery"], route_class=JsonRoute)


@router.delete("/photos/{id}", status_code=204)
def delete_photo(photo_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        deletion.delete_photos(context, [photo_id])


@router.get("/projects/{id}/deleted-photos")
def list_deleted_photos(
    project_id: PathId, query: Annotated[PhotoListQuery, Query()], transaction: UserTransaction
) -> Page[DeletedPhotoResponse]:
    with transaction as context:
        return deletion.list_deleted_photos(context, project_id, query)


@router.post("/projects/{id}/deleted-photos/restore", status_code=204)
def restore_photos(project_id: PathId, body: PhotoBatch, transaction: UserTransaction) -> None:
    with transaction as context:
        deletion.restore_photos(context, project_id, body.photo_ids)


@router.get("/projects/{id}/deleted-photos/{photoId}/file", response_class=Response, responses=JPEG_RESPONSES)
def get_deleted_photo_file(
    project_id: PathId,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    transaction: UserTransaction,
    rendition: Rendition = Rendition.PREVIEW,
) -> Response:
    with transaction as context:
        photo_file = deletion.get_deleted_photo_file(context, project_id, photo_id, rendition)
    return Response(photo_file.read_bytes(), media_type="image/jpeg", headers={"Cache-Control": "private, no-cache"})
