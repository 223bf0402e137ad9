import pytest

from snapline.services.drives import backfill
from tests.support.drives import list_links
from tests.support.jobs import list_jobs, run_jobs
from tests.support.photos import upload_photo

BATCH_SIZE = 2
PHOTO_COUNT = 5


@pytest.fixture
def large_project(monkeypatch, owner, project):
    monkeypatch.setattr(backfill, "BATCH_SIZE", BATCH_SIZE)
    for _ in range(PHOTO_COUNT):
        upload_photo(owner, project)
    return project


def test_project_smaller_than_a_batch_needs_no_job(runtime, project, photo, drive):
    drive.link_project(project)

    assert list_jobs(runtime, project["id"]) == []


def test_request_queues_one_batch(large_project, drive):
    assert drive.link_project(large_project)["pendingCount"] == BATCH_SIZE


def test_every_photo_is_copied_once_after_the_job(runtime, large_project, drive):
    drive.link_project(large_project)
    drive.run_sync()

    run_jobs(runtime, large_project["id"])
    drive.run_sync()

    assert len(drive.list_file_paths()) == PHOTO_COUNT


def test_job_queues_nothing_for_a_link_that_was_switched_off(runtime, owner, large_project, drive):
    link = drive.link_project(large_project)
    owner.patch(f"/drive-links/{link['id']}", json={"enabled": False}).raise_for_status()

    run_jobs(runtime, large_project["id"])

    assert list_links(owner, large_project)[0]["pendingCount"] == BATCH_SIZE


def test_resumed_link_has_pending_files_before_the_job(runtime, owner, large_project, drive):
    link = drive.link_project(large_project)
    run_jobs(runtime, large_project["id"])
    drive.run_sync()
    owner.patch(f"/drive-links/{link['id']}", json={"enabled": False}).raise_for_status()
    upload_photo(owner, large_project, capturedAt="2100-01-01T09:00:00Z")

    response = owner.patch(f"/drive-links/{link['id']}", json={"enabled": True})

    assert response.json()["pendingCount"] == 1
