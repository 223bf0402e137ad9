"""Removing every way into an account."""

from sqlalchemy import delete

from snapline.models.email_code import EmailCode
from snapline.models.platform_identity import PlatformIdentity
from snapline.models.user import User
from snapline.services.auth_sessions import end_user_sessions
from snapline.services.context import Context
from snapline.services.drives.connections import disconnect_user_drives
from snapline.services.mail import MailContent, queue_mail
from snapline.services.members.suspension import suspend_shared_memberships
from snapline.services.platform_auth.apple_grants import schedule_apple_revocation
from snapline.services.users import lock_user

CLAIM_NOTICE = MailContent(
    subject="We secured your Snapline account",
    heading="Your email is verified",
    paragraphs=[
        "This address hadn’t been verified before, so we removed the account’s earlier password, "
        "signed out its other devices and disconnected any drives.",
        "No project or photo was deleted. If other people can see a project, Snapline asks you whether it’s yours "
        "before you use it.",
    ],
    footnote="You can manage your password and drives under Account.",
)


def revoke_credentials(context: Context, user: User) -> None:
    """Ends the user's sessions and deletes the password, mailed codes and platform identities."""
    lock_user(context, user.id).password_hash = None
    schedule_apple_revocation(context, user.id)
    context.session.execute(delete(PlatformIdentity).filter_by(user_id=user.id))
    context.session.execute(delete(EmailCode).filter_by(user_id=user.id))
    end_user_sessions(context, user.id)


def claim_account(context: Context, user: User) -> None:
    """Call it when someone proves the account's email without being signed in to the account.

    Anyone may have registered an unverified address, so all access that was set up before the proof is removed.
    """
    if lock_user(context, user.id).email_verified_at is None:
        revoke_credentials(context, user)
        disconnect_user_drives(context, user.id)
        suspend_shared_memberships(context, user.id)
        user.email_verified_at = context.now
        queue_mail(context, user.email, CLAIM_NOTICE)
