"""Finding a user, and reading and editing the profile."""

from sqlalchemy import func, select

from snapline.models.user import User
from snapline.services.context import Context


def find_user_by_email(context: Context, email: str) -> User | None:
    return context.session.scalar(select(User).where(func.lower(User.email) == func.lower(email)))
