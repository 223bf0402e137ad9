import errno
import os
from threading import current_thread

import pytest

from snapline.adapters.directory_object_store import DirectoryObjectStore
from snapline.adapters.object_store import StorageUnavailableError
from snapline.adapters.syncing_file import SYNC_INTERVAL_BYTES


def test_failed_background_sync_stores_nothing(tmp_path, monkeypatch):
    test_thread = current_thread()

    def fail_in_background(_descriptor):
        if current_thread() is not test_thread:
            raise OSError(errno.EIO, "Input/output error")

    monkeypatch.setattr(os, "fsync", fail_in_background)

    with pytest.raises(StorageUnavailableError), DirectoryObjectStore(tmp_path).open_writer("key") as stream:
        stream.write(bytes(SYNC_INTERVAL_BYTES))

    assert list(tmp_path.iterdir()) == []
