"""The interface to durable storage of binary objects by key."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO, Protocol


class StorageUnavailableError(OSError):
    """The store is unreachable, full or not writable. Every method of an ObjectStore can raise it."""


@dataclass(frozen=True)
class StoredObject:
    key: str
    modified_at: datetime


class ObjectStore(Protocol):
    # Whether each operation waits for a network request.
    is_remote: bool

    def open_reader(self, key: str) -> AbstractContextManager[BinaryIO]:
        """Raises FileNotFoundError when no object has `key`."""

    def open_writer(self, key: str) -> AbstractContextManager[BinaryIO]:
        """On exit, replaces the object atomically and durably. On an exception, stores nothing."""

    def get_size_bytes(self, key: str) -> int:
        """Raises FileNotFoundError when no object has `key`."""

    def delete(self, key: str) -> None:
        """Does nothing when no object has `key`."""

    def delete_abandoned_writes(self) -> None:
        """Deletes the partial content that killed writers left."""

    def list_objects(self) -> Iterator[StoredObject]:
        """The order is unspecified."""

    def check_access(self) -> None:
        """Raises StorageUnavailableError unless the store exists and responds."""


@contextmanager
def convert_errors(error_classes: tuple[type[Exception], ...] = (OSError,)) -> Iterator[None]:
    """Raises StorageUnavailableError in place of `error_classes`, except for FileNotFoundError."""
    try:
        yield
    except (FileNotFoundError, StorageUnavailableError):
        raise
    except error_classes as error:
        raise StorageUnavailableError(str(error)) from error
