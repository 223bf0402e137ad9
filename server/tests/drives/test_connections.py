from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import SecretStr

from snapline.adapters.drives import Drives
from snapline.config.drive_providers import DriveProvider
from snapline.services.drives import authorization
from snapline.services.drives.clients import create_client
from snapline_dev.drives.store import FakeBehavior
from tests.support.accounts import generate_email
from tests.support.drives import answer_consent, connect_drive, list_drives, list_links, post_drive, start_authorization
from tests.support.responses import get_error


@pytest.fixture
def consent_result(app, owner):
    return answer_consent(app, start_authorization(owner), "office@example.com")


@pytest.fixture
def only_dropbox_configured(runtime, settings, monkeypatch):
    credentials = {"dropbox_client_id": "id", "dropbox_client_secret": SecretStr("secret"), "onedrive_client_id": "id"}
    drives = Drives(settings.model_copy(update=credentials), runtime.adapters.drives.transport)
    monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, drives=drives))


def test_connected_drive_shows_its_account_and_no_token(owner, consent_result):
    drive = owner.post("/drives", json=consent_result).json()

    assert list_drives(owner) == [drive]
    assert drive == {
        "id": drive["id"],
        "provider": "dropbox",
        "providerName": "Dropbox",
        "accountEmail": "office@example.com",
        "needsReconnect": False,
        "projectCount": 0,
    }


def test_tokens_are_encrypted_in_the_database(runtime, drive):
    connection = drive.load_connection()
    tokens = create_client(runtime, connection).tokens

    assert tokens.access_token.encode() not in connection.encrypted_tokens
    assert tokens.refresh_token.encode() not in connection.encrypted_tokens


@pytest.mark.usefixtures("only_dropbox_configured")
def test_only_configured_providers_are_offered(owner):
    assert owner.get("/drives").json()["providers"] == [{"id": "dropbox", "name": "Dropbox"}]


@pytest.mark.usefixtures("only_dropbox_configured")
def test_authorization_for_an_unconfigured_provider_is_refused(owner):
    response = owner.post("/drives/authorizations", json={"provider": "gdrive"})

    assert get_error(response) == (503, "drive_not_configured")


def test_callback_alone_connects_nothing(owner, consent_result):
    assert list_drives(owner) == []


def test_state_is_single_use(owner, consent_result):
    owner.post("/drives", json=consent_result).raise_for_status()

    assert get_error(owner.post("/drives", json=consent_result)) == (422, "invalid_drive_state")


def test_state_of_another_user_is_refused(outsider, consent_result):
    assert get_error(outsider.post("/drives", json=consent_result)) == (422, "invalid_drive_state")


def test_expired_state_is_refused(owner, consent_result, monkeypatch):
    monkeypatch.setattr(authorization, "AUTHORIZATION_TTL", timedelta())

    assert get_error(owner.post("/drives", json=consent_result)) == (422, "invalid_drive_state")


def test_code_from_another_authorization_fails_the_pkce_check(app, outsider, consent_result):
    own_result = answer_consent(app, start_authorization(outsider), generate_email())

    response = outsider.post("/drives", json=own_result | {"code": consent_result["code"]})

    assert response.status_code == 409
    assert list_drives(outsider) == []


def test_denied_consent_returns_the_error_to_the_app(app, owner):
    result = answer_consent(app, start_authorization(owner), generate_email(), "deny")

    assert result["error"] == "access_denied"


def test_reconnecting_with_a_different_account_is_refused(owner, drive, provider):
    response = post_drive(owner, provider, generate_email(), driveId=drive.id)

    assert get_error(response) == (409, "drive_account_mismatch")


def test_connecting_one_account_twice_keeps_one_drive(owner, drive, provider):
    post_drive(owner, provider, drive.account.email).raise_for_status()

    assert [item["id"] for item in list_drives(owner)] == [drive.id]


def test_drive_counts_its_syncing_projects(owner, link):
    assert list_drives(owner)[0]["projectCount"] == 1


def test_disconnect_removes_the_drive_and_its_links(owner, project, drive, link):
    owner.delete(f"/drives/{drive.id}").raise_for_status()

    assert (list_drives(owner), list_links(owner, project)) == ([], [])


@pytest.mark.parametrize("provider", [DriveProvider.GOOGLE_DRIVE, DriveProvider.DROPBOX])
def test_disconnect_revokes_the_grant(owner, drive, fake_store):
    owner.delete(f"/drives/{drive.id}")

    assert drive.account not in fake_store.refresh_tokens.values()


@pytest.mark.parametrize("provider", [DriveProvider.DROPBOX])
def test_disconnect_succeeds_while_the_provider_is_down(owner, drive):
    drive.account.behavior = FakeBehavior(fault_rate=1)

    assert owner.delete(f"/drives/{drive.id}").status_code == 204


@pytest.mark.parametrize("provider", [DriveProvider.GOOGLE_DRIVE])
def test_disconnect_keeps_another_users_grant_for_the_same_account(owner, outsider, drive, provider):
    other_drive = connect_drive(outsider, provider, drive.account.email)

    owner.delete(f"/drives/{drive.id}")

    assert outsider.get(f"/drives/{other_drive.id}/folders").status_code == 200
