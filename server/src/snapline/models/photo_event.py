from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.models.base import Base
from snapline.models.user import User


class PhotoEventKind(StrEnum):
    TAKEN = "taken"
    RECEIVED = "received"
    CAPTIONED = "captioned"
    TAGGED = "tagged"
    MARKED_UP = "markedUp"
    EDITED = "edited"
    REVERTED = "reverted"
    MOVED = "moved"
    DELETED = "deleted"
    RESTORED = "restored"


class PhotoEvent(Base):
    """One entry of a photo's history. A trigger rejects every change except the cascade from a purged photo."""

    __tablename__ = "photo_events"

    # Orders the history, which `occurred_at` cannot do because the phone's clock may be wrong.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), index=True)
    kind: Mapped[PhotoEventKind]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    occurred_at: Mapped[datetime]
    # The new caption (captioned), the new tags (tagged), or the name of the previous project (moved).
    detail: Mapped[str | None]

    actor: Mapped[User] = relationship()
