from fastapi import APIRouter

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.photo_history import PhotoEventResponse
from snapline.services.photos import history

router = APIRouter(tags=["photos"], route_class=JsonRoute)


@router.get("/photos/{id}/history")
def get_photo_history(photo_id: PathId, transaction: UserTransaction) -> Page[PhotoEventResponse]:
    """All of the photo's events in one page, oldest first."""
    with transaction as context:
        return Page(items=history.get_photo_history(context, photo_id))
