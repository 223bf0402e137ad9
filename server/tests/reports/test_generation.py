from contextlib import contextmanager

import pytest

from snapline.services.reports import generation
from tests.support.companies import put_logo, set_company
from tests.support.concurrency import run_concurrently
from tests.support.jobs import list_jobs, retry_jobs, run_jobs
from tests.support.maintenance import run_jobs_by_name
from tests.support.outages import STORAGE_OUTAGES, simulate_unmounted_volume
from tests.support.photos import compute_sha256, create_jpeg, decode_image, list_media_files, upload_photo
from tests.support.projects import add_member, create_project
from tests.support.reports import (
    create_report,
    download_pdf,
    extract_text,
    generate_pdf,
    generate_report,
    get_report,
    list_report_pages,
    parse_pdf,
    post_pdf,
    put_report,
)
from tests.support.responses import get_error
from tests.support.versions import upload_version

ESSENTIAL_REPORT_COUNT = 10


def get_remaining_report_count(user, project):
    return user.get(f"/projects/{project['id']}/entitlements").json()["remainingReportCount"]


def list_pdf_files(settings, report):
    return list_media_files(settings, f"{report['id']}.*")


@contextmanager
def hide_photo_file(settings, photo):
    (path,) = list_media_files(settings, photo["id"])
    hidden_path = path.rename(path.with_suffix(".hidden"))
    yield
    hidden_path.rename(path)


def call_during_rendering(monkeypatch, callback):
    """Calls `callback` after the next job has written its PDF, and before it stores it."""
    write_report_pdf = generation.write_report_pdf

    def write_and_call(*arguments):
        monkeypatch.setattr(generation, "write_report_pdf", write_report_pdf)
        summary = write_report_pdf(*arguments)
        callback()
        return summary

    monkeypatch.setattr(generation, "write_report_pdf", write_and_call)


@pytest.fixture
def failed_report(settings, owner, project, photo):
    with hide_photo_file(settings, photo):
        return generate_report(owner, project, [photo])


def test_request_returns_202_and_the_generating_report(owner, project, photo):
    response = post_pdf(owner, create_report(owner, project, [photo]))

    assert (response.status_code, response.json()["status"]) == (202, "generating")


def test_ready_report_describes_its_pdf(owner, report):
    content = download_pdf(owner, report)

    assert report["status"] == "ready"
    assert (report["pdf"]["sha256"], report["pdf"]["sizeBytes"]) == (compute_sha256(content), len(content))


def test_pdf_of_a_draft_returns_409(owner, project, photo):
    report = create_report(owner, project, [photo])

    assert get_error(owner.get(f"/reports/{report['id']}/pdf")) == (409, "pdf_not_ready")


def test_download_during_a_storage_outage_returns_503(settings, owner, report):
    with simulate_unmounted_volume(settings):
        assert get_error(owner.get(f"/reports/{report['id']}/pdf")) == (503, "storage_unavailable")


def test_pdf_is_encrypted_at_rest(settings, report):
    (path,) = list_pdf_files(settings, report)

    assert b"%PDF" not in path.read_bytes()


def test_pdf_has_the_metadata_as_the_stamp_shows_it(owner, project):
    readings = {"lat": 0, "lng": -122.67648, "accuracyM": 3.2, "headingDeg": 359.7, "altitudeM": 52.5}
    photo = upload_photo(owner, project, capturedAt="2026-11-23T16:09:00-08:00", **readings)

    text = extract_text(download_pdf(owner, generate_report(owner, project, [photo])))

    assert f"2026-11-23 16:09 -08:00 0.00000, -122.67648 (±4 m) 0° N 53 m Maria Reyes SHA-256 {photo['sha256']}" in text


@pytest.mark.parametrize(
    ("fields", "expected_note"),
    [({"capturedAt": "2199-01-01T00:00:00Z"}, "clock was wrong"), ({"isLocationMocked": True}, "mock location app")],
)
def test_pdf_notes_an_unreliable_reading(owner, project, fields, expected_note):
    report = generate_report(owner, project, [upload_photo(owner, project, **fields)])

    assert expected_note in extract_text(download_pdf(owner, report))


def test_pdf_has_the_date_range_and_the_author(owner, project):
    photos = [upload_photo(owner, project, capturedAt=f"2026-11-{day}T16:09:00-08:00") for day in (23, 20)]

    text = extract_text(download_pdf(owner, generate_report(owner, project, photos)))

    assert "20 November – 23 November 2026 · 2 photos · Prepared by Maria Reyes" in text


def test_pdf_has_the_letterhead_of_the_project_owner(app, owner):
    project = create_project(owner, address="418 Alder St")
    editor = add_member(app, project, "editor")
    set_company(owner, name="Reyes Builders", contactLine="503-555-0142")
    put_logo(owner, create_jpeg((120, 40)))
    set_company(editor, name="Nguyen Electric")

    content = download_pdf(editor, generate_report(editor, project, [upload_photo(editor, project)]))

    assert "Reyes Builders 503-555-0142 Alder Street Residence 418 Alder St" in extract_text(content)
    assert (120, 40) in [image.image.size for image in parse_pdf(content).pages[0].images]


def test_pdf_shows_the_pinned_version_with_both_hashes(owner, project, photo):
    version = upload_version(owner, photo, create_jpeg((30, 50)))
    report = create_report(owner, project, [photo])
    upload_version(owner, photo)

    content = download_pdf(owner, generate_pdf(owner, report))

    assert [image.image.size for image in parse_pdf(content).pages[0].images] == [(30, 50)]
    assert f"{version['sha256']} SHA-256 of the original {photo['sha256']}" in extract_text(content)


