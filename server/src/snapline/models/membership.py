from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.models.base import Base
from snapline.models.project import Project
from snapline.models.user import User

INVITATION_TTL = timedelta(days=14)


class Role(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    EDITOR = "editor"
    VIEWER = "viewer"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Membership(Base):
    """A user's role in a project. While `status` is invited, it is an invitation to `invite_email` and has no user."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("project_id", "user_id"),
        CheckConstraint("(user_id IS NULL) = (status = 'invited')", name="user_unless_invited"),
        Index("uq_memberships_owner", "project_id", unique=True, postgresql_where=text("role = 'owner'")),
        Index(
            "uq_memberships_invitation",
            "invite_email",
            "project_id",
            unique=True,
            postgresql_where=text("status = 'invited'"),
        ),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    invite_email: Mapped[str | None]
    # When the newest invitation mail was queued.
    invited_at: Mapped[datetime | None]
    inviter_membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    invitation_code_hash: Mapped[str | None] = mapped_column(unique=True)
    # An earlier registrant of the user's email may have created it. It grants no access until the user confirms it.
    is_unconfirmed: Mapped[bool] = mapped_column(server_default=false())

    project: Mapped[Project] = relationship(viewonly=True)
    user: Mapped[User | None] = relationship()
    inviter_membership: Mapped["Membership | None"] = relationship(remote_side="Membership.id", viewonly=True)

    @property
    def email(self) -> str | None:
        return self.user.email if self.user else self.invite_email

    @property
    def invitation_expires_at(self) -> datetime | None:
        """None unless the membership is an invitation."""
        return self.invited_at + INVITATION_TTL if self.invited_at and self.status == MembershipStatus.INVITED else None
