from fastapi import APIRouter, Request

from snapline.routes.dependencies import AnonymousTransaction, get_runtime
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import ErrorResponse
from snapline.schemas.health import Readiness
from snapline.services.health import check_database, check_readiness

router = APIRouter(tags=["health"], route_class=JsonRoute)


@router.get("/health")
def get_health(transaction: AnonymousTransaction) -> dict[str, str]:
    with transaction as context:
        check_database(context)
    return {"status": "ok"}


@router.get("/health/live")
async def get_liveness() -> dict[str, str]:
    """Needs no other system and no request thread, so it fails only when the process should be restarted."""
    return {"status": "ok"}


@router.get("/health/ready", responses={503: {"model": ErrorResponse}})
def get_readiness(request: Request) -> Readiness:
    """503 when PostgreSQL or media storage is unavailable."""
    return check_readiness(get_runtime(request))
