from tests.access.table import AccessRow, Audience, Call

PARAMS = {"q": "foundation"}

ROWS = [
    AccessRow("GET /search", Audience.SIGNED_IN, lambda _scene: Call(params=PARAMS)),
    AccessRow("GET /projects/{id}/search", Audience.VIEWER, lambda scene: Call(scene.project["id"], params=PARAMS)),
    AccessRow("GET /projects/{id}/daily-log", Audience.VIEWER, lambda scene: Call(scene.project["id"])),
]
