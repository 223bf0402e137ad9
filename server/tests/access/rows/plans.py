from tests.access.table import AccessRow, Audience, Call
from tests.support.accounts import generate_email
from tests.support.companies import put_logo
from tests.support.exports import generate_export
from tests.support.photos import create_jpeg
from tests.support.plans import assign_seat, create_purchase_token, set_plan


def build_trial_call(scene):
    set_plan(scene.caller, "free")
    return Call()


def build_seat_assignment_call(scene):
    set_plan(scene.caller, "pro", seatCount=2)
    return Call(json={"email": generate_email()})


def build_seat_call(scene):
    set_plan(scene.owner, "pro", seatCount=2)
    return Call(assign_seat(scene.owner, generate_email())["id"], json={"email": generate_email()})


def build_logo_call(scene):
    put_logo(scene.owner)
    return Call()


def build_restore_call(scene):
    scene.owner.delete(f"/projects/{scene.project['id']}").raise_for_status()
    return Call(scene.project["id"])


ROWS = [
    AccessRow("GET /projects/{id}/entitlements", Audience.VIEWER, lambda scene: Call(scene.project["id"])),
    AccessRow("GET /billing/plan", Audience.SIGNED_IN),
    AccessRow("GET /billing/prices", Audience.SIGNED_IN),
    AccessRow("POST /billing/trial", Audience.SIGNED_IN, build_trial_call),
    AccessRow(
        "POST /billing/purchases",
        Audience.SIGNED_IN,
        lambda scene: Call(json={"purchaseToken": create_purchase_token(scene.caller)}),
    ),
    AccessRow("GET /billing/seats", Audience.SIGNED_IN),
    AccessRow("POST /billing/seats", Audience.SIGNED_IN, build_seat_assignment_call),
    AccessRow("POST /billing/seats/{id}/reassign", Audience.ACCOUNT_HOLDER, build_seat_call),
    AccessRow("DELETE /billing/seats/{id}", Audience.ACCOUNT_HOLDER, build_seat_call),
    AccessRow("GET /me/company", Audience.SIGNED_IN),
    AccessRow("PUT /me/company", Audience.SIGNED_IN, lambda _scene: Call(json={"name": "Reyes Builders"})),
    AccessRow("GET /me/company/logo", Audience.ACCOUNT_HOLDER, build_logo_call),
    AccessRow("PUT /me/company/logo", Audience.SIGNED_IN, lambda _scene: Call(files={"file": create_jpeg()})),
    AccessRow("DELETE /me/company/logo", Audience.SIGNED_IN),
    AccessRow("POST /me/exports", Audience.SIGNED_IN),
    AccessRow("POST /projects/{id}/exports", Audience.ADMIN, lambda scene: Call(scene.project["id"])),
    AccessRow("GET /exports", Audience.SIGNED_IN),
    AccessRow(
        "GET /exports/{id}/file",
        Audience.ACCOUNT_HOLDER,
        lambda scene: Call(generate_export(scene.owner, scene.project)["id"]),
    ),
    AccessRow("GET /deleted-projects", Audience.SIGNED_IN),
    AccessRow("POST /projects/{id}/restore", Audience.ACCOUNT_HOLDER, build_restore_call),
    AccessRow("GET /terms", Audience.ANYONE),
    AccessRow("GET /privacy", Audience.ANYONE),
]
