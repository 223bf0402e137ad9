"""Durable storage of binary objects by key."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4


class DirectoryObjectStore:
    """Stores each object as a file whose path below `root_directory` is its key."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def open_reader(self, key: str) -> BinaryIO:
        """Raises FileNotFoundError when no object has `key`."""
        return (self._root_directory / key).open("rb")

    @contextmanager
    def open_writer(self, key: str) -> Iterator[BinaryIO]:
        """On exit, replaces the object atomically and syncs it to disk. On an exception, stores nothing."""
        path = self._root_directory / key
        _create_directory(path.parent)
        temporary_path = path.with_name(f"{path.name}.{uuid4()}.tmp")
        descriptor = os.open(temporary_path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, 0o600)
        try:
            # closefd=False keeps the descriptor open for fsync when the caller closes the stream.
            with os.fdopen(descriptor, "wb", closefd=False) as stream:
                yield stream
            os.fsync(descriptor)
            temporary_path.replace(path)
            _sync_directory(path.parent)
        finally:
            os.close(descriptor)
            temporary_path.unlink(missing_ok=True)

    def delete(self, key: str) -> None:
        """Also deletes what a killed writer of `key` left. Does nothing when no object has `key`."""
        path = self._root_directory / key
        for file_path in [path, *path.parent.glob(f"{path.name}.*.tmp")]:
            file_path.unlink(missing_ok=True)


def _create_directory(directory: Path) -> None:
    """Like mkdir(parents=True), and syncs the entry of each directory that it creates."""
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
