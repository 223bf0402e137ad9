from tests.access.table import AccessRow, Audience, Call

ROWS = [
    AccessRow("POST /projects", Audience.SIGNED_IN, lambda _scene: Call(json={"name": "Cedar Court"})),
    AccessRow("GET /projects", Audience.SIGNED_IN),
    AccessRow("GET /projects/{id}", Audience.VIEWER, lambda scene: Call(scene.project["id"])),
    AccessRow("PATCH /projects/{id}", Audience.ADMIN, lambda scene: Call(scene.project["id"], json={"radiusM": 50})),
    AccessRow("DELETE /projects/{id}", Audience.OWNER, lambda scene: Call(scene.project["id"])),
]
