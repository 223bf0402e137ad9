from datetime import timedelta

import pytest
from sqlalchemy import update

from snapline.config.drive_providers import DriveProvider
from snapline.models.membership import Membership
from snapline.services.drives import sync_job
from snapline.services.drives.connections import pause_connection
from snapline_dev.drives.store import FakeBehavior, Fault
from tests.support.drives import connect_drive, list_drives, list_links
from tests.support.mail import read_mail
from tests.support.photos import create_jpeg, list_media_files, upload_photo
from tests.support.projects import add_member

ONE_HOUR = timedelta(hours=1)


def get_status(user, project):
    [link] = list_links(user, project)
    return link["lastError"], link["pendingCount"]


def test_expired_access_token_does_not_pause_sync(owner, project, drive, link, photo, fake_store):
    fake_store.expire_access_tokens(drive.account)

    drive.run_sync()

    assert get_status(owner, project) == (None, 0)


def test_revoked_grant_pauses_sync_and_the_photo_still_uploads(owner, project, drive, link):
    drive.revoke_grants()
    content = create_jpeg()

    photo = upload_photo(owner, project, content)
    drive.run_sync()

    assert get_status(owner, project) == ("drive_reconnect_required", 1)
    assert owner.get(f"/photos/{photo['id']}/file").content == content


def test_revoked_grant_is_mailed_once(app, owner, project, drive, link, photo):
    drive.revoke_grants()

    drive.run_sync()
    upload_photo(owner, project)
    drive.run_periodic_sync(elapsed=ONE_HOUR)
    owner.get(f"/drives/{drive.id}/folders")

    subjects = [mail["subject"] for mail in read_mail(app, owner.email)]
    assert subjects.count("Reconnect OneDrive to keep your photos syncing") == 1


@pytest.mark.parametrize("provider", DriveProvider)
def test_reconnecting_backfills(owner, project, drive, link, photo):
    drive.revoke_grants()
    drive.run_sync()
    upload_photo(owner, project)

    drive.reconnect_account()
    drive.run_sync()

    assert get_status(owner, project) == (None, 0)
    assert len(drive.list_file_paths()) == 2


def test_failure_of_an_earlier_grant_does_not_pause_a_reconnected_drive(runtime, owner, drive):
    stale_connection = drive.load_connection()
    drive.reconnect_account()

    with runtime.begin_transaction() as context:
        pause_connection(context, stale_connection)

    assert not list_drives(owner)[0]["needsReconnect"]


@pytest.mark.parametrize("provider", DriveProvider)
def test_lost_responses_duplicate_no_file_or_folder(drive, link, photo, monkeypatch):
    monkeypatch.setattr(sync_job, "FIRST_RETRY_DELAY_SECONDS", 0)
    drive.account.behavior = FakeBehavior(lost_write_count=3, index_delay_seconds=60)

    drive.run_sync()

    assert [len(item.children) for item in drive.find_item().iter_descendants()] == [1, 1, 0]


@pytest.mark.parametrize(("elapsed_seconds", "expected_pending_count"), [(300, 1), (601, 0)])
def test_rate_limit_delays_the_retry_by_retry_after(
    owner, project, drive, link, photo, elapsed_seconds, expected_pending_count
):
    drive.account.behavior = FakeBehavior(fault_rate=1, faults=[Fault.RATE_LIMIT], retry_after_seconds=600)
    drive.run_sync()
    drive.account.behavior = FakeBehavior()

    drive.run_periodic_sync(elapsed=timedelta(seconds=elapsed_seconds))

    assert get_status(owner, project) == (None, expected_pending_count)


@pytest.fixture
def long_outage(drive, link, photo):
    drive.account.behavior = FakeBehavior(fault_rate=1, faults=[Fault.RATE_LIMIT], retry_after_seconds=60)
    for _ in range(sync_job.REPORTED_FAILURE_COUNT):
        drive.run_periodic_sync(elapsed=ONE_HOUR)


def test_long_outage_is_reported(owner, project, long_outage):
    assert get_status(owner, project) == ("drive_unavailable", 1)


def test_sync_resumes_after_a_long_outage(owner, project, drive, long_outage):
    drive.account.behavior = FakeBehavior()

    drive.run_periodic_sync(elapsed=ONE_HOUR)

    assert get_status(owner, project) == (None, 0)


@pytest.fixture
def full_drive(drive, link, photo):
    drive.account.behavior.is_full = True
    drive.run_sync()
    return drive


def test_full_drive_is_reported(owner, project, full_drive):
    assert get_status(owner, project) == ("drive_full", 1)


def test_full_drive_is_retried_later(owner, project, full_drive):
    full_drive.account.behavior.is_full = False

    full_drive.run_periodic_sync(elapsed=ONE_HOUR)

    assert get_status(owner, project) == (None, 0)


def test_full_drive_is_retried_on_request(owner, project, full_drive, link):
    full_drive.account.behavior.is_full = False

    owner.patch(f"/drive-links/{link['id']}", json={"enabled": True})
    full_drive.run_sync()

    assert get_status(owner, project) == (None, 0)


def test_read_only_folder_is_reported(owner, project, drive, link, photo):
    drive.account.behavior.is_read_only = True

    drive.run_sync()

    assert get_status(owner, project) == ("drive_folder_forbidden", 1)


@pytest.mark.parametrize("provider", DriveProvider)
def test_deleted_link_folder_is_reported_and_not_created_again(owner, project, drive, link, photo):
    drive.run_sync()
    drive.account.trash_item(drive.folder_path)

    upload_photo(owner, project)
    drive.run_sync()

    assert get_status(owner, project) == ("drive_folder_missing", 1)
    assert drive.find_item() is None


@pytest.mark.parametrize("provider", DriveProvider)
def test_deleted_project_folder_is_created_again_for_new_photos(owner, project, drive, link, photo):
    drive.run_sync()
    drive.account.trash_item(f"{drive.folder_path}/{project['name']}")

    upload_photo(owner, project)
    drive.run_sync()

    assert get_status(owner, project) == (None, 0)
    assert len(drive.list_file_paths()) == 1


def test_file_with_the_project_folders_name_is_kept(project, drive, link, photo):
    drive.account.add_item(drive.find_item(), project["name"], b"notes")

    drive.run_sync()

    assert [item.name for item in drive.find_item().children] == [project["name"], f"{project['name']} (2)"]


def test_unreadable_photo_does_not_block_the_others(settings, owner, project, drive, link, photo):
    list_media_files(settings, photo["id"])[0].unlink()
    upload_photo(owner, project)

    drive.run_sync()

    assert get_status(owner, project) == ("drive_request_failed", 1)
    assert len(drive.list_file_paths()) == 1


@pytest.mark.parametrize("change", [{"role": "editor"}, {"status": "removed"}])
def test_sync_stops_when_the_linking_user_may_no_longer_manage_it(app, runtime, owner, project, photo, change):
    admin = add_member(app, project, "admin")
    drive = connect_drive(admin)
    drive.link_project(project)

    with runtime.begin_transaction() as context:
        context.session.execute(update(Membership).filter_by(user_id=admin.user_id).values(**change))
    drive.run_sync()

    assert drive.list_file_paths() == []
    assert get_status(owner, project) == ("drive_permission_lost", 1)


def test_sync_stops_when_the_project_is_deleted(owner, project, drive, link, photo):
    owner.delete(f"/projects/{project['id']}").raise_for_status()

    drive.run_sync()

    assert drive.list_file_paths() == []
