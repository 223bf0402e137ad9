"""Tells connected apps which data to fetch again. Events are published only if the transaction commits."""

from collections.abc import Iterable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, func, select

from snapline.models.membership import Membership, MembershipStatus
from snapline.schemas.live_events import LiveEvent
from snapline.services.context import Context

_SELECT_MEMBER_IDS = (
    select(Membership.project_id, func.array_agg(Membership.user_id))
    .where(Membership.project_id.in_(bindparam("project_ids")), Membership.status == MembershipStatus.ACTIVE)
    .group_by(Membership.project_id)
)


def publish_project_change(context: Context, project_id: UUID, photo_ids: Iterable[UUID] = ()) -> None:
    """Notifies the users who are active members at the time of the call."""
    _publish_to_members(context, [project_id], list(photo_ids))


def publish_project_changes(context: Context, project_ids: Iterable[UUID]) -> None:
    """Like `publish_project_change` for each of `project_ids`, with one query."""
    _publish_to_members(context, list(project_ids), photo_ids=[])


def publish_user_change(context: Context, user_id: UUID) -> None:
    """The user's apps fetch all of their data again, and the sockets of ended sessions close."""
    _publish_after_commit(context, [user_id], LiveEvent(type="userChanged"))


def _publish_to_members(context: Context, project_ids: list[UUID], photo_ids: list[UUID]) -> None:
    for project_id, user_ids in context.session.execute(_SELECT_MEMBER_IDS, {"project_ids": project_ids}):
        event = LiveEvent(type="projectChanged", project_id=project_id, photo_ids=photo_ids)
        _publish_after_commit(context, list(filter(None, user_ids)), event)


def _publish_after_commit(context: Context, user_ids: Sequence[UUID], event: LiveEvent) -> None:
    context.commit_callbacks.append(partial(context.adapters.event_bus.publish_message, user_ids, event.to_json()))
