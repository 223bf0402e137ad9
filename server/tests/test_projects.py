from uuid import uuid4

import pytest

from tests.support.photos import upload_photo
from tests.support.projects import add_member, create_project
from tests.support.queries import count_queries
from tests.support.responses import get_error


def list_projects(user):
    return user.get("/projects").json()["items"]


def test_new_account_has_no_projects(owner):
    assert owner.get("/projects").json() == {"items": [], "nextCursor": None}


def test_creator_is_the_owner(owner, project):
    assert (project["ownerId"], project["role"]) == (owner.user_id, "owner")


def test_radius_defaults_to_300_m(project):
    assert project["radiusM"] == 300


def test_name_is_trimmed_before_its_length_is_checked(owner):
    assert create_project(owner, name=f"  {'東' * 80} ")["name"] == "東" * 80


def test_blank_address_is_stored_as_null(owner):
    assert create_project(owner, address="  ")["address"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "x" * 81},
        {"address": "x" * 201},
        {"radiusM": 0},
        {"centerLat": 45.5},
        {"centerLat": 91, "centerLng": 0},
    ],
)
def test_invalid_fields_return_422(owner, fields):
    assert get_error(owner.post("/projects", json={"name": "Lot 4"} | fields)) == (422, "invalid_input")


def test_repeated_creation_with_one_id_returns_the_existing_project(owner, project):
    response = owner.post("/projects", json={"id": project["id"], "name": project["name"]})

    assert (response.status_code, response.json()) == (200, project)


def test_creation_with_the_id_of_another_users_project_returns_409(outsider, project):
    response = outsider.post("/projects", json={"id": project["id"], "name": "Lot 4"})

    assert get_error(response) == (409, "project_id_conflict")


def test_outsider_gets_the_same_error_as_for_a_missing_project(outsider, project):
    assert get_error(outsider.get(f"/projects/{project['id']}")) == (404, "project_not_found")
    assert get_error(outsider.get(f"/projects/{uuid4()}")) == (404, "project_not_found")


def test_viewer_has_only_the_view_permission(app, project):
    assert list_projects(add_member(app, project, "viewer"))[0]["permissions"] == ["view"]


def test_list_counts_photos(owner, project):
    upload_photo(owner, project)
    upload_photo(owner, project)

    assert list_projects(owner)[0]["photoCount"] == 2


def test_cover_is_the_most_recently_captured_photo(owner, project):
    newer_photo = upload_photo(owner, project, capturedAt="2026-11-24T08:00:00Z")
    upload_photo(owner, project, capturedAt="2026-11-23T08:00:00Z")

    assert list_projects(owner)[0]["coverPhoto"]["id"] == newer_photo["id"]


def test_cover_skips_a_deleted_photo(owner, project):
    older_photo = upload_photo(owner, project, capturedAt="2026-11-23T08:00:00Z")
    newer_photo = upload_photo(owner, project, capturedAt="2026-11-24T08:00:00Z")

    owner.delete(f"/photos/{newer_photo['id']}")

    assert list_projects(owner)[0]["coverPhoto"]["id"] == older_photo["id"]


def test_upload_moves_its_project_to_the_top_of_the_list(owner, project):
    newer_project = create_project(owner)

    upload_photo(owner, project)

    assert [item["id"] for item in list_projects(owner)] == [project["id"], newer_project["id"]]


def test_list_query_count_does_not_grow_with_the_project_count(runtime, owner, photo):
    initial_query_count = count_queries(runtime, lambda: list_projects(owner))

    upload_photo(owner, create_project(owner))

    assert count_queries(runtime, lambda: list_projects(owner)) == initial_query_count
