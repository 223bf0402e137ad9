from tests.support.accounts import generate_email
from tests.support.mail import read_code


def post_invitation(inviter, project, email=None, role="editor"):
    return inviter.post(f"/projects/{project['id']}/members", json={"email": email or generate_email(), "role": role})


def invite_member(inviter, project, email=None, role="editor"):
    """Returns the invited membership, with the mailed `code`."""
    membership = post_invitation(inviter, project, email, role).raise_for_status().json()
    return membership | {"code": read_code(inviter.app, membership["email"])}


def list_members(manager, project):
    return manager.get(f"/projects/{project['id']}/members").raise_for_status().json()["items"]


def find_membership(manager, project, user):
    return next(member for member in list_members(manager, project) if member["userId"] == user.user_id)


def get_membership_url(membership):
    return f"/projects/{membership['projectId']}/members/{membership['id']}"


def remove_member(manager, project, user):
    manager.delete(get_membership_url(find_membership(manager, project, user))).raise_for_status()
