import pytest

from snapline.config.drive_providers import DriveProvider
from snapline_dev.drives.store import FakeBehavior
from tests.support.drives import list_drives
from tests.support.responses import get_error

on_sharepoint = pytest.mark.parametrize("provider", [DriveProvider.SHAREPOINT])


def get_folders(drive, **params):
    return drive.user.get(f"/drives/{drive.id}/folders", params=params)


def list_folders(drive, **params):
    return get_folders(drive, **params).raise_for_status().json()["items"]


def post_folder(drive, name):
    return drive.user.post(f"/drives/{drive.id}/folders", json={"parentRef": drive.folder_ref, "name": name})


@on_sharepoint
def test_sharepoint_sites_are_paged(drive):
    drive.account.behavior.page_size = 1

    [site] = list_folders(drive, cursor=get_folders(drive).json()["nextCursor"])

    assert (site["name"], site["kind"]) == ("Head Office", "site")


@on_sharepoint
def test_sharepoint_site_search_ignores_query_syntax(drive):
    assert [site["name"] for site in list_folders(drive, siteSearch='"Head (office')] == ["Head Office"]


@on_sharepoint
def test_sharepoint_library_can_be_linked(drive, project):
    library = list_folders(drive, parentRef=list_folders(drive)[0]["ref"])[1]

    link = drive.link_project(project, folderRef=library["ref"])

    assert (library["kind"], link["folderName"]) == ("library", "Site Photos")


@on_sharepoint
def test_sharepoint_site_cannot_be_linked(owner, drive, project):
    destination = drive.destination | {"folderRef": list_folders(drive)[0]["ref"]}

    response = owner.post(f"/projects/{project['id']}/drive-links", json=destination)

    assert get_error(response) == (409, "drive_folder_missing")


@pytest.mark.parametrize("provider", [DriveProvider.GOOGLE_DRIVE])
def test_google_folder_stays_listed_after_a_move_into_the_users_own_folder(drive):
    drive.find_item().move_to(drive.account.create_folders("Jobs"))

    assert drive.folder_ref in [folder["ref"] for folder in list_folders(drive)]


def test_cursor_for_another_host_is_refused_without_a_request(runtime, drive, monkeypatch):
    sent_requests = []
    monkeypatch.setattr(runtime.adapters.drives.transport, "handle_request", sent_requests.append)

    response = get_folders(drive, cursor="https://graph.microsoft.com.example.invalid/v1.0/me")

    assert (get_error(response), sent_requests) == ((409, "drive_request_failed"), [])


def test_new_folder_gets_a_valid_name(drive):
    assert post_folder(drive, " Lot 4/5: East. ").json()["name"] == "Lot 4-5- East"


def test_folder_name_without_a_valid_character_is_refused(drive):
    assert get_error(post_folder(drive, "...")) == (422, "invalid_folder_name")


def test_folder_name_of_an_existing_file_is_refused(drive):
    drive.account.add_item(drive.find_item(), "Notes", b"text")

    assert get_error(post_folder(drive, "Notes")) == (409, "drive_name_conflict")


def test_unavailable_provider_returns_503(drive):
    drive.account.behavior = FakeBehavior(fault_rate=1)

    assert get_error(get_folders(drive)) == (503, "drive_unavailable")


def test_revoked_grant_marks_the_drive(owner, drive):
    drive.revoke_grants()

    assert get_error(get_folders(drive)) == (409, "drive_reconnect_required")
    assert list_drives(owner)[0]["needsReconnect"]
