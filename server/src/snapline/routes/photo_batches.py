from fastapi import APIRouter

from snapline.routes.dependencies import UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.photo_batches import PhotoBatch, PhotoBatchMove, PhotoBatchTag
from snapline.services.photos import deletion, metadata, moving

router = APIRouter(tags=["gallery"], route_class=JsonRoute)


@router.post("/photo-batches/tag", status_code=204)
def tag_photos(body: PhotoBatchTag, transaction: UserTransaction) -> None:
    with transaction as context:
        metadata.tag_photos(context, body)


@router.post("/photo-batches/move", status_code=204)
def move_photos(body: PhotoBatchMove, transaction: UserTransaction) -> None:
    with transaction as context:
        moving.move_photos(context, body)


@router.post("/photo-batches/delete", status_code=204)
def delete_photos(body: PhotoBatch, transaction: UserTransaction) -> None:
    with transaction as context:
        deletion.delete_photos(context, body.photo_ids)
