from snapline.services.members.suspension import suspend_shared_memberships
from tests.access.table import AccessRow, Audience, Call, ForeignIdRow, Scene
from tests.support.accounts import generate_email
from tests.support.mail import verify_email
from tests.support.members import find_membership, invite_member
from tests.support.projects import add_member


def create_membership_id(scene):
    return find_membership(scene.owner, scene.project, add_member(scene.app, scene.project, "editor"))["id"]


def build_invite_call(scene):
    return Call(scene.project["id"], json={"email": generate_email(), "role": "viewer"})


def build_resend_call(scene):
    return Call(scene.project["id"], invite_member(scene.owner, scene.project)["id"])


def build_role_call(scene):
    return Call(scene.project["id"], create_membership_id(scene), json={"role": "viewer"})


def build_removal_call(scene):
    return Call(scene.project["id"], create_membership_id(scene))


def build_transfer_call(scene, successor_scene=None):
    return Call(scene.project["id"], json={"membershipId": create_membership_id(successor_scene or scene)})


def build_code_call(scene):
    return Call(invite_member(scene.owner, scene.project)["code"])


def invite_owner_to_another_project(scene):
    verify_email(scene.app, scene.caller)
    other_scene = Scene(scene.app)
    return invite_member(other_scene.owner, other_scene.project, scene.owner.email)


def build_own_invitation_call(scene):
    return Call(invite_owner_to_another_project(scene)["id"])


def build_unconfirmed_project_call(scene):
    invite_member(scene.owner, scene.project)
    with scene.runtime.begin_transaction() as context:
        suspend_shared_memberships(context, scene.owner.user_id)
    return Call(scene.project["id"])


ROWS = [
    AccessRow("GET /projects/{id}/members", Audience.ADMIN, lambda scene: Call(scene.project["id"])),
    AccessRow("POST /projects/{id}/members", Audience.ADMIN, build_invite_call),
    AccessRow("POST /projects/{id}/members/{membershipId}/resend", Audience.ADMIN, build_resend_call),
    AccessRow("PATCH /projects/{id}/members/{membershipId}", Audience.ADMIN, build_role_call),
    AccessRow("DELETE /projects/{id}/members/{membershipId}", Audience.ADMIN, build_removal_call),
    AccessRow(
        "POST /projects/{id}/leave", Audience.VIEWER, lambda scene: Call(scene.project["id"]), overrides={"owner": 409}
    ),
    AccessRow("POST /projects/{id}/transfer", Audience.OWNER, build_transfer_call),
    ForeignIdRow("POST /projects/{id}/transfer", build_transfer_call),
    AccessRow("GET /invitations/{invitationCode}", Audience.ANYONE, build_code_call),
    AccessRow("GET /invitations/{invitationCode}/preview", Audience.ANYONE, build_code_call),
    AccessRow(
        "POST /invitations/{invitationCode}/accept",
        Audience.SIGNED_IN,
        lambda scene: Call(invite_owner_to_another_project(scene)["code"]),
    ),
    AccessRow("GET /me/invitations", Audience.SIGNED_IN),
    AccessRow("POST /me/invitations/{id}/accept", Audience.ACCOUNT_HOLDER, build_own_invitation_call),
    AccessRow("DELETE /me/invitations/{id}", Audience.ACCOUNT_HOLDER, build_own_invitation_call),
    AccessRow("GET /me/unconfirmed-projects", Audience.SIGNED_IN),
    AccessRow("POST /me/unconfirmed-projects/{id}/confirm", Audience.ACCOUNT_HOLDER, build_unconfirmed_project_call),
    AccessRow("DELETE /me/unconfirmed-projects/{id}", Audience.ACCOUNT_HOLDER, build_unconfirmed_project_call),
]
