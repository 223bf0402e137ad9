from uuid import uuid4

from tests.access.table import AccessRow, Audience, Call, ForeignIdRow
from tests.support.photos import compute_sha256, create_jpeg


def build_upload_call(photo, version_id=None):
    content = create_jpeg()
    form = {"id": version_id or str(uuid4()), "kind": "markup", "sha256": compute_sha256(content)}
    return Call(photo["id"], data=form, files={"file": ("version.jpg", content, "image/jpeg")})


def build_current_version_call(photo, version_id):
    return Call(photo["id"], json={"versionId": version_id})


ROWS = [
    AccessRow("POST /photos/{id}/versions", Audience.EDITOR, lambda scene: build_upload_call(scene.photo)),
    AccessRow("GET /photos/{id}/versions", Audience.VIEWER, lambda scene: Call(scene.photo["id"])),
    AccessRow(
        "PUT /photos/{id}/current-version",
        Audience.EDITOR,
        lambda scene: build_current_version_call(scene.photo, scene.photo["id"]),
    ),
    ForeignIdRow(
        "POST /photos/{id}/versions", lambda scene, foreign: build_upload_call(scene.photo, foreign.photo["id"])
    ),
    ForeignIdRow(
        "PUT /photos/{id}/current-version",
        lambda scene, foreign: build_current_version_call(scene.photo, foreign.photo["id"]),
    ),
]
