from tests.support.photos import create_jpeg, upload_photo
from tests.support.projects import create_project
from tests.support.reports import generate_pdf, put_report
from tests.support.responses import get_error
from tests.support.versions import upload_version


def find_match(client, sha256):
    return client.get(f"/verify/{sha256}").raise_for_status().json()["match"]


def test_original_matches_with_only_its_kind_and_times(anonymous_client, photo):
    assert find_match(anonymous_client, photo["sha256"]) == {
        "kind": "original",
        "receivedAt": photo["receivedAt"],
        "capturedAt": "2026-11-23T09:41:00-08:00",
        "isClockWrong": False,
    }


def test_match_flags_a_capture_time_in_the_future(anonymous_client, owner, project):
    photo = upload_photo(owner, project, capturedAt="2199-01-01T00:00:00Z")

    assert find_match(anonymous_client, photo["sha256"])["isClockWrong"] is True


def test_version_matches_as_edited(anonymous_client, owner, photo):
    assert find_match(anonymous_client, upload_version(owner, photo)["sha256"])["kind"] == "edited"


def test_later_upload_of_the_same_bytes_does_not_change_the_match(anonymous_client, owner, outsider, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)

    upload_photo(outsider, create_project(outsider), content, capturedAt="2020-01-01T00:00:00Z")

    assert find_match(anonymous_client, photo["sha256"])["capturedAt"] == photo["capturedAt"]


def test_pdf_matches_as_a_report(anonymous_client, report):
    match = find_match(anonymous_client, report["pdf"]["sha256"])

    assert (match["kind"], match["receivedAt"]) == ("report", report["pdf"]["createdAt"])


def test_replaced_pdf_matches_as_superseded(anonymous_client, owner, report, photo):
    put_report(owner, report, [photo], title="Revised")
    generate_pdf(owner, report)

    assert find_match(anonymous_client, report["pdf"]["sha256"])["kind"] == "supersededReport"


def test_unknown_hash_has_no_match(anonymous_client):
    assert find_match(anonymous_client, "0" * 64) is None


def test_hash_prefix_is_refused(anonymous_client, photo):
    assert get_error(anonymous_client.get(f"/verify/{photo['sha256'][:16]}")) == (422, "invalid_input")
