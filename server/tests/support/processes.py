"""Server processes that a test starts for itself, on free loopback ports."""

import os
import signal
import socket
import subprocess
from contextlib import ExitStack, suppress

from tests.support.concurrency import wait_until

TIMEOUT_SECONDS = 120


def find_free_ports(port_count):
    with ExitStack() as stack:
        listeners = [stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)]
        return [listener.getsockname()[1] for listener in listeners]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


class ServerProcess:
    """A restartable process in a process group of its own. Leaving its `with` block kills the group."""

    def __init__(self, arguments, log_path, is_ready=lambda: True, **popen_options):
        self.log_path = log_path
        self._arguments = list(map(str, arguments))
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.kill()

    @property
    def pid(self):
        return self._process.pid

    def start(self):
        with self.log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self._arguments,
                stdout=log,
                stderr=log,
                cwd=self.log_path.parent,
                start_new_session=True,
                **self._popen_options,
            )

    def wait_until_ready(self):
        wait_until(lambda: self._process.poll() is not None or self._is_ready(), TIMEOUT_SECONDS)
        if self._process.returncode is not None:
            raise RuntimeError(f"process exited: arguments={self._arguments}, log={self.log_path.read_text()}")

    def stop(self, signal_number=signal.SIGTERM):
        """Signals only the group's leader, and waits for it to exit."""
        self._process.send_signal(signal_number)
        self.wait_for_exit()

    def wait_for_exit(self):
        self._process.wait(TIMEOUT_SECONDS)

    def kill(self):
        if self._process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
