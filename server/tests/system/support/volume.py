"""A small file system in memory, which a test can fill without using the machine's disk. Needs Linux."""

import errno
from contextlib import contextmanager
from pathlib import Path

from tests.support.processes import ServerProcess


@contextmanager
def mount_volume(directory, size_bytes):
    """Yields the path of a tmpfs in a private mount namespace, which needs no privileges and ends with its process."""
    mount_path, log_path = directory / "volume", directory / "volume.log"
    mount_path.mkdir()
    script = 'mount -t tmpfs -o "size=$1" tmpfs "$2" && echo ready && exec sleep infinity'
    arguments = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh", size_bytes, mount_path]
    with ServerProcess(arguments, log_path, lambda: log_path.read_text() == "ready\n") as process:
        process.wait_until_ready()
        yield Path(f"/proc/{process.pid}/root{mount_path}")


@contextmanager
def fill_volume(volume_path):
    padding_path = volume_path / "padding"
    with padding_path.open("wb", buffering=0) as padding_file:
        try:
            while True:
                padding_file.write(bytes(1024 * 1024))
        except OSError as error:
            if error.errno != errno.ENOSPC:
                raise
    yield
    padding_path.unlink()
