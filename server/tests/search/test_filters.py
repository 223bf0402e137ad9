import pytest

from snapline.models.membership import Role
from tests.support.photos import upload_photo
from tests.support.projects import add_member
from tests.support.search import search_captions, search_photos, upload_captions


@pytest.mark.parametrize("query", ["last week's foundation photos", "last week’s foundation photos"])
def test_date_search_returns_only_the_photos_of_that_period(owner, project, query):
    expected_photo = upload_photo(owner, project, caption="foundation", capturedAt="2024-06-05T10:00Z")
    upload_photo(owner, project, caption="foundation", capturedAt="2024-04-12T10:00Z")
    upload_photo(owner, project, caption="framing", capturedAt="2024-06-05T10:00Z")

    page = search_photos(owner, project, query)

    assert [photo["id"] for photo in page["items"]] == [expected_photo["id"]]
    assert page["interpretation"] == {
        "label": "Foundation, 3–9 Jun",
        "startDate": "2024-06-03",
        "endDate": "2024-06-09",
        "corrections": [],
    }


def test_range_is_built_in_the_time_zone_of_the_caller(owner, project):
    upload_photo(owner, project, caption="before", capturedAt="2024-06-02T23:59-07:00")
    upload_photo(owner, project, caption="first", capturedAt="2024-06-03T00:00-07:00")
    upload_photo(owner, project, caption="last", capturedAt="2024-06-09T23:59-07:00")
    upload_photo(owner, project, caption="after", capturedAt="2024-06-10T00:00-07:00")

    assert search_captions(owner, project, "last week", timeZone="America/Los_Angeles") == {"first", "last"}


def test_day_on_which_daylight_saving_time_ends_has_25_hours(owner, project):
    upload_photo(owner, project, caption="first", capturedAt="2026-11-01T00:00-04:00")
    upload_photo(owner, project, caption="last", capturedAt="2026-11-01T23:59-05:00")

    assert search_captions(owner, project, "1 Nov 2026", timeZone="America/New_York") == {"first", "last"}


def test_range_excludes_the_morning_after_its_end_east_of_greenwich(owner, project):
    upload_photo(owner, project, caption="included", capturedAt="2026-09-10T23:59+09:00")
    upload_photo(owner, project, caption="excluded", capturedAt="2026-09-11T08:59+09:00")

    assert search_captions(owner, project, "until 10 Sep 2026", timeZone="Asia/Tokyo") == {"included"}


def test_range_without_a_lower_bound_has_no_start_date(owner, project):
    interpretation = search_photos(owner, project, "before June")["interpretation"]

    assert (interpretation["startDate"], interpretation["endDate"]) == (None, "2024-05-31")


def test_locale_parameter_orders_day_and_month(owner, project):
    assert search_photos(owner, project, "5/6", locale="en-GB")["interpretation"]["label"] == "5 Jun"


def test_number_is_a_word_when_only_that_reading_has_results(owner, project):
    upload_captions(owner, project, "Pump 2010", "Pump 2011")

    assert search_captions(owner, project, "pump 2010") == {"Pump 2010"}


@pytest.mark.parametrize(
    ("query", "expected_captions"),
    [
        ("slab by Maria", {"Slab one"}),
        ("slab by me", {"Slab one"}),
        ("my slab photos", {"Slab one"}),
        ("photos I took", {"Slab one"}),
        ("by jose slab", {"Slab two"}),
        ("taken by José Núñez", {"Slab two"}),
        ("from Nunez", {"Slab two"}),
        ("José’s slab photos", {"Slab two"}),
        ("photos José took of the slab", {"Slab two"}),
        ("by jos", {"Slab two"}),
        ("by the slab", {"Slab one", "Slab two"}),
    ],
)
def test_uploader_filter(app, owner, project, query, expected_captions):
    upload_captions(owner, project, "Slab one")
    upload_captions(add_member(app, project, Role.EDITOR, display_name="José Núñez"), project, "Slab two")

    assert search_captions(owner, project, query) == expected_captions


def test_uploader_named_like_a_month_is_not_a_date(app, owner, project):
    add_member(app, project, Role.EDITOR, display_name="June Park")

    assert search_photos(owner, project, "by June in May")["interpretation"]["label"] == "May 2024, by June Park"


def test_name_of_a_user_outside_the_project_is_a_keyword(owner, project, outsider):
    assert search_photos(owner, project, "by test")["interpretation"]["label"] == "Test"


@pytest.mark.parametrize(
    ("query", "expected_captions"),
    [
        ("facing north", {"0", "22", "338", "360"}),
        ("looking north-east", {"23"}),
        ("facing north east", {"23"}),
        ("facing NW", {"337"}),
    ],
)
def test_heading_filter_agrees_with_the_compass_point_of_the_stamp(owner, project, query, expected_captions):
    upload_captions(owner, project, "no heading")
    for heading in ["0", "22", "23", "337", "338", "360"]:
        upload_photo(owner, project, caption=heading, headingDeg=heading)

    assert search_captions(owner, project, query) == expected_captions


def test_direction_without_a_verb_is_a_keyword(owner, project):
    upload_photo(owner, project, caption="North wall", headingDeg=180)
    upload_photo(owner, project, caption="South wall", headingDeg=0)

    assert search_captions(owner, project, "north wall") == {"North wall"}


def test_label_names_every_part(owner, project):
    page = search_photos(owner, project, "show me rebar by maria facing north yesterday")

    assert page["interpretation"]["label"] == "Rebar, 11 Jun, by Maria Reyes, facing north"
