"""Keeping the cause of an I/O error that passes through Tink."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import IOBase
from typing import BinaryIO, cast

from tink import TinkError


class _ErrorRecordingStream(IOBase):
    def __init__(self, stream: BinaryIO) -> None:
        self.error: Exception | None = None
        self._stream = stream

    def readable(self) -> bool:
        return True

    def writable(self) -> bool:
        return True

    def read(self, size: int = -1) -> bytes:
        with self._record_error():
            return self._stream.read(size)

    def write(self, content: bytes) -> int:
        with self._record_error():
            return self._stream.write(content)

    @contextmanager
    def _record_error(self) -> Iterator[None]:
        try:
            yield
        except Exception as error:
            self.error = error
            raise


@contextmanager
def preserve_errors(stream: BinaryIO) -> Iterator[BinaryIO]:
    """Tink reports a failure of its stream as a TinkError, so a full disk or a timeout would look like tampering.

    Yields the stream to pass to Tink. Closing it, as Tink does, leaves `stream` open.
    """
    recording_stream = _ErrorRecordingStream(stream)
    try:
        yield cast(BinaryIO, recording_stream)
    except TinkError:
        if recording_stream.error:
            raise recording_stream.error from None
        raise
