"""A development route that sets an account's plan, as `snapline set-plan` does."""

from datetime import datetime

from fastapi import APIRouter

from snapline.config.tiers import Tier
from snapline.routes.dependencies import UserTransaction
from snapline.schemas.base import Schema
from snapline.services.plans.subscriptions import save_subscription

router = APIRouter(prefix="/dev", include_in_schema=False)


class PlanOverride(Schema):
    tier: Tier
    seat_count: int = 1
    expires_at: datetime | None = None
    trial_ends_at: datetime | None = None


@router.put("/plan", status_code=204)
def set_plan(body: PlanOverride, transaction: UserTransaction) -> None:
    with transaction as context:
        context.user.trial_ends_at = body.trial_ends_at or context.user.trial_ends_at
        save_subscription(
            context, context.user.id, tier=body.tier, seat_count=body.seat_count, expires_at=body.expires_at
        )
