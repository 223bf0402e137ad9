"""Which tier an account has. It is computed on each use, so a trial or a subscription ends without a job."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, or_, select

from snapline.config.tiers import TIER_LIMITS, TRIAL_TIER, Tier, TierLimits
from snapline.models.subscription import Seat, Subscription
from snapline.models.user import User
from snapline.schemas.plans import PlanSource
from snapline.services.context import Context

# Covers the time between a renewal in the store and the job that reads it.
RENEWAL_GRACE_PERIOD = timedelta(days=1)


@dataclass(frozen=True)
class AccountPlan:
    tier: Tier
    source: PlanSource
    ends_at: datetime | None = None
    subscription: Subscription | None = None

    @property
    def limits(self) -> TierLimits:
        return TIER_LIMITS[self.tier]


def build_active_condition(now: datetime | SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    return or_(
        Subscription.expires_at.is_(None),
        Subscription.expires_at > now,
        Subscription.will_renew & (Subscription.expires_at + RENEWAL_GRACE_PERIOD > now),
    )


_SELECT_ACTIVE_SUBSCRIPTIONS = select(Subscription).where(build_active_condition(bindparam("now")))
_SELECT_OWN_SUBSCRIPTION = _SELECT_ACTIVE_SUBSCRIPTIONS.where(Subscription.user_id == bindparam("user_id"))
_SELECT_SEAT_SUBSCRIPTIONS = _SELECT_ACTIVE_SUBSCRIPTIONS.join(Seat).where(Seat.email == bindparam("email"))


def get_account_plan(context: Context, user: User) -> AccountPlan:
    """Returns the highest tier available to `user`. Among equal tiers, the order is subscription, seat, trial."""
    plans = [
        AccountPlan(subscription.tier, _get_source(subscription, user), subscription.expires_at, subscription)
        for subscription in _list_subscriptions(context, user)
    ]
    if user.trial_ends_at and user.trial_ends_at > context.now:
        plans.append(AccountPlan(TRIAL_TIER, PlanSource.TRIAL, user.trial_ends_at))
    return max(plans, key=lambda plan: plan.tier.rank, default=AccountPlan(Tier.FREE, PlanSource.DEFAULT))


def find_own_subscription(context: Context, user_id: UUID) -> Subscription | None:
    """Returns the active subscription that `user_id` pays for."""
    return context.session.scalar(_SELECT_OWN_SUBSCRIPTION, {"now": context.now, "user_id": user_id})


def _list_subscriptions(context: Context, user: User) -> list[Subscription]:
    """The active subscriptions in which `user` has a seat, with their own first."""
    own_subscription = find_own_subscription(context, user.id)
    subscriptions = [own_subscription] if own_subscription else []
    if user.email_verified_at:
        parameters = {"now": context.now, "email": user.email.lower()}
        subscriptions += context.session.scalars(_SELECT_SEAT_SUBSCRIPTIONS, parameters)
    return subscriptions


def _get_source(subscription: Subscription, user: User) -> PlanSource:
    if subscription.user_id != user.id:
        return PlanSource.SEAT
    return PlanSource.STORE if subscription.is_from_store else PlanSource.OPERATOR
