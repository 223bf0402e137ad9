import re
from functools import partial
from uuid import uuid4

import pytest

from snapline.config.drive_providers import DriveProvider
from snapline.services.drives.sync_job import sync_drive
from tests.support.concurrency import run_concurrently
from tests.support.drives import connect_drive, list_links
from tests.support.gallery import post_batch, post_restore
from tests.support.jobs import list_jobs
from tests.support.photos import create_jpeg, upload_photo
from tests.support.projects import create_project
from tests.support.versions import upload_version


def set_enabled(user, link, enabled):
    return user.patch(f"/drive-links/{link['id']}", json={"enabled": enabled}).raise_for_status().json()


def read_files(drive):
    return [drive.find_item(path).content for path in drive.list_file_paths()]


@pytest.mark.parametrize("provider", DriveProvider)
def test_upload_is_copied_to_the_folder_of_its_stamped_date(owner, drive):
    project, content = create_project(owner, name="Lot 4/5: East."), create_jpeg()
    drive.link_project(project)

    upload_photo(owner, project, content, capturedAt="2026-11-23T16:09:00-08:00")
    drive.run_sync()

    [path] = drive.list_file_paths()
    assert re.fullmatch(r"Lot 4-5- East/2026-11-23/2026-11-23_16-09-00_[0-9a-f]{8}\.jpg", path)
    assert read_files(drive) == [content]


def test_sync_and_renditions_use_different_queues(runtime, owner, project, drive, link):
    photo = upload_photo(owner, project)

    jobs = list_jobs(runtime, photo["id"]) + list_jobs(runtime, drive.id)
    assert [job.queue_name for job in jobs] == ["celery", "drives"]


def test_link_counts_pending_photos(owner, project, link, photo):
    [status] = list_links(owner, project)

    assert (status["pendingCount"], status["syncedCount"], status["lastSyncAt"]) == (1, 0, None)


def test_link_records_the_last_sync(owner, project, drive, link, photo):
    drive.run_sync()

    [status] = list_links(owner, project)
    assert (status["pendingCount"], status["syncedCount"], status["lastError"]) == (0, 1, None)
    assert status["lastSyncAt"] is not None


def test_three_equal_photos_of_one_second_are_three_files(owner, project, drive, link):
    content, id_prefix = create_jpeg(), str(uuid4())[:-1]
    for index in range(3):
        upload_photo(owner, project, content, id=f"{id_prefix}{index}")

    drive.run_sync()

    assert len(drive.list_file_paths()) == 3


@pytest.mark.parametrize("provider", [DriveProvider.GOOGLE_DRIVE])
def test_ten_parallel_uploads_and_jobs_create_one_day_folder(runtime, owner, project, drive, link):
    drive.account.behavior.index_delay_seconds = 60

    def upload_and_sync():
        upload_photo(owner, project)
        sync_drive(runtime, drive.id)

    run_concurrently([upload_and_sync] * 10)
    drive.run_sync()

    [project_folder] = drive.find_item().children
    assert [len(day_folder.children) for day_folder in project_folder.children] == [10]


def test_uploads_concurrent_with_linking_are_all_queued(owner, project, drive):
    run_concurrently([partial(drive.link_project, project), *[partial(upload_photo, owner, project)] * 8])

    assert list_links(owner, project)[0]["pendingCount"] == 8


def test_new_version_is_a_file_beside_the_original(owner, drive, link, photo):
    drive.run_sync()

    upload_version(owner, photo)
    drive.run_sync()

    original_path, version_path = drive.list_file_paths()
    assert version_path.startswith(original_path.replace(".jpg", "_markup_"))


def test_linking_backfills_the_original_and_the_current_version(owner, project, drive):
    original, current = create_jpeg(), create_jpeg()
    photo = upload_photo(owner, project, original)
    upload_version(owner, photo)
    upload_version(owner, photo, current)

    drive.link_project(project)
    drive.run_sync()

    assert read_files(drive) == [original, current]


def test_switching_off_stops_pending_photos(owner, drive, link, photo):
    set_enabled(owner, link, False)

    drive.run_sync()

    assert drive.list_file_paths() == []


def test_switching_on_backfills(owner, project, drive, link):
    set_enabled(owner, link, False)
    upload_photo(owner, project)

    set_enabled(owner, link, True)
    drive.run_sync()

    assert len(drive.list_file_paths()) == 1


def test_project_syncs_to_several_drives(owner, project, drive, link):
    second_drive = connect_drive(owner, DriveProvider.DROPBOX)
    second_drive.link_project(project)

    upload_photo(owner, project)
    drive.run_sync()
    second_drive.run_sync()

    assert len(drive.list_file_paths()) == len(second_drive.list_file_paths()) == 1


def test_unlinked_project_is_not_copied(owner, drive, link):
    upload_photo(owner, create_project(owner, name="Private"))

    drive.run_sync()

    assert drive.list_file_paths() == []


def test_linking_the_same_folder_again_keeps_the_link(project, drive, link):
    assert drive.link_project(project)["id"] == link["id"]


def test_changing_the_folder_copies_the_photos_and_keeps_the_old_files(owner, project, drive, link, photo):
    drive.run_sync()
    [path] = drive.list_file_paths()

    drive.link_project(project, folderRef="root")
    drive.run_sync()

    assert drive.list_file_paths() == [f"/{path}", path]
    assert len(list_links(owner, project)) == 1


@pytest.mark.parametrize("provider", DriveProvider)
def test_removing_and_adding_a_link_duplicates_nothing(owner, project, drive, link, photo):
    drive.run_sync()
    owner.delete(f"/drive-links/{link['id']}").raise_for_status()

    drive.link_project(project)
    drive.run_sync()

    assert len(drive.list_file_paths()) == 1


def test_renaming_the_project_keeps_its_folder(owner, project, drive, link, photo):
    drive.run_sync()
    owner.patch(f"/projects/{project['id']}", json={"name": "Renamed"}).raise_for_status()

    upload_photo(owner, project)
    drive.run_sync()

    assert [folder.name for folder in drive.find_item().children] == [project["name"]]


def test_deleting_a_photo_keeps_its_file(owner, drive, link, photo):
    drive.run_sync()

    owner.delete(f"/photos/{photo['id']}").raise_for_status()
    drive.run_sync()

    assert len(drive.list_file_paths()) == 1


def test_photo_deleted_while_pending_is_not_copied(owner, drive, link, photo):
    owner.delete(f"/photos/{photo['id']}").raise_for_status()

    drive.run_sync()

    assert drive.list_file_paths() == []


def test_restored_photo_is_copied(owner, project, drive, photo):
    owner.delete(f"/photos/{photo['id']}").raise_for_status()
    drive.link_project(project)

    post_restore(owner, project, [photo]).raise_for_status()
    drive.run_sync()

    assert len(drive.list_file_paths()) == 1


def test_moved_photo_is_copied_only_for_its_new_project(owner, drive, link, photo):
    destination = create_project(owner, name="Harbor Point")
    drive.link_project(destination)

    post_batch(owner, "move", [photo], projectId=destination["id"]).raise_for_status()
    drive.run_sync()

    assert [path.split("/")[0] for path in drive.list_file_paths()] == ["Harbor Point"]
