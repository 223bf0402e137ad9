import errno
import os
import threading

import pytest

from snapline.adapters.directory_object_store import DirectoryObjectStore
from snapline.adapters.object_store import StorageUnavailableError
from snapline.adapters.synced_file import SYNC_INTERVAL_BYTES


def test_write_syncs_the_file_and_then_its_directory(tmp_path, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(os, "fsync", lambda descriptor: synced_inodes.append(os.fstat(descriptor).st_ino))

    with DirectoryObjectStore(tmp_path).open_writer("key") as stream:
        stream.write(b"content")

    assert synced_inodes == [(tmp_path / "key").stat().st_ino, tmp_path.stat().st_ino]


def test_failed_sync_stores_nothing(tmp_path, monkeypatch):
    def fail_sync(_descriptor):
        raise OSError(errno.EIO, "Input/output error")

    monkeypatch.setattr(os, "fsync", fail_sync)

    with pytest.raises(StorageUnavailableError), DirectoryObjectStore(tmp_path).open_writer("key") as stream:
        stream.write(b"content")

    assert list(tmp_path.iterdir()) == []


def test_failed_background_sync_of_a_large_file_stores_nothing(tmp_path, monkeypatch):
    def fail_background_sync(_descriptor):
        if threading.current_thread() is not writing_thread:
            raise OSError(errno.EIO, "Input/output error")

    writing_thread = threading.current_thread()
    monkeypatch.setattr(os, "fsync", fail_background_sync)

    with pytest.raises(StorageUnavailableError), DirectoryObjectStore(tmp_path).open_writer("key") as stream:
        stream.write(bytes(SYNC_INTERVAL_BYTES))

    assert list(tmp_path.iterdir()) == []


def test_large_file_is_synced_after_its_last_byte(tmp_path, monkeypatch):
    synced_sizes = []
    monkeypatch.setattr(os, "fsync", lambda descriptor: synced_sizes.append(os.fstat(descriptor).st_size))

    with DirectoryObjectStore(tmp_path).open_writer("key") as stream:
        stream.write(bytes(SYNC_INTERVAL_BYTES))
        stream.write(bytes(1))

    assert SYNC_INTERVAL_BYTES + 1 in synced_sizes
