from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from snapline.models.base import Base

EXPORT_LIFETIME = timedelta(days=7)


class DataExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class DataExport(Base):
    """A ZIP archive that only `user_id` can download: of one project, or of the account when `project_id` is None."""

    __tablename__ = "data_exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))
    status: Mapped[DataExportStatus]
    # The projects that the archive has data from.
    included_project_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    photo_count: Mapped[int] = mapped_column(default=0)
    exported_photo_count: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime]

    @property
    def file_key(self) -> str:
        return f"exports/{self.id}"
