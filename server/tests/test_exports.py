import json
import subprocess
import tracemalloc

import pytest
from sqlalchemy import delete

from snapline.models.data_export import DataExport
from snapline.services.exports import generation
from tests.support.companies import put_logo
from tests.support.exports import download_archive, generate_export, get_export_file, list_exports, start_export
from tests.support.jobs import retry_jobs, run_jobs
from tests.support.mail import read_mail
from tests.support.maintenance import run_maintenance
from tests.support.members import find_membership, get_membership_url, remove_member
from tests.support.outages import STORAGE_OUTAGES
from tests.support.photos import create_jpeg, list_media_files, upload_photo
from tests.support.plans import set_plan
from tests.support.projects import add_member, create_project
from tests.support.reports import download_pdf, generate_report
from tests.support.responses import get_error
from tests.support.versions import upload_version

PROJECT_DIRECTORY = "Projects/Alder Street Residence"
PHOTO_PATH_STEM = f"{PROJECT_DIRECTORY}/2026-11-23/2026-11-23 09-41-00"


def list_image_paths(archive):
    return [path for path in archive.namelist() if path.endswith(".jpg")]


def test_photo_is_exported_unchanged_under_its_project_and_local_date(owner, project):
    content = create_jpeg()
    upload_photo(owner, project, content, capturedAt="2026-11-23T16:09:00-08:00")

    assert download_archive(owner).read(f"{PROJECT_DIRECTORY}/2026-11-23/2026-11-23 16-09-00.jpg") == content


def test_sha256sum_accepts_every_other_file(owner, tmp_path):
    put_logo(owner)
    upload_version(owner, upload_photo(owner, create_project(owner, name="Łódź \\ 東京")))
    archive = download_archive(owner)
    archive.extractall(tmp_path)

    output = subprocess.check_output(["sha256sum", "--strict", "-c", "SHA256SUMS"], cwd=tmp_path, text=True)

    assert output.count(": OK\n") == len(archive.namelist()) - 1 == 6


def test_metadata_has_the_capture_details_and_history(owner, project):
    upload_photo(owner, project, caption="Rebar ⅝″", lat="45.5", lng="-122.6")

    record = json.loads(download_archive(owner).read(f"{PHOTO_PATH_STEM}.json"))

    assert (record["capturedAt"], record["caption"], record["lat"]) == ("2026-11-23T09:41:00-08:00", "Rebar ⅝″", 45.5)
    assert [event["kind"] for event in record["history"]] == ["taken", "received", "captioned"]


def test_metadata_points_to_the_file_of_each_version(owner, photo):
    content = create_jpeg()
    upload_version(owner, photo, content)
    archive = download_archive(owner)

    original, markup = json.loads(archive.read(f"{PHOTO_PATH_STEM}.json"))["versions"]

    assert (original["path"], archive.read(markup["path"])) == (f"{PHOTO_PATH_STEM}.jpg", content)


def test_report_is_exported_as_its_pdf_and_its_items(owner, project, photo):
    set_plan(owner, "essential")
    report = generate_report(owner, project, [photo], title="Punch list 1/2")
    set_plan(owner, "free")

    archive = download_archive(owner, project)

    path_stem = f"{PROJECT_DIRECTORY}/Reports/Punch list 1-2"
    assert archive.read(f"{path_stem}.pdf") == download_pdf(owner, report)
    assert json.loads(archive.read(f"{path_stem}.json"))["items"][0]["photoId"] == photo["id"]


def test_account_export_has_the_profile(owner):
    assert json.loads(download_archive(owner).read("account.json"))["email"] == owner.email


def test_three_photos_in_one_second_are_three_files(owner, project):
    for _ in range(3):
        upload_photo(owner, project)

    assert len(set(list_image_paths(download_archive(owner)))) == 3


def test_project_names_become_valid_and_distinct_directories(owner):
    set_plan(owner, "pro")
    for name in ["Lot 4/5: East.", "lot 4\\5? east", "..", "CON"]:
        create_project(owner, name=name)

    paths = download_archive(owner).namelist()

    directories = [path.split("/")[1] for path in paths if path.endswith("project.json")]
    assert directories == ["Lot 4-5- East", "lot 4-5- east (2)", "Project", "_CON"]


def test_recently_deleted_photo_is_in_its_own_directory(owner, photo):
    owner.delete(f"/photos/{photo['id']}")

    assert list_image_paths(download_archive(owner)) == [
        f"{PROJECT_DIRECTORY}/Recently Deleted/2026-11-23/2026-11-23 09-41-00.jpg"
    ]


def test_account_export_has_only_own_photos_from_another_owners_project(app, project, photo):
    admin = add_member(app, project, "admin")
    content = create_jpeg()
    upload_photo(admin, project, content)

    archive = download_archive(admin)

    assert list(map(archive.read, list_image_paths(archive))) == [content]


