from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class AuthSession(Base):
    """One sign-in on one device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token that has been used. Tokens of earlier generations are invalid.
    refresh_generation: Mapped[int] = mapped_column(default=0)
