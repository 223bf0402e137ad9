from datetime import timedelta
from functools import partial

import pytest

from snapline.services.account_deletion import links
from tests.support.account_deletion import post_deletion, request_deletion_token
from tests.support.accounts import UserClient, create_test_user, generate_email, post_refresh
from tests.support.concurrency import run_concurrently
from tests.support.drives import connect_drive
from tests.support.mail import read_mail, verify_email
from tests.support.members import find_membership, invite_member
from tests.support.plans import assign_seat, create_purchase_token, get_plan, post_purchase, set_plan
from tests.support.projects import add_member, create_project
from tests.support.reports import create_gallery_link
from tests.support.responses import get_error
from tests.support.sign_in import post_login


@pytest.fixture
def admin(app, project):
    return add_member(app, project, "admin", display_name="Dan Kowalski")


@pytest.fixture
def link_url(owner):
    return f"/delete-account/{request_deletion_token(owner)}"


@pytest.fixture
def seat_holder(owner, outsider):
    """An unverified account whose address has one of the seats of `owner`."""
    set_plan(owner, "pro", seatCount=2)
    assign_seat(owner, outsider.email)
    return outsider


def list_seat_emails(payer):
    return [seat["email"] for seat in payer.get("/billing/seats").raise_for_status().json()["items"]]


def list_roles(user):
    return [project["role"] for project in user.get("/projects").raise_for_status().json()["items"]]


def test_wrong_password_deletes_nothing(owner, project):
    assert get_error(post_deletion(owner, "wrong password")) == (422, "wrong_password")
    assert list_roles(owner) == ["owner"]


def test_preview_separates_shared_from_unshared_projects(owner, admin):
    create_project(owner, name="Cedar Court")

    preview = owner.get("/me/deletion").json()

    assert [project["name"] for project in preview["sharedProjects"]] == ["Alder Street Residence"]
    assert [project["name"] for project in preview["unsharedProjects"]] == ["Cedar Court"]


def test_owner_of_a_shared_project_gets_409(owner, admin):
    assert get_error(post_deletion(owner)) == (409, "shared_projects_remain")


def test_deletion_signs_out_other_devices_at_once(app, anonymous_client, owner):
    other_device = UserClient(app, post_login(anonymous_client, owner.email).json())

    post_deletion(owner)

    assert other_device.get("/me").status_code == 401


def test_refresh_reports_that_the_account_was_deleted(anonymous_client, owner):
    post_deletion(owner)

    assert get_error(post_refresh(anonymous_client, owner.refresh_token)) == (401, "account_deleted")


def test_refresh_after_signing_out_does_not_report_a_deletion(anonymous_client, owner):
    anonymous_client.post("/auth/logout", json={"refreshToken": owner.refresh_token}).raise_for_status()

    assert get_error(post_refresh(anonymous_client, owner.refresh_token)) == (401, "invalid_token")


def test_unverified_account_leaves_the_invitations_to_its_address(app, owner, project, outsider):
    invitation = invite_member(owner, project, outsider.email)

    post_deletion(outsider).raise_for_status()

    assert create_test_user(app).post(f"/invitations/{invitation['code']}/accept").status_code == 200


def test_unverified_account_leaves_the_seat_of_its_address(owner, seat_holder):
    post_deletion(seat_holder).raise_for_status()

    assert list_seat_emails(owner) == [seat_holder.email]


def test_verified_account_frees_its_seat(app, owner, seat_holder):
    verify_email(app, seat_holder)

    post_deletion(seat_holder)

    assert list_seat_emails(owner) == []


def test_link_frees_the_seat_of_an_unverified_account(anonymous_client, owner, seat_holder):
    anonymous_client.post(f"/delete-account/{request_deletion_token(seat_holder)}")

    assert list_seat_emails(owner) == []


def test_deleted_account_cannot_sign_in(anonymous_client, owner):
    post_deletion(owner)

    assert get_error(post_login(anonymous_client, owner.email)) == (401, "invalid_credentials")


def test_new_account_with_the_same_email_inherits_nothing(app, owner, project):
    post_deletion(owner)

    assert list_roles(create_test_user(app, email=owner.email)) == []


def test_public_link_to_an_own_project_stops_at_once(anonymous_client, owner, project):
    link = create_gallery_link(owner, project)

    post_deletion(owner)

    assert anonymous_client.get(link["shareUrl"]).status_code == 404


def test_seats_end_with_the_payers_account(app, owner, seat_holder):
    verify_email(app, seat_holder)

    post_deletion(owner)

    assert get_plan(seat_holder)["tier"] == "free"


def test_deletion_revokes_the_drive_grants(app, owner):
    drive = connect_drive(owner)

    post_deletion(owner)

    assert drive.account not in app.state.fake_drive_store.refresh_tokens.values()


def test_mail_warns_that_the_store_keeps_billing(app, owner):
    post_purchase(owner, create_purchase_token(owner))

    post_deletion(owner)

    assert "keeps renewing until you cancel" in read_mail(app, owner.email)[0]["text"]


def test_project_keeps_an_owner_when_its_transfer_races_the_successors_deletion(owner, project, admin):
    body = {"membershipId": find_membership(owner, project, admin)["id"]}
    post_transfer = partial(owner.post, f"/projects/{project['id']}/transfer", json=body)

    responses = run_concurrently([post_transfer, partial(post_deletion, admin)])

    assert [response.status_code for response in responses] in ([200, 409], [404, 204])


def test_web_request_does_not_reveal_whether_an_account_exists(anonymous_client, owner):
    pages = {
        anonymous_client.post("/delete-account", data={"email": email}).text.replace(email, "")
        for email in [owner.email, generate_email()]
    }

    assert len(pages) == 1


def test_web_request_names_an_invalid_email_and_escapes_it(anonymous_client):
    page = anonymous_client.post("/delete-account", data={"email": '"><b>maria'}).text

    assert "doesn’t look like an email address" in page
    assert "<b>" not in page


def test_opening_the_link_deletes_nothing(anonymous_client, owner, project, link_url):
    assert "Alder Street Residence" in anonymous_client.get(link_url).text
    assert list_roles(owner) == ["owner"]


def test_confirming_the_link_deletes_the_account(anonymous_client, owner, link_url):
    anonymous_client.post(link_url)

    assert owner.get("/me").status_code == 401


def test_link_works_once(anonymous_client, link_url):
    assert [anonymous_client.post(link_url).status_code for _ in range(2)] == [200, 404]


def test_expired_link_returns_404(anonymous_client, owner, monkeypatch):
    monkeypatch.setattr(links, "LINK_TTL", timedelta(seconds=-1))

    assert anonymous_client.post(f"/delete-account/{request_deletion_token(owner)}").status_code == 404


def test_access_token_is_not_a_deletion_link(anonymous_client, owner):
    assert anonymous_client.post(f"/delete-account/{owner.access_token}").status_code == 404


def test_link_transfers_a_shared_project(anonymous_client, owner, project, admin, link_url):
    anonymous_client.post(link_url, data={"choices": [find_membership(owner, project, admin)["id"]]})

    assert list_roles(admin) == ["owner"]


def test_link_deletes_a_shared_project(anonymous_client, project, admin, link_url):
    anonymous_client.post(link_url, data={"choices": [project["id"]]})

    assert list_roles(admin) == []


def test_link_changes_nothing_while_a_shared_project_has_no_choice(
    app, anonymous_client, owner, project, admin, link_url
):
    add_member(app, create_project(owner), "viewer")

    response = anonymous_client.post(link_url, data={"choices": [project["id"]]})

    assert (response.status_code, list_roles(owner)) == (409, ["owner", "owner"])
