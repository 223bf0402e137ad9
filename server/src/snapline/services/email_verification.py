"""Verifying a user's email.

The mail has a code and no link: a click by the owner of the address would verify an account that a stranger created.
"""

from datetime import timedelta

from snapline.models.email_code import CodePurpose
from snapline.models.user import User
from snapline.schemas.users import UserResponse
from snapline.services.context import Context, UserContext
from snapline.services.email_codes import issue_email_code, redeem_email_code
from snapline.services.live_events import publish_user_change
from snapline.services.mail import MailContent, queue_mail
from snapline.services.rate_limits import RateLimit, consume_rate_limit
from snapline.services.users import build_user_response

CODE_TTL_HOURS = 24
MAILS_PER_EMAIL = RateLimit("verification_mails_per_email", "5/hour; 15/day")


def send_verification_mail(context: Context, user: User) -> None:
    if user.email_verified_at:
        return
    consume_rate_limit(context, MAILS_PER_EMAIL, user.email)
    content = MailContent(
        subject="Verify your email for Snapline",
        heading="Verify your email",
        paragraphs=["Enter this code in Snapline, under Account. Invitations to this address then show up in the app."],
        code=issue_email_code(context, user, CodePurpose.VERIFY_EMAIL, timedelta(hours=CODE_TTL_HOURS)),
        footnote=f"The code expires in {CODE_TTL_HOURS} hours. If you didn’t sign up, don’t share it with anyone.",
    )
    queue_mail(context, user.email, content)


def verify_email(context: UserContext, code: str) -> UserResponse:
    if context.user.email_verified_at is None:
        redeem_email_code(context, context.user.email, CodePurpose.VERIFY_EMAIL, code)
        context.user.email_verified_at = context.now
        publish_user_change(context, context.user.id)
    return build_user_response(context, context.user)
