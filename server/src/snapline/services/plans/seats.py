"""Assigning the seats of the caller's subscription by email."""

from uuid import UUID, uuid4

from sqlalchemy import select

from snapline.models.subscription import Seat, Subscription
from snapline.models.user import User
from snapline.schemas.plans import SeatResponse
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError, NotFoundError
from snapline.services.mail import MailContent, queue_mail
from snapline.services.plans.account_plans import find_own_subscription
from snapline.services.plans.events import SEAT_HOLDER_CONDITION, publish_plan_change
from snapline.services.plans.usage import lock_accounts
from snapline.services.rate_limits import RateLimit, consume_rate_limit

SENDER_MAIL_LIMIT = RateLimit("seat_mail_sender", "200/day")
RECIPIENT_MAIL_LIMIT = RateLimit("seat_mail_recipient", "5/day")


def list_seats(context: UserContext) -> list[SeatResponse]:
    """The assigned seats, without the payer's own."""
    rows = context.session.execute(
        select(Seat.id, Seat.email, User.id.is_not(None).label("is_active"))
        .join(Subscription, Subscription.id == Seat.subscription_id)
        .outerjoin(User, SEAT_HOLDER_CONDITION)
        .where(Subscription.user_id == context.user.id)
        .order_by(Seat.created_at)
    )
    return [SeatResponse.model_validate(row) for row in rows]


def assign_seat(context: UserContext, email: str) -> SeatResponse:
    lock_accounts(context, context.user.id)
    subscription = find_own_subscription(context, context.user.id)
    holder_emails = [context.user.email.lower(), *(seat.email for seat in list_seats(context))]
    if email in holder_emails:
        raise ConflictError("seat_already_assigned", "email already has a seat in this subscription")
    if subscription is None or len(holder_emails) >= subscription.seat_count:
        raise ConflictError("no_free_seat", "the caller has no active subscription with a free seat")

    consume_rate_limit(context, SENDER_MAIL_LIMIT, context.user.id)
    consume_rate_limit(context, RECIPIENT_MAIL_LIMIT, (context.user.id, email))
    seat_id = uuid4()
    context.session.add(Seat(id=seat_id, subscription_id=subscription.id, email=email))
    queue_mail(context, email, _build_seat_mail(context.user, subscription))
    publish_plan_change(context, context.user.id)
    return _get_seat(context, seat_id)


def reassign_seat(context: UserContext, seat_id: UUID, email: str) -> SeatResponse:
    """The result has a new id. When `email` is refused, the previous holder keeps the seat."""
    release_seat(context, seat_id)
    return assign_seat(context, email)


def release_seat(context: UserContext, seat_id: UUID) -> None:
    lock_accounts(context, context.user.id)
    seat = _get_seat(context, seat_id)
    publish_plan_change(context, context.user.id)
    context.session.delete(context.session.get_one(Seat, seat.id))


def _get_seat(context: UserContext, seat_id: UUID) -> SeatResponse:
    for seat in list_seats(context):
        if seat.id == seat_id:
            return seat
    raise NotFoundError("seat_not_found", f"seat not found: id={seat_id}")


def _build_seat_mail(payer: User, subscription: Subscription) -> MailContent:
    tier_name = subscription.tier.capitalize()
    return MailContent(
        subject=f"You have a Snapline {tier_name} seat",
        heading=f"You have Snapline {tier_name}",
        paragraphs=[
            f"{payer.display_name} gave you a seat on their {tier_name} plan. It costs you nothing.",
            "To use it, sign in to the Snapline app with this email address, or create an account with it. "
            "Then verify the address under Account, if you haven’t yet.",
        ],
    )
