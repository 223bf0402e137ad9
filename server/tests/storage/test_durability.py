import errno
import os

import pytest

from snapline.adapters.directory_object_store import DirectoryObjectStore
from snapline.adapters.object_store import StorageUnavailableError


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
