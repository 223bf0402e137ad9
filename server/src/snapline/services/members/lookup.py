"""Finding a membership and converting it to a response."""

from uuid import UUID

from sqlalchemy import select

from snapline.models.membership import Membership, MembershipStatus
from snapline.schemas.members import MembershipResponse
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError


def get_membership(context: Context, project_id: UUID, membership_id: UUID) -> Membership:
    """Returns an active or invited membership of the project."""
    membership = context.session.get(Membership, membership_id)
    if membership is None or membership.project_id != project_id or membership.status == MembershipStatus.REMOVED:
        raise NotFoundError("membership_not_found", f"membership not found: projectId={project_id}, id={membership_id}")
    return membership


def get_caller_membership(context: UserContext, project_id: UUID) -> Membership:
    """The caller's access to the project must already be verified."""
    return context.session.scalars(select(Membership).filter_by(project_id=project_id, user_id=context.user.id)).one()


def build_membership_response(membership: Membership) -> MembershipResponse:
    user = membership.user
    return MembershipResponse(
        id=membership.id,
        project_id=membership.project_id,
        user_id=user.id if user else None,
        display_name=user.display_name if user else None,
        email=membership.email,
        invite_email=membership.invite_email,
        role=membership.role,
        status=membership.status,
        invited_at=membership.invited_at,
        expires_at=membership.invitation_expires_at,
    )
