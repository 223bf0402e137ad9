"""A file that reaches the disk while it is being written, so that the final fsync of a large one has little to do."""

import os
from concurrent.futures import Future, ThreadPoolExecutor
from io import BufferedWriter, FileIO
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

SYNC_INTERVAL_BYTES = 8 * 1024 * 1024


class SyncingFile(BufferedWriter):
    def __init__(self, descriptor: int) -> None:
        super().__init__(FileIO(descriptor, "w"))
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._background_syncs: list[Future[None]] = []
        self._unsynced_bytes = 0

    def write(self, content: "ReadableBuffer") -> int:
        size_bytes = super().write(content)
        self._unsynced_bytes += size_bytes
        if self._unsynced_bytes >= SYNC_INTERVAL_BYTES:
            self._background_syncs.append(self._executor.submit(os.fsync, self.fileno()))
            self._unsynced_bytes = 0
        return size_bytes

    def sync_to_disk(self) -> None:
        """Returns when everything that was written is durable."""
        self.flush()
        os.fsync(self.fileno())
        # The kernel reports a failed write to only one fsync call.
        for background_sync in self._background_syncs:
            background_sync.result()

    def close(self) -> None:
        self._executor.shutdown()
        super().close()
