import pytest

from snapline.models.membership import Role
from tests.support.gallery import list_photo_ids, list_tags
from tests.support.photos import upload_photo
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error


@pytest.mark.parametrize("captured_at", ["2026-11-23T16:09-08:00", "2026-11-23T00:00+14:00", "2026-11-23T23:59-12:00"])
def test_date_filter_uses_the_date_in_the_stamp(owner, project, captured_at):
    photo = upload_photo(owner, project, capturedAt=captured_at)

    assert list_photo_ids(owner, project, startDate="2026-11-23", endDate="2026-11-23") == [photo["id"]]


def test_end_date_excludes_a_later_stamp_date_with_an_earlier_utc_date(owner, project):
    upload_photo(owner, project, capturedAt="2026-09-11T08:59+09:00")

    assert list_photo_ids(owner, project, endDate="2026-09-10") == []


def test_start_date_excludes_an_earlier_stamp_date_with_a_later_utc_date(owner, project):
    upload_photo(owner, project, capturedAt="2026-11-23T16:09-08:00")

    assert list_photo_ids(owner, project, startDate="2026-11-24") == []


def test_the_widest_date_range_is_accepted(owner, project, photo):
    assert list_photo_ids(owner, project, startDate="0001-01-01", endDate="9999-12-31") == [photo["id"]]


@pytest.mark.parametrize(
    "params",
    [{"startDate": "2026-02-02", "endDate": "2026-02-01"}, {"tags": "a\0"}, {"uploaderIds": "x"}, {"south": "nan"}],
)
def test_invalid_filter_returns_422(owner, project, params):
    assert get_error(owner.get(f"/projects/{project['id']}/photos", params=params)) == (422, "invalid_input")


def test_uploader_filter_matches_any_of_the_uploaders(app, owner, project, photo):
    editors = [add_member(app, project, Role.EDITOR) for _ in range(2)]
    expected_ids = {upload_photo(editor, project)["id"] for editor in editors}

    assert set(list_photo_ids(owner, project, uploaderIds=[editor.user_id for editor in editors])) == expected_ids


def test_tag_filter_requires_every_tag(owner, project):
    upload_photo(owner, project, tags=["Unit 12"])
    photo = upload_photo(owner, project, tags=["Unit 12", "drywall"])

    assert list_photo_ids(owner, project, tags=["Unit 12", "drywall"]) == [photo["id"]]


@pytest.mark.parametrize(("tag", "filter_tag"), [("Framing", "fRAMING"), ("Étage", "étage"), ('3/4" {a,b}%',) * 2])
def test_tag_filter_ignores_case_and_takes_symbols_literally(owner, project, photo, tag, filter_tag):
    tagged_photo = upload_photo(owner, project, tags=[tag])

    assert list_photo_ids(owner, project, tags=[filter_tag]) == [tagged_photo["id"]]


def test_tag_filter_follows_an_edit(owner, project):
    photo = upload_photo(owner, project, tags=["framing"])

    owner.patch(f"/photos/{photo['id']}", json={"tags": ["roof"]})

    assert list_photo_ids(owner, project, tags=["framing"]) == []
    assert list_photo_ids(owner, project, tags=["roof"]) == [photo["id"]]


def test_day_counts_follow_the_filter(owner, project, photo):
    upload_photo(owner, project, tags=["roof"])

    response = owner.get(f"/projects/{project['id']}/photos", params={"tags": "roof"})

    assert response.json()["dayCounts"] == {"2026-11-23": 1}


def test_photo_count_follows_the_filter(owner, project, photo):
    upload_photo(owner, project, tags=["roof"])

    assert owner.get(f"/projects/{project['id']}/photo-count", params={"tags": "roof"}).json() == {"photoCount": 1}


def test_project_tags_are_distinct_and_most_recent_first(owner, project):
    upload_photo(owner, project, tags=["footing", "garage"], capturedAt="2026-11-01T09:00Z")
    upload_photo(owner, project, tags=["Garage", "roof"], capturedAt="2026-11-02T09:00Z")

    assert list_tags(owner, project) == ["Garage", "roof", "footing"]


def test_project_tags_exclude_other_projects(owner, project):
    upload_photo(owner, create_project(owner), tags=["roof"])

    assert list_tags(owner, project) == []


def test_uploaders_are_the_members_who_have_photos(app, owner, project, photo):
    add_member(app, project, Role.VIEWER)
    upload_photo(add_member(app, project, Role.EDITOR, display_name="dan Kowalski"), project)
    upload_photo(owner, project)

    uploaders = owner.get(f"/projects/{project['id']}/uploaders").json()["items"]

    assert [uploader["displayName"] for uploader in uploaders] == ["dan Kowalski", "Maria Reyes"]
