import pytest

from snapline.models.membership import Role
from tests.support.photos import upload_photo
from tests.support.projects import add_member, create_project
from tests.support.queries import count_queries
from tests.support.responses import get_error


def request_log(user, project, **params):
    return user.get(f"/projects/{project['id']}/daily-log", params=params)


def list_days(user, project):
    return request_log(user, project).raise_for_status().json()["items"]


def count_photos_by_date(user, project):
    return {day["date"]: day["photoCount"] for day in list_days(user, project)}


def test_project_without_photos_has_no_days(owner, project):
    upload_photo(owner, create_project(owner))

    assert request_log(owner, project).json() == {"items": [], "nextCursor": None}


def test_day_is_the_date_in_the_stamp(owner, project):
    upload_photo(owner, project, capturedAt="2026-11-23T16:09-08:00")
    upload_photo(owner, project, capturedAt="2026-09-11T08:59+09:00")

    assert count_photos_by_date(owner, project) == {"2026-11-23": 1, "2026-09-11": 1}


def test_day_keeps_capture_order_across_the_end_of_daylight_saving_time(owner, project):
    later_photo = upload_photo(owner, project, capturedAt="2026-11-01T01:10-05:00")
    earlier_photo = upload_photo(owner, project, capturedAt="2026-11-01T01:50-04:00")

    [day] = list_days(owner, project)

    assert day["photoIds"] == [earlier_photo["id"], later_photo["id"]]
    assert (day["firstAt"], day["lastAt"]) == ("2026-11-01T01:50:00-04:00", "2026-11-01T01:10:00-05:00")


def test_late_upload_lands_on_the_day_of_its_capture(owner, project):
    upload_photo(owner, project, capturedAt="2026-11-20T10:00-08:00")
    upload_photo(owner, project, capturedAt="2026-11-23T10:00-08:00")

    upload_photo(owner, project, capturedAt="2026-11-20T15:00-08:00")

    assert count_photos_by_date(owner, project) == {"2026-11-23": 1, "2026-11-20": 2}


def test_contributors_are_ordered_by_photo_count(app, owner, project, photo):
    editor = add_member(app, project, Role.EDITOR, display_name="Dan Kowalski")
    upload_photo(editor, project)
    upload_photo(editor, project)

    [day] = list_days(owner, project)

    assert day["contributorIds"] == [editor.user_id, owner.user_id]
    assert day["contributors"][0] == {"id": editor.user_id, "displayName": "Dan Kowalski", "photoCount": 2}


def test_main_tags_are_the_three_most_used_in_any_case(owner, project):
    upload_photo(owner, project, capturedAt="2026-11-23T08:00Z", tags=["roof", "Framing", "garage"])
    upload_photo(owner, project, capturedAt="2026-11-23T09:00Z", tags=["framing", "garage", "rebar"])
    upload_photo(owner, project, capturedAt="2026-11-23T10:00Z", tags=["framing", "rebar"])

    assert list_days(owner, project)[0]["mainTags"] == ["Framing", "garage", "rebar"]


@pytest.mark.parametrize(("photo_count", "expected_indexes"), [(1, [0]), (3, [0, 1, 2]), (8, [0, 2, 4, 6])])
def test_thumbnails_are_spread_over_the_day(owner, project, photo_count, expected_indexes):
    photos = [upload_photo(owner, project, capturedAt=f"2026-11-23T0{hour}:00Z") for hour in range(photo_count)]

    thumbnails = list_days(owner, project)[0]["thumbnails"]

    assert [thumbnail["id"] for thumbnail in thumbnails] == [photos[index]["id"] for index in expected_indexes]


def test_deleting_the_only_photo_removes_its_day(owner, project, photo):
    owner.delete(f"/photos/{photo['id']}").raise_for_status()

    assert list_days(owner, project) == []


def test_pages_return_each_day_once_newest_first(owner, project):
    for day in ["2026-11-04", "2026-11-09", "2026-11-05"]:
        upload_photo(owner, project, capturedAt=f"{day}T10:00Z")

    first_page = request_log(owner, project, limit=2).json()
    last_page = request_log(owner, project, limit=2, cursor=first_page["nextCursor"]).json()

    dates = [day["date"] for day in first_page["items"] + last_page["items"]]
    assert dates == ["2026-11-09", "2026-11-05", "2026-11-04"]
    assert last_page["nextCursor"] is None


def test_query_count_does_not_grow_with_the_day_count(runtime, owner, project, photo):
    initial_query_count = count_queries(runtime, lambda: list_days(owner, project))

    upload_photo(owner, project, capturedAt="2026-01-01T10:00Z")

    assert count_queries(runtime, lambda: list_days(owner, project)) == initial_query_count


def test_malformed_cursor_returns_422(owner, project):
    assert get_error(request_log(owner, project, cursor="abc")) == (422, "invalid_input")
