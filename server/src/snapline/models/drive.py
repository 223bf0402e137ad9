from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from snapline.config.drive_providers import DriveProvider
from snapline.models.base import Base
from snapline.models.user import User


class DriveErrorCode(StrEnum):
    RECONNECT_REQUIRED = "drive_reconnect_required"
    NOT_CONFIGURED = "drive_not_configured"
    UNAVAILABLE = "drive_unavailable"
    FULL = "drive_full"
    FOLDER_MISSING = "drive_folder_missing"
    FOLDER_FORBIDDEN = "drive_folder_forbidden"
    NAME_CONFLICT = "drive_name_conflict"
    REQUEST_FAILED = "drive_request_failed"
    # The user who linked the drive may no longer manage the project's sync.
    PERMISSION_LOST = "drive_permission_lost"


class DriveExportStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class DriveConnection(Base):
    """A user's grant for one account of a provider."""

    __tablename__ = "drive_connections"
    __table_args__ = (UniqueConstraint("provider", "account_id", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    provider: Mapped[DriveProvider]
    account_id: Mapped[str]
    account_email: Mapped[str]
    encrypted_tokens: Mapped[bytes]
    # Identifies the grant, so that a client that still holds an earlier grant cannot overwrite or pause this one.
    authorized_at: Mapped[datetime]
    last_error: Mapped[DriveErrorCode | None]
    # The number of consecutive transfers that failed for the whole account.
    failure_count: Mapped[int]
    # No transfer starts before this time.
    available_at: Mapped[datetime]

    user: Mapped[User] = relationship()

    @property
    def needs_reconnect(self) -> bool:
        return self.last_error == DriveErrorCode.RECONNECT_REQUIRED


class DriveAuthorization(Base):
    """An OAuth flow that has started. Completing it deletes the row."""

    __tablename__ = "drive_authorizations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    provider: Mapped[DriveProvider]
    state: Mapped[str] = mapped_column(unique=True)
    code_verifier: Mapped[str]
    # When reconnecting, the account that the user must sign in to.
    expected_account_id: Mapped[str | None]


class DriveLink(Base):
    """A project's sync to one folder of a connection."""

    __tablename__ = "drive_links"
    __table_args__ = (UniqueConstraint("project_id", "connection_id"),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("drive_connections.id", ondelete="CASCADE"), index=True)
    folder_ref: Mapped[str]
    folder_name: Mapped[str]
    # Fixed when the link is created, so that renaming the project does not split its photos between two folders.
    project_folder_name: Mapped[str]
    enabled: Mapped[bool]
    last_sync_at: Mapped[datetime | None]
    last_error: Mapped[DriveErrorCode | None]
    available_at: Mapped[datetime]

    connection: Mapped[DriveConnection] = relationship()


class DriveItem(Base):
    """A file or folder that the server creates in a drive."""

    __abstract__ = True

    # Stored before the first attempt, for providers that make creation idempotent by id.
    reserved_id: Mapped[str | None]


class DriveLinkFolder(DriveItem):
    """The project's folder or a day's folder."""

    __tablename__ = "drive_link_folders"
    __table_args__ = (UniqueConstraint("link_id", "path"),)

    link_id: Mapped[UUID] = mapped_column(ForeignKey("drive_links.id", ondelete="CASCADE"))
    # Relative to the link's folder.
    path: Mapped[str]
    # NULL until the provider has confirmed the folder.
    folder_ref: Mapped[str | None]


class DriveLinkFile(DriveItem):
    """The sync state of one version for one link."""

    __tablename__ = "drive_link_files"
    __table_args__ = (
        UniqueConstraint("link_id", "version_id"),
        Index("ix_drive_link_files_pending", "link_id", "available_at", postgresql_where=text("synced_at IS NULL")),
    )

    link_id: Mapped[UUID] = mapped_column(ForeignKey("drive_links.id", ondelete="CASCADE"))
    version_id: Mapped[UUID] = mapped_column(ForeignKey("photo_versions.id", ondelete="CASCADE"), index=True)
    # The number of attempts that failed for a reason that concerns only this file.
    failure_count: Mapped[int]
    available_at: Mapped[datetime]
    synced_at: Mapped[datetime | None]


class DriveExport(DriveItem):
    """A request to copy a report's PDF to a folder."""

    __tablename__ = "drive_exports"

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("drive_connections.id", ondelete="CASCADE"), index=True)
    pdf_id: Mapped[UUID] = mapped_column(ForeignKey("report_pdfs.id", ondelete="CASCADE"), index=True)
    folder_ref: Mapped[str]
    file_name: Mapped[str]
    status: Mapped[DriveExportStatus]
    error_code: Mapped[DriveErrorCode | None]
