from tests.access.table import AccessRow, Audience, Call, ForeignIdRow
from tests.support.accounts import generate_email
from tests.support.drives import answer_consent, connect_drive, start_authorization
from tests.support.reports import generate_report


def build_connect_call(scene):
    return Call(json=answer_consent(scene.app, start_authorization(scene.caller), generate_email()))


def build_drive_call(scene, **options):
    return Call(connect_drive(scene.owner).id, **options)


def build_link_call(scene, **options):
    return Call(connect_drive(scene.owner).link_project(scene.project)["id"], **options)


def build_create_link_call(project, drive_owner):
    return Call(project["id"], json=connect_drive(drive_owner).destination)


def build_export_call(scene, drive_owner):
    report = generate_report(scene.owner, scene.project, [scene.photo])
    return Call(report["id"], json=connect_drive(drive_owner).destination)


def build_export_status_call(scene):
    report = generate_report(scene.owner, scene.project, [scene.photo])
    return Call(connect_drive(scene.owner).post_export(report).json()["id"])


ROWS = [
    AccessRow("GET /drives", Audience.SIGNED_IN),
    AccessRow("POST /drives/authorizations", Audience.SIGNED_IN, lambda _scene: Call(json={"provider": "dropbox"})),
    AccessRow("GET /drives/callback", Audience.ANYONE),
    AccessRow("POST /drives", Audience.SIGNED_IN, build_connect_call),
    AccessRow("DELETE /drives/{id}", Audience.ACCOUNT_HOLDER, build_drive_call),
    AccessRow("GET /drives/{id}/folders", Audience.ACCOUNT_HOLDER, build_drive_call),
    AccessRow(
        "POST /drives/{id}/folders",
        Audience.ACCOUNT_HOLDER,
        lambda scene: build_drive_call(scene, json={"parentRef": "root", "name": "Photos"}),
    ),
    AccessRow("GET /projects/{id}/drive-links", Audience.ADMIN, lambda scene: Call(scene.project["id"])),
    AccessRow(
        "POST /projects/{id}/drive-links",
        Audience.ADMIN,
        lambda scene: build_create_link_call(scene.project, scene.caller),
    ),
    AccessRow("PATCH /drive-links/{id}", Audience.ADMIN, lambda scene: build_link_call(scene, json={"enabled": False})),
    AccessRow("DELETE /drive-links/{id}", Audience.ADMIN, build_link_call),
    AccessRow(
        "POST /reports/{id}/drive-exports", Audience.EDITOR, lambda scene: build_export_call(scene, scene.caller)
    ),
    AccessRow("GET /drive-exports/{id}", Audience.ACCOUNT_HOLDER, build_export_status_call),
    ForeignIdRow("POST /reports/{id}/drive-exports", lambda scene, foreign: build_export_call(scene, foreign.owner)),
    ForeignIdRow(
        "POST /projects/{id}/drive-links", lambda scene, foreign: build_create_link_call(scene.project, foreign.owner)
    ),
    ForeignIdRow(
        "POST /drives/authorizations",
        lambda _scene, foreign: Call(json={"provider": "dropbox", "driveId": connect_drive(foreign.owner).id}),
    ),
]
