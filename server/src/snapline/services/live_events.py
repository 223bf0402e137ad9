"""Tells connected apps which data to fetch again. Events are published only if the transaction commits."""

from collections.abc import Iterable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, select

from snapline.models.membership import Membership, MembershipStatus
from snapline.schemas.live_events import LiveEvent
from snapline.services.context import Context

_SELECT_MEMBER_IDS = select(Membership.user_id).where(
    Membership.project_id == bindparam("project_id"), Membership.status == MembershipStatus.ACTIVE
)


def publish_project_change(context: Context, project_id: UUID, photo_ids: Iterable[UUID] = ()) -> None:
    """Notifies the users who are active members at the time of the call."""
    user_ids = context.session.scalars(_SELECT_MEMBER_IDS, {"project_id": project_id})
    event = LiveEvent(type="projectChanged", project_id=project_id, photo_ids=list(photo_ids))
    _publish_after_commit(context, list(filter(None, user_ids)), event)


def publish_user_change(context: Context, user_id: UUID) -> None:
    """The user's apps fetch all of their data again, and the sockets of ended sessions close."""
    _publish_after_commit(context, [user_id], LiveEvent(type="userChanged"))


def _publish_after_commit(context: Context, user_ids: Sequence[UUID], event: LiveEvent) -> None:
    context.commit_callbacks.append(partial(context.adapters.event_bus.publish_message, user_ids, event.to_json()))
