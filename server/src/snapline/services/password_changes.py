"""Changing a known password and resetting a forgotten one."""

from datetime import timedelta

from sqlalchemy import delete

from snapline.models.email_code import CodePurpose, EmailCode
from snapline.models.user import User
from snapline.schemas.auth import AuthResponse, PasswordChange, PasswordReset
from snapline.services.auth_sessions import end_user_sessions, start_session
from snapline.services.context import Context, UserContext
from snapline.services.credentials import claim_account
from snapline.services.email_codes import issue_email_code, redeem_email_code
from snapline.services.identity_confirmation import confirm_identity
from snapline.services.mail import MailContent, queue_mail
from snapline.services.passwords import hash_password
from snapline.services.rate_limits import RateLimit, consume_rate_limit, limit_failures
from snapline.services.users import find_user_by_email, lock_user

RESET_CODE_TTL_MINUTES = 30
RESET_MAILS_PER_EMAIL = RateLimit("reset_mails_per_email", "5/hour; 15/day")
RESET_MAILS_PER_ADDRESS = RateLimit("reset_mails_per_address", "200/hour")
WRONG_RESET_CODES_PER_ADDRESS = RateLimit("wrong_reset_codes_per_address", "200/hour")


def send_reset_mail(context: Context, email: str, client_address: str) -> None:
    """The result is the same whether or not `email` has an account."""
    consume_rate_limit(context, RESET_MAILS_PER_ADDRESS, client_address)
    consume_rate_limit(context, RESET_MAILS_PER_EMAIL, email)
    user = find_user_by_email(context, email)
    if user is None:
        return
    content = MailContent(
        subject="Reset your Snapline password",
        heading="Reset your password",
        paragraphs=["Enter this code in Snapline to choose a new password."],
        code=issue_email_code(context, user, CodePurpose.RESET_PASSWORD, timedelta(minutes=RESET_CODE_TTL_MINUTES)),
        footnote=f"The code expires in {RESET_CODE_TTL_MINUTES} minutes. If you didn’t ask for it, ignore this email.",
    )
    queue_mail(context, user.email, content)


def reset_password(context: Context, request: PasswordReset, client_address: str) -> AuthResponse:
    """Ends every session and starts a new one."""
    with limit_failures(context, WRONG_RESET_CODES_PER_ADDRESS, client_address):
        user = redeem_email_code(context, request.email, CodePurpose.RESET_PASSWORD, request.code)
    claim_account(context, user)
    _set_password(context, user, request.new_password)
    end_user_sessions(context, user.id)
    return start_session(context, user)


def change_password(context: UserContext, request: PasswordChange) -> None:
    """Ends every session but the caller's."""
    lock_user(context, context.user.id)
    confirm_identity(context, request)
    _set_password(context, context.user, request.new_password)
    end_user_sessions(context, context.user.id, except_session_id=context.auth_session_id)


def _set_password(context: Context, user: User, password: str) -> None:
    user.password_hash = hash_password(context.settings, password)
    context.session.execute(delete(EmailCode).filter_by(user_id=user.id, purpose=CodePurpose.RESET_PASSWORD))
    content = MailContent(
        subject="Your Snapline password was changed",
        heading="Password changed",
        paragraphs=["Your password was changed, and your other devices were signed out."],
        footnote="If this wasn’t you, choose “Forgot password?” on the app’s sign-in screen now.",
    )
    queue_mail(context, user.email, content)
