"""The cloud drives that a server can offer."""

from enum import StrEnum


class DriveProvider(StrEnum):
    GOOGLE_DRIVE = "gdrive"
    DROPBOX = "dropbox"
    ONEDRIVE = "onedrive"
    SHAREPOINT = "sharepoint"


class DriveFolderKind(StrEnum):
    FOLDER = "folder"
    # A SharePoint site holds libraries and no files.
    SITE = "site"
    LIBRARY = "library"


DRIVE_PROVIDER_NAMES = {
    DriveProvider.GOOGLE_DRIVE: "Google Drive",
    DriveProvider.DROPBOX: "Dropbox",
    DriveProvider.ONEDRIVE: "OneDrive",
    DriveProvider.SHAREPOINT: "SharePoint",
}
# The `folderRef` of the top level of every drive. Any other ref has a format that only its provider's client knows.
ROOT_FOLDER_REF = "root"
# The lowest of the providers' limits for one upload request, which is Dropbox's.
MAX_DRIVE_FILE_BYTES = 150 * 1024 * 1024
