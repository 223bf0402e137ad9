import pytest

from tests.support.photos import upload_photo
from tests.support.projects import add_member
from tests.support.responses import get_error


def patch_photo(user, photo, **fields):
    return user.patch(f"/photos/{photo['id']}", json=fields)


def test_caption_is_saved_trimmed(owner, photo):
    patch_photo(owner, photo, caption=" Trusses set\nBracing in ")

    assert owner.get(f"/photos/{photo['id']}").json()["caption"] == "Trusses set\nBracing in"


@pytest.mark.parametrize("caption", ["", None])
def test_empty_caption_clears_the_caption(owner, project, caption):
    photo = upload_photo(owner, project, caption="Trusses")

    assert patch_photo(owner, photo, caption=caption).json()["caption"] is None


def test_omitted_field_keeps_its_value(owner, project):
    photo = upload_photo(owner, project, tags=["framing"])

    assert patch_photo(owner, photo, caption="Trusses").json()["tags"] == ["framing"]


def test_tags_are_trimmed_and_deduplicated_without_regard_to_case(owner, photo):
    response = patch_photo(owner, photo, tags=[" Level  1", "level 1", "", "framing"])

    assert response.json()["tags"] == ["Level 1", "framing"]


@pytest.mark.parametrize(
    "fields", [{"caption": "x" * 1001}, {"tags": ["x" * 41]}, {"tags": [str(index) for index in range(21)]}]
)
def test_value_over_its_limit_returns_422(owner, photo, fields):
    assert get_error(patch_photo(owner, photo, **fields)) == (422, "invalid_input")


def test_viewer_cannot_edit(app, project, photo):
    viewer = add_member(app, project, "viewer")

    assert viewer.get(f"/photos/{photo['id']}").json()["canEdit"] is False
    assert get_error(patch_photo(viewer, photo, caption="Trusses")) == (403, "role_forbidden")
