"""What photo transfers and report exports share: their interface, and creating an item exactly once."""

from collections.abc import Callable
from contextlib import suppress
from typing import Protocol, TypeVar

from sqlalchemy import update

from snapline.adapters.drives.client import DriveClient, DriveUpload
from snapline.adapters.drives.errors import NameConflictError
from snapline.models.drive import DriveErrorCode, DriveItem
from snapline.services.context import Context, Runtime

MAX_NAME_NUMBER = 100
MEDIA_TYPES = {"jpg": "image/jpeg", "pdf": "application/pdf"}

ResultT = TypeVar("ResultT")


class Transfer(Protocol):
    def send_file(self, runtime: Runtime, client: DriveClient) -> None:
        """Uploads the file and records the success. It is safe to repeat after a failure at any point."""

    def record_failure(self, context: Context, error_code: DriveErrorCode) -> None: ...


def reserve_item_id(runtime: Runtime, client: DriveClient, item: DriveItem) -> str | None:
    """Returns the id that an earlier attempt reserved, or commits a new one before it is used."""
    if item.reserved_id:
        return item.reserved_id
    if reserved_id := client.reserve_item_id():
        with runtime.begin_transaction() as context:
            context.session.execute(update(type(item)).filter_by(id=item.id).values(reserved_id=reserved_id))
    return reserved_id


def upload_item(
    runtime: Runtime, client: DriveClient, item: DriveItem, *, folder_ref: str, file_name: str, remote_key: str
) -> str:
    """Returns the name that the file has in the drive."""
    stem, _, extension = file_name.rpartition(".")
    content = runtime.adapters.media_storage.read_bytes(remote_key)
    reserved_id = reserve_item_id(runtime, client, item)

    def upload_file(candidate_stem: str) -> str:
        upload = DriveUpload(f"{candidate_stem}.{extension}", MEDIA_TYPES[extension], content, reserved_id)
        client.upload_file(folder_ref, upload)
        return upload.name

    return create_with_unique_name(stem, upload_file)


def create_with_unique_name(name: str, create_item: Callable[[str], ResultT]) -> ResultT:
    """Tries "name", "name (2)" and so on. The order is fixed, so a repeated call finds the item of the first one."""
    for number in range(1, MAX_NAME_NUMBER + 1):
        with suppress(NameConflictError):
            return create_item(name if number == 1 else f"{name} ({number})")
    raise NameConflictError(f"every numbered name is in use: max_number={MAX_NAME_NUMBER}")
