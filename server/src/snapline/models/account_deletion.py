from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class AccountDeletion(Base):
    """A deleted account that has not been purged. The purge deletes the row."""

    __tablename__ = "account_deletions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    # The recipient of the mail that confirms the purge.
    email: Mapped[str]
