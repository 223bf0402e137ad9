"""`owner` has an unverified email. Whoever then proves that email may or may not be the same person."""

import pytest

from snapline.services.sharing import gallery_links
from tests.support.account_deletion import request_deletion_token
from tests.support.accounts import PASSWORD, UserClient
from tests.support.mail import verify_email
from tests.support.members import invite_member, list_members
from tests.support.photos import post_photo, upload_photo
from tests.support.plans import set_plan
from tests.support.platform_sign_in import sign_in_with_platform
from tests.support.projects import add_member
from tests.support.reports import create_gallery_link, generate_report, share_report
from tests.support.responses import get_error
from tests.support.sign_in import request_reset_code


def claim_account(user):
    return sign_in_with_platform(user.app, "apple", user.email)


def list_project_ids(user):
    return [project["id"] for project in user.get("/projects").json()["items"]]


def list_unconfirmed_projects(user):
    return user.get("/me/unconfirmed-projects").raise_for_status().json()["items"]


def reject_project(user, project):
    user.delete(f"/me/unconfirmed-projects/{project['id']}").raise_for_status()


def restore_project(user, project):
    user.post(f"/projects/{project['id']}/restore").raise_for_status()


def add_viewer(owner, project):
    add_member(owner.app, project, "viewer")


def create_report_link(owner, project):
    set_plan(owner, "pro")
    return share_report(owner, generate_report(owner, project, [upload_photo(owner, project)]))


@pytest.fixture
def editor(app, project):
    return add_member(app, project, "editor")


@pytest.mark.parametrize("share_project", [add_viewer, invite_member, create_gallery_link, create_report_link])
def test_claimed_account_cannot_upload_to_a_project_that_the_registrant_shared(owner, project, share_project):
    share_project(owner, project)

    assert get_error(post_photo(claim_account(owner), project)) == (404, "project_not_found")


def test_claimed_account_cannot_upload_to_a_project_that_the_registrant_joined(project, editor):
    assert get_error(post_photo(claim_account(editor), project)) == (404, "project_not_found")


def test_password_reset_hides_a_shared_project(app, anonymous_client, editor):
    body = {"email": editor.email, "code": request_reset_code(app, editor.email), "newPassword": PASSWORD}

    response = anonymous_client.post("/auth/password-reset/confirm", json=body)

    assert list_project_ids(UserClient(app, response.json())) == []


def test_private_project_needs_no_confirmation(owner, project):
    assert list_project_ids(claim_account(owner)) == [project["id"]]


def test_project_of_a_verified_account_needs_no_confirmation(app, project, editor):
    verify_email(app, editor)

    assert list_project_ids(claim_account(editor)) == [project["id"]]


def test_teammate_keeps_uploading_while_the_owner_is_unconfirmed(owner, project, editor):
    claim_account(owner)

    assert post_photo(editor, project).status_code == 201


def test_link_is_refused_when_the_account_is_claimed_during_its_request(owner, project, monkeypatch):
    monkeypatch.setattr(gallery_links, "require_project_access", lambda *_: claim_account(owner))

    assert owner.post(f"/projects/{project['id']}/gallery-links", json={}).status_code == 401


def test_owner_sees_who_has_access_before_confirming(owner, project, editor):
    create_gallery_link(owner, project)

    [item] = list_unconfirmed_projects(claim_account(owner))

    assert (item["id"], item["memberEmails"], item["hasShareLink"]) == (project["id"], [editor.email], True)


def test_editor_sees_no_member_emails_before_confirming(editor):
    [item] = list_unconfirmed_projects(claim_account(editor))

    assert (item["ownerName"], item["memberEmails"], item["hasShareLink"]) == ("Maria Reyes", [], False)


def test_confirming_restores_the_role_and_keeps_the_members(owner, project, editor):
    user = claim_account(owner)

    user.post(f"/me/unconfirmed-projects/{project['id']}/confirm").raise_for_status()

    members = [(member["userId"], member["role"]) for member in list_members(user, project)]
    assert members == [(owner.user_id, "owner"), (editor.user_id, "editor")]


def test_rejecting_a_joined_project_leaves_it(owner, project, editor):
    reject_project(claim_account(editor), project)

    assert [member["userId"] for member in list_members(owner, project)] == [owner.user_id]


def test_rejecting_an_owned_project_deletes_it(owner, project):
    add_viewer(owner, project)
    user = claim_account(owner)

    reject_project(user, project)

    assert list_project_ids(user) == list_unconfirmed_projects(user) == []


def test_rejected_project_is_restored_without_its_invitations(owner, project, outsider):
    code = invite_member(owner, project)["code"]
    user = claim_account(owner)
    reject_project(user, project)

    restore_project(user, project)

    assert get_error(outsider.post(f"/invitations/{code}/accept")) == (404, "invitation_not_found")


@pytest.mark.parametrize("create_link", [create_gallery_link, create_report_link])
def test_rejected_project_is_restored_without_its_links(anonymous_client, owner, project, create_link):
    share_url = create_link(owner, project)["shareUrl"]
    user = claim_account(owner)
    reject_project(user, project)

    restore_project(user, project)

    assert anonymous_client.get(share_url).status_code == 404


def test_project_that_the_registrant_deleted_is_restored_without_its_members(owner, project, editor):
    owner.delete(f"/projects/{project['id']}").raise_for_status()

    restore_project(claim_account(owner), project)

    assert list_project_ids(editor) == []


def test_deletion_link_transfers_an_unconfirmed_project(anonymous_client, owner, project, editor):
    membership_id = list_members(owner, project)[1]["id"]
    token = request_deletion_token(claim_account(owner))

    anonymous_client.post(f"/delete-account/{token}", data={"choices": membership_id}).raise_for_status()

    assert editor.get(f"/projects/{project['id']}").json()["role"] == "owner"
