"""The behavior that every DriveClient must have. Each real client runs against its provider's fake server."""

import pytest

from snapline.adapters.drives import errors
from snapline.adapters.drives.client import DriveUpload
from snapline.config.drive_providers import DriveProvider
from snapline.services.drives.clients import create_client
from snapline_dev.drives import oauth as fake_oauth
from snapline_dev.drives.store import FakeBehavior, Fault
from tests.support.drives import FOLDER_NAME

pytestmark = pytest.mark.parametrize("provider", DriveProvider)


@pytest.fixture
def client(runtime, drive):
    return create_client(runtime, drive.load_connection())


def build_upload(client, name="photo.jpg", content=b"original"):
    return DriveUpload(name, "image/jpeg", content, client.reserve_item_id())


def test_get_account_returns_the_email(client, drive):
    assert client.get_account().email == drive.account.email


def test_list_folders_returns_every_folder_across_pages_and_no_file(client, drive):
    drive.account.behavior.page_size = 2
    for name, content in [("A", None), ("B", None), ("c.jpg", b"c"), ("d.jpg", b"d"), ("E", None)]:
        drive.account.add_item(drive.find_item(), name, content)

    pages = [client.list_folders(drive.folder_ref)]
    while pages[-1].next_cursor:
        pages.append(client.list_folders(drive.folder_ref, pages[-1].next_cursor))

    assert len(pages) > 1
    assert [folder.name for page in pages for folder in page.items] == ["A", "B", "E"]


def test_get_folder_returns_the_name(client, drive):
    assert client.get_folder(drive.folder_ref).name == FOLDER_NAME


def test_get_folder_raises_when_an_ancestor_is_in_the_trash(client, drive):
    child = client.ensure_folder(drive.folder_ref, "Child", None)
    drive.account.trash_item(drive.folder_path)

    with pytest.raises(errors.FolderNotFoundError):
        client.get_folder(child.ref)


def test_get_folder_raises_for_a_malformed_ref(client):
    with pytest.raises(errors.FolderNotFoundError):
        client.get_folder("../about?x=")


def test_ensure_folder_returns_the_existing_folder(client, drive):
    name = "O'Brien & Łódź + 東京"
    first_folder = client.ensure_folder(drive.folder_ref, name, client.reserve_item_id())

    assert client.ensure_folder(drive.folder_ref, name, client.reserve_item_id()) == first_folder
    assert [item.name for item in drive.find_item().children] == [name]


def test_ensure_folder_after_a_lost_response_creates_one_folder(client, drive):
    reserved_id = client.reserve_item_id()
    drive.account.behavior = FakeBehavior(lost_write_count=1, index_delay_seconds=60)
    with pytest.raises(errors.DriveUnavailableError):
        client.ensure_folder(drive.folder_ref, "2026-11-23", reserved_id)

    folder = client.ensure_folder(drive.folder_ref, "2026-11-23", reserved_id)

    assert client.get_folder(folder.ref) == folder
    assert len(drive.find_item().children) == 1


def test_upload_stores_a_large_file_under_a_unicode_name(client, drive):
    name, content = "Nguyễn's 基础 & T+M.pdf", bytes(range(256)) * 24_000

    client.upload_file(drive.folder_ref, build_upload(client, name, content))

    assert drive.find_item(name).content == content


def test_upload_follows_a_renamed_folder(client, drive):
    folder = drive.find_item()
    folder.name = "Renamed"

    client.upload_file(drive.folder_ref, build_upload(client))

    assert drive.account.list_file_paths() == [f"{folder.path}/photo.jpg"]


def test_upload_after_a_lost_response_stores_one_file(client, drive):
    upload = build_upload(client)
    drive.account.behavior = FakeBehavior(lost_write_count=1, index_delay_seconds=60)
    with pytest.raises(errors.DriveUnavailableError):
        client.upload_file(drive.folder_ref, upload)

    client.upload_file(drive.folder_ref, upload)

    assert drive.list_file_paths() == ["photo.jpg"]


def test_separate_upload_of_an_equal_file_stores_one_file(client, drive):
    client.upload_file(drive.folder_ref, build_upload(client))

    client.upload_file(drive.folder_ref, build_upload(client))

    assert drive.list_file_paths() == ["photo.jpg"]


def test_upload_never_replaces_a_different_file_of_the_same_size(client, drive):
    client.upload_file(drive.folder_ref, build_upload(client, content=b"original"))

    with pytest.raises(errors.NameConflictError):
        client.upload_file(drive.folder_ref, build_upload(client, content=b"modified"))

    assert drive.find_item("photo.jpg").content == b"original"


@pytest.mark.parametrize(
    ("behavior", "expected_error"),
    [
        pytest.param(FakeBehavior(is_full=True), errors.DriveFullError, id="full"),
        pytest.param(FakeBehavior(is_read_only=True), errors.FolderForbiddenError, id="readOnly"),
        *(
            pytest.param(FakeBehavior(fault_rate=1, faults=[fault]), errors.DriveUnavailableError, id=fault.value)
            for fault in Fault
        ),
    ],
)
def test_upload_failure_is_classified(client, drive, behavior, expected_error):
    upload = build_upload(client)
    drive.account.behavior = behavior

    with pytest.raises(expected_error):
        client.upload_file(drive.folder_ref, upload)


def test_expired_access_token_is_refreshed_and_stored(runtime, client, drive, fake_store):
    expired_tokens = client.tokens
    fake_store.expire_access_tokens(drive.account)

    client.get_folder(drive.folder_ref)

    assert create_client(runtime, drive.load_connection()).tokens == client.tokens != expired_tokens


def test_second_refresh_succeeds(client, drive, fake_store):
    fake_store.expire_access_tokens(drive.account)
    client.get_folder(drive.folder_ref)
    fake_store.expire_access_tokens(drive.account)

    assert client.get_folder(drive.folder_ref).name == FOLDER_NAME


def test_revoked_grant_raises(client, drive):
    drive.revoke_grants()

    with pytest.raises(errors.GrantRevokedError):
        client.get_folder(drive.folder_ref)


def test_rejected_client_secret_is_not_a_revoked_grant(client, drive, fake_store, monkeypatch):
    fake_store.expire_access_tokens(drive.account)
    monkeypatch.setattr(fake_oauth, "CLIENT_SECRET", "rotated")

    with pytest.raises(errors.ClientRejectedError):
        client.get_folder(drive.folder_ref)
