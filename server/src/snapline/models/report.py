from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.models.base import Base
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.user import User


class PageSize(StrEnum):
    LETTER = "letter"
    A4 = "a4"


class ReportStatus(StrEnum):
    # Never generated, or edited since its PDF was generated.
    DRAFT = "draft"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class ReportItem(Base):
    """A photo of a report, pinned to one of its versions."""

    __tablename__ = "report_items"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), index=True)
    version_id: Mapped[UUID] = mapped_column(ForeignKey("photo_versions.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    description: Mapped[str]

    photo: Mapped[Photo] = relationship()
    version: Mapped[PhotoVersion] = relationship()


class ReportPdf(Base):
    """A generated PDF. When a newer one supersedes it, its file is deleted and its row stays for verification."""

    __tablename__ = "report_pdfs"
    __table_args__ = (
        Index("uq_report_pdfs_current", "report_id", unique=True, postgresql_where=text("superseded_at IS NULL")),
    )

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), index=True)
    remote_key: Mapped[str]
    sha256: Mapped[str] = mapped_column(index=True)
    size_bytes: Mapped[int]
    page_count: Mapped[int]
    superseded_at: Mapped[datetime | None]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "project_id", "created_at", "id"),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    title: Mapped[str]
    page_size: Mapped[PageSize]
    status: Mapped[ReportStatus]
    # Identifies the latest request for a PDF. A job whose request is no longer the latest discards its result.
    generation_id: Mapped[UUID | None]
    rendered_item_count: Mapped[int] = mapped_column(default=0)
    share_token: Mapped[str | None] = mapped_column(unique=True)
    share_revoked: Mapped[bool] = mapped_column(default=False)
    shared_at: Mapped[datetime | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    author: Mapped[User] = relationship()
    items: Mapped[list[ReportItem]] = relationship(
        order_by=ReportItem.order, cascade="all, delete-orphan", passive_deletes=True
    )
    pdf: Mapped[ReportPdf | None] = relationship(
        primaryjoin="and_(ReportPdf.report_id == Report.id, ReportPdf.superseded_at.is_(None))", viewonly=True
    )

    @property
    def live_share_token(self) -> str | None:
        return None if self.share_revoked else self.share_token
