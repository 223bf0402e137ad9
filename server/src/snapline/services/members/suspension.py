"""Keeps the owner of an email out of the projects that an earlier registrant of it may still see."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.orm import aliased

from snapline.models.gallery_link import GalleryLink
from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.project import Project
from snapline.models.report import Report
from snapline.services.context import Context
from snapline.services.plans.usage import build_ownership_condition

_OTHER_MEMBERSHIP = aliased(Membership)

# Both are for a query that has Membership.
HAS_OTHER_MEMBERSHIP = exists().where(
    _OTHER_MEMBERSHIP.project_id == Membership.project_id,
    _OTHER_MEMBERSHIP.id != Membership.id,
    _OTHER_MEMBERSHIP.status != MembershipStatus.REMOVED,
)
HAS_SHARE_LINK = or_(
    exists().where(GalleryLink.project_id == Membership.project_id),
    exists().where(Report.project_id == Membership.project_id, Report.share_token.is_not(None), ~Report.share_revoked),
)


def suspend_shared_memberships(context: Context, user_id: UUID) -> None:
    """Marks them as unconfirmed, which affects no other member. A deleted project is made private instead."""
    for project_id in context.session.scalars(
        select(Project.id).where(build_ownership_condition(user_id), Project.deleted_at.is_not(None))
    ).all():
        make_project_private(context, project_id)
    context.session.execute(
        update(Membership)
        .filter_by(user_id=user_id, status=MembershipStatus.ACTIVE)
        .where(HAS_OTHER_MEMBERSHIP | HAS_SHARE_LINK)
        .values(is_unconfirmed=True)
    )


def make_project_private(context: Context, project_id: UUID) -> None:
    """Ends every invitation and link, and every membership but the owner's."""
    context.session.execute(delete(Membership).filter_by(project_id=project_id, status=MembershipStatus.INVITED))
    context.session.execute(
        update(Membership)
        .where(Membership.project_id == project_id, Membership.role != Role.OWNER)
        .values(status=MembershipStatus.REMOVED)
    )
    context.session.execute(delete(GalleryLink).filter_by(project_id=project_id))
    context.session.execute(update(Report).filter_by(project_id=project_id).values(share_revoked=True))
