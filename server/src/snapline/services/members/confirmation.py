"""Listing, confirming and rejecting the projects in which the caller's membership is unconfirmed."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload

from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.project import Project
from snapline.schemas.members import UnconfirmedProject
from snapline.schemas.permissions import Permission
from snapline.services.access import has_permission
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_project_change, publish_user_change
from snapline.services.members.locking import lock_memberships
from snapline.services.members.management import end_membership
from snapline.services.members.suspension import HAS_SHARE_LINK, make_project_private
from snapline.services.user_names import get_display_name


def list_unconfirmed_projects(context: UserContext) -> list[UnconfirmedProject]:
    memberships = context.session.scalars(_select_memberships(context).order_by(Project.created_at.desc()))
    return [_build_unconfirmed_project(context, membership) for membership in memberships.all()]


def confirm_project(context: UserContext, project_id: UUID) -> None:
    _lock_membership(context, project_id).is_unconfirmed = False
    publish_user_change(context, context.user.id)


def reject_project(context: UserContext, project_id: UUID) -> None:
    """An owner deletes the project, which is private if it is restored. Any other member leaves it."""
    membership = _lock_membership(context, project_id)
    publish_project_change(context, project_id)
    publish_user_change(context, context.user.id)
    membership.is_unconfirmed = False
    if membership.role == Role.OWNER:
        make_project_private(context, project_id)
        membership.project.deleted_at = context.now
    else:
        end_membership(context, membership)


def _select_memberships(context: UserContext) -> Select[Membership]:
    return (
        select(Membership)
        .filter_by(user_id=context.user.id, status=MembershipStatus.ACTIVE, is_unconfirmed=True)
        .join(Membership.project)
        .where(Project.deleted_at.is_(None))
        .options(contains_eager(Membership.project))
    )


def _lock_membership(context: UserContext, project_id: UUID) -> Membership:
    lock_memberships(context, project_id)
    membership = context.session.scalar(_select_memberships(context).where(Project.id == project_id))
    if membership is None:
        raise NotFoundError("project_not_found", f"no unconfirmed membership: projectId={project_id}")
    return membership


def _build_unconfirmed_project(context: Context, membership: Membership) -> UnconfirmedProject:
    project = membership.project
    members = context.session.scalars(
        select(Membership)
        .where(Membership.project_id == project.id, Membership.status != MembershipStatus.REMOVED)
        .options(joinedload(Membership.user))
    ).all()
    other_emails = sorted(member.email for member in members if member.email and member is not membership)
    return UnconfirmedProject(
        id=project.id,
        name=project.name,
        photo_count=project.photo_count,
        role=membership.role,
        owner_name=next(get_display_name(member.user) for member in members if member.role == Role.OWNER),
        member_emails=other_emails if has_permission(membership.role, Permission.MANAGE_MEMBERS) else [],
        has_share_link=context.session.scalars(select(HAS_SHARE_LINK).where(Membership.id == membership.id)).one(),
    )
