"""Listing members, changing roles, removing, leaving and transferring ownership."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import joinedload

from snapline.models.gallery_link import GalleryLink
from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.photo import Photo
from snapline.schemas.members import MemberListItem, MembershipResponse
from snapline.schemas.permissions import Permission
from snapline.schemas.projects import ProjectResponse
from snapline.services.access import require_project_access
from snapline.services.context import UserContext
from snapline.services.errors import ConflictError, PermissionDeniedError
from snapline.services.live_events import publish_project_change
from snapline.services.members.inviting import notify_invitee
from snapline.services.members.locking import lock_project_access
from snapline.services.members.lookup import build_membership_response, get_caller_membership, get_membership
from snapline.services.plans.entitlements import require_project_capacity
from snapline.services.projects import get_project


def list_members(context: UserContext, project_id: UUID) -> list[MemberListItem]:
    """Returns the active members and the invitations, by role and then by name."""
    require_project_access(context, project_id, Permission.MANAGE_MEMBERS)
    photo_counts = (
        select(Photo.uploader_id, func.count().label("photo_count"))
        .where(Photo.project_id == project_id, Photo.deleted_at.is_(None))
        .group_by(Photo.uploader_id)
        .subquery()
    )
    rows = context.session.execute(
        select(Membership, func.coalesce(photo_counts.c.photo_count, 0))
        .outerjoin(photo_counts, photo_counts.c.uploader_id == Membership.user_id)
        .where(Membership.project_id == project_id, Membership.status != MembershipStatus.REMOVED)
        .options(joinedload(Membership.user))
    )
    members = [
        MemberListItem(
            **build_membership_response(membership).model_dump(),
            photo_count=photo_count,
            can_manage=membership.role != Role.OWNER,
        )
        for membership, photo_count in rows
    ]
    return sorted(
        members, key=lambda item: (list(Role).index(item.role), str(item.display_name or item.email).casefold())
    )


def change_role(context: UserContext, project_id: UUID, membership_id: UUID, role: Role) -> MembershipResponse:
    membership = _lock_managed_membership(context, project_id, membership_id)
    membership.role = role
    publish_project_change(context, project_id)
    notify_invitee(context, membership)
    return build_membership_response(membership)


def remove_member(context: UserContext, project_id: UUID, membership_id: UUID) -> None:
    """Cancels an invitation, or removes a member."""
    membership = _lock_managed_membership(context, project_id, membership_id)
    publish_project_change(context, project_id)
    if membership.status == MembershipStatus.INVITED:
        notify_invitee(context, membership)
        context.session.delete(membership)
    else:
        end_membership(context, membership)


def leave_project(context: UserContext, project_id: UUID) -> None:
    if lock_project_access(context, project_id, Permission.VIEW).role == Role.OWNER:
        raise ConflictError("owner_cannot_leave", f"the owner must transfer the project first: projectId={project_id}")
    publish_project_change(context, project_id)
    end_membership(context, get_caller_membership(context, project_id))


def transfer_ownership(context: UserContext, project_id: UUID, membership_id: UUID) -> ProjectResponse:
    """The previous owner becomes an Admin."""
    lock_project_access(context, project_id, Permission.TRANSFER_OWNERSHIP)
    successor = get_membership(context, project_id, membership_id)
    if successor.user is None or successor.role == Role.OWNER:
        raise ConflictError("invalid_successor", f"the new owner must be another active member: id={membership_id}")
    require_project_capacity(context, project_id, successor.user.id)
    get_caller_membership(context, project_id).role = Role.ADMIN
    # uq_memberships_owner is checked per statement, so the demotion is written first.
    context.session.flush()
    successor.role = Role.OWNER
    publish_project_change(context, project_id)
    return get_project(context, project_id)


def end_membership(context: UserContext, membership: Membership) -> None:
    """Also deletes the member's open invitations and whole-project links, through which they could keep access."""
    membership.status = MembershipStatus.REMOVED
    context.session.execute(
        delete(Membership).filter_by(inviter_membership_id=membership.id, status=MembershipStatus.INVITED)
    )
    context.session.execute(
        delete(GalleryLink).filter_by(project_id=membership.project_id, created_by=membership.user_id, photo_ids=None)
    )


def _lock_managed_membership(context: UserContext, project_id: UUID, membership_id: UUID) -> Membership:
    lock_project_access(context, project_id, Permission.MANAGE_MEMBERS)
    membership = get_membership(context, project_id, membership_id)
    if membership.role == Role.OWNER:
        raise PermissionDeniedError(
            "owner_protected", f"only a transfer changes the owner's membership: id={membership_id}"
        )
    return membership
