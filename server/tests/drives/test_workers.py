"""Real worker processes against the fake providers over HTTP. `npm run test:drive-faults` runs it with 1,000 photos."""

import os
import signal
import socket
import subprocess
import sys
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from threading import Thread

import httpx
import pytest
import uvicorn

from snapline.config.drive_providers import DriveProvider
from snapline.routes.drives import PROVIDER_THREAD_COUNT
from snapline_dev.app import create_dev_app
from snapline_dev.drives.store import FakeBehavior, Fault
from tests.support.concurrency import wait_until
from tests.support.databases import create_test_database
from tests.support.drives import connect_drive, list_links
from tests.support.jobs import list_jobs
from tests.support.photos import compute_sha256, upload_photo
from tests.support.plans import set_plan
from tests.support.reports import create_report, get_report, post_pdf

PHOTO_COUNT = int(os.environ.get("DRIVE_FAULT_PHOTO_COUNT", 20))
PHOTOS_PER_DAY = 10
FAULT_RATE = 0.05
# The size of the thread pool in which FastAPI runs synchronous routes.
API_THREAD_COUNT = 40
TIMEOUT_SECONDS = 300 + 2 * PHOTO_COUNT


@pytest.fixture(scope="module")
def app():
    """Listens on a loopback port, and has a database of its own so that the workers find no other test's jobs."""
    listener = socket.create_server(("127.0.0.1", 0))
    with create_test_database(api_port=listener.getsockname()[1]) as settings:
        app = create_dev_app(settings)
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        with run_worker_process(app, "worker"):
            yield app
        server.should_exit = True
        thread.join()


@pytest.fixture
def drives(owner, project):
    drives = [connect_drive(owner, provider) for provider in DriveProvider]
    for drive in drives:
        drive.link_project(project)
    yield drives
    set_stalling(drives, False)


@contextmanager
def run_worker_process(app, command):
    """On exit, the process is killed with SIGKILL."""
    settings = app.state.runtime.settings
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "API_PORT": str(settings.api_port),
        "PYTHONPATH": os.pathsep.join(sys.path),
    }
    arguments = [sys.executable, "-m", "snapline_dev", command]
    with subprocess.Popen(arguments, env=environment, start_new_session=True) as process:
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)


def set_stalling(drives, is_stalling):
    for drive in drives:
        drive.account.behavior.is_stalling_writes = is_stalling


def wait_until_stalled(drives):
    wait_until(lambda: all(drive.account.stalled_write_count for drive in drives), TIMEOUT_SECONDS)


def wait_until_copied(drives, file_count):
    for drive in drives:
        wait_until(lambda account=drive.account: account.count_files() >= file_count, TIMEOUT_SECONDS)


def upload_photos(owner, project, photo_count):
    first_capture = datetime(2026, 1, 5, 9, 41, tzinfo=UTC)
    return [
        upload_photo(owner, project, capturedAt=(first_capture + timedelta(days=index // PHOTOS_PER_DAY)).isoformat())
        for index in range(photo_count)
    ]


def list_day_contents(drive):
    """Returns the name of each day folder, with the hashes of its files."""
    [project_folder] = drive.find_item().children
    return sorted(
        (folder.name, sorted(compute_sha256(item.content) for item in folder.children))
        for folder in project_folder.children
    )


def test_stalled_drives_delay_no_upload_rendition_or_report(app, owner, project, drives):
    set_plan(owner, "pro")
    set_stalling(drives, True)
    with run_worker_process(app, "drive-worker"):
        upload_photo(owner, project)
        wait_until_stalled(drives)

        photo = upload_photo(owner, project)
        report = create_report(owner, project, [photo])
        post_pdf(owner, report).raise_for_status()

        assert wait_until(lambda: not list_jobs(app.state.runtime, photo["id"]), TIMEOUT_SECONDS)
        assert wait_until(lambda: get_report(owner, report)["status"] == "ready", TIMEOUT_SECONDS)
        assert [link["syncedCount"] for link in list_links(owner, project)] == [0, 0, 0, 0]


def test_stalled_folder_requests_leave_threads_for_other_routes(app, owner, drives):
    drive = drives[0]
    base_url = f"http://127.0.0.1:{app.state.runtime.settings.api_port}"
    client = httpx.Client(base_url=base_url, headers=dict(owner.headers), timeout=TIMEOUT_SECONDS, trust_env=False)
    set_stalling([drive], True)

    with client, ThreadPoolExecutor(API_THREAD_COUNT) as executor:
        for index in range(API_THREAD_COUNT):
            executor.submit(client.post, f"/drives/{drive.id}/folders", json={"parentRef": "root", "name": str(index)})
        wait_until(lambda: drive.account.stalled_write_count >= PROVIDER_THREAD_COUNT, TIMEOUT_SECONDS)
        response = client.get("/projects")
        set_stalling([drive], False)

    assert (response.status_code, drive.account.stalled_write_count) == (200, PROVIDER_THREAD_COUNT)


def test_every_photo_arrives_exactly_once_despite_faults_and_a_killed_worker(app, owner, project, drives):
    for drive in drives:
        drive.account.behavior = FakeBehavior(fault_rate=FAULT_RATE, index_delay_seconds=TIMEOUT_SECONDS)
    with run_worker_process(app, "drive-worker"):
        photos = upload_photos(owner, project, PHOTO_COUNT // 2)
        wait_until_copied(drives, len(photos))
        # The worker dies while each drive has stored a file whose success the database has not recorded.
        set_stalling(drives, True)
        photos += upload_photos(owner, project, PHOTO_COUNT - len(photos))
        wait_until_stalled(drives)
    set_stalling(drives, False)

    with run_worker_process(app, "drive-worker"):
        wait_until_copied(drives, PHOTO_COUNT)
        wait_until(lambda: not any(link["pendingCount"] for link in list_links(owner, project)), TIMEOUT_SECONDS)

    fault_counts = sum((drive.account.fault_counts for drive in drives), Counter())
    print(f"photo_count={len(photos)},", ", ".join(f"{fault}={count}" for fault, count in fault_counts.items()))
    expected_contents = [
        (day, sorted(photo["sha256"] for photo in photos if photo["localDate"] == day))
        for day in sorted({photo["localDate"] for photo in photos})
    ]
    assert set(fault_counts) == set(Fault)
    assert [list_day_contents(drive) for drive in drives] == [expected_contents] * len(drives)
