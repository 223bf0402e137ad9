import pytest

from tests.support.maintenance import backdate_project_deletion, run_maintenance
from tests.support.plans import get_plan
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error


@pytest.fixture
def deleted_project(owner, project, photo):
    owner.delete(f"/projects/{project['id']}").raise_for_status()
    return project


def post_restore(user, project):
    return user.post(f"/projects/{project['id']}/restore")


def list_deleted_project_ids(user):
    return [project["id"] for project in user.get("/deleted-projects").json()["items"]]


def test_deleted_project_is_listed_only_for_its_owner(app, owner, deleted_project):
    admin = add_member(app, deleted_project, "admin")

    assert (list_deleted_project_ids(owner), list_deleted_project_ids(admin)) == ([deleted_project["id"]], [])


def test_deleted_project_uses_none_of_the_plan(owner, deleted_project):
    assert get_plan(owner)["usage"] == {"projectCount": 0, "storageBytes": 0, "monthlyReportCount": 0}


def test_restore_after_29_days_returns_the_photos_to_the_members(app, runtime, owner, deleted_project, photo):
    viewer = add_member(app, deleted_project, "viewer")
    backdate_project_deletion(runtime, deleted_project, day_count=29)
    run_maintenance(runtime)

    post_restore(owner, deleted_project)

    assert viewer.get(f"/photos/{photo['id']}/file").status_code == 200


def test_restore_over_the_project_limit_returns_402(owner, deleted_project):
    create_project(owner)
    create_project(owner)

    assert get_error(post_restore(owner, deleted_project)) == (402, "project_limit")


def test_repeated_restore_succeeds_at_the_project_limit(owner, deleted_project):
    create_project(owner)

    assert [post_restore(owner, deleted_project).status_code for _ in range(2)] == [200, 200]


def test_restore_after_30_days_returns_404(runtime, owner, deleted_project):
    backdate_project_deletion(runtime, deleted_project, day_count=30)

    assert get_error(post_restore(owner, deleted_project)) == (404, "project_not_found")
