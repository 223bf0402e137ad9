"""Writing a PDF to a stream, without holding the whole file in memory."""

import hashlib
from io import BufferedWriter, RawIOBase
from typing import TYPE_CHECKING, BinaryIO, NamedTuple

from pikepdf import Pdf

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

BUFFER_SIZE_BYTES = 64 * 1024


class FileDigest(NamedTuple):
    sha256: str
    size_bytes: int


class HashingWriter(RawIOBase):
    def __init__(self, output: BinaryIO) -> None:
        self._output = output
        self.sha256 = hashlib.sha256()
        self.size_bytes = 0

    def writable(self) -> bool:
        return True

    def write(self, chunk: "ReadableBuffer") -> int:
        self.sha256.update(chunk)
        self.size_bytes += memoryview(chunk).nbytes
        return self._output.write(chunk)


def write_pdf(document: Pdf, output: BinaryIO) -> FileDigest:
    writer = HashingWriter(output)
    # pikepdf writes one token at a time.
    with BufferedWriter(writer, BUFFER_SIZE_BYTES) as stream:
        document.save(stream, fix_metadata_version=False)
    return FileDigest(writer.sha256.hexdigest(), writer.size_bytes)
