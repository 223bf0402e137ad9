from functools import partial
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.gallery import get_last_event, list_tags, post_batch
from tests.support.photos import upload_photo
from tests.support.projects import create_project
from tests.support.responses import get_error


def get_tags(user, photo):
    return user.get(f"/photos/{photo['id']}").json()["tags"]


def test_each_photo_keeps_its_other_tags(owner, project):
    photos = [upload_photo(owner, project, tags=tags) for tags in (["roof", "Draft"], ["Unit 12"])]

    post_batch(owner, "tag", photos, addedTags=["unit 12"], removedTags=["draft"])

    assert [get_tags(owner, photo) for photo in photos] == [["roof", "unit 12"], ["Unit 12"]]


def test_tag_list_keeps_unchanged_tags_and_follows_the_others(owner, project):
    photo = upload_photo(owner, project, tags=["roof", "draft", "unit 12"])

    owner.patch(f"/photos/{photo['id']}", json={"tags": ["roof", "Unit 12"]})

    assert list_tags(owner, project) == ["roof", "Unit 12"]


def test_a_batch_can_remove_the_last_tag(owner, project):
    photo = upload_photo(owner, project, tags=["draft"])

    post_batch(owner, "tag", [photo], removedTags=["draft"])

    assert get_tags(owner, photo) == []


def test_concurrent_batches_lose_no_tag(owner, photo):
    tags = [f"tag {index}" for index in range(6)]

    run_concurrently([partial(post_batch, owner, "tag", [photo], addedTags=[tag]) for tag in tags])

    assert sorted(get_tags(owner, photo)) == tags


def test_a_photo_at_the_tag_limit_fails_the_whole_batch(owner, project, photo):
    full_photo = upload_photo(owner, project, tags=[f"tag {index}" for index in range(20)])

    response = post_batch(owner, "tag", [photo, full_photo], addedTags=["roof"])

    assert get_error(response) == (422, "too_many_tags")
    assert get_tags(owner, photo) == []


def test_a_photo_of_another_team_fails_the_whole_batch(owner, outsider, photo):
    other_photo = upload_photo(outsider, create_project(outsider))

    response = post_batch(owner, "tag", [photo, other_photo], addedTags=["roof"])

    assert get_error(response) == (404, "photo_not_found")
    assert get_tags(owner, photo) == get_tags(outsider, other_photo) == []


def test_a_batch_over_the_limit_returns_422(owner):
    photos = [{"id": str(uuid4())} for _ in range(2001)]

    assert get_error(post_batch(owner, "tag", photos)) == (422, "invalid_input")


def test_history_records_a_batch(owner, photo):
    post_batch(owner, "tag", [photo], addedTags=["roof"])

    assert get_last_event(owner, photo).items() >= {"kind": "tagged", "detail": "roof"}.items()


def test_history_records_a_caption(owner, photo):
    owner.patch(f"/photos/{photo['id']}", json={"caption": "Ridge beam"})

    assert get_last_event(owner, photo).items() >= {"kind": "captioned", "detail": "Ridge beam"}.items()