def test_account_export_has_nothing_from_a_project_after_removal(app, owner, project):
    editor = add_member(app, project, "editor")
    upload_photo(editor, project)
    remove_member(owner, project, editor)

    assert download_archive(editor).namelist() == ["account.json", "SHA256SUMS"]


def test_project_export_has_that_whole_project_and_nothing_else(app, project, photo):
    admin = add_member(app, project, "admin")
    create_project(admin, name="Cedar Court")

    paths = download_archive(admin, project).namelist()

    assert paths == [
        f"{PROJECT_DIRECTORY}/project.json",
        f"{PHOTO_PATH_STEM}.jpg",
        f"{PHOTO_PATH_STEM}.json",
        "SHA256SUMS",
    ]


def test_everything_is_exported_after_a_downgrade(owner):
    set_plan(owner, "pro")
    for _ in range(4):
        upload_photo(owner, create_project(owner))

    set_plan(owner, "free")

    assert len(list_image_paths(download_archive(owner))) == 4


def test_removal_takes_away_an_earlier_account_export(app, owner, project):
    editor = add_member(app, project, "editor")
    export = generate_export(editor)

    remove_member(owner, project, editor)

    assert get_error(get_export_file(editor, export)) == (404, "export_not_found")


def test_demotion_takes_away_an_earlier_project_export(app, owner, project):
    admin = add_member(app, project, "admin")
    export = generate_export(admin, project)

    owner.patch(get_membership_url(find_membership(owner, project, admin)), json={"role": "viewer"})

    assert get_error(get_export_file(admin, export)) == (403, "role_forbidden")


def test_repeated_request_returns_the_pending_export(owner):
    assert start_export(owner)["id"] == start_export(owner)["id"]


def test_new_export_replaces_the_finished_one(owner):
    generate_export(owner)

    export = generate_export(owner)

    assert list_exports(owner) == [export]


def test_download_of_a_pending_export_returns_409(owner):
    assert get_error(get_export_file(owner, start_export(owner))) == (409, "export_not_ready")


def test_finished_export_reports_its_progress_and_size(owner, photo):
    export = generate_export(owner)

    assert (export["exportedPhotoCount"], export["sizeBytes"]) == (1, len(get_export_file(owner, export).content))


def test_mail_announces_the_export_without_a_link(app, owner):
    generate_export(owner)

    mail = read_mail(app, owner.email)[0]
    assert mail["subject"] == "Your Snapline export is ready"
    assert "http" not in mail["text"]


def test_export_is_encrypted_at_rest(settings, owner, photo):
    [path] = list_media_files(settings, generate_export(owner)["id"])

    assert b"Alder Street" not in path.read_bytes()


def test_unreadable_photo_fails_the_export_and_stores_nothing(settings, owner, photo):
    list_media_files(settings, photo["id"])[0].unlink()

    export = generate_export(owner)

    assert (export["status"], list_media_files(settings, f"{export['id']}*")) == ("failed", [])


def test_export_that_is_deleted_during_its_job_leaves_no_file(runtime, settings, owner, monkeypatch):
    export_id = start_export(owner)["id"]

    def delete_export(*_arguments):
        with runtime.begin_transaction() as context:
            context.session.execute(delete(DataExport).filter_by(id=export_id))

    monkeypatch.setattr(generation, "write_account", delete_export)

    run_jobs(runtime, export_id)

    assert list_media_files(settings, export_id) == []


@pytest.mark.parametrize("simulate_outage", STORAGE_OUTAGES)
def test_job_finishes_after_a_storage_outage(runtime, settings, owner, photo, simulate_outage):
    with simulate_outage(settings):
        export = generate_export(owner)

    retry_jobs(runtime, export["id"])

    assert (export["status"], list_exports(owner)[0]["status"]) == ("pending", "ready")


@pytest.mark.parametrize(("days_later", "expected_status", "expected_file_count"), [(6, 200, 1), (7, 404, 0)])
def test_export_expires_after_7_days(runtime, settings, owner, days_later, expected_status, expected_file_count):
    export = generate_export(owner)

    run_maintenance(runtime, days_later)

    assert get_export_file(owner, export).status_code == expected_status
    assert len(list_media_files(settings, export["id"])) == expected_file_count


def test_job_holds_a_fraction_of_the_archive_in_memory(runtime, owner, project):
    content = create_jpeg() + bytes(500_000)
    for _ in range(60):
        upload_photo(owner, project, content)
    export_id = start_export(owner)["id"]

    tracemalloc.start()
    run_jobs(runtime, export_id)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes * 4 < 60 * len(content) < list_exports(owner)[0]["sizeBytes"]
