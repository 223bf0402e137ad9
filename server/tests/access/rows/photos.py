from uuid import uuid4

from tests.access.table import AccessRow, Audience, Call, ForeignIdRow
from tests.support.photos import compute_sha256, create_jpeg


def build_upload_call(project, photo_id=None):
    content = create_jpeg()
    form = {
        "id": photo_id or str(uuid4()),
        "projectId": project["id"],
        "sha256": compute_sha256(content),
        "capturedAt": "2026-11-23T09:41:00-08:00",
    }
    return Call(data=form, files={"file": ("photo.jpg", content, "image/jpeg")})


ROWS = [
    AccessRow("POST /photos", Audience.EDITOR, lambda scene: build_upload_call(scene.project)),
    AccessRow("GET /projects/{id}/photos", Audience.VIEWER, lambda scene: Call(scene.project["id"])),
    AccessRow("GET /photos/{id}", Audience.VIEWER, lambda scene: Call(scene.photo["id"])),
    AccessRow("PATCH /photos/{id}", Audience.EDITOR, lambda scene: Call(scene.photo["id"], json={"caption": "Rebar"})),
    AccessRow("GET /photos/{id}/file", Audience.VIEWER, lambda scene: Call(scene.photo["id"])),
    ForeignIdRow("POST /photos", lambda _scene, foreign: build_upload_call(foreign.project)),
    ForeignIdRow("POST /photos", lambda scene, foreign: build_upload_call(scene.project, foreign.photo["id"])),
]
