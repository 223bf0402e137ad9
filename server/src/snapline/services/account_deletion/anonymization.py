"""The row that stays in `users` after an account is deleted."""

from uuid import UUID

from sqlalchemy import exists, select

from snapline.models.user import User
from snapline.services.context import Context
from snapline.services.user_names import FORMER_MEMBER_NAME


def anonymize_user(user: User) -> None:
    user.email = _build_anonymous_email(user.id)
    user.email_verified_at = None
    user.display_name = FORMER_MEMBER_NAME


def is_account_deleted(context: Context, user_id: UUID) -> bool:
    is_anonymized = exists().where(User.id == user_id, User.email == _build_anonymous_email(user_id))
    return bool(context.session.scalar(select(is_anonymized)))


def _build_anonymous_email(user_id: UUID) -> str:
    # Request validation refuses the reserved .invalid domain, so nobody can sign in with this address or invite it.
    return f"{user_id}@deleted.invalid"
