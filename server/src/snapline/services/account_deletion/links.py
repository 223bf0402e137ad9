"""Account deletion without the app. A mailed link proves the user's identity."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

import jwt

from snapline.models.user import User
from snapline.services.account_deletion.deletion import delete_account
from snapline.services.account_deletion.preview import get_deletion_preview
from snapline.services.codes import hash_code
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.mail import MailAction, MailContent, queue_mail
from snapline.services.members.confirmation import confirm_project, list_unconfirmed_projects
from snapline.services.members.management import transfer_ownership
from snapline.services.project_settings import delete_project
from snapline.services.rate_limits import RateLimit, consume_rate_limit
from snapline.services.tokens import ALGORITHM, load_signing_key
from snapline.services.users import find_user_by_email

LINK_AUDIENCE = "snapline:account-deletion"
LINK_TTL = timedelta(hours=1)
LINKS_PER_EMAIL = RateLimit("deletion_links_per_email", "3/hour; 10/day")
LINKS_PER_ADDRESS = RateLimit("deletion_links_per_address", "60/hour")


def send_deletion_link(context: Context, email: str, client_address: str) -> None:
    """Does nothing for an `email` without an account, so that the response does not reveal which accounts exist."""
    consume_rate_limit(context, LINKS_PER_ADDRESS, client_address)
    consume_rate_limit(context, LINKS_PER_EMAIL, email)
    user = find_user_by_email(context, email)
    if user is None:
        return
    claims = {
        "aud": LINK_AUDIENCE,
        "sub": str(user.id),
        # The deletion replaces the email, which ends every link to the account.
        "email_hash": hash_code(context.settings, user.email),
        "exp": context.now + LINK_TTL,
    }
    token = jwt.encode(claims, load_signing_key(context.settings), ALGORITHM)
    content = MailContent(
        subject="Confirm that you want to delete your Snapline account",
        heading="Delete your account?",
        paragraphs=["The link shows what will be deleted, and asks you to confirm. It works for one hour."],
        action=MailAction("Review and confirm", f"{context.settings.public_url}/delete-account/{token}"),
        footnote="If you didn’t ask for this, ignore this email. Nothing will change.",
    )
    queue_mail(context, user.email, content)


def authenticate_deletion_link(context: Context, token: str) -> UserContext:
    try:
        claims = jwt.decode(token, load_signing_key(context.settings), algorithms=[ALGORITHM], audience=LINK_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise NotFoundError("deletion_link_not_found", f"invalid token: {error}") from error
    user = context.session.get_one(User, UUID(claims["sub"]))
    if claims["email_hash"] != hash_code(context.settings, user.email):
        raise NotFoundError("deletion_link_not_found", "invalid token: its account was deleted")
    # A link has no session, so the id matches none.
    return UserContext(**vars(context), user=user, auth_session_id=uuid4())


def delete_account_with_choices(context: UserContext, choices: Collection[UUID]) -> None:
    """For each shared project, `choices` has its new owner's membership id, or its own id to delete it."""
    for unconfirmed_project in list_unconfirmed_projects(context):
        confirm_project(context, unconfirmed_project.id)
    for project in get_deletion_preview(context).shared_projects:
        successor = next((teammate for teammate in project.teammates if teammate.membership_id in choices), None)
        if successor:
            transfer_ownership(context, project.id, successor.membership_id)
        elif project.id in choices:
            delete_project(context, project.id)
    delete_account(context, is_email_proven=True)
