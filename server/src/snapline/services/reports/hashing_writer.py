"""The SHA-256 and the size of a file, computed while it is written."""

import hashlib
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO


class HashingWriter:
    """Hashes in another thread, because hashlib releases the GIL. `sha256` is complete after close()."""

    def __init__(self, output: BinaryIO) -> None:
        self.sha256 = hashlib.sha256()
        self.size_bytes = 0
        self._output = output
        self._executor = ThreadPoolExecutor(max_workers=1)

    def write(self, chunk: bytes) -> None:
        self._executor.submit(self.sha256.update, chunk)
        self.size_bytes += self._output.write(chunk)

    def close(self) -> None:
        self._executor.shutdown()
