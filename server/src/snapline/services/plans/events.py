from uuid import UUID

from sqlalchemy import func, select

from snapline.models.project import Project
from snapline.models.subscription import Seat, Subscription
from snapline.models.user import User
from snapline.services.context import Context
from snapline.services.live_events import publish_project_changes, publish_user_change
from snapline.services.plans.usage import build_ownership_condition

SEAT_HOLDER_CONDITION = (func.lower(User.email) == Seat.email) & User.email_verified_at.is_not(None)


def publish_plan_change(context: Context, user_id: UUID) -> None:
    """Notifies the user, the current holders of the user's seats, and the members of the projects that they own."""
    seat_holder_ids = context.session.scalars(
        select(User.id)
        .join(Seat, SEAT_HOLDER_CONDITION)
        .join(Subscription, Subscription.id == Seat.subscription_id)
        .where(Subscription.user_id == user_id)
    )
    for account_id in [user_id, *seat_holder_ids]:
        publish_user_change(context, account_id)
        owned_projects = select(Project.id).where(build_ownership_condition(account_id), Project.deleted_at.is_(None))
        publish_project_changes(context, context.session.scalars(owned_projects))
