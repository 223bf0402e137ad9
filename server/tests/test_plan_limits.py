from dataclasses import replace
from datetime import UTC, datetime
from functools import partial
from uuid import UUID, uuid4

import pytest

from snapline.models.user import User
from snapline.services.context import UserContext
from snapline.services.errors import PlanLimitError
from snapline.services.plans.entitlements import release_report_quota, reserve_report_quota
from tests.support.concurrency import run_concurrently
from tests.support.members import find_membership
from tests.support.photos import create_jpeg, list_media_files, post_photo, upload_photo
from tests.support.plans import FREE_STORAGE_BYTES, get_entitlements, get_plan, set_plan, set_storage_bytes
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error


def post_project(user):
    return user.post("/projects", json={"name": "Lot 4"})


def post_transfer(owner, project, successor):
    body = {"membershipId": find_membership(owner, project, successor)["id"]}
    return owner.post(f"/projects/{project['id']}/transfer", json=body)


def reserve_report(user, project, report_id=None, now=None):
    """Returns the 402 code, or None when the report is within the quota."""
    try:
        with user.app.state.runtime.begin_transaction() as context:
            caller = context.session.get(User, user.user_id)
            user_context = UserContext(**vars(context), user=caller, auth_session_id=uuid4())
            reserve_report_quota(
                replace(user_context, now=now or context.now), UUID(project["id"]), report_id or uuid4()
            )
    except PlanLimitError as error:
        return error.code


def get_report_count(user):
    return get_plan(user)["usage"]["monthlyReportCount"]


@pytest.mark.parametrize(("tier", "project_limit"), [("free", 2), ("essential", 3)])
def test_project_over_the_limit_returns_402(owner, tier, project_limit):
    set_plan(owner, tier)
    for _ in range(project_limit):
        create_project(owner)

    assert get_error(post_project(owner)) == (402, "project_limit")


def test_ten_simultaneous_creations_on_free_leave_two_projects(owner):
    responses = run_concurrently([partial(post_project, owner)] * 10)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [402] * 8
    assert len(owner.get("/projects").json()["items"]) == 2


def test_replayed_creation_succeeds_at_the_limit(owner, project):
    create_project(owner)

    assert owner.post("/projects", json={"id": project["id"], "name": project["name"]}).status_code == 200


def test_membership_does_not_count_toward_the_project_limit(app, project):
    assert get_plan(add_member(app, project, "admin"))["usage"]["projectCount"] == 0


def test_storage_is_summed_over_the_owners_projects(runtime, owner, project):
    set_storage_bytes(runtime, create_project(owner))

    assert get_error(post_photo(owner, project)) == (402, "storage_limit")


def test_member_on_pro_is_told_that_the_owner_must_upgrade(app, runtime, project):
    editor = add_member(app, project, "editor")
    set_plan(editor, "pro")
    set_storage_bytes(runtime, project)

    assert get_error(post_photo(editor, project)) == (402, "owner_storage_limit")


def test_refused_upload_stores_no_file(runtime, settings, owner, project):
    set_storage_bytes(runtime, project)
    photo_id = str(uuid4())

    assert post_photo(owner, project, id=photo_id).status_code == 402
    assert list_media_files(settings, f"{photo_id}*") == []


def test_replayed_upload_succeeds_when_storage_is_full(runtime, owner, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)
    set_storage_bytes(runtime, project)

    assert post_photo(owner, project, content, id=photo["id"]).status_code == 200


def test_simultaneous_uploads_to_two_projects_stop_exactly_at_the_limit(runtime, owner, project):
    content = create_jpeg()
    set_storage_bytes(runtime, project, FREE_STORAGE_BYTES - 3 * len(content))
    projects = [project, create_project(owner)] * 5

    responses = run_concurrently([partial(post_photo, owner, target, content) for target in projects])

    assert sorted(response.status_code for response in responses) == [201] * 3 + [402] * 7


def test_transfer_to_an_account_at_its_project_limit_returns_402(app, owner, project):
    successor = add_member(app, project, "admin")
    create_project(successor)
    create_project(successor)

    assert get_error(post_transfer(owner, project, successor)) == (402, "new_owner_project_limit")


def test_transfer_to_an_account_without_enough_storage_returns_402(app, runtime, owner, project):
    set_storage_bytes(runtime, project, FREE_STORAGE_BYTES + 1)

    response = post_transfer(owner, project, add_member(app, project, "admin"))

    assert get_error(response) == (402, "new_owner_storage_limit")


def test_simultaneous_transfer_and_creations_respect_the_new_owners_limit(app, owner, project):
    successor = add_member(app, project, "admin")

    run_concurrently([partial(post_transfer, owner, project, successor), *[partial(post_project, successor)] * 5])

    assert get_plan(successor)["usage"]["projectCount"] == 2


@pytest.mark.parametrize(
    ("owner_tier", "member_tier", "expected"),
    [
        ("free", "free", (False, False, 0)),
        ("essential", "free", (True, True, 10)),
        ("free", "essential", (True, True, 10)),
        ("essential", "essential", (True, True, 20)),
        ("pro", "free", (True, True, None)),
    ],
)
def test_features_come_from_the_owner_or_the_member(app, owner, project, owner_tier, member_tier, expected):
    member = add_member(app, project, "editor")
    set_plan(owner, owner_tier)
    set_plan(member, member_tier)

    entitlements = get_entitlements(member, project)

    assert (entitlements["hasSearch"], entitlements["hasReports"], entitlements["remainingReportCount"]) == expected


def test_simultaneous_reports_stop_at_the_monthly_limit(owner, project):
    set_plan(owner, "essential")

    codes = run_concurrently([partial(reserve_report, owner, project)] * 14)

    assert (codes.count(None), codes.count("report_limit")) == (10, 4)


def test_report_is_charged_to_the_member_once_the_owners_quota_is_used(app, owner, project):
    editor = add_member(app, project, "editor")
    set_plan(owner, "essential")
    set_plan(editor, "essential")

    for _ in range(11):
        reserve_report(editor, project)

    assert (get_report_count(owner), get_report_count(editor)) == (10, 1)


def test_report_is_charged_once(owner, project):
    set_plan(owner, "essential")
    report_id = uuid4()

    reserve_report(owner, project, report_id)
    reserve_report(owner, project, report_id)

    assert get_report_count(owner) == 1


def test_released_report_is_refunded(runtime, owner, project):
    set_plan(owner, "essential")
    report_id = uuid4()
    reserve_report(owner, project, report_id)

    with runtime.begin_transaction() as context:
        release_report_quota(context, report_id)

    assert get_report_count(owner) == 0


def test_report_quota_resets_at_the_start_of_a_utc_month(owner, project):
    set_plan(owner, "essential")
    for _ in range(10):
        reserve_report(owner, project, now=datetime(2026, 11, 30, 23, 59, 59, tzinfo=UTC))

    assert reserve_report(owner, project, now=datetime(2026, 12, 1, tzinfo=UTC)) is None


def test_photos_over_the_limits_stay_readable_after_a_downgrade(runtime, owner):
    set_plan(owner, "pro")
    projects = [create_project(owner) for _ in range(4)]
    photos = [upload_photo(owner, project) for project in projects]
    set_storage_bytes(runtime, projects[0])

    set_plan(owner, "free")

    assert [owner.get(f"/photos/{photo['id']}/file").status_code for photo in photos] == [200] * 4
