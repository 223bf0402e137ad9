"""Temporary failures of media storage. Each is a context manager that takes the settings."""

import errno
from contextlib import contextmanager
from unittest.mock import patch


def simulate_full_disk(_settings):
    return patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device"))


@contextmanager
def simulate_unmounted_volume(settings):
    moved_directory = settings.media_directory.rename(settings.media_directory.with_suffix(".unmounted"))
    try:
        yield
    finally:
        moved_directory.rename(settings.media_directory)


STORAGE_OUTAGES = [simulate_full_disk, simulate_unmounted_volume]
