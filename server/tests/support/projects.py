from snapline.models.membership import Membership, MembershipStatus
from tests.support.accounts import create_test_user


def create_project(user, **fields):
    return user.post("/projects", json={"name": "Alder Street Residence"} | fields).raise_for_status().json()


def add_membership(runtime, user, project, role):
    with runtime.begin_transaction() as context:
        context.session.add(
            Membership(project_id=project["id"], user_id=user.user_id, role=role, status=MembershipStatus.ACTIVE)
        )


def add_member(app, project, role, **user_fields):
    user = create_test_user(app, **user_fields)
    add_membership(app.state.runtime, user, project, role)
    return user
