import pytest

from tests.support.photos import upload_photo
from tests.support.queries import count_queries
from tests.support.responses import get_error


def get_page(user, project, **params):
    return user.get(f"/projects/{project['id']}/photos", params=params)


def list_ids(response):
    return [photo["id"] for photo in response.json()["items"]]


def test_photos_are_ordered_by_instant_across_the_end_of_daylight_saving_time(owner, project):
    later_photo = upload_photo(owner, project, capturedAt="2026-11-01T01:10-05:00")
    earlier_photo = upload_photo(owner, project, capturedAt="2026-11-01T01:50-04:00")

    assert list_ids(get_page(owner, project)) == [later_photo["id"], earlier_photo["id"]]


def test_pages_return_photos_with_one_capture_time_once_each(owner, project):
    expected_ids = [upload_photo(owner, project)["id"] for _ in range(4)]

    first_page = get_page(owner, project, limit=2)
    last_page = get_page(owner, project, limit=2, cursor=first_page.json()["nextCursor"])

    assert sorted(list_ids(first_page) + list_ids(last_page)) == sorted(expected_ids)
    assert last_page.json()["nextCursor"] is None


def test_day_counts_include_photos_of_later_pages(owner, project):
    for captured_at in ["2026-11-22T10:00-08:00", "2026-11-23T10:00-08:00", "2026-11-23T23:00-08:00"]:
        upload_photo(owner, project, capturedAt=captured_at)

    assert get_page(owner, project, limit=1).json()["dayCounts"] == {"2026-11-23": 2}


def test_query_count_does_not_grow_with_the_page_size(runtime, owner, project, photo):
    initial_query_count = count_queries(runtime, lambda: get_page(owner, project))

    upload_photo(owner, project)

    assert count_queries(runtime, lambda: get_page(owner, project)) == initial_query_count


@pytest.mark.parametrize("cursor", ["abc", "é", "W10="])
def test_malformed_cursor_returns_422(owner, project, cursor):
    assert get_error(get_page(owner, project, cursor=cursor)) == (422, "invalid_cursor")


def test_outsider_gets_404(outsider, project):
    assert get_error(get_page(outsider, project)) == (404, "project_not_found")
