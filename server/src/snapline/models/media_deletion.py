from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base


class MediaDeletion(Base):
    """Media storage keys that no row refers to any more, and whose objects a job has yet to delete."""

    __tablename__ = "media_deletions"

    keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
