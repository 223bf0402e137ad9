import errno
import os
from uuid import uuid4

import pytest
from PIL import Image

from snapline.config.limits import MAX_PHOTO_BYTES
from tests.support.concurrency import run_concurrently
from tests.support.photos import compute_sha256, create_jpeg, encode_image, list_media_files, post_photo, upload_photo
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error


def get_photo_count(user, project):
    return user.get(f"/projects/{project['id']}").json()["photoCount"]


def test_upload_returns_the_submitted_metadata(owner, project):
    fields = {
        "capturedAt": "2026-11-23T16:09:00-08:00",
        "lat": 45.52306,
        "lng": -122.67648,
        "accuracyM": 4,
        "headingDeg": 0,
        "altitudeM": 0,
        "stampText": "2026-11-23 16:09 -08:00 · Łódź 東京",
        "caption": "T&M gap <a quarter inch",
        "tags": ["framing", "Level 1, east"],
    }

    response = post_photo(owner, project, **fields)

    assert response.status_code == 201
    assert {name: response.json()[name] for name in fields} == fields


def test_local_date_is_the_date_in_the_phones_time_zone(owner, project):
    assert upload_photo(owner, project, capturedAt="2026-11-23T16:09-08:00")["localDate"] == "2026-11-23"


@pytest.mark.parametrize(
    "fields",
    [
        {"capturedAt": "2026-11-23T16:09"},
        {"capturedAt": "0001-01-01T00:00+10:00"},
        {"lat": 45.5},
        {"altitudeM": "nan"},
        {"sha256": "abc"},
    ],
)
def test_invalid_fields_return_422(owner, project, fields):
    assert get_error(post_photo(owner, project, **fields)) == (422, "invalid_input")


def test_stored_file_is_encrypted(settings, owner, project):
    content = create_jpeg()

    photo = upload_photo(owner, project, content)

    [path] = list_media_files(settings, photo["id"])
    assert content[-64:] not in path.read_bytes()


def test_replay_returns_200_and_counts_the_photo_once(owner, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)

    response = post_photo(owner, project, content, id=photo["id"])

    assert (response.status_code, response.json()) == (200, photo)
    assert get_photo_count(owner, project) == 1


def test_concurrent_replays_create_one_photo(owner, project):
    content, photo_id = create_jpeg(), str(uuid4())

    responses = run_concurrently([lambda: post_photo(owner, project, content, id=photo_id)] * 6)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 200, 201]
    assert get_photo_count(owner, project) == 1


def test_different_bytes_under_one_id_return_409_and_keep_the_first_file(owner, project, photo):
    response = post_photo(owner, project, id=photo["id"])

    assert get_error(response) == (409, "photo_id_conflict")
    assert compute_sha256(owner.get(f"/photos/{photo['id']}/file").content) == photo["sha256"]


def test_replay_by_another_user_returns_409(owner, outsider, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)

    response = post_photo(outsider, create_project(outsider), content, id=photo["id"])

    assert get_error(response) == (409, "photo_id_conflict")


def test_half_a_file_with_the_whole_files_sha256_is_rejected(owner, project):
    content = create_jpeg()

    response = post_photo(owner, project, content[: len(content) // 2], sha256=compute_sha256(content))

    assert get_error(response) == (422, "sha256_mismatch")


@pytest.mark.parametrize(
    ("create_content", "expected_error"),
    [
        pytest.param(lambda: b"", (422, "unsupported_image"), id="empty"),
        pytest.param(lambda: b"<html></html>", (422, "unsupported_image"), id="html"),
        pytest.param(lambda: encode_image(Image.new("RGB", (8, 8)), "PNG"), (422, "unsupported_image"), id="png"),
        pytest.param(lambda: create_jpeg((640, 480))[:20_000], (422, "corrupt_image"), id="truncated"),
        pytest.param(lambda: encode_image(Image.new("L", (8000, 7501))), (413, "image_too_large"), id="60 MP"),
        pytest.param(lambda: create_jpeg().ljust(MAX_PHOTO_BYTES + 1), (413, "file_too_large"), id="25 MB"),
        pytest.param(lambda: bytes(MAX_PHOTO_BYTES * 2), (413, "body_too_large"), id="50 MB"),
    ],
)
def test_rejected_file_leaves_nothing_behind(settings, owner, project, create_content, expected_error):
    initial_files = list_media_files(settings)

    response = post_photo(owner, project, create_content())

    assert get_error(response) == expected_error
    assert list_media_files(settings) == initial_files
    assert get_photo_count(owner, project) == 0


def test_failed_fsync_stores_no_photo(settings, owner, project, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    initial_files = list_media_files(settings)
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = post_photo(owner, project)

    assert response.status_code == 503
    assert list_media_files(settings) == initial_files
    assert get_photo_count(owner, project) == 0


def test_unauthenticated_upload_is_refused_before_its_body_is_read(anonymous_client):
    chunks = iter([b"first chunk"])

    response = anonymous_client.post(
        "/photos", content=chunks, headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert response.status_code == 401
    assert list(chunks) == [b"first chunk"]


def test_upload_after_logout_is_refused_before_its_body_is_read(anonymous_client, owner):
    anonymous_client.post("/auth/logout", json={"refreshToken": owner.refresh_token})
    chunks = iter([b"first chunk"])

    response = owner.post("/photos", content=chunks, headers={"Content-Type": "multipart/form-data; boundary=x"})

    assert response.status_code == 401
    assert list(chunks) == [b"first chunk"]


def test_outsider_upload_returns_404(outsider, project):
    assert get_error(post_photo(outsider, project)) == (404, "project_not_found")


def test_viewer_upload_returns_403(app, project):
    assert get_error(post_photo(add_member(app, project, "viewer"), project)) == (403, "role_forbidden")
