"""The folders of a drive, for a user who is choosing one."""

from snapline.adapters.drives.client import DriveFolder
from snapline.models.drive import DriveConnection
from snapline.schemas.base import Page
from snapline.schemas.drives import DriveFolderCreate, DriveFolderQuery, DriveFolderResponse
from snapline.services.context import Runtime
from snapline.services.drives.clients import open_client
from snapline.services.errors import InvalidInputError
from snapline.services.file_names import sanitize_file_name


def list_folders(runtime: Runtime, connection: DriveConnection, query: DriveFolderQuery) -> Page[DriveFolderResponse]:
    with open_client(runtime, connection) as client:
        page = client.list_folders(query.parent_ref, query.cursor, query.site_search)
    return Page[DriveFolderResponse].model_validate(page)


def get_folder(runtime: Runtime, connection: DriveConnection, folder_ref: str) -> DriveFolder:
    with open_client(runtime, connection) as client:
        return client.get_folder(folder_ref)


def create_folder(runtime: Runtime, connection: DriveConnection, request: DriveFolderCreate) -> DriveFolderResponse:
    name = sanitize_file_name(request.name, "")
    if not name:
        raise InvalidInputError("invalid_folder_name", "name has no character that is valid in a folder name")
    with open_client(runtime, connection) as client:
        parent = client.get_folder(request.parent_ref)
        return DriveFolderResponse.model_validate(client.ensure_folder(parent.ref, name, reserved_id=None))
