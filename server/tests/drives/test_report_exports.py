from datetime import timedelta

import pytest

from snapline.config.drive_providers import DriveProvider
from snapline.services.drives import export_transfers, exports
from snapline_dev.drives.store import FakeBehavior
from tests.support.mail import read_mail
from tests.support.plans import set_plan
from tests.support.reports import create_report, download_pdf, generate_report
from tests.support.responses import get_error

FILE_NAME = "Lot 4-5- footings.pdf"
FAILURE_SUBJECT = "Your report didn’t reach OneDrive"


@pytest.fixture
def report(owner, project, photo):
    set_plan(owner, "pro")
    return generate_report(owner, project, [photo], title="Lot 4/5: footings")


def export_report(drive, report):
    export = drive.post_export(report).raise_for_status().json()
    drive.run_sync()
    return drive.user.get(f"/drive-exports/{export['id']}").json()


@pytest.mark.parametrize("provider", DriveProvider)
def test_export_stores_the_pdf_once_despite_a_lost_response(owner, drive, report):
    drive.account.behavior = FakeBehavior(lost_write_count=1, index_delay_seconds=60)

    export = export_report(drive, report)

    assert (export["status"], drive.list_file_paths()) == ("done", [FILE_NAME])
    assert drive.find_item(FILE_NAME).content == download_pdf(owner, report)


def test_exporting_twice_stores_one_file(drive, report):
    export_report(drive, report)
    export_report(drive, report)

    assert drive.list_file_paths() == [FILE_NAME]


def test_export_gets_a_number_when_its_name_is_in_use(drive, report):
    drive.account.add_item(drive.find_item(), FILE_NAME, b"signed copy")

    assert export_report(drive, report)["fileName"] == "Lot 4-5- footings (2).pdf"
    assert drive.find_item(FILE_NAME).content == b"signed copy"


def test_export_to_a_full_drive_fails_with_its_cause(drive, report):
    drive.account.behavior.is_full = True

    export = export_report(drive, report)

    assert (export["status"], export["errorCode"]) == ("failed", "drive_full")


def test_failed_export_is_mailed(app, owner, drive, report):
    drive.account.trash_item(drive.folder_path)

    export_report(drive, report)

    assert read_mail(app, owner.email)[0]["subject"] == FAILURE_SUBJECT


def test_export_fails_when_the_grant_turns_out_to_be_revoked(drive, report):
    drive.revoke_grants()

    assert export_report(drive, report)["errorCode"] == "drive_reconnect_required"


def test_export_that_a_revoked_grant_stopped_is_mailed(app, owner, drive, report):
    drive.revoke_grants()

    export_report(drive, report)

    assert FAILURE_SUBJECT in [mail["subject"] for mail in read_mail(app, owner.email)]


def test_export_to_a_paused_drive_is_refused(drive, report):
    drive.revoke_grants()
    export_report(drive, report)

    assert get_error(drive.post_export(report)) == (409, "drive_reconnect_required")


def test_export_fails_when_an_outage_outlasts_the_retry_period(drive, report, monkeypatch):
    monkeypatch.setattr(export_transfers, "EXPORT_RETRY_PERIOD", timedelta())
    drive.account.behavior.fault_rate = 1

    assert export_report(drive, report)["errorCode"] == "drive_unavailable"


def test_report_without_a_pdf_is_refused(owner, project, photo, drive):
    set_plan(owner, "pro")

    assert get_error(drive.post_export(create_report(owner, project, [photo]))) == (409, "pdf_not_ready")


def test_pdf_over_the_size_limit_is_refused(drive, report, monkeypatch):
    monkeypatch.setattr(exports, "MAX_DRIVE_FILE_BYTES", 100)

    assert get_error(drive.post_export(report)) == (413, "drive_file_too_large")
