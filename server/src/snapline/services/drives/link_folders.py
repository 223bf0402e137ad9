"""The project folder and the day folders of a link. They are tracked by ref, so the office can move and rename them."""

from contextlib import suppress

from sqlalchemy import delete, select, update

from snapline.adapters.drives.client import DriveClient
from snapline.adapters.drives.errors import FolderNotFoundError
from snapline.models.drive import DriveLink, DriveLinkFolder
from snapline.services.context import Runtime
from snapline.services.drives.transfers import create_with_unique_name, reserve_item_id


def resolve_folder_ref(runtime: Runtime, client: DriveClient, link: DriveLink, path: str) -> str:
    """Creates the folders of `path` that are absent. Raises FolderNotFoundError when the link's own folder is."""
    if not path:
        return client.get_folder(link.folder_ref).ref

    folder = _get_or_add_row(runtime, link, path)
    if folder.folder_ref is None:
        return _create_folder(runtime, client, link, folder)
    with suppress(FolderNotFoundError):
        return client.get_folder(folder.folder_ref).ref

    # The row's reserved id belongs to the deleted folder, so its replacement needs a new row.
    with runtime.begin_transaction() as context:
        context.session.execute(delete(DriveLinkFolder).filter_by(id=folder.id))
    return _create_folder(runtime, client, link, _get_or_add_row(runtime, link, path))


def _get_or_add_row(runtime: Runtime, link: DriveLink, path: str) -> DriveLinkFolder:
    with runtime.begin_transaction() as context:
        folder = context.session.scalar(select(DriveLinkFolder).filter_by(link_id=link.id, path=path))
        if folder is None:
            folder = DriveLinkFolder(link_id=link.id, path=path)
            context.session.add(folder)
    return folder


def _create_folder(runtime: Runtime, client: DriveClient, link: DriveLink, folder: DriveLinkFolder) -> str:
    parent_path, _, name = folder.path.rpartition("/")
    parent_ref = resolve_folder_ref(runtime, client, link, parent_path)
    reserved_id = reserve_item_id(runtime, client, folder)
    created = create_with_unique_name(name, lambda candidate: client.ensure_folder(parent_ref, candidate, reserved_id))
    with runtime.begin_transaction() as context:
        context.session.execute(update(DriveLinkFolder).filter_by(id=folder.id).values(folder_ref=created.ref))
    return created.ref
