"""Writing a new file durably. The disk stores the start of a large file while its caller produces the rest."""

import os
from collections.abc import Iterator
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from contextlib import contextmanager
from io import BufferedWriter, FileIO
from pathlib import Path
from typing import TYPE_CHECKING, BinaryIO

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

SYNC_INTERVAL_BYTES = 4 * 1024 * 1024


class _BackgroundSyncWriter(BufferedWriter):
    def __init__(self, descriptor: int, executor: Executor) -> None:
        super().__init__(FileIO(descriptor, "w"))
        self.sync_futures: list[Future[None]] = []
        self._executor = executor
        self._unsynced_bytes = 0

    def write(self, content: "ReadableBuffer") -> int:
        written_bytes = super().write(content)
        self._unsynced_bytes += written_bytes
        if self._unsynced_bytes >= SYNC_INTERVAL_BYTES:
            self._unsynced_bytes = 0
            self.sync_futures.append(self._executor.submit(os.fsync, self.fileno()))
        return written_bytes


@contextmanager
def create_synced_file(path: Path) -> Iterator[BinaryIO]:
    """On a normal exit, all that was written is on the disk. Only its owner can read the file."""
    descriptor = os.open(path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, 0o600)
    executor = ThreadPoolExecutor(max_workers=1)
    # The executor exits first, so no fsync call runs after the descriptor is closed.
    with _BackgroundSyncWriter(descriptor, executor) as stream, executor:
        yield stream
        stream.flush()
        os.fsync(descriptor)
        # The kernel reports a failed write to only one fsync call.
        for future in stream.sync_futures:
            future.result()
