"""Writing an account's subscription."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from snapline.config.tiers import Tier
from snapline.models.subscription import Seat, Subscription
from snapline.services.context import Context
from snapline.services.plans.events import publish_plan_change


def save_subscription(
    context: Context,
    user_id: UUID,
    *,
    tier: Tier,
    seat_count: int = 1,
    expires_at: datetime | None = None,
    will_renew: bool = False,
    store_subscription_id: str | None = None,
    purchase_token: str | None = None,
) -> None:
    """Replaces the subscription of `user_id`; Tier.FREE deletes it. Seats beyond `seat_count` go, newest first."""
    # Called first, so that it reaches the holders of seats that this call deletes.
    publish_plan_change(context, user_id)
    if tier == Tier.FREE:
        context.session.execute(delete(Subscription).where(Subscription.user_id == user_id))
        return
    values = {
        "tier": tier,
        "seat_count": seat_count,
        "expires_at": expires_at,
        "will_renew": will_renew,
        "store_subscription_id": store_subscription_id,
        "purchase_token": purchase_token,
    }
    subscription_id = context.session.scalar(
        insert(Subscription)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[Subscription.user_id], set_=values)
        .returning(Subscription.id)
    )
    seat_ids = select(Seat.id).where(Seat.subscription_id == subscription_id).order_by(Seat.created_at)
    context.session.execute(delete(Seat).where(Seat.id.in_(seat_ids.offset(seat_count - 1))))
