from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.config.tiers import Tier
from snapline.models.base import Base
from snapline.models.user import User


class Subscription(Base):
    """A paid tier, bought in a store or set by an operator. Its payer holds one of its seats."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    tier: Mapped[Tier]
    seat_count: Mapped[int]
    # None means no expiry.
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    # Both are None when an operator set the subscription.
    store_subscription_id: Mapped[str | None] = mapped_column(unique=True)
    purchase_token: Mapped[str | None]

    payer: Mapped[User] = relationship()

    @property
    def is_from_store(self) -> bool:
        return self.purchase_token is not None


class Seat(Base):
    """Gives the subscription's tier to the account that has verified `email`."""

    __tablename__ = "seats"
    __table_args__ = (UniqueConstraint("subscription_id", "email"),)

    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id", ondelete="CASCADE"))
    # In lower case.
    email: Mapped[str] = mapped_column(index=True)
