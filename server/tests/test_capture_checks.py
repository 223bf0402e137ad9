import pytest

from tests.support.gallery import list_photo_ids, post_batch
from tests.support.photos import create_jpeg, post_photo, upload_photo
from tests.support.plans import format_time_from_now, set_storage_bytes
from tests.support.projects import add_member, create_project


@pytest.mark.parametrize("day_count", [2, -2])
def test_clock_that_is_two_days_off_is_accepted_and_flagged(owner, project, day_count):
    device_time = format_time_from_now(days=day_count)

    photo = upload_photo(owner, project, capturedAt=device_time, sentAt=device_time)

    assert photo["isClockWrong"]
    assert photo["clockSkewSeconds"] == pytest.approx(day_count * 86400, abs=60)


def test_photo_uploaded_days_after_its_capture_is_not_flagged(owner, project):
    photo = upload_photo(owner, project, capturedAt=format_time_from_now(days=-3), sentAt=format_time_from_now())

    assert not photo["isClockWrong"]


def test_slow_upload_is_not_flagged(owner, project):
    photo = upload_photo(owner, project, create_jpeg().ljust(5_000_000), sentAt=format_time_from_now(minutes=-10))

    assert photo["clockSkewSeconds"] == 0


def test_future_capture_time_is_flagged_after_the_clock_was_corrected(owner, project):
    photo = upload_photo(owner, project, capturedAt=format_time_from_now(days=2), sentAt=format_time_from_now())

    assert photo["isClockWrong"]


def test_clock_skew_is_unknown_without_sent_at(photo):
    assert (photo["clockSkewSeconds"], photo["isClockWrong"]) == (None, False)


def test_mock_location_is_recorded(owner, project):
    assert upload_photo(owner, project, lat=1, lng=2, isLocationMocked=True)["isLocationMocked"]


def test_replay_succeeds_when_storage_is_full(runtime, owner, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)
    set_storage_bytes(runtime, project)

    assert post_photo(owner, project, content, id=photo["id"]).status_code == 200


def test_replay_of_a_deleted_photo_succeeds_and_does_not_restore_it(owner, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)
    owner.delete(f"/photos/{photo['id']}").raise_for_status()

    response = post_photo(owner, project, content, id=photo["id"])

    assert (response.status_code, response.json()["sha256"]) == (200, photo["sha256"])
    assert list_photo_ids(owner, project) == []


def test_replay_of_a_moved_photo_succeeds_and_does_not_move_it_back(owner, project):
    content, destination = create_jpeg(), create_project(owner)
    photo = upload_photo(owner, project, content)
    post_batch(owner, "move", [photo], projectId=destination["id"]).raise_for_status()

    response = post_photo(owner, project, content, id=photo["id"])

    assert (response.status_code, response.json()["projectId"]) == (200, destination["id"])


def test_replay_does_not_reveal_changes_made_in_a_project_that_the_uploader_is_not_in(app, owner, project):
    content, editor = create_jpeg(), add_member(app, project, "editor")
    photo = upload_photo(editor, project, content)
    post_batch(owner, "move", [photo], projectId=create_project(owner)["id"]).raise_for_status()
    owner.patch(f"/photos/{photo['id']}", json={"caption": "Disputed", "tags": ["Disputed"]}).raise_for_status()

    response = post_photo(editor, project, content, id=photo["id"])

    assert response.status_code == 200
    assert "Disputed" not in response.text