def test_pdf_does_not_change_when_its_photo_is_deleted(owner, report, photo):
    owner.delete(f"/photos/{photo['id']}").raise_for_status()

    assert compute_sha256(download_pdf(owner, report)) == report["pdf"]["sha256"]


def test_report_with_a_deleted_photo_cannot_be_regenerated(owner, report, photo):
    owner.delete(f"/photos/{photo['id']}")

    assert get_error(post_pdf(owner, report)) == (422, "photo_unavailable")


def test_concurrent_requests_enqueue_one_job(runtime, owner, project, photo):
    report = create_report(owner, project, [photo])

    run_concurrently([lambda: post_pdf(owner, report).raise_for_status()] * 4)

    assert len(list_jobs(runtime, report["id"])) == 1


def test_edit_cancels_a_requested_generation(runtime, owner, project, photo):
    report = create_report(owner, project, [photo])
    post_pdf(owner, report)

    put_report(owner, report, [photo], title="Revised")
    run_jobs(runtime, report["id"])

    assert get_report(owner, report)["pdf"] is None
    assert get_remaining_report_count(owner, project) == ESSENTIAL_REPORT_COUNT


def test_edit_during_rendering_discards_the_pdf(owner, project, photo, monkeypatch):
    report = create_report(owner, project, [photo])
    call_during_rendering(monkeypatch, lambda: put_report(owner, report, [photo], title="Revised"))

    edited_report = generate_pdf(owner, report)

    assert (edited_report["status"], edited_report["pdf"]) == ("draft", None)


def test_deletion_during_rendering_leaves_no_file(runtime, settings, owner, project, photo, monkeypatch):
    report = create_report(owner, project, [photo])
    call_during_rendering(monkeypatch, lambda: owner.delete(f"/reports/{report['id']}"))
    post_pdf(owner, report)

    run_jobs(runtime, report["id"])

    assert list_pdf_files(settings, report) == []


def test_job_that_outlasts_its_lease_keeps_the_pdf_of_the_next_attempt(runtime, owner, project, photo, monkeypatch):
    report = create_report(owner, project, [photo])
    call_during_rendering(monkeypatch, lambda: retry_jobs(runtime, report["id"]))

    pdf = generate_pdf(owner, report)["pdf"]

    assert compute_sha256(download_pdf(owner, report)) == pdf["sha256"]


def test_photo_that_cannot_be_decoded_fails_the_report(runtime, settings, owner, project, photo):
    (path,) = list_media_files(settings, photo["id"])
    runtime.adapters.media_storage.write_bytes(str(path.relative_to(settings.media_directory)), b"not a JPEG")

    assert generate_report(owner, project, [photo])["status"] == "failed"


def test_generating_report_has_its_progress(owner, project, photo, monkeypatch):
    report = create_report(owner, project, [photo])
    item_counts = []
    monkeypatch.setattr(generation, "PROGRESS_INTERVAL_SECONDS", 0)
    call_during_rendering(monkeypatch, lambda: item_counts.append(get_report(owner, report)["renderedItemCount"]))

    generate_pdf(owner, report)

    assert item_counts == [1]


def test_failure_costs_no_quota(owner, project, failed_report):
    assert failed_report["status"] == "failed"
    assert get_remaining_report_count(owner, project) == ESSENTIAL_REPORT_COUNT


def test_failed_report_can_be_retried(owner, failed_report):
    assert generate_pdf(owner, failed_report)["status"] == "ready"


@pytest.mark.parametrize("simulate_outage", STORAGE_OUTAGES)
def test_job_finishes_after_a_storage_outage(runtime, settings, owner, report, simulate_outage):
    with simulate_outage(settings):
        status_during_outage = generate_pdf(owner, report)["status"]

    retry_jobs(runtime, report["id"])

    assert (status_during_outage, get_report(owner, report)["status"]) == ("generating", "ready")


def test_regenerating_costs_no_quota(owner, project, report):
    generate_pdf(owner, report)

    assert get_remaining_report_count(owner, project) == ESSENTIAL_REPORT_COUNT - 1


def test_deleting_refunds_no_quota(owner, project, report):
    owner.delete(f"/reports/{report['id']}").raise_for_status()

    assert get_remaining_report_count(owner, project) == ESSENTIAL_REPORT_COUNT - 1


def test_request_over_the_monthly_quota_returns_402(owner, project, photo):
    for _ in range(ESSENTIAL_REPORT_COUNT):
        post_pdf(owner, create_report(owner, project, [photo])).raise_for_status()

    assert get_error(post_pdf(owner, create_report(owner, project, [photo]))) == (402, "report_limit")


def test_regenerating_replaces_the_stored_file(runtime, settings, owner, report):
    previous_files = list_pdf_files(settings, report)

    generate_pdf(owner, report)
    run_jobs_by_name(runtime, "delete_media")

    (current_file,) = list_pdf_files(settings, report)
    assert current_file not in previous_files


def test_deleting_removes_the_stored_file(runtime, settings, owner, report):
    owner.delete(f"/reports/{report['id']}")
    run_jobs_by_name(runtime, "delete_media")

    assert list_pdf_files(settings, report) == []


def test_page_image_loads_without_an_authorization_header(anonymous_client, owner, report):
    (page,) = list_report_pages(owner, report)

    image = decode_image(anonymous_client.get(page["imagePath"]).content)

    assert image.height / image.width == pytest.approx(792 / 612, rel=0.01)


def test_page_has_its_text_for_screen_readers(owner, report):
    assert "PHOTO 1 Item 1" in list_report_pages(owner, report)[0]["text"]


def test_page_token_is_not_an_access_token(anonymous_client, owner, report):
    page_token = list_report_pages(owner, report)[0]["imagePath"].split("token=")[1]

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {page_token}"}).status_code == 401
