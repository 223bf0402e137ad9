import os
import subprocess
import sys
import time
from uuid import uuid4

import pytest

from snapline.adapters.directory_object_store import MAX_WRITER_IDLE_SECONDS
from tests.support.maintenance import run_maintenance
from tests.support.photos import list_media_files

KILLED_WRITER_PROGRAM = """
import os, pathlib, sys
from snapline.adapters.directory_object_store import DirectoryObjectStore

with DirectoryObjectStore(pathlib.Path(sys.argv[1])).open_writer(sys.argv[2]):
    os._exit(0)
"""


@pytest.fixture
def file_name():
    return str(uuid4())


@pytest.fixture
def abandoned_path(settings, file_name):
    arguments = [settings.media_directory, f"reports/ab/{file_name}"]
    subprocess.run([sys.executable, "-c", KILLED_WRITER_PROGRAM, *arguments], check=True)
    (path,) = list_media_files(settings, f"{file_name}*")
    yield path
    path.unlink(missing_ok=True)


def test_maintenance_deletes_the_file_of_a_killed_writer(runtime, abandoned_path):
    modified_at = time.time() - MAX_WRITER_IDLE_SECONDS - 1
    os.utime(abandoned_path, (modified_at, modified_at))

    run_maintenance(runtime)

    assert not abandoned_path.exists()


def test_deleting_a_key_deletes_the_file_of_its_killed_writer(runtime, file_name, abandoned_path):
    runtime.adapters.media_storage.delete(f"reports/ab/{file_name}")

    assert not abandoned_path.exists()


def test_maintenance_keeps_the_file_of_a_running_writer(runtime, file_name):
    storage = runtime.adapters.media_storage

    with storage.open_writer(f"reports/ab/{file_name}") as stream:
        stream.write(b"content")
        run_maintenance(runtime)

    assert storage.read_bytes(f"reports/ab/{file_name}") == b"content"
