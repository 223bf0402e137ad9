import html
import re
from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from snapline.models.gallery_link import GalleryLink
from tests.support.gallery import post_batch
from tests.support.photos import compute_sha256, upload_photo
from tests.support.projects import create_project
from tests.support.queries import count_queries
from tests.support.reports import create_gallery_link, share_report


@pytest.fixture
def link(owner, project):
    return create_gallery_link(owner, project)


def list_photo_ids(response):
    return re.findall(r"/photos/([\w-]+)\?rendition=thumbnail", response.raise_for_status().text)


def get_next_page_url(response):
    return html.unescape(re.search(r'id="next-page".* href="(.+)"', response.text)[1])


def list_links(user, project):
    return user.get(f"/projects/{project['id']}/share-links").json()["items"]


def expire_link(runtime, link):
    with runtime.begin_transaction() as context:
        context.session.execute(update(GalleryLink).where(GalleryLink.id == link["id"]).values(expires_at=context.now))


def get_statuses(client, link, photo):
    """Returns the statuses of the page and of the photo's file."""
    return [client.get(link["shareUrl"] + path).status_code for path in ("", f"/photos/{photo['id']}")]


def test_link_expires_after_30_days_by_default(link):
    assert datetime.fromisoformat(link["expiresAt"]) - datetime.fromisoformat(link["createdAt"]) == timedelta(days=30)


def test_link_can_have_no_expiry(anonymous_client, owner, project):
    link = create_gallery_link(owner, project, expiresInDays=None)

    assert (link["expiresAt"], anonymous_client.get(link["shareUrl"]).status_code) == (None, 200)


def test_project_link_includes_later_photos(anonymous_client, owner, project, link):
    photo = upload_photo(owner, project)

    assert list_photo_ids(anonymous_client.get(link["shareUrl"])) == [photo["id"]]


def test_selection_link_exposes_only_its_photos(anonymous_client, owner, project, photo):
    other_photo = upload_photo(owner, project)

    link = create_gallery_link(owner, project, photoIds=[photo["id"]])

    assert list_photo_ids(anonymous_client.get(link["shareUrl"])) == [photo["id"]]
    assert get_statuses(anonymous_client, link, other_photo) == [200, 404]


def test_deleted_photo_drops_out(anonymous_client, owner, photo, link):
    owner.delete(f"/photos/{photo['id']}")

    assert list_photo_ids(anonymous_client.get(link["shareUrl"])) == []
    assert get_statuses(anonymous_client, link, photo) == [200, 404]


def test_moved_photo_drops_out_of_a_selection(anonymous_client, owner, project, photo):
    link = create_gallery_link(owner, project, photoIds=[photo["id"]])

    post_batch(owner, "move", [photo], projectId=create_project(owner)["id"])

    assert list_photo_ids(anonymous_client.get(link["shareUrl"])) == []
    assert get_statuses(anonymous_client, link, photo) == [200, 404]


def test_expired_link_is_unavailable(runtime, anonymous_client, photo, link):
    expire_link(runtime, link)

    assert get_statuses(anonymous_client, link, photo) == [404, 404]


def test_revoked_link_is_unavailable(anonymous_client, owner, photo, link):
    owner.delete(f"/gallery-links/{link['id']}")

    assert get_statuses(anonymous_client, link, photo) == [404, 404]


def test_link_of_a_deleted_project_is_unavailable(anonymous_client, owner, project, photo, link):
    owner.delete(f"/projects/{project['id']}")

    assert get_statuses(anonymous_client, link, photo) == [404, 404]


def test_download_is_an_attachment_with_the_exact_bytes(anonymous_client, photo, link):
    response = anonymous_client.get(f"{link['shareUrl']}/photos/{photo['id']}")

    assert compute_sha256(response.content) == photo["sha256"]
    assert response.headers["Content-Disposition"].startswith("attachment; filename*=UTF-8''Alder%20Street")


def test_photo_is_listed_under_the_date_in_its_stamp(anonymous_client, owner, project, link):
    upload_photo(owner, project, capturedAt="2026-11-23T16:09:00-08:00")

    assert "Monday 23 November 2026, 16:09" in anonymous_client.get(link["shareUrl"]).text


def test_caption_is_escaped(anonymous_client, owner, project, link):
    upload_photo(owner, project, caption='"><grid B>')

    page = anonymous_client.get(link["shareUrl"]).text

    assert "<grid B>" not in page
    assert '"><grid B>' in html.unescape(page)


def test_pages_list_every_photo_once(anonymous_client, owner, project, link):
    expected_ids = [upload_photo(owner, project)["id"] for _ in range(61)]

    first_page = anonymous_client.get(link["shareUrl"])
    second_page = anonymous_client.get(get_next_page_url(first_page))

    assert sorted(list_photo_ids(first_page) + list_photo_ids(second_page)) == sorted(expected_ids)


def test_end_date_skips_newer_photos(anonymous_client, owner, project, photo, link):
    older_photo = upload_photo(owner, project, capturedAt="2026-09-10T23:30:00-08:00")

    response = anonymous_client.get(link["shareUrl"], params={"endDate": "2026-09-10"})

    assert list_photo_ids(response) == [older_photo["id"]]


def test_page_query_count_does_not_grow_with_the_photos(runtime, anonymous_client, owner, project, photo, link):
    initial_count = count_queries(runtime, lambda: anonymous_client.get(link["shareUrl"]))
    for _ in range(3):
        upload_photo(owner, project)

    assert count_queries(runtime, lambda: anonymous_client.get(link["shareUrl"])) == initial_count


def test_project_lists_its_live_links_newest_first(runtime, owner, project, photo, report, link):
    expire_link(runtime, create_gallery_link(owner, project))
    create_gallery_link(owner, project, photoIds=[photo["id"]])
    share_report(owner, report)

    assert [item["kind"] for item in list_links(owner, project)] == ["report", "selection", "project"]
