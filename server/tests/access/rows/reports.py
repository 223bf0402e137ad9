from datetime import timedelta

from snapline.services.tokens import TokenAudience, decode_token, encode_token
from tests.access.table import OK, AccessRow, Audience, Call, ForeignIdRow
from tests.support.companies import put_logo
from tests.support.reports import (
    build_report_body,
    create_gallery_link,
    create_report,
    generate_report,
    share_report,
)


def build_project_call(scene, **options):
    return Call(scene.project["id"], **options)


def build_draft_call(scene, **options):
    return Call(create_report(scene.owner, scene.project, [scene.photo])["id"], **options)


def generate_scene_report(scene):
    return generate_report(scene.owner, scene.project, [scene.photo])


def build_ready_report_call(scene):
    return Call(generate_scene_report(scene)["id"])


def build_page_image_call(scene):
    settings = scene.runtime.settings
    claims = decode_token(settings, scene.caller.access_token, TokenAudience.ACCESS)
    page_token = encode_token(settings, claims, TokenAudience.REPORT_PAGES, timedelta(minutes=1))
    return Call(generate_scene_report(scene)["id"], 1, params={"token": page_token})


def build_shared_report_call(scene):
    return Call(share_report(scene.owner, generate_scene_report(scene))["shareToken"])


def build_gallery_call(scene, *path_values):
    return Call(create_gallery_link(scene.owner, scene.project)["shareToken"], *path_values)


def build_gallery_logo_call(scene):
    put_logo(scene.owner)
    return build_gallery_call(scene)


def build_foreign_version_body(scene, foreign):
    return build_report_body([], items=[{"photoId": scene.photo["id"], "versionId": foreign.photo["id"]}])


# The reports of these rows are the owner's. An Editor may change only their own.
ROWS = [
    AccessRow("GET /photos/{id}/history", Audience.VIEWER, lambda scene: Call(scene.photo["id"])),
    AccessRow(
        "POST /projects/{id}/reports",
        Audience.EDITOR,
        lambda scene: build_project_call(scene, json=build_report_body([scene.photo])),
    ),
    AccessRow("GET /projects/{id}/reports", Audience.VIEWER, build_project_call),
    AccessRow("GET /projects/{id}/report-branding", Audience.EDITOR, build_project_call),
    AccessRow(
        "GET /projects/{id}/unavailable-photos",
        Audience.EDITOR,
        lambda scene: build_project_call(scene, params={"photoIds": scene.photo["id"]}),
    ),
    AccessRow("GET /reports/{id}", Audience.VIEWER, build_ready_report_call),
    AccessRow(
        "PUT /reports/{id}",
        Audience.ADMIN,
        lambda scene: build_draft_call(scene, json=build_report_body([scene.photo])),
    ),
    AccessRow("DELETE /reports/{id}", Audience.ADMIN, build_draft_call),
    AccessRow("POST /reports/{id}/pdf", Audience.ADMIN, build_draft_call),
    AccessRow("GET /reports/{id}/pdf", Audience.VIEWER, build_ready_report_call),
    AccessRow("GET /reports/{id}/pages", Audience.VIEWER, build_ready_report_call),
    # The token in the query identifies the caller, and the anonymous call has the owner's.
    AccessRow(
        "GET /reports/{id}/pages/{pageNumber}", Audience.VIEWER, build_page_image_call, overrides={"anonymous": OK}
    ),
    AccessRow("POST /reports/{id}/share", Audience.ADMIN, build_ready_report_call),
    AccessRow("DELETE /reports/{id}/share", Audience.ADMIN, build_draft_call),
    AccessRow("POST /projects/{id}/gallery-links", Audience.ADMIN, lambda scene: build_project_call(scene, json={})),
    AccessRow(
        "DELETE /gallery-links/{id}",
        Audience.ADMIN,
        lambda scene: Call(create_gallery_link(scene.owner, scene.project)["id"]),
    ),
    AccessRow("GET /projects/{id}/share-links", Audience.ADMIN, build_project_call),
    AccessRow("GET /r/{shareToken}", Audience.ANYONE, build_shared_report_call),
    AccessRow("GET /g/{shareToken}", Audience.ANYONE, build_gallery_call),
    AccessRow(
        "GET /g/{shareToken}/photos/{id}", Audience.ANYONE, lambda scene: build_gallery_call(scene, scene.photo["id"])
    ),
    AccessRow("GET /g/{shareToken}/logo", Audience.ANYONE, build_gallery_logo_call),
    AccessRow("GET /verify", Audience.ANYONE),
    AccessRow("GET /verify/{sha256}", Audience.ANYONE, lambda scene: Call(scene.photo["sha256"])),
    ForeignIdRow(
        "POST /projects/{id}/reports",
        lambda scene, foreign: build_project_call(scene, json=build_report_body([foreign.photo])),
    ),
    ForeignIdRow(
        "POST /projects/{id}/reports",
        lambda scene, foreign: build_project_call(scene, json=build_foreign_version_body(scene, foreign)),
    ),
    ForeignIdRow(
        "POST /projects/{id}/reports",
        lambda scene, foreign: build_project_call(
            scene, json=build_report_body([scene.photo], id=generate_scene_report(foreign)["id"])
        ),
    ),
    ForeignIdRow(
        "PUT /reports/{id}", lambda scene, foreign: build_draft_call(scene, json=build_report_body([foreign.photo]))
    ),
    ForeignIdRow(
        "POST /projects/{id}/gallery-links",
        lambda scene, foreign: build_project_call(scene, json={"photoIds": [foreign.photo["id"]]}),
    ),
]
