"""Typesetting in a child process. A thread would not run in parallel with decryption: both hold the GIL."""

import sys
from concurrent.futures import Future, ThreadPoolExecutor
from multiprocessing import Pipe
from subprocess import Popen
from typing import NamedTuple

from snapline.services.reports.pdf.content import ReportContent

COMMAND = [sys.executable, "-m", "snapline.services.reports.pdf.typesetter_main"]
TIMEOUT_SECONDS = 120


class TypesettingError(Exception):
    pass


class SerializedPages(NamedTuple):
    """All of a PDF except its photos."""

    objects_by_number: dict[int, bytes]
    trailer_dictionary: bytes


class Typesetter:
    """Starts its process on first use, and again after a failure. The process exits when its parent does."""

    def __init__(self) -> None:
        self.process: Popen[bytes] | None = None
        # One thread pairs each request with its response, also when the caller no longer waits for it.
        self._executor = ThreadPoolExecutor(max_workers=1)

    def submit_content(self, content: ReportContent) -> Future[SerializedPages]:
        """The future raises TypesettingError for any failure."""
        return self._executor.submit(self._request_pages, content)

    def stop_process(self) -> None:
        if self.process:
            self.process.kill()
            self.process.wait()

    def _start_process(self) -> None:
        self._connection, child_connection = Pipe()
        with child_connection:
            descriptor = child_connection.fileno()
            # In its own session, the process does not receive the Ctrl-C after which a worker finishes its job.
            self.process = Popen([*COMMAND, str(descriptor)], pass_fds=[descriptor], start_new_session=True)

    def _request_pages(self, content: ReportContent) -> SerializedPages:
        try:
            if self.process is None or self.process.poll() is not None:
                self._start_process()
            self._connection.send(content)
            if not self._connection.poll(TIMEOUT_SECONDS):
                raise TimeoutError(f"timeout_seconds={TIMEOUT_SECONDS}")
            response: SerializedPages | TypesettingError = self._connection.recv()
        except (OSError, EOFError) as error:
            self.stop_process()
            raise TypesettingError(f"no response from the typesetter process: {error!r}") from error
        if isinstance(response, TypesettingError):
            raise response
        return response
