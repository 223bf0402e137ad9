from sqlalchemy import update

from snapline.models.photo import Photo
from snapline.models.project import Project


def list_photo_ids(user, project, **params):
    response = user.get(f"/projects/{project['id']}/photos", params=params).raise_for_status()
    return [photo["id"] for photo in response.json()["items"]]


def list_tags(user, project):
    return user.get(f"/projects/{project['id']}/tags").raise_for_status().json()["items"]


def post_batch(user, action, photos, **fields):
    return user.post(f"/photo-batches/{action}", json={"photoIds": [photo["id"] for photo in photos]} | fields)


def post_restore(user, project, photos):
    body = {"photoIds": [photo["id"] for photo in photos]}
    return user.post(f"/projects/{project['id']}/deleted-photos/restore", json=body)


def get_totals(runtime, project):
    """Returns the project's photo count and storage bytes."""
    with runtime.begin_transaction() as context:
        row = context.session.get_one(Project, project["id"])
        return row.photo_count, row.storage_bytes


def get_history(user, photo):
    return user.get(f"/photos/{photo['id']}/history").raise_for_status().json()["items"]


def get_last_event(user, photo):
    return get_history(user, photo)[-1]


def set_deletion_age(runtime, photo, age):
    with runtime.begin_transaction() as context:
        context.session.execute(update(Photo).where(Photo.id == photo["id"]).values(deleted_at=context.now - age))
