"""Typesetting in a child process. A thread would not run in parallel with decryption: both hold the GIL."""

import pickle
import sys
from concurrent.futures import Future, ThreadPoolExecutor
from socket import socketpair
from subprocess import Popen
from typing import NamedTuple

from snapline.services.reports.pdf.content import ReportContent

TYPESETTER_COMMAND = [sys.executable, "-m", "snapline.services.reports.pdf.typesetter_main"]
SOCKET_TIMEOUT_SECONDS = 120


class TypesettingError(Exception):
    pass


class SerializedPages(NamedTuple):
    """All of a PDF except its photos."""

    objects_by_number: dict[int, bytes]
    trailer_dictionary: bytes


class Typesetter:
    """Starts its process on first use, and again when that process has ended."""

    def __init__(self) -> None:
        self.process: Popen[bytes] | None = None
        # One thread pairs each request with its response, also when the caller no longer waits for it.
        self._executor = ThreadPoolExecutor(max_workers=1)

    def submit_content(self, content: ReportContent) -> Future[SerializedPages]:
        """On a failure, the future raises TypesettingError with the original error as its cause."""
        return self._executor.submit(self._request_pages, content)

    def stop_process(self) -> None:
        if self.process:
            self.process.kill()
            self.process.wait()
            self._socket.close()

    def _start_process(self) -> None:
        self._socket, child_socket = socketpair()
        self._socket.settimeout(SOCKET_TIMEOUT_SECONDS)
        with child_socket:
            descriptor = child_socket.fileno()
            # In its own session, the process does not receive the Ctrl-C after which a worker finishes its job.
            self.process = Popen([*TYPESETTER_COMMAND, str(descriptor)], pass_fds=[descriptor], start_new_session=True)

    def _request_pages(self, content: ReportContent) -> SerializedPages:
        try:
            if self.process is None or self.process.poll() is not None:
                self._start_process()
            self._socket.sendall(pickle.dumps(content))
            with self._socket.makefile("rb") as stream:
                response: SerializedPages | Exception = pickle.load(stream)
        except (OSError, EOFError, pickle.UnpicklingError) as error:
            self.stop_process()
            raise TypesettingError("no response from the typesetter process") from error
        if isinstance(response, Exception):
            raise TypesettingError("error in the typesetter process") from response
        return response
