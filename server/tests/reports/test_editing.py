from uuid import uuid4

import pytest

from tests.support.photos import upload_photo
from tests.support.plans import set_plan
from tests.support.projects import add_member, create_project
from tests.support.queries import count_queries
from tests.support.reports import create_report, download_pdf, get_report, list_reports, post_report, put_report
from tests.support.responses import get_error
from tests.support.versions import upload_version


def test_new_report_is_a_draft_with_its_items_in_order(owner, project):
    photos = [upload_photo(owner, project) for _ in range(3)]

    report = create_report(owner, project, photos)

    assert report["status"] == "draft"
    assert [item["photoId"] for item in report["items"]] == [photo["id"] for photo in photos]


def test_repeated_request_creates_one_report(owner, project, photo):
    report_id = str(uuid4())

    statuses = [post_report(owner, project, [photo], id=report_id).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert len(list_reports(owner, project)["items"]) == 1


def test_page_size_is_case_insensitive(owner, project, photo):
    assert create_report(owner, project, [photo], pageSize="A4")["pageSize"] == "a4"


@pytest.mark.parametrize(("item_count", "expected_status"), [(0, 422), (200, 201), (201, 422)])
def test_report_has_1_to_200_items(owner, project, photo, item_count, expected_status):
    assert post_report(owner, project, [photo] * item_count).status_code == expected_status


@pytest.mark.parametrize("fields", [{"title": "x" * 121}, {"description": "x" * 1001}])
def test_item_text_over_its_limit_returns_422(owner, project, photo, fields):
    response = post_report(owner, project, [], items=[{"photoId": photo["id"]} | fields])

    assert get_error(response) == (422, "invalid_input")


def test_item_stays_pinned_when_the_photo_gets_a_newer_version(owner, project, photo):
    pinned_version = upload_version(owner, photo)
    report = create_report(owner, project, [photo])

    upload_version(owner, photo)

    assert get_report(owner, report)["items"][0]["versionId"] == pinned_version["id"]


def test_photo_of_another_project_is_refused(owner, project):
    other_photo = upload_photo(owner, create_project(owner))

    assert get_error(post_report(owner, project, [other_photo])) == (422, "photo_unavailable")


def test_free_plan_cannot_create_a_report(owner, project, photo):
    set_plan(owner, "free")

    assert get_error(post_report(owner, project, [photo])) == (402, "reports_not_included")


def test_pdf_stays_readable_after_a_downgrade(owner, report):
    set_plan(owner, "free")

    assert download_pdf(owner, report).startswith(b"%PDF")


def test_edit_makes_the_report_a_draft_and_keeps_its_pdf(owner, report, photo):
    edited_report = put_report(owner, report, [photo, photo], title="Revised").json()

    assert (edited_report["title"], edited_report["itemCount"]) == ("Revised", 2)
    assert (edited_report["status"], edited_report["pdf"]) == ("draft", report["pdf"])


def test_editor_manages_only_their_own_reports(app, project, photo, report):
    editor = add_member(app, project, "editor")
    own_report = create_report(editor, project, [photo])

    can_manage_by_id = {item["id"]: item["canManage"] for item in list_reports(editor, project)["items"]}

    assert can_manage_by_id == {own_report["id"]: True, report["id"]: False}


def test_viewer_lists_only_reports_that_have_a_pdf(app, owner, project, photo, report):
    create_report(owner, project, [photo])

    reports = list_reports(add_member(app, project, "viewer"), project)["items"]

    assert [item["id"] for item in reports] == [report["id"]]


def test_list_is_paged_newest_first(owner, project, photo):
    for title in "ABC":
        create_report(owner, project, [photo], title=title)

    first_page = list_reports(owner, project, limit=2)
    second_page = list_reports(owner, project, limit=2, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + second_page["items"]] == ["C", "B", "A"]


def test_list_query_count_does_not_grow_with_the_reports(runtime, owner, project, photo, report):
    initial_count = count_queries(runtime, lambda: list_reports(owner, project))
    for _ in range(3):
        create_report(owner, project, [photo])

    assert count_queries(runtime, lambda: list_reports(owner, project)) == initial_count


def test_cover_skips_a_deleted_photo(owner, project, photo):
    second_photo = upload_photo(owner, project)
    report = create_report(owner, project, [photo, second_photo])

    owner.delete(f"/photos/{photo['id']}")

    assert get_report(owner, report)["cover"]["photoId"] == second_photo["id"]


def test_photo_check_lists_the_deleted_photos(owner, project, photo):
    deleted_photo = upload_photo(owner, project)
    owner.delete(f"/photos/{deleted_photo['id']}")

    params = {"photoIds": [photo["id"], deleted_photo["id"]]}
    response = owner.get(f"/projects/{project['id']}/unavailable-photos", params=params)

    assert response.json() == {"unavailablePhotoIds": [deleted_photo["id"]]}


def test_id_of_a_deleted_report_cannot_be_reused(owner, project, photo, report):
    owner.delete(f"/reports/{report['id']}")

    assert get_error(post_report(owner, project, [photo], id=report["id"])) == (409, "report_deleted")
