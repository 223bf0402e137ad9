from fastapi import APIRouter

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.permissions import Permission
from snapline.schemas.plans import Entitlements
from snapline.services.access import require_project_access
from snapline.services.plans import entitlements

router = APIRouter(tags=["plans"], route_class=JsonRoute)


@router.get("/projects/{id}/entitlements")
def get_entitlements(project_id: PathId, transaction: UserTransaction) -> Entitlements:
    with transaction as context:
        require_project_access(context, project_id, Permission.VIEW)
        return entitlements.get_entitlements(context, project_id)
