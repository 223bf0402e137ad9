"""The caller's plan, the trial, and purchases. A tier is only ever read from the store's answer, never from the app."""

from uuid import UUID

from sqlalchemy import func, select

from snapline.adapters.purchase_verifier import StoreSubscription
from snapline.config.tiers import TRIAL_DURATION, Tier
from snapline.models.subscription import Subscription
from snapline.schemas.plans import Limits, PlanResponse, PlanSource, SubscriptionResponse
from snapline.services.context import Context, Runtime, UserContext
from snapline.services.errors import ConflictError, InvalidInputError
from snapline.services.job_outbox import JobType
from snapline.services.plans.account_plans import find_own_subscription, get_account_plan
from snapline.services.plans.events import publish_plan_change
from snapline.services.plans.subscriptions import save_subscription
from snapline.services.plans.usage import get_usage
from snapline.services.users import lock_user


def get_plan(context: UserContext) -> PlanResponse:
    plan = get_account_plan(context, context.user)
    subscription = find_own_subscription(context, context.user.id)
    payer = plan.subscription.payer if plan.subscription and plan.source == PlanSource.SEAT else None
    return PlanResponse(
        tier=plan.tier,
        source=plan.source,
        ends_at=plan.ends_at,
        payer_name=payer.display_name if payer else None,
        trial_ends_at=context.user.trial_ends_at,
        is_trial_available=plan.tier == Tier.FREE and context.user.trial_ends_at is None,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
        limits=Limits.model_validate(plan.limits),
        usage=get_usage(context, context.user.id),
    )


def start_trial(context: UserContext) -> PlanResponse:
    lock_user(context, context.user.id)
    if not get_plan(context).is_trial_available:
        raise ConflictError("trial_unavailable", "the account has had its trial, or has a paid tier")
    context.user.trial_ends_at = context.now + TRIAL_DURATION
    publish_plan_change(context, context.user.id)
    return get_plan(context)


def apply_purchase(context: UserContext, purchase_token: str) -> PlanResponse:
    """Serves both a new purchase and a restore. A store subscription belongs to one account at a time."""
    verifier = context.adapters.purchase_verifier
    if verifier is None:
        raise ConflictError("billing_unavailable", "the server has no purchase verifier")
    purchase = verifier.verify_purchase(purchase_token)
    if purchase is None:
        raise InvalidInputError("invalid_purchase", "the store does not recognize purchaseToken")
    if purchase.expires_at <= context.now:
        raise ConflictError("purchase_expired", f"the subscription has ended: expires_at={purchase.expires_at}")
    _claim_store_subscription(context, purchase.id)
    _save_purchase(context, context.user.id, purchase_token, purchase)
    return get_plan(context)


def refresh_subscription(runtime: Runtime, subscription_id: UUID) -> None:
    """Applies a renewal, a cancellation or a refund that happened in the store."""
    verifier = runtime.adapters.purchase_verifier
    with runtime.begin_transaction() as context:
        subscription = context.session.get(Subscription, subscription_id, with_for_update=True)
        if verifier is None or subscription is None or subscription.purchase_token is None:
            return
        if purchase := verifier.verify_purchase(subscription.purchase_token):
            _save_purchase(context, subscription.user_id, subscription.purchase_token, purchase)
        else:
            save_subscription(context, subscription.user_id, tier=Tier.FREE)


def _claim_store_subscription(context: UserContext, store_subscription_id: str) -> None:
    """A store can reuse the id when its customer subscribes again, so only an active subscription reserves it."""
    lock_key = func.hashtextextended(f"store_subscription:{store_subscription_id}", 0)
    context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    payer_id = context.session.scalar(
        select(Subscription.user_id).filter_by(store_subscription_id=store_subscription_id)
    )
    if payer_id is None or payer_id == context.user.id:
        return
    if find_own_subscription(context, payer_id):
        raise ConflictError("purchase_in_use", "the subscription belongs to another account")
    save_subscription(context, payer_id, tier=Tier.FREE)


def _save_purchase(context: Context, user_id: UUID, purchase_token: str, purchase: StoreSubscription) -> None:
    save_subscription(
        context,
        user_id,
        tier=purchase.tier,
        seat_count=purchase.seat_count,
        expires_at=purchase.expires_at,
        will_renew=purchase.will_renew,
        store_subscription_id=purchase.id,
        purchase_token=purchase_token,
    )


REFRESH_SUBSCRIPTION_JOB = JobType("refresh_subscription", refresh_subscription)
