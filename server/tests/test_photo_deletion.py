from datetime import datetime, timedelta
from functools import partial

import pytest

from snapline.models.membership import Role
from snapline.models.photo import Photo
from snapline.services.photos.deletion import purge_expired_photos
from tests.support.concurrency import run_concurrently
from tests.support.gallery import (
    get_history,
    get_totals,
    list_photo_ids,
    list_tags,
    post_batch,
    post_restore,
    set_deletion_age,
)
from tests.support.maintenance import run_jobs_by_name
from tests.support.photos import compute_sha256, decode_image, list_media_files, upload_photo
from tests.support.plans import set_storage_bytes
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error
from tests.support.versions import post_version, upload_version


@pytest.fixture
def deleted_photo(owner, project):
    photo = upload_photo(owner, project, tags=["roof"])
    owner.delete(f"/photos/{photo['id']}").raise_for_status()
    return photo


def get_deleted_page(user, project, **params):
    return user.get(f"/projects/{project['id']}/deleted-photos", params=params).raise_for_status().json()


def get_deleted_file(user, project, photo):
    return user.get(f"/projects/{project['id']}/deleted-photos/{photo['id']}/file")


def run_purge(runtime):
    with runtime.begin_transaction() as context:
        purge_expired_photos(context)
    run_jobs_by_name(runtime, "delete_media")


def test_a_deleted_photo_leaves_the_gallery_and_its_tags(owner, project, deleted_photo):
    assert list_photo_ids(owner, project) == list_tags(owner, project) == []


def test_the_file_of_a_deleted_photo_returns_404(owner, deleted_photo):
    assert get_error(owner.get(f"/photos/{deleted_photo['id']}/file")) == (404, "photo_not_found")


def test_concurrent_deletions_subtract_the_totals_of_every_version_once(runtime, owner, project, photo):
    upload_version(owner, photo)

    responses = run_concurrently([partial(owner.delete, f"/photos/{photo['id']}")] * 4)

    assert {response.status_code for response in responses} == {204}
    assert get_totals(runtime, project) == (0, 0)


def test_a_version_that_arrives_during_the_deletion_leaves_no_storage_charged(runtime, owner, project):
    for photo in [upload_photo(owner, project) for _ in range(5)]:
        run_concurrently([partial(post_version, owner, photo), partial(owner.delete, f"/photos/{photo['id']}")])

    assert get_totals(runtime, project) == (0, 0)


def test_a_teammates_photo_fails_an_editors_whole_batch(app, project, photo):
    editor = add_member(app, project, Role.EDITOR)

    response = post_batch(editor, "delete", [upload_photo(editor, project), photo])

    assert get_error(response) == (403, "role_forbidden")
    assert len(list_photo_ids(editor, project)) == 2


def test_the_list_says_who_deleted_a_photo_and_when_it_expires(app, owner, project):
    editor = add_member(app, project, Role.EDITOR, display_name="Linh Nguyen")
    post_batch(editor, "delete", [upload_photo(editor, project)])

    [item] = get_deleted_page(owner, project)["items"]

    assert item["deletedByName"] == "Linh Nguyen"
    assert datetime.fromisoformat(item["expiresAt"]) - datetime.fromisoformat(item["deletedAt"]) == timedelta(days=30)


def test_pages_return_the_photos_of_one_batch_once_each(owner, project):
    photos = [upload_photo(owner, project) for _ in range(3)]
    post_batch(owner, "delete", photos)

    first_page = get_deleted_page(owner, project, limit=2)
    last_page = get_deleted_page(owner, project, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(photo["id"] for photo in photos)


def test_the_owner_can_preview_a_deleted_photo(owner, project, deleted_photo):
    assert decode_image(get_deleted_file(owner, project, deleted_photo).content).size == (64, 48)


def test_an_editor_cannot_reach_a_deleted_photo_through_a_project_of_their_own(app, project, deleted_photo):
    editor = add_member(app, project, Role.EDITOR)
    own_project = create_project(editor)

    assert get_deleted_file(editor, own_project, deleted_photo).status_code == 404
    assert post_restore(editor, own_project, [deleted_photo]).status_code == 404


def test_a_restored_photo_returns_with_its_tags(owner, project, deleted_photo):
    post_restore(owner, project, [deleted_photo])

    assert list_photo_ids(owner, project, tags=["roof"]) == [deleted_photo["id"]]
    assert get_deleted_page(owner, project)["items"] == []


def test_a_repeated_restore_adds_the_totals_once(runtime, owner, project, deleted_photo):
    for _ in range(2):
        post_restore(owner, project, [deleted_photo]).raise_for_status()

    assert get_totals(runtime, project) == (1, deleted_photo["sizeBytes"])


def test_history_records_the_deletion_and_the_restore(owner, project, deleted_photo):
    post_restore(owner, project, [deleted_photo])

    events = get_history(owner, deleted_photo)

    assert [event["kind"] for event in events[-2:]] == ["deleted", "restored"]


def test_restore_without_storage_returns_402(runtime, owner, project, deleted_photo):
    set_storage_bytes(runtime, project)

    assert get_error(post_restore(owner, project, [deleted_photo])) == (402, "storage_limit")


def test_an_expired_photo_is_unavailable_before_the_purge_runs(runtime, owner, project, deleted_photo):
    set_deletion_age(runtime, deleted_photo, timedelta(days=30))

    assert get_deleted_page(owner, project)["items"] == []
    assert get_error(post_restore(owner, project, [deleted_photo])) == (404, "photo_not_found")


def test_the_purge_removes_the_row_and_the_files_after_30_days(runtime, settings, owner, project, deleted_photo):
    get_deleted_file(owner, project, deleted_photo)
    set_deletion_age(runtime, deleted_photo, timedelta(days=30))

    run_purge(runtime)

    assert list_media_files(settings, f"{deleted_photo['id']}*") == []
    with runtime.begin_transaction() as context:
        assert context.session.get(Photo, deleted_photo["id"]) is None


def test_the_purge_keeps_live_photos_and_those_deleted_under_30_days_ago(runtime, owner, project, photo, deleted_photo):
    set_deletion_age(runtime, deleted_photo, timedelta(days=29, hours=23))

    run_purge(runtime)

    post_restore(owner, project, [deleted_photo])
    for kept_photo in (photo, deleted_photo):
        assert compute_sha256(owner.get(f"/photos/{kept_photo['id']}/file").content) == kept_photo["sha256"]
