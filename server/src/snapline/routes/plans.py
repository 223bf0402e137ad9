from typing import Annotated

from fastapi import APIRouter, Query

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.permissions import Permission
from snapline.schemas.plans import (
    Entitlements,
    PlanResponse,
    PriceList,
    PriceListQuery,
    PurchaseRequest,
    SeatAssignment,
    SeatResponse,
)
from snapline.services.access import require_project_access
from snapline.services.plans import billing, entitlements, prices, seats

router = APIRouter(tags=["plans"], route_class=JsonRoute)


@router.get("/projects/{id}/entitlements")
def get_entitlements(project_id: PathId, transaction: UserTransaction) -> Entitlements:
    with transaction as context:
        require_project_access(context, project_id, Permission.VIEW)
        return entitlements.get_entitlements(context, project_id)


@router.get("/billing/plan")
def get_plan(transaction: UserTransaction) -> PlanResponse:
    with transaction as context:
        return billing.get_plan(context)


@router.get("/billing/prices")
def get_price_list(query: Annotated[PriceListQuery, Query()], transaction: UserTransaction) -> PriceList:
    with transaction as context:
        return prices.get_price_list(context, query.seat_count)


@router.post("/billing/trial")
def start_trial(transaction: UserTransaction) -> PlanResponse:
    with transaction as context:
        return billing.start_trial(context)


@router.post("/billing/purchases")
def apply_purchase(body: PurchaseRequest, transaction: UserTransaction) -> PlanResponse:
    with transaction as context:
        return billing.apply_purchase(context, body.purchase_token)


@router.get("/billing/seats")
def list_seats(transaction: UserTransaction) -> Page[SeatResponse]:
    with transaction as context:
        return Page(items=seats.list_seats(context))


@router.post("/billing/seats", status_code=201)
def assign_seat(body: SeatAssignment, transaction: UserTransaction) -> SeatResponse:
    with transaction as context:
        return seats.assign_seat(context, body.email)


@router.post("/billing/seats/{id}/reassign")
def reassign_seat(seat_id: PathId, body: SeatAssignment, transaction: UserTransaction) -> SeatResponse:
    with transaction as context:
        return seats.reassign_seat(context, seat_id, body.email)


@router.delete("/billing/seats/{id}", status_code=204)
def release_seat(seat_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        seats.release_seat(context, seat_id)
