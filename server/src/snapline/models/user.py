from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from snapline.models.base import Base


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index("uq_users_email", text("lower(email)"), unique=True),)

    email: Mapped[str]
    display_name: Mapped[str]
    # Stays set after the trial, which an account gets once.
    trial_ends_at: Mapped[datetime | None]
    # None when the user signs in only with Apple or Google.
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
