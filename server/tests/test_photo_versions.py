from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.gallery import get_totals
from tests.support.photos import compute_sha256, create_jpeg, download_rendition, post_photo, upload_photo
from tests.support.plans import set_storage_bytes
from tests.support.projects import add_member
from tests.support.responses import get_error
from tests.support.versions import list_versions, post_version, put_current_version, upload_version


def download_file(user, photo, **params):
    return user.get(f"/photos/{photo['id']}/file", params=params).raise_for_status().content


def get_current_version_id(user, photo):
    return user.get(f"/photos/{photo['id']}").json()["currentVersionId"]


def test_new_version_is_the_default_file(owner, photo):
    content = create_jpeg()

    response = post_version(owner, photo, content)

    assert response.status_code == 201
    assert download_file(owner, photo) == content


def test_original_keeps_its_bytes_and_hash(owner, photo):
    upload_version(owner, photo)

    assert compute_sha256(download_file(owner, photo, versionId=photo["id"])) == photo["sha256"]
    assert owner.get(f"/photos/{photo['id']}").json()["sha256"] == photo["sha256"]


def test_list_has_kind_author_and_hash_oldest_first(app, owner, project, photo):
    editor = add_member(app, project, "editor", display_name="Dan Kowalski")
    markup = upload_version(editor, photo)
    edit = upload_version(owner, photo, kind="edit")

    versions = list_versions(owner, photo)

    assert [(version["kind"], version["authorName"], version["sha256"]) for version in versions] == [
        ("original", "Maria Reyes", photo["sha256"]),
        ("markup", "Dan Kowalski", markup["sha256"]),
        ("edit", "Maria Reyes", edit["sha256"]),
    ]


def test_markup_json_is_returned_unchanged(owner, photo):
    markup_json = '{"formatVersion":1,"shapes":[{"text":"T&M <gap>\\n⅝″ 東京"}]}'

    upload_version(owner, photo, markupJson=markup_json)

    assert list_versions(owner, photo)[-1]["markupJson"] == markup_json


def test_gallery_and_cover_show_the_current_version(owner, project, photo):
    version = upload_version(owner, photo, create_jpeg((30, 50)))

    [item] = owner.get(f"/projects/{project['id']}/photos").json()["items"]
    cover = owner.get(f"/projects/{project['id']}").json()["coverPhoto"]

    assert (item["currentVersionId"], item["width"], item["height"]) == (version["id"], 30, 50)
    assert cover["currentVersionId"] == version["id"]
    assert download_rendition(owner, photo, "thumbnail").size == (30, 50)


def test_concurrent_replays_count_once_toward_storage(runtime, owner, project, photo):
    content = create_jpeg()

    responses = run_concurrently([partial(post_version, owner, photo, content, id=str(uuid4()))] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert get_totals(runtime, project) == (1, photo["sizeBytes"] + len(content))


def test_version_over_the_storage_limit_returns_402(runtime, owner, project, photo):
    set_storage_bytes(runtime, project)

    assert get_error(post_version(owner, photo)) == (402, "storage_limit")


def test_replay_succeeds_when_storage_is_full(runtime, owner, project, photo):
    content = create_jpeg()
    version = upload_version(owner, photo, content)
    set_storage_bytes(runtime, project)

    response = post_version(owner, photo, content, id=version["id"])

    assert (response.status_code, response.json()) == (200, version)


def test_replay_does_not_replace_a_newer_current_version(owner, photo):
    content = create_jpeg()
    older_version = upload_version(owner, photo, content)
    newer_version = upload_version(owner, photo)

    upload_version(owner, photo, content, id=older_version["id"])

    assert get_current_version_id(owner, photo) == newer_version["id"]


def test_concurrent_saves_by_two_users_keep_both_versions(app, owner, project, photo):
    editor = add_member(app, project, "editor")

    versions = run_concurrently([partial(upload_version, user, photo) for user in (owner, editor)])

    version_ids = {version["id"] for version in versions}
    assert {version["id"] for version in list_versions(owner, photo)} == version_ids | {photo["id"]}
    assert get_current_version_id(owner, photo) in version_ids


def test_version_with_the_id_of_the_original_returns_409_and_keeps_the_original(owner, photo):
    response = post_version(owner, photo, id=photo["id"])

    assert get_error(response) == (409, "version_id_conflict")
    assert compute_sha256(download_file(owner, photo)) == photo["sha256"]


def test_photo_with_the_id_of_a_version_returns_409_and_keeps_the_version(owner, project, photo):
    version = upload_version(owner, photo)

    response = post_photo(owner, project, id=version["id"])

    assert get_error(response) == (409, "version_id_conflict")
    assert compute_sha256(download_file(owner, photo)) == version["sha256"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        pytest.param({"kind": "original"}, "invalid_input", id="second original"),
        pytest.param({"markupJson": "{"}, "invalid_input", id="malformed JSON"),
        pytest.param({"markupJson": '"\0"'}, "invalid_input", id="NUL in JSON"),
        pytest.param({"markupJson": f'"{"a" * 200_000}"'}, "invalid_input", id="oversized JSON"),
        pytest.param({"sha256": "0" * 64}, "sha256_mismatch", id="wrong hash"),
        pytest.param({"content": b"<html>"}, "unsupported_image", id="not a JPEG"),
    ],
)
def test_invalid_version_returns_422_and_is_not_stored(owner, photo, fields, expected_code):
    assert get_error(post_version(owner, photo, **fields)) == (422, expected_code)
    assert len(list_versions(owner, photo)) == 1


def test_editor_makes_the_original_current_again(app, owner, project, photo):
    upload_version(owner, photo)

    response = put_current_version(add_member(app, project, "editor"), photo, photo["id"])

    assert response.json()["currentVersionId"] == photo["id"]
    assert compute_sha256(download_file(owner, photo)) == photo["sha256"]


def test_version_of_another_photo_cannot_become_current(owner, project, photo):
    other_photo = upload_photo(owner, project)

    assert get_error(put_current_version(owner, photo, other_photo["id"])) == (404, "version_not_found")
