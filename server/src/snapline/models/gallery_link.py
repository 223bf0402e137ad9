from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.models.base import Base
from snapline.models.user import User


class GalleryLink(Base):
    """A public, read-only web page of a project's photos. Revoking the link deletes the row."""

    __tablename__ = "gallery_links"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), index=True)
    share_token: Mapped[str] = mapped_column(unique=True)
    # None shares the whole project, including photos that are added later.
    photo_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    expires_at: Mapped[datetime | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    creator: Mapped[User] = relationship()
