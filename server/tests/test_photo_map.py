import pytest

from snapline.services.photos import map_cells
from tests.support.gallery import list_photo_ids
from tests.support.photos import upload_photo

SITE = {"lat": 45.52306, "lng": -122.67648}


@pytest.fixture
def scattered_photos(monkeypatch, owner, project):
    """More photos than a response has cells. One of them is far from the others."""
    monkeypatch.setattr(map_cells, "MAX_CELL_COUNT", 4)
    positions = [{"lat": SITE["lat"] + index / 10_000, "lng": SITE["lng"]} for index in range(4)]
    return [upload_photo(owner, project, **position) for position in [*positions, {"lat": -33.9, "lng": 151.2}]]


def get_map(user, project, **params):
    return user.get(f"/projects/{project['id']}/map", params=params).raise_for_status().json()


def get_cell_bounds(photo_map, cell):
    size_deg = photo_map["cellSizeDeg"]
    south, west = cell["row"] * size_deg, cell["column"] * size_deg
    return {"south": south, "north": south + size_deg, "west": west, "east": west + size_deg}


def test_photos_at_one_spot_are_one_cell_that_shows_the_newest(owner, project):
    newest_photo = upload_photo(owner, project, **SITE, capturedAt="2026-11-24T09:00Z", headingDeg=47)
    upload_photo(owner, project, **SITE, capturedAt="2026-11-23T09:00Z", headingDeg=180)

    [cell] = get_map(owner, project)["cells"]

    assert (cell["photoCount"], cell["photoId"], cell["headingDeg"]) == (2, newest_photo["id"], 47)


def test_photos_without_a_position_are_counted_and_can_be_listed(owner, project, photo):
    upload_photo(owner, project, lat=0, lng=0)

    assert get_map(owner, project)["unlocatedCount"] == 1
    assert list_photo_ids(owner, project, hasLocation=False) == [photo["id"]]


def test_the_map_follows_the_filter(owner, project, photo):
    tagged_photo = upload_photo(owner, project, **SITE, tags=["roof"])
    upload_photo(owner, project, **SITE)

    photo_map = get_map(owner, project, tags=["roof"])

    assert [(cell["photoCount"], cell["photoId"]) for cell in photo_map["cells"]] == [(1, tagged_photo["id"])]
    assert photo_map["unlocatedCount"] == 0


def test_a_deleted_photo_is_not_on_the_map(owner, project):
    owner.delete(f"/photos/{upload_photo(owner, project, **SITE)['id']}")

    assert get_map(owner, project)["cells"] == []


@pytest.mark.parametrize(("lat", "lng"), [(45.52306, -122.67648), (0, 0), (-45.5, -0.25), (90, 180), (-90, -180)])
def test_the_bounds_of_a_cell_select_its_photo(owner, project, lat, lng):
    photo = upload_photo(owner, project, lat=lat, lng=lng)
    photo_map = get_map(owner, project)

    assert list_photo_ids(owner, project, **get_cell_bounds(photo_map, photo_map["cells"][0])) == [photo["id"]]


def test_cells_grow_to_stay_within_the_limit_and_lose_no_photo(owner, project, scattered_photos):
    assert sorted(cell["photoCount"] for cell in get_map(owner, project)["cells"]) == [1, 4]


def test_the_bounds_of_a_large_cell_return_smaller_cells(owner, project, scattered_photos):
    overview = get_map(owner, project)
    site_cell = max(overview["cells"], key=lambda cell: cell["photoCount"])

    detail = get_map(owner, project, **get_cell_bounds(overview, site_cell))

    assert [cell["photoCount"] for cell in detail["cells"]] == [1, 1, 1, 1]
