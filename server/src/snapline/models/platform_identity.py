"""The tables of Sign in with Apple and Google."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class PlatformProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class PlatformIdentity(Base):
    """A provider's account that signs in as a user."""

    __tablename__ = "platform_identities"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    provider: Mapped[PlatformProvider]
    # The `sub` claim of the provider's identity tokens.
    subject: Mapped[str]


class AppleGrant(Base):
    """Apple's refresh token, which is stored only to be revoked. `identity_id` is NULL while revocation is pending."""

    __tablename__ = "apple_grants"

    identity_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("platform_identities.id", ondelete="SET NULL"), unique=True
    )
    # The key of the token in media storage, which encrypts it.
    remote_key: Mapped[str]


class SignInNonce(Base):
    """A nonce that the server issued and no identity token has used yet."""

    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
