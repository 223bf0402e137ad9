"""Sending invitations."""

from uuid import UUID

from sqlalchemy import func, select

from snapline.models.membership import INVITATION_TTL, Membership, MembershipStatus, Role
from snapline.models.user import User
from snapline.schemas.members import InvitationCreate, MembershipResponse
from snapline.schemas.permissions import Permission
from snapline.services.auth_sessions import lock_auth_session
from snapline.services.codes import BASE32_ALPHABET, generate_code, hash_code
from snapline.services.context import Context, UserContext
from snapline.services.errors import ConflictError
from snapline.services.live_events import publish_project_change, publish_user_change
from snapline.services.mail import MailAction, MailContent, queue_mail
from snapline.services.members.locking import lock_project_access
from snapline.services.members.lookup import build_membership_response, get_caller_membership, get_membership
from snapline.services.rate_limits import RateLimit, consume_rate_limit
from snapline.services.users import find_user_by_email

CODE_GROUP_LENGTH = 5
INVITATIONS_PER_SENDER = RateLimit("invitations_per_sender", "200/hour; 500/day")
INVITATIONS_PER_SENDER_AND_RECIPIENT = RateLimit("invitations_per_sender_and_recipient", "30/day")
INVITATIONS_PER_PROJECT_AND_RECIPIENT = RateLimit("invitations_per_project_and_recipient", "5/hour")
ROLE_DESCRIPTIONS = {
    Role.ADMIN: "As an Admin, you can take photos, build reports and manage the team.",
    Role.EDITOR: "As an Editor, you can take photos, mark them up and build reports.",
    Role.VIEWER: "As a Viewer, you can follow the job’s photos, daily log and reports.",
}


def invite_member(context: UserContext, project_id: UUID, request: InvitationCreate) -> MembershipResponse:
    """Inviting an address that has an open invitation replaces that invitation's role and code."""
    lock_project_access(context, project_id, Permission.MANAGE_MEMBERS)
    memberships = select(Membership).filter_by(project_id=project_id)
    if context.session.scalar(
        memberships.filter_by(status=MembershipStatus.ACTIVE).join(User).where(func.lower(User.email) == request.email)
    ):
        raise ConflictError("already_member", f"email belongs to an active member: projectId={project_id}")

    invitation = context.session.scalar(
        memberships.filter_by(status=MembershipStatus.INVITED, invite_email=request.email)
    ) or Membership(project_id=project_id, status=MembershipStatus.INVITED, invite_email=request.email)
    invitation.role = request.role
    context.session.add(invitation)
    context.session.flush()
    return _send_invitation(context, invitation, request.email)


def resend_invitation(context: UserContext, project_id: UUID, membership_id: UUID) -> MembershipResponse:
    """Replaces the code and restarts the expiry period."""
    lock_project_access(context, project_id, Permission.MANAGE_MEMBERS)
    invitation = get_membership(context, project_id, membership_id)
    if invitation.status != MembershipStatus.INVITED or invitation.invite_email is None:
        raise ConflictError("already_member", f"invitation is already accepted: id={membership_id}")
    return _send_invitation(context, invitation, invitation.invite_email)


def notify_invitee(context: Context, membership: Membership) -> None:
    """Publishes a live event to the user who has verified the address of an open invitation, if there is one."""
    if membership.status == MembershipStatus.INVITED and membership.invite_email:
        invitee = find_user_by_email(context, membership.invite_email)
        if invitee and invitee.email_verified_at:
            publish_user_change(context, invitee.id)


def format_invitation_code(code: str) -> str:
    return f"{code[:CODE_GROUP_LENGTH]}-{code[CODE_GROUP_LENGTH:]}"


def _send_invitation(context: UserContext, invitation: Membership, email: str) -> MembershipResponse:
    lock_auth_session(context)
    consume_rate_limit(context, INVITATIONS_PER_PROJECT_AND_RECIPIENT, f"{invitation.project_id} {email}")
    consume_rate_limit(context, INVITATIONS_PER_SENDER_AND_RECIPIENT, f"{context.user.id} {email}")
    consume_rate_limit(context, INVITATIONS_PER_SENDER, context.user.id)
    code = generate_code(BASE32_ALPHABET, 2 * CODE_GROUP_LENGTH)
    invitation.inviter_membership_id = get_caller_membership(context, invitation.project_id).id
    invitation.invitation_code_hash = hash_code(context.settings, code)
    invitation.invited_at = context.now
    queue_mail(context, email, _build_mail(context, invitation, format_invitation_code(code)))
    publish_project_change(context, invitation.project_id)
    notify_invitee(context, invitation)
    return build_membership_response(invitation)


def _build_mail(context: UserContext, invitation: Membership, code: str) -> MailContent:
    inviter, project_name = context.user, invitation.project.name
    return MailContent(
        subject=f"{inviter.display_name} invited you to {project_name}",
        heading=f"Join {project_name}",
        paragraphs=[
            f"{inviter.display_name} ({inviter.email}) invited you to this project on Snapline.",
            ROLE_DESCRIPTIONS[invitation.role],
            "Open the invitation on your phone, or choose “Join with a code” in the app and enter:",
        ],
        code=code,
        action=MailAction("Open the invitation", f"{context.settings.public_url}/invitations/{code}"),
        footnote=f"The invitation works once and expires in {INVITATION_TTL.days} days.",
    )
