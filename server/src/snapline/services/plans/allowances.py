"""What is left of an account's limits."""

from dataclasses import dataclass
from uuid import UUID

from snapline.config.tiers import TierLimits
from snapline.models.user import User
from snapline.services.context import Context
from snapline.services.plans.account_plans import get_account_plan
from snapline.services.plans.usage import get_usage


@dataclass(frozen=True)
class Allowance:
    """A remaining amount is None when unlimited, and 0 when a downgrade has left the account over its limit."""

    user_id: UUID
    limits: TierLimits
    remaining_project_count: int | None
    remaining_storage_bytes: int | None
    remaining_report_count: int | None


def get_allowance(context: Context, user: User) -> Allowance:
    return compute_allowance(context, user.id, get_account_plan(context, user).limits)


def compute_allowance(context: Context, user_id: UUID, limits: TierLimits) -> Allowance:
    usage = get_usage(context, user_id)
    return Allowance(
        user_id=user_id,
        limits=limits,
        remaining_project_count=_subtract_usage(limits.project_count, usage.project_count),
        remaining_storage_bytes=_subtract_usage(limits.storage_bytes, usage.storage_bytes),
        remaining_report_count=_subtract_usage(limits.monthly_report_count, usage.monthly_report_count),
    )


def _subtract_usage(limit: int | None, used_amount: int) -> int | None:
    return None if limit is None else max(0, limit - used_amount)
