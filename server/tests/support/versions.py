from uuid import uuid4

from tests.support.photos import compute_sha256, create_jpeg


def post_version(user, photo, content=None, **fields):
    content = create_jpeg() if content is None else content
    form = {"id": str(uuid4()), "kind": "markup", "sha256": compute_sha256(content)}
    files = {"file": ("version.jpg", content, "image/jpeg")}
    return user.post(f"/photos/{photo['id']}/versions", data=form | fields, files=files)


def upload_version(user, photo, content=None, **fields):
    return post_version(user, photo, content, **fields).raise_for_status().json()


def list_versions(user, photo):
    return user.get(f"/photos/{photo['id']}/versions").raise_for_status().json()["items"]


def put_current_version(user, photo, version_id):
    return user.put(f"/photos/{photo['id']}/current-version", json={"versionId": version_id})
