"""Receiving invitations. The recipient proves the address with the mailed code or with a verified email."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, select
from sqlalchemy.orm import contains_eager, joinedload

from snapline.models.membership import INVITATION_TTL, Membership, MembershipStatus
from snapline.models.project import Project
from snapline.schemas.members import InvitationResponse, MembershipResponse
from snapline.services.auth_sessions import lock_auth_session
from snapline.services.codes import hash_code, normalize_code
from snapline.services.context import Context, UserContext
from snapline.services.errors import ConflictError, NotFoundError
from snapline.services.live_events import publish_project_change
from snapline.services.members.inviting import notify_invitee
from snapline.services.members.locking import lock_memberships
from snapline.services.members.lookup import build_membership_response
from snapline.services.rate_limits import RateLimit, limit_failures
from snapline.services.user_names import get_display_name

WRONG_CODES_PER_ADDRESS = RateLimit("wrong_invitation_codes_per_address", "200/15 minutes")
WRONG_CODES_PER_USER = RateLimit("wrong_invitation_codes_per_user", "10/15 minutes")


def preview_invitation(context: Context, code: str, client_address: str) -> InvitationResponse:
    with limit_failures(context, WRONG_CODES_PER_ADDRESS, client_address):
        invitation = _get_invitation(context, _build_code_condition(context, code))
    _require_open(context, invitation)
    return _build_invitation_response(invitation)


def accept_invitation_code(context: UserContext, code: str, client_address: str) -> MembershipResponse:
    """The caller's email may differ from the invited one, as an Apple relay address does."""
    with (
        limit_failures(context, WRONG_CODES_PER_ADDRESS, client_address),
        limit_failures(context, WRONG_CODES_PER_USER, context.user.id),
    ):
        invitation = _lock_invitation(context, _build_code_condition(context, code))
    return _accept_invitation(context, invitation)


def list_own_invitations(context: UserContext) -> list[InvitationResponse]:
    invitations = context.session.scalars(
        _select_invitations(_build_recipient_condition(context))
        .where(Membership.status == MembershipStatus.INVITED, Membership.invited_at > context.now - INVITATION_TTL)
        .options(joinedload(Membership.inviter_membership).joinedload(Membership.user))
        .order_by(Membership.invited_at.desc())
    )
    return [_build_invitation_response(invitation) for invitation in invitations]


def accept_own_invitation(context: UserContext, membership_id: UUID) -> MembershipResponse:
    return _accept_invitation(context, _lock_own_invitation(context, membership_id))


def decline_own_invitation(context: UserContext, membership_id: UUID) -> None:
    invitation = _lock_own_invitation(context, membership_id)
    _require_open(context, invitation)
    publish_project_change(context, invitation.project_id)
    notify_invitee(context, invitation)
    context.session.delete(invitation)


def _accept_invitation(context: UserContext, invitation: Membership) -> MembershipResponse:
    """Repeating an acceptance, as after a lost response, changes nothing."""
    if invitation.user_id == context.user.id and invitation.status == MembershipStatus.ACTIVE:
        return build_membership_response(invitation)
    _require_open(context, invitation)
    lock_auth_session(context)
    _delete_superseded_memberships(context, invitation)
    notify_invitee(context, invitation)
    invitation.user = context.user
    invitation.status = MembershipStatus.ACTIVE
    publish_project_change(context, invitation.project_id)
    return build_membership_response(invitation)


def _delete_superseded_memberships(context: UserContext, invitation: Membership) -> None:
    """Deletes the caller's removed membership, and a second invitation that could readmit them after a removal."""
    is_second_invitation = and_(Membership.user_id.is_(None), Membership.invite_email == context.user.email)
    memberships = context.session.scalars(
        select(Membership).where(
            Membership.project_id == invitation.project_id,
            Membership.id != invitation.id,
            (Membership.user_id == context.user.id) | is_second_invitation,
        )
    )
    for membership in memberships.all():
        if membership.status == MembershipStatus.ACTIVE:
            raise ConflictError("already_member", f"caller is an active member: projectId={invitation.project_id}")
        context.session.delete(membership)
    context.session.flush()


def _build_code_condition(context: Context, code: str) -> ColumnElement[bool]:
    return Membership.invitation_code_hash == hash_code(context.settings, normalize_code(code))


def _build_recipient_condition(context: UserContext) -> ColumnElement[bool]:
    return Membership.invite_email == context.user.email if context.user.email_verified_at else false()


def _select_invitations(condition: ColumnElement[bool]) -> Select[Membership]:
    return (
        select(Membership)
        .join(Membership.project)
        .where(condition, Project.deleted_at.is_(None))
        .options(contains_eager(Membership.project))
    )


def _get_invitation(context: Context, condition: ColumnElement[bool]) -> Membership:
    invitation = context.session.scalar(_select_invitations(condition).execution_options(populate_existing=True))
    if invitation is None:
        raise NotFoundError("invitation_not_found", "invitation not found")
    return invitation


def _lock_invitation(context: Context, condition: ColumnElement[bool]) -> Membership:
    lock_memberships(context, _get_invitation(context, condition).project_id)
    # The previous holder of the lock may have accepted, replaced or canceled the invitation.
    return _get_invitation(context, condition)


def _lock_own_invitation(context: UserContext, membership_id: UUID) -> Membership:
    return _lock_invitation(context, and_(Membership.id == membership_id, _build_recipient_condition(context)))


def _require_open(context: Context, invitation: Membership) -> None:
    expires_at = invitation.invitation_expires_at
    if expires_at is None:
        raise NotFoundError("invitation_used", "invitation has already been accepted")
    if expires_at <= context.now:
        raise NotFoundError("invitation_expired", f"invitation has expired: expiresAt={expires_at.isoformat()}")


def _build_invitation_response(invitation: Membership) -> InvitationResponse:
    inviter = invitation.inviter_membership.user if invitation.inviter_membership else None
    return InvitationResponse(
        id=invitation.id,
        project_name=invitation.project.name,
        inviter_name=get_display_name(inviter),
        invite_email=invitation.invite_email,
        role=invitation.role,
    )
