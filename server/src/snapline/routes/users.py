from fastapi import APIRouter

from snapline.routes.dependencies import UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.users import UserResponse

router = APIRouter(tags=["users"], route_class=JsonRoute)


@router.get("/me")
def get_current_user(transaction: UserTransaction) -> UserResponse:
    with transaction as context:
        return UserResponse.model_validate(context.user)
