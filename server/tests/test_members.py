from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.members import find_membership, get_membership_url, invite_member, list_members, remove_member
from tests.support.photos import upload_photo
from tests.support.projects import add_member, create_project
from tests.support.queries import count_queries
from tests.support.reports import create_gallery_link
from tests.support.responses import get_error


@pytest.fixture
def admin(app, project):
    return add_member(app, project, "admin", display_name="Dan Kowalski")


@pytest.fixture
def editor(app, project):
    return add_member(app, project, "editor", display_name="Linh Nguyen")


def post_transfer(user, membership):
    return user.post(f"/projects/{membership['projectId']}/transfer", json={"membershipId": membership["id"]})


def list_roles(manager, project):
    return [member["role"] for member in list_members(manager, project)]


def test_list_orders_members_by_role_with_their_photo_counts(owner, project, editor, admin):
    upload_photo(editor, project)

    rows = [
        (member["displayName"], member["photoCount"], member["canManage"]) for member in list_members(owner, project)
    ]

    assert rows == [("Maria Reyes", 0, False), ("Dan Kowalski", 0, True), ("Linh Nguyen", 1, True)]


def test_list_query_count_does_not_grow_with_the_team(app, runtime, owner, project):
    initial_count = count_queries(runtime, lambda: list_members(owner, project))
    for _ in range(3):
        add_member(app, project, "editor")

    assert count_queries(runtime, lambda: list_members(owner, project)) == initial_count


def test_role_change_applies_to_the_next_request(project, photo, admin, editor):
    admin.patch(get_membership_url(find_membership(admin, project, editor)), json={"role": "viewer"})

    assert get_error(editor.patch(f"/photos/{photo['id']}", json={"caption": "Rebar"})) == (403, "role_forbidden")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("caller_name", ["owner", "admin"])
def test_owner_membership_cannot_be_changed(request, owner, project, caller_name, method):
    url = get_membership_url(find_membership(owner, project, owner))

    response = request.getfixturevalue(caller_name).request(method, url, json={"role": "viewer"})

    assert get_error(response) == (403, "owner_protected")


def test_role_change_cannot_grant_the_owner_role(project, admin):
    response = admin.patch(get_membership_url(find_membership(admin, project, admin)), json={"role": "owner"})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/resend")])
def test_membership_of_another_project_is_not_found(owner, project, outsider, method, suffix):
    foreign_id = invite_member(outsider, create_project(outsider))["id"]

    response = owner.request(method, f"/projects/{project['id']}/members/{foreign_id}{suffix}", json={"role": "admin"})

    assert get_error(response) == (404, "membership_not_found")


def test_removed_member_photos_stay_under_their_name(project, admin, editor):
    for _ in range(5):
        upload_photo(editor, project)

    remove_member(admin, project, editor)

    photos = admin.get(f"/projects/{project['id']}/photos").json()["items"]
    assert [photo["uploaderName"] for photo in photos] == ["Linh Nguyen"] * 5


def test_removed_member_cannot_revalidate_their_own_file(owner, project, editor):
    url = f"/photos/{upload_photo(editor, project)['id']}/file"
    etag = editor.get(url).headers["ETag"]

    remove_member(owner, project, editor)

    assert editor.get(url, headers={"If-None-Match": etag}).status_code == 404


def test_removal_cancels_the_invitations_that_the_member_sent(owner, project, admin):
    code = invite_member(admin, project, role="admin")["code"]

    remove_member(owner, project, admin)

    assert admin.post(f"/invitations/{code}/accept").status_code == 404


def test_removal_revokes_only_the_whole_project_links_that_the_member_created(owner, project, photo, admin):
    links = [
        create_gallery_link(admin, project),
        create_gallery_link(admin, project, photoIds=[photo["id"]]),
        create_gallery_link(owner, project),
    ]

    remove_member(owner, project, admin)

    assert [admin.get(link["shareUrl"]).status_code for link in links] == [404, 200, 200]


def test_leaving_removes_the_project_from_the_list(project, editor):
    editor.post(f"/projects/{project['id']}/leave").raise_for_status()

    assert editor.get("/projects").json()["items"] == []


def test_transfer_makes_the_previous_owner_an_admin(owner, project, editor):
    transferred = post_transfer(owner, find_membership(owner, project, editor)).json()

    assert (transferred["ownerId"], transferred["role"]) == (editor.user_id, "admin")


def test_transfer_to_an_invitation_is_refused(owner, project):
    assert get_error(post_transfer(owner, invite_member(owner, project))) == (409, "invalid_successor")


def test_transfer_to_a_member_at_their_project_limit_is_refused(owner, project, editor):
    for _ in range(2):
        create_project(editor)

    assert get_error(post_transfer(owner, find_membership(owner, project, editor))) == (402, "new_owner_project_limit")


def test_concurrent_transfers_leave_one_owner(app, owner, project):
    memberships = [find_membership(owner, project, add_member(app, project, "editor")) for _ in range(5)]

    responses = run_concurrently([partial(post_transfer, owner, membership) for membership in memberships])

    assert sorted(response.status_code for response in responses) == [200, 403, 403, 403, 403]
    assert list_roles(owner, project).count("owner") == 1


@pytest.mark.parametrize("repetition", range(5))
def test_transfer_concurrent_with_removal_demotion_and_leaving_leaves_one_owner(
    owner, project, admin, editor, repetition
):
    membership = find_membership(owner, project, editor)

    run_concurrently(
        [
            lambda: post_transfer(owner, membership),
            lambda: admin.delete(get_membership_url(membership)),
            lambda: admin.patch(get_membership_url(membership), json={"role": "viewer"}),
            lambda: editor.post(f"/projects/{project['id']}/leave"),
        ]
    )

    assert list_roles(admin, project).count("owner") == 1
