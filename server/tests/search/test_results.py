import pytest

from snapline.models.membership import Role
from snapline.services.search import matches
from tests.support.plans import set_plan
from tests.support.projects import add_member, create_project
from tests.support.queries import count_queries
from tests.support.responses import get_error
from tests.support.search import request_search, search_captions, search_photos, upload_captions


@pytest.mark.parametrize("max_counted_photos", [2, 200])
@pytest.mark.parametrize("query", ["plumbing", "plumming drains", "harbor drain", "in May"])
def test_pages_return_every_match_once_newest_first(owner, project, monkeypatch, max_counted_photos, query):
    monkeypatch.setattr(matches, "MAX_COUNTED_PHOTOS", max_counted_photos)
    harbor_project = create_project(owner, name="Harbor Point")
    expected_photos = [
        *upload_captions(owner, project, "Harbor plumbing drain", capturedAt="2024-05-29T10:00Z"),
        *upload_captions(owner, harbor_project, "Plumbing drain", capturedAt="2024-05-28T10:00Z"),
        *upload_captions(owner, project, "Harbor plumbing drain, two drains", capturedAt="2024-05-27T00:00Z"),
        *upload_captions(owner, project, "Harbor plumbing drain", capturedAt="2024-05-26T23:59Z"),
        *upload_captions(owner, harbor_project, "Plumbing drain", capturedAt="2024-05-02T10:00Z"),
    ]
    upload_captions(owner, project, "Roof drain", capturedAt="2024-06-01T10:00Z")

    pages = [search_photos(owner, None, query, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search_photos(owner, None, query, limit=2, cursor=cursor))

    assert [photo["id"] for page in pages for photo in page["items"]] == [photo["id"] for photo in expected_photos]


@pytest.mark.parametrize(("match_count", "expected_is_capped"), [(2, False), (3, True)])
def test_count_stops_at_the_cap(owner, project, monkeypatch, match_count, expected_is_capped):
    monkeypatch.setattr(matches, "MAX_COUNTED_PHOTOS", 2)
    upload_captions(owner, project, *["Slab"] * match_count)

    page = search_photos(owner, project, "slab")

    assert (page["photoCount"], page["isCapped"]) == (2, expected_is_capped)


def test_empty_result_suggests_each_part_whose_omission_has_results(owner, project):
    upload_captions(owner, project, "Foundation", "Foundation", capturedAt="2024-04-12T10:00Z")
    upload_captions(owner, project, "Roof", capturedAt="2024-06-05T10:00Z")

    assert search_photos(owner, project, "foundation from last week by Maria")["suggestions"] == [
        {"omittedText": "from last week", "query": "foundation by Maria", "photoCount": 2, "isCapped": False},
        {"omittedText": "foundation", "query": "from last week by Maria", "photoCount": 1, "isCapped": False},
    ]


def test_deleted_photo_is_not_found(owner, project):
    [photo] = upload_captions(owner, project, "Slab")

    owner.delete(f"/photos/{photo['id']}").raise_for_status()

    assert search_captions(owner, project, "slab") == set()


def test_moved_photo_is_found_in_its_new_project(owner, project):
    [photo] = upload_captions(owner, project, "Insulation")
    target_project = create_project(owner)

    body = {"photoIds": [photo["id"]], "projectId": target_project["id"]}
    owner.post("/photo-batches/move", json=body).raise_for_status()

    assert search_captions(owner, target_project, "insul") == {"Insulation"}


def test_project_search_leaves_out_other_projects(owner, project):
    upload_captions(owner, project, "Slab one")
    upload_captions(owner, create_project(owner, name="Harbor Point"), "Slab two")

    assert search_captions(owner, project, "slab") == {"Slab one"}


def test_account_search_covers_only_the_projects_of_the_caller(owner, project, outsider):
    upload_captions(owner, project, "Slab one")
    upload_captions(owner, create_project(owner, name="Harbor Point"), "Slab two")
    upload_captions(outsider, create_project(outsider), "Slab three")

    assert search_captions(owner, None, "slab") == {"Slab one", "Slab two"}


def test_project_name_narrows_an_account_search(owner, project):
    upload_captions(owner, project, "Slab one", "Slab with a harbor view")
    upload_captions(owner, create_project(owner, name="Harbor Point"), "Slab two", "Roof")

    assert search_captions(owner, None, "harbor slab") == {"Slab two", "Slab with a harbor view"}


def test_account_search_without_projects_is_empty(outsider):
    assert search_captions(outsider, None, "foundation by Maria") == set()


def test_query_count_does_not_grow_with_the_projects_of_one_owner(runtime, owner, project):
    upload_captions(owner, project, "Slab")
    initial_query_count = count_queries(runtime, lambda: search_photos(owner, None, "slab"))

    upload_captions(owner, create_project(owner), "Slab")

    assert count_queries(runtime, lambda: search_photos(owner, None, "slab")) == initial_query_count


@pytest.mark.parametrize("is_project_search", [True, False])
def test_free_plan_gets_402(owner, project, is_project_search):
    set_plan(owner, "free")

    response = request_search(owner, project if is_project_search else None, "slab")

    assert get_error(response) == (402, "search_not_included")


def test_free_member_searches_only_the_projects_of_a_paying_owner(app, owner, project):
    member = add_member(app, project, Role.VIEWER)
    free_project = create_project(member)
    upload_captions(owner, project, "Slab one")
    upload_captions(member, free_project, "Slab two")

    page = search_photos(member, None, "slab")

    assert [photo["caption"] for photo in page["items"]] == ["Slab one"]
    assert page["excludedProjectIds"] == [free_project["id"]]


@pytest.mark.parametrize(
    "params",
    [
        {"q": "x" * 201},
        {"q": "a\0b"},
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "America"},
        {"referenceDate": "0001-01-01"},
    ],
)
def test_invalid_parameter_returns_422(owner, project, params):
    assert get_error(request_search(owner, project, "slab", **params)) == (422, "invalid_input")
