from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.models.base import Base
from snapline.models.user import User


class VersionKind(StrEnum):
    ORIGINAL = "original"
    MARKUP = "markup"
    EDIT = "edit"


class PhotoVersion(Base):
    """An immutable image of a photo. The original version has the same `id` as its photo."""

    __tablename__ = "photo_versions"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), index=True)
    kind: Mapped[VersionKind]
    remote_key: Mapped[str]
    sha256: Mapped[str] = mapped_column(index=True)
    size_bytes: Mapped[int]
    # Pixel size after the EXIF orientation is applied.
    width: Mapped[int]
    height: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Deferred, because photo lists load the current version and do not need it.
    markup_json: Mapped[str | None] = mapped_column(deferred=True)

    author: Mapped[User] = relationship()

    @property
    def author_name(self) -> str:
        return self.author.display_name
