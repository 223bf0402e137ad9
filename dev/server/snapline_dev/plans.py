"""Development routes that set an account's plan and usage."""

from datetime import datetime

from fastapi import APIRouter

from snapline.config.tiers import TIER_LIMITS, Tier
from snapline.routes.dependencies import PathId, UserTransaction
from snapline.schemas.base import Schema
from snapline.schemas.permissions import Permission
from snapline.services.access import require_project_access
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


@router.post("/projects/{id}/fill-storage", status_code=204)
def fill_storage(project_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        project = require_project_access(context, project_id, Permission.VIEW).project
        project.storage_bytes = TIER_LIMITS[Tier.FREE].storage_bytes or 0
