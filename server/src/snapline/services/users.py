"""Creating and finding users, and reading and editing the profile."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from snapline.models.membership import Membership, MembershipStatus
from snapline.models.platform_identity import PlatformIdentity
from snapline.models.user import User
from snapline.schemas.users import UserResponse, UserUpdate
from snapline.services.context import Context, UserContext
from snapline.services.errors import ConflictError
from snapline.services.live_events import publish_project_changes, publish_user_change


def create_user(context: Context, email: str, display_name: str, password_hash: str | None) -> User:
    user = context.session.scalar(
        insert(User)
        .values(email=email, display_name=display_name, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "an account with this email already exists")
    return user


def find_user_by_email(context: Context, email: str) -> User | None:
    return context.session.scalar(select(User).where(func.lower(User.email) == func.lower(email)))


def lock_user(context: Context, user_id: UUID) -> User:
    """Reloads and locks the row, so that a sign-in and a change of credentials never interleave."""
    context.session.flush()
    return context.session.get_one(User, user_id, populate_existing=True, with_for_update={"key_share": True})


def build_user_response(context: Context, user: User) -> UserResponse:
    providers = context.session.scalars(select(PlatformIdentity.provider).filter_by(user_id=user.id).distinct())
    return UserResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        created_at=user.created_at,
        is_email_verified=user.email_verified_at is not None,
        has_password=user.password_hash is not None,
        platform_providers=sorted(providers),
    )


def update_user(context: UserContext, request: UserUpdate) -> UserResponse:
    context.user.display_name = request.display_name
    publish_user_change(context, context.user.id)
    project_ids = context.session.scalars(
        select(Membership.project_id).filter_by(user_id=context.user.id, status=MembershipStatus.ACTIVE)
    )
    publish_project_changes(context, project_ids)
    return build_user_response(context, context.user)
