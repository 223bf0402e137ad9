"""An object store on a local or network file system."""

import os
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from snapline.adapters.object_store import ObjectStore, StorageUnavailableError, StoredObject, convert_errors
from snapline.adapters.synced_file import create_synced_file

# A temporary file that has not changed for this long has no writer.
MAX_WRITER_IDLE_SECONDS = 60 * 60


class DirectoryObjectStore(ObjectStore):
    """Stores each object as a file whose path below `root_directory` is its key.

    While it is written, an object is a temporary file directly in `root_directory`.
    An absent `root_directory`, as on a volume that is not mounted, is an outage and not an empty store.
    """

    is_remote = False

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    @contextmanager
    def open_reader(self, key: str) -> Iterator[BinaryIO]:
        with convert_errors():
            try:
                stream = (self._root_directory / key).open("rb", buffering=0)
            except FileNotFoundError:
                self.check_access()
                raise
            with stream:
                yield stream

    @contextmanager
    def open_writer(self, key: str) -> Iterator[BinaryIO]:
        path = self._root_directory / key
        temporary_path = self._root_directory / f"{path.name}.{uuid4()}.tmp"
        with convert_errors():
            self._create_directory(path.parent)
            try:
                with create_synced_file(temporary_path) as stream:
                    yield stream
                temporary_path.replace(path)
                _sync_directory(path.parent)
            finally:
                temporary_path.unlink(missing_ok=True)

    def get_size_bytes(self, key: str) -> int:
        self.check_access()
        with convert_errors():
            return (self._root_directory / key).stat().st_size

    def delete(self, key: str) -> None:
        """Also deletes what a killed writer of `key` left."""
        self.check_access()
        path = self._root_directory / key
        with convert_errors():
            for file_path in [path, *self._root_directory.glob(f"{path.name}.*.tmp")]:
                file_path.unlink(missing_ok=True)

    def delete_abandoned_writes(self) -> None:
        with convert_errors():
            for path in self._root_directory.glob("*.tmp"):
                # A running writer can rename its file at any time.
                with suppress(FileNotFoundError):
                    if time.time() - path.stat().st_mtime > MAX_WRITER_IDLE_SECONDS:
                        path.unlink()

    def list_objects(self) -> Iterator[StoredObject]:
        with convert_errors():
            for directory, _, file_names in os.walk(self._root_directory):
                for path in (Path(directory, file_name) for file_name in file_names):
                    # Another process can rename or delete a file after its directory was read.
                    with suppress(FileNotFoundError):
                        modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
                        yield StoredObject(path.relative_to(self._root_directory).as_posix(), modified_at)

    def check_access(self) -> None:
        if not os.access(self._root_directory, os.R_OK | os.W_OK | os.X_OK):
            raise StorageUnavailableError(f"directory is missing or not writable: path={self._root_directory}")

    def _create_directory(self, directory: Path) -> None:
        """Like mkdir(parents=True) below the root, and syncs the entry of each directory that it creates."""
        if not directory.is_dir():
            self.check_access()
            self._create_directory(directory.parent)
            directory.mkdir(exist_ok=True)
            _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
