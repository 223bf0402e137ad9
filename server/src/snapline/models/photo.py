from datetime import date, datetime, timedelta, timezone
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.models.base import Base
from snapline.models.photo_version import PhotoVersion
from snapline.models.user import User

NOT_DELETED = text("deleted_at IS NULL")


class Photo(Base):
    """A capture and its metadata. The phone generates `id`; `created_at` is when the server received the photo."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="position_complete"),
        Index("ix_photos_gallery", "project_id", "captured_at", "id", postgresql_where=NOT_DELETED),
        Index(
            "ix_photos_uploader_gallery", "project_id", "uploader_id", "captured_at", "id", postgresql_where=NOT_DELETED
        ),
        Index(
            "ix_photos_position",
            "project_id",
            "lat",
            "lng",
            postgresql_include=["captured_at"],
            postgresql_where=NOT_DELETED,
        ),
        Index("ix_photos_deleted", "project_id", "deleted_at", "id", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(
            "ix_photos_local_date",
            "project_id",
            "local_date",
            postgresql_include=["captured_at", "uploader_id"],
            postgresql_where=NOT_DELETED,
        ),
        Index(
            "ix_photos_search",
            "project_id",
            "search_terms",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
            postgresql_where=NOT_DELETED,
        ),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    captured_at: Mapped[datetime]
    # timestamptz drops the offset, so the offset and the date that the stamp shows have their own columns.
    utc_offset_minutes: Mapped[int]
    local_date: Mapped[date]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    heading_deg: Mapped[float | None]
    altitude_m: Mapped[float | None]
    is_location_mocked: Mapped[bool] = mapped_column(server_default=text("false"))
    # The phone's clock minus the server's.
    clock_skew_seconds: Mapped[int | None] = mapped_column(BigInteger)
    stamp_text: Mapped[str | None]
    caption: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_terms: Mapped[list[str]] = mapped_column(
        ARRAY(Text), Computed("extract_photo_terms(caption, tags)", persisted=True), deferred=True
    )
    # The hash of the original version.
    sha256: Mapped[str]
    current_version_id: Mapped[UUID] = mapped_column(
        ForeignKey("photo_versions.id", use_alter=True, deferrable=True, initially="DEFERRED"), index=True
    )
    deleted_at: Mapped[datetime | None]
    deleted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))

    uploader: Mapped[User] = relationship(foreign_keys=uploader_id)
    current_version: Mapped[PhotoVersion] = relationship(foreign_keys=current_version_id)

    @property
    def local_captured_at(self) -> datetime:
        return self.captured_at.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))
