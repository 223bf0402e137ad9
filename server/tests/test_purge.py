"""These tests use every feature, purge, and then scan all tables and media files."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.support.account_deletion import post_deletion
from tests.support.accounts import UserClient, create_test_user, generate_email
from tests.support.companies import put_logo, set_company
from tests.support.data_scan import find_media_containing, find_tables_containing, list_media_keys
from tests.support.drives import connect_drive
from tests.support.exports import download_archive
from tests.support.jobs import run_jobs
from tests.support.mail import read_mail
from tests.support.maintenance import backdate_project_deletion, run_jobs_by_name, run_maintenance
from tests.support.members import invite_member
from tests.support.photos import compute_sha256, download_rendition, upload_photo
from tests.support.plans import assign_seat, create_purchase_token, post_purchase, set_plan
from tests.support.platform_sign_in import create_credential, sign_in_with_platform
from tests.support.projects import add_member, create_project
from tests.support.reports import create_gallery_link, download_pdf, generate_report, share_report
from tests.support.versions import upload_version


@dataclass
class ProjectContent:
    photo: dict
    pdf: bytes


@dataclass
class PurgedAccount:
    user: UserClient
    team_owner: UserClient
    team_content: ProjectContent
    # The email, name, company and tokens.
    personal_values: list[str]
    # The files that exist only for the account and its own project.
    personal_media_keys: set[str]


def fill_project(user, project):
    photo = upload_photo(user, project, caption="Rebar", tags=["slab"])
    download_rendition(user, photo, "thumbnail")
    upload_version(user, photo)
    user.delete(f"/photos/{upload_photo(user, project)['id']}").raise_for_status()
    report = generate_report(user, project, [photo])
    share_report(user, report)
    create_gallery_link(user, project)
    invite_member(user, project)
    drive = connect_drive(user, email=user.email)
    drive.link_project(project)
    drive.run_sync()
    download_archive(user, project)
    return ProjectContent(photo, download_pdf(user, report))


@pytest.fixture(scope="module")
def account(app, runtime):
    """An Admin of a team's project who used every feature, and was then deleted and purged."""
    owner = create_test_user(app)
    project = create_project(owner)
    set_plan(owner, "pro", seatCount=2)
    initial_keys = list_media_keys(runtime)
    user = sign_in_with_platform(app, "apple")
    name, company_name = f"Name {uuid4().hex}", f"Company {uuid4().hex}"
    user.patch("/me", json={"displayName": name}).raise_for_status()
    user.post("/auth/password-reset", json={"email": user.email}).raise_for_status()
    purchase_token = create_purchase_token(user, seatCount=2)
    post_purchase(user, purchase_token).raise_for_status()
    assign_seat(user, generate_email())
    assign_seat(owner, user.email)
    set_company(user, name=company_name)
    put_logo(user).raise_for_status()
    own_project = create_project(user, name=f"Home of {name}")
    fill_project(user, own_project)
    download_archive(user)
    personal_media_keys = list_media_keys(runtime) - initial_keys

    invite_member(owner, create_project(owner), user.email)
    user.post(f"/invitations/{invite_member(owner, project, user.email, 'admin')['code']}/accept").raise_for_status()
    team_content = fill_project(user, project)
    download_archive(owner)
    drive_ids = [drive["id"] for drive in user.get("/drives").json()["items"]]
    personal_values = [user.email, name, company_name, purchase_token, own_project["id"], *drive_ids]
    assert len(find_tables_containing(runtime, *personal_values)) > 10

    user.post("/me/deletion", json={"platform": create_credential(user.app, "apple", user.email)}).raise_for_status()
    run_maintenance(runtime, days_later=8)
    run_jobs_by_name(runtime, "send_mail", "revoke_apple_grant", "delete_media")
    return PurgedAccount(user, owner, team_content, personal_values, personal_media_keys)


def test_no_row_holds_personal_data_after_an_account_purge(runtime, account):
    assert find_tables_containing(runtime, *account.personal_values) == []


def test_only_authorship_refers_to_a_purged_account(runtime, account):
    assert set(find_tables_containing(runtime, account.user.user_id)) == {
        "users",
        "photos",
        "photo_versions",
        "photo_events",
        "reports",
        "report_charges",
        "gallery_links",
    }


def test_account_purge_deletes_every_personal_file(runtime, account):
    assert len(account.personal_media_keys) > 10
    assert account.personal_media_keys & list_media_keys(runtime) == set()


def test_only_the_teams_pdf_holds_personal_data_after_an_account_purge(runtime, account):
    keys = find_media_containing(runtime, *account.personal_values)
    assert list(map(runtime.adapters.media_storage.read_bytes, keys)) == [account.team_content.pdf]


def test_team_keeps_the_photos_under_former_member(account):
    owner, photo = account.team_owner, account.team_content.photo

    original = owner.get(f"/photos/{photo['id']}/file", params={"versionId": photo["id"]})
    assert compute_sha256(original.content) == photo["sha256"]
    assert owner.get(f"/photos/{photo['id']}").json()["uploaderName"] == "Former member"


def test_mail_confirms_the_account_purge(app, runtime, owner):
    post_deletion(owner)

    run_maintenance(runtime, days_later=8)

    assert read_mail(app, owner.email)[0]["subject"] == "Your Snapline data has been erased"


def test_account_purge_leaves_a_new_account_with_the_same_email_alone(app, runtime, owner, project, outsider):
    post_deletion(outsider)
    new_user = create_test_user(app, email=outsider.email)
    invitation = invite_member(owner, project, new_user.email)

    run_maintenance(runtime, days_later=8)

    assert new_user.post(f"/invitations/{invitation['code']}/accept").status_code == 200


def test_project_purge_leaves_no_row_or_file(app, runtime, owner, project):
    set_plan(owner, "pro")
    initial_keys = list_media_keys(runtime)
    content = fill_project(add_member(app, project, "admin"), project)
    owner.delete(f"/projects/{project['id']}")
    backdate_project_deletion(runtime, project, day_count=30)

    run_maintenance(runtime)

    run_jobs(runtime, content.photo["id"])
    assert find_tables_containing(runtime, project["id"], content.photo["id"]) == []
    assert list_media_keys(runtime) - initial_keys == set()


def test_project_purge_keeps_a_photo_that_was_moved_out(runtime, owner, project, photo):
    body = {"photoIds": [photo["id"]], "projectId": create_project(owner)["id"]}
    owner.post("/photo-batches/move", json=body).raise_for_status()
    owner.delete(f"/projects/{project['id']}")

    run_maintenance(runtime, days_later=30)

    assert compute_sha256(owner.get(f"/photos/{photo['id']}/file").content) == photo["sha256"]
