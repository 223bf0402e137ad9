import pytest

from tests.support.projects import add_member, create_project
from tests.support.responses import get_error


def test_update_keeps_omitted_fields(owner):
    project = create_project(owner, address="418 Alder St", centerLat=45.5, centerLng=-122.6)

    updated = owner.patch(f"/projects/{project['id']}", json={"name": " Cedar  Court "}).json()

    assert updated == project | {"name": "Cedar Court"}


def test_update_clears_the_address_and_the_center(owner):
    project = create_project(owner, address="418 Alder St", centerLat=45.5, centerLng=-122.6)
    changes = {"address": None, "centerLat": None, "centerLng": None}

    assert owner.patch(f"/projects/{project['id']}", json=changes).json() == project | changes


@pytest.mark.parametrize(
    "changes",
    [
        {"name": None},
        {"name": " "},
        {"radiusM": None},
        {"radiusM": 0},
        {"centerLat": 1},
        {"centerLat": None},
        {"centerLat": 1, "centerLng": None},
    ],
)
def test_invalid_update_is_refused(owner, project, changes):
    assert get_error(owner.patch(f"/projects/{project['id']}", json=changes)) == (422, "invalid_input")


def test_deleted_project_and_its_files_are_hidden_from_members(app, owner, project, photo):
    editor = add_member(app, project, "editor")

    owner.delete(f"/projects/{project['id']}").raise_for_status()

    assert editor.get("/projects").json()["items"] == []
    assert editor.get(f"/photos/{photo['id']}/file").status_code == 404
