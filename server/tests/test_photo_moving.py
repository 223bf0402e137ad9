from functools import partial

import pytest

from snapline.models.membership import Role
from tests.support.concurrency import run_concurrently
from tests.support.gallery import get_last_event, get_totals, list_photo_ids, list_tags, post_batch
from tests.support.photos import compute_sha256, upload_photo
from tests.support.plans import set_storage_bytes
from tests.support.projects import add_member, add_membership, create_project
from tests.support.responses import get_error
from tests.support.versions import upload_version


@pytest.fixture
def destination(owner):
    return create_project(owner, name="Harbor Point Tower")


def post_move(user, photos, project):
    return post_batch(user, "move", photos, projectId=project["id"])


def test_a_moved_photo_is_only_in_the_destination(owner, project, destination, photo):
    post_move(owner, [photo], destination)

    assert (list_photo_ids(owner, project), list_photo_ids(owner, destination)) == ([], [photo["id"]])


def test_the_bytes_do_not_change(owner, destination, photo):
    post_move(owner, [photo], destination).raise_for_status()

    assert compute_sha256(owner.get(f"/photos/{photo['id']}/file").content) == photo["sha256"]


def test_tags_move_with_the_photo(owner, project, destination):
    post_move(owner, [upload_photo(owner, project, tags=["roof"])], destination)

    assert (list_tags(owner, project), list_tags(owner, destination)) == ([], ["roof"])


def test_a_repeated_move_transfers_the_totals_of_every_version_once(runtime, owner, project, destination, photo):
    upload_version(owner, photo)
    expected_totals = get_totals(runtime, project)

    for _ in range(2):
        post_move(owner, [photo], destination).raise_for_status()

    assert (get_totals(runtime, project), get_totals(runtime, destination)) == ((0, 0), expected_totals)


def test_history_names_the_previous_project(owner, project, destination, photo):
    post_move(owner, [photo], destination)

    assert get_last_event(owner, photo).items() >= {"kind": "moved", "detail": project["name"]}.items()


def test_concurrent_moves_in_opposite_directions_succeed(owner, project, destination):
    routes = [(project, destination), (destination, project)] * 4
    moves = [partial(post_move, owner, [upload_photo(owner, source)], target) for source, target in routes]

    assert {response.status_code for response in run_concurrently(moves)} == {204}


@pytest.mark.parametrize(("is_own_photo", "expected_status"), [(True, 204), (False, 403)])
def test_an_editor_moves_only_own_photos(app, runtime, owner, project, destination, is_own_photo, expected_status):
    editor = add_member(app, project, Role.EDITOR)
    add_membership(runtime, editor, destination, Role.EDITOR)
    photo = upload_photo(editor if is_own_photo else owner, project)

    assert post_move(editor, [photo], destination).status_code == expected_status


def test_an_admin_cannot_move_a_photo_to_another_owner(app, project, photo):
    admin = add_member(app, project, Role.ADMIN)

    assert get_error(post_move(admin, [photo], create_project(admin))) == (403, "move_needs_owner")


@pytest.mark.parametrize(("role", "expected_status"), [(Role.EDITOR, 204), (Role.VIEWER, 403)])
def test_the_owner_moves_to_another_owner_only_where_they_may_capture(
    runtime, owner, outsider, photo, role, expected_status
):
    destination = create_project(outsider)
    add_membership(runtime, owner, destination, role)

    assert post_move(owner, [photo], destination).status_code == expected_status


def test_a_destination_of_another_team_returns_404(owner, outsider, photo):
    assert get_error(post_move(owner, [photo], create_project(outsider))) == (404, "project_not_found")


def test_a_deleted_photo_cannot_be_moved(owner, destination, photo):
    owner.delete(f"/photos/{photo['id']}")

    assert get_error(post_move(owner, [photo], destination)) == (404, "photo_not_found")


def test_a_move_to_an_owner_without_storage_returns_402(runtime, owner, outsider, photo):
    destination = create_project(outsider)
    add_membership(runtime, owner, destination, Role.EDITOR)
    set_storage_bytes(runtime, destination)

    assert get_error(post_move(owner, [photo], destination)) == (402, "owner_storage_limit")


def test_full_storage_allows_a_move_between_projects_of_one_owner(runtime, owner, destination, photo):
    set_storage_bytes(runtime, destination)

    assert post_move(owner, [photo], destination).status_code == 204
