"""Which tier an account has. It is computed on each use, so a trial or a subscription ends without a job."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, or_, select

from snapline.config.tiers import TIER_LIMITS, TRIAL_TIER, Tier, TierLimits
from snapline.models.subscription import Subscription
from snapline.models.user import User
from snapline.schemas.plans import PlanSource
from snapline.services.context import Context


@dataclass(frozen=True)
class AccountPlan:
    tier: Tier
    source: PlanSource
    ends_at: datetime | None = None
    subscription: Subscription | None = None

    @property
    def limits(self) -> TierLimits:
        return TIER_LIMITS[self.tier]


def get_account_plan(context: Context, user: User) -> AccountPlan:
    """Returns the highest tier available to `user`. Among equal tiers, the order is subscription, seat, trial."""
    plans = [
        AccountPlan(subscription.tier, _get_source(subscription, user), subscription.expires_at, subscription)
        for subscription in _list_subscriptions(context, user)
    ]
    if user.trial_ends_at and user.trial_ends_at > context.now:
        plans.append(AccountPlan(TRIAL_TIER, PlanSource.TRIAL, user.trial_ends_at))
    return max(plans, key=lambda plan: plan.tier.rank, default=AccountPlan(Tier.FREE, PlanSource.DEFAULT))


def build_active_condition(context: Context) -> ColumnElement[bool]:
    return or_(Subscription.expires_at.is_(None), Subscription.expires_at > context.now)


def _list_subscriptions(context: Context, user: User) -> list[Subscription]:
    """The active subscriptions in which `user` has a seat, with their own first."""
    statement = select(Subscription).where(build_active_condition(context))
    return list(context.session.scalars(statement.where(Subscription.user_id == user.id)))


def _get_source(subscription: Subscription, user: User) -> PlanSource:
    if subscription.user_id != user.id:
        return PlanSource.SEAT
    return PlanSource.STORE if subscription.purchase_token else PlanSource.OPERATOR
