from fastapi import APIRouter

from snapline.routes.dependencies import AnonymousTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.services.health import check_database

router = APIRouter(tags=["health"], route_class=JsonRoute)


@router.get("/health")
def get_health(transaction: AnonymousTransaction) -> dict[str, str]:
    with transaction as context:
        check_database(context)
    return {"status": "ok"}
