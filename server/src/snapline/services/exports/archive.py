"""A ZIP archive that is written to an unseekable stream, one chunk at a time."""

import hashlib
from collections.abc import Iterable
from datetime import UTC, datetime
from itertools import count
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic_core import to_json

# A regular file with mode 644, in the high 16 bits.
FILE_ATTRIBUTES = 0o100644 << 16


class CountingWriter:
    def __init__(self, stream: BinaryIO) -> None:
        self._stream = stream
        self.size_bytes = 0

    def write(self, content: bytes) -> int:
        self.size_bytes += len(content)
        return self._stream.write(content)

    def flush(self) -> None:
        self._stream.flush()

    def close(self) -> None:
        self._stream.close()


class Archive:
    def __init__(self, stream: BinaryIO) -> None:
        self._writer = CountingWriter(stream)
        self._zip_file = ZipFile(self._writer, "w")
        self._checksums = bytearray()
        self._reserved_paths: set[str] = set()
        self._date_time = datetime.now(UTC).timetuple()[:6]

    @property
    def size_bytes(self) -> int:
        return self._writer.size_bytes

    def reserve_path(self, path: str) -> str:
        """Returns `path`, with a number appended if it would collide on a case-insensitive file system."""
        unique_path = path
        numbers = count(2)
        while unique_path.casefold() in self._reserved_paths:
            unique_path = f"{path} ({next(numbers)})"
        self._reserved_paths.add(unique_path.casefold())
        return unique_path

    def add_file(self, path: str, chunks: Iterable[bytes], compression: int = ZIP_STORED) -> None:
        entry = ZipInfo(path, self._date_time)
        entry.external_attr = FILE_ATTRIBUTES
        entry.compress_type = compression
        checksum = hashlib.sha256()
        with self._zip_file.open(entry, "w") as entry_stream:
            for chunk in chunks:
                checksum.update(chunk)
                entry_stream.write(chunk)
        self._checksums += f"{checksum.hexdigest()}  {path}\n".encode()

    def add_json(self, path: str, value: object) -> None:
        self.add_file(path, [to_json(value, indent=2, by_alias=True), b"\n"], ZIP_DEFLATED)

    def close(self) -> None:
        """Adds a SHA256SUMS file that lists every other file, and the ZIP's central directory."""
        with self._zip_file:
            self.add_file("SHA256SUMS", [bytes(self._checksums)], ZIP_DEFLATED)
