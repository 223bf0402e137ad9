from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class Company(Base):
    """A user's report branding."""

    __tablename__ = "companies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    name: Mapped[str | None]
    contact_line: Mapped[str | None]
    # The media storage key of an RGBA PNG. Each upload has a new key.
    logo_key: Mapped[str | None]
