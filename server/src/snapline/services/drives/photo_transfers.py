"""Copying one version of a photo to a link's folder."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, true, update

from snapline.adapters.drives.client import DriveClient
from snapline.adapters.drives.errors import DriveUnavailableError, FolderNotFoundError
from snapline.models.drive import DriveConnection, DriveErrorCode, DriveLink, DriveLinkFile
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion, VersionKind
from snapline.services.context import Context, Runtime
from snapline.services.drives.conditions import build_due_link_condition, select_due_files
from snapline.services.drives.link_folders import resolve_folder_ref
from snapline.services.drives.transfers import upload_item
from snapline.services.live_events import publish_project_change

LINK_ERROR_CODES = {DriveErrorCode.FULL, DriveErrorCode.FOLDER_MISSING, DriveErrorCode.FOLDER_FORBIDDEN}
LINK_RETRY_DELAY = timedelta(minutes=30)
FILE_ERROR_CODES = {DriveErrorCode.NAME_CONFLICT, DriveErrorCode.REQUEST_FAILED}
FIRST_FILE_RETRY_DELAY = timedelta(minutes=1)
MAX_FILE_RETRY_EXPONENT = 8
SHORT_ID_LENGTH = 8


@dataclass(frozen=True)
class PhotoTransfer:
    link: DriveLink
    file: DriveLinkFile
    version: PhotoVersion
    photo: Photo

    def send_file(self, runtime: Runtime, client: DriveClient) -> None:
        folder_path = f"{self.link.project_folder_name}/{self.photo.local_date.isoformat()}"
        folder_ref = resolve_folder_ref(runtime, client, self.link, folder_path)
        name = self._build_file_name()
        try:
            upload_item(
                runtime, client, self.file, folder_ref=folder_ref, file_name=name, remote_key=self.version.remote_key
            )
        except FolderNotFoundError as error:
            # The next attempt creates the day's folder again, or finds that the link's own folder is missing.
            raise DriveUnavailableError(f"folder was deleted during the upload: {error}") from error

        with runtime.begin_transaction() as context:
            self._update_link(context, last_error=None, last_sync_at=context.now)
            self._update_file(context, synced_at=context.now)

    def record_failure(self, context: Context, error_code: DriveErrorCode) -> None:
        if error_code in LINK_ERROR_CODES:
            self._update_link(context, last_error=error_code, available_at=context.now + LINK_RETRY_DELAY)
        if error_code in FILE_ERROR_CODES:
            delay = FIRST_FILE_RETRY_DELAY * 2 ** min(self.file.failure_count, MAX_FILE_RETRY_EXPONENT)
            self._update_file(context, failure_count=self.file.failure_count + 1, available_at=context.now + delay)
        else:
            # Moves the file to the end of the queue, in case it is the cause.
            self._update_file(context, available_at=context.now)

    def _build_file_name(self) -> str:
        """Names sort by capture time, with each version beside its original."""
        stem = f"{self.photo.local_captured_at:%Y-%m-%d_%H-%M-%S}_{_shorten_id(self.photo.id)}"
        if self.version.kind == VersionKind.ORIGINAL:
            return f"{stem}.jpg"
        return f"{stem}_{self.version.kind}_{_shorten_id(self.version.id)}.jpg"

    def _update_link(self, context: Context, last_error: DriveErrorCode | None, **values: object) -> None:
        context.session.execute(update(DriveLink).filter_by(id=self.link.id).values(last_error=last_error, **values))
        if last_error != self.link.last_error:
            publish_project_change(context, self.link.project_id)

    def _update_file(self, context: Context, **values: object) -> None:
        context.session.execute(update(DriveLinkFile).filter_by(id=self.file.id).values(**values))


def find_due_photo_transfer(context: Context, connection_id: UUID) -> PhotoTransfer | None:
    """Returns the file that has waited longest among the connection's links."""
    first_file = select_due_files(context.now).order_by(DriveLinkFile.available_at).limit(1).lateral()
    row = context.session.execute(
        select(DriveLink, DriveLinkFile, PhotoVersion, Photo)
        .select_from(DriveConnection)
        .join(DriveLink, build_due_link_condition(context.now))
        .join(first_file, true())
        .join(DriveLinkFile, DriveLinkFile.id == first_file.c.id)
        .join(PhotoVersion, PhotoVersion.id == DriveLinkFile.version_id)
        .join(Photo, Photo.id == PhotoVersion.photo_id)
        .where(DriveConnection.id == connection_id)
        .order_by(first_file.c.available_at)
        .limit(1)
    ).one_or_none()
    return PhotoTransfer(*row) if row else None


def _shorten_id(item_id: UUID) -> str:
    """Hashes the id, because clients choose ids and two of them can share a prefix."""
    return hashlib.sha256(item_id.bytes).hexdigest()[:SHORT_ID_LENGTH]
