from tests.access.table import AccessRow, Audience, Call, ForeignIdRow
from tests.support.photos import post_photo
from tests.support.projects import add_membership, create_project


def build_batch(photo, **fields):
    return {"photoIds": [photo["id"]]} | fields


def build_project_call(scene):
    return Call(scene.project["id"])


def delete_scene_photo(scene):
    scene.owner.delete(f"/photos/{scene.photo['id']}").raise_for_status()
    return scene.photo


def upload_callers_photo(scene):
    """Returns the owner's photo when the caller may not upload one."""
    response = post_photo(scene.caller, scene.project)
    return response.json() if response.is_success else scene.photo


def build_move_call(scene):
    destination = create_project(scene.owner)
    if scene.caller is not scene.owner:
        add_membership(scene.runtime, scene.caller, destination, "editor")
    return Call(json=build_batch(scene.photo, projectId=destination["id"]))


ROWS = [
    AccessRow("GET /projects/{id}/photo-count", Audience.VIEWER, build_project_call),
    AccessRow("GET /projects/{id}/tags", Audience.VIEWER, build_project_call),
    AccessRow("GET /projects/{id}/uploaders", Audience.VIEWER, build_project_call),
    AccessRow("GET /projects/{id}/map", Audience.VIEWER, build_project_call),
    AccessRow("DELETE /photos/{id}", Audience.ADMIN, lambda scene: Call(scene.photo["id"])),
    AccessRow("DELETE /photos/{id}", Audience.EDITOR, lambda scene: Call(upload_callers_photo(scene)["id"])),
    AccessRow("POST /photo-batches/tag", Audience.EDITOR, lambda scene: Call(json=build_batch(scene.photo))),
    AccessRow("POST /photo-batches/move", Audience.ADMIN, build_move_call),
    AccessRow("POST /photo-batches/delete", Audience.ADMIN, lambda scene: Call(json=build_batch(scene.photo))),
    AccessRow("GET /projects/{id}/deleted-photos", Audience.ADMIN, build_project_call),
    AccessRow(
        "GET /projects/{id}/deleted-photos/{photoId}/file",
        Audience.ADMIN,
        lambda scene: Call(scene.project["id"], delete_scene_photo(scene)["id"]),
    ),
    AccessRow(
        "POST /projects/{id}/deleted-photos/restore",
        Audience.ADMIN,
        lambda scene: Call(scene.project["id"], json=build_batch(delete_scene_photo(scene))),
    ),
    ForeignIdRow("POST /photo-batches/tag", lambda _scene, foreign: Call(json=build_batch(foreign.photo))),
    ForeignIdRow("POST /photo-batches/delete", lambda _scene, foreign: Call(json=build_batch(foreign.photo))),
    ForeignIdRow(
        "POST /photo-batches/move",
        lambda scene, foreign: Call(json=build_batch(foreign.photo, projectId=scene.project["id"])),
    ),
    ForeignIdRow(
        "POST /photo-batches/move",
        lambda scene, foreign: Call(json=build_batch(scene.photo, projectId=foreign.project["id"])),
    ),
    ForeignIdRow(
        "POST /projects/{id}/deleted-photos/restore",
        lambda scene, foreign: Call(scene.project["id"], json=build_batch(delete_scene_photo(foreign))),
    ),
]
