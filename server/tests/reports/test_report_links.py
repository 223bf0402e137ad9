import pytest

from tests.support.projects import add_member
from tests.support.reports import (
    create_report,
    download_pdf,
    extract_text,
    generate_pdf,
    generate_report,
    get_report,
    put_report,
    share_report,
)
from tests.support.responses import get_error


@pytest.fixture
def share_url(owner, report):
    return share_report(owner, report)["shareUrl"]


def is_unavailable_page(response):
    return response.status_code == 404 and "This link isn’t available" in response.text


def test_link_opens_the_pdf_without_a_login(anonymous_client, owner, report, share_url):
    response = anonymous_client.get(share_url)

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", download_pdf(owner, report))


def test_link_is_neither_cached_nor_indexed(anonymous_client, share_url):
    headers = anonymous_client.get(share_url).headers

    assert (headers["Cache-Control"], headers["X-Robots-Tag"]) == ("no-store", "noindex")


def test_file_name_is_the_encoded_title_and_project_name(anonymous_client, owner, project, photo):
    report = generate_report(owner, project, [photo], title='Lot 4/5: "Łódź"; x=1')

    disposition = anonymous_client.get(share_report(owner, report)["shareUrl"]).headers["Content-Disposition"]

    expected_name = "Lot%204-5-%20-%C5%81%C3%B3d%C5%BA-%3B%20x%3D1%20-%20Alder%20Street%20Residence.pdf"
    assert disposition == f"inline; filename*=UTF-8''{expected_name}"


def test_sharing_twice_keeps_the_link(owner, report, share_url):
    assert share_report(owner, report)["shareUrl"] == share_url


def test_link_opens_the_regenerated_pdf(anonymous_client, owner, report, photo, share_url):
    put_report(owner, report, [photo], title="Revised inspection")
    generate_pdf(owner, report)

    assert "Revised inspection" in extract_text(anonymous_client.get(share_url).content)


def test_revoked_link_is_unavailable(anonymous_client, owner, report, share_url):
    owner.delete(f"/reports/{report['id']}/share")

    assert is_unavailable_page(anonymous_client.get(share_url))


def test_sharing_after_a_revocation_makes_a_new_link(anonymous_client, owner, report, share_url):
    owner.delete(f"/reports/{report['id']}/share")

    new_url = share_report(owner, report)["shareUrl"]

    assert [anonymous_client.get(url).status_code for url in (share_url, new_url)] == [404, 200]


def test_link_of_a_deleted_project_is_unavailable(anonymous_client, owner, project, share_url):
    owner.delete(f"/projects/{project['id']}")

    assert is_unavailable_page(anonymous_client.get(share_url))


@pytest.mark.parametrize("share_token", ["0" * 40, "not-a-token", "%00"])
def test_unknown_link_is_unavailable(anonymous_client, share_token):
    assert is_unavailable_page(anonymous_client.get(f"/r/{share_token}"))


def test_report_without_a_pdf_cannot_be_shared(owner, project, photo):
    report = create_report(owner, project, [photo])

    assert get_error(owner.post(f"/reports/{report['id']}/share")) == (409, "pdf_not_ready")


def test_editor_shares_their_own_report(app, anonymous_client, project, photo):
    editor = add_member(app, project, "editor")

    link = share_report(editor, generate_report(editor, project, [photo]))

    assert anonymous_client.get(link["shareUrl"]).status_code == 200


def test_member_who_cannot_share_does_not_see_the_link(app, project, report, share_url):
    viewer_report = get_report(add_member(app, project, "viewer"), report)

    assert (viewer_report["isShared"], viewer_report["shareUrl"]) == (True, None)
