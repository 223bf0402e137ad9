"""The demo markups, drawn by the app's own renderer so that they open editable."""

import hashlib
import json
import subprocess
from base64 import b64decode, b64encode
from pathlib import Path
from uuid import UUID, uuid4

from snapline.schemas.photo_filters import GalleryQuery
from snapline.schemas.versions import VersionCreate
from snapline.services.context import UserContext
from snapline.services.photos.listing import list_photos
from snapline.services.photos.versions import create_version, require_version

MARKUP_SCRIPT = Path(__file__).parents[3] / "scripts" / "markUpPhotos.mjs"
# Keyed by index in the project's photos, newest first.
MARKUPS_BY_PHOTO_INDEX = {
    1: {"color": "red", "note": "Fix before inspection"},
    5: {"color": "yellow", "note": "Check against the plans"},
    21: {"color": "green", "note": "Corrected, ready"},
}


def seed_markups(context: UserContext, project_id: UUID) -> None:
    project_photos = list_photos(context, project_id, GalleryQuery()).items
    photos = [project_photos[index] for index in MARKUPS_BY_PHOTO_INDEX]
    script_inputs = [
        {"photo": photo.model_dump(mode="json", by_alias=True), "contentBase64": _read_original(context, photo.id)}
        | markup
        for photo, markup in zip(photos, MARKUPS_BY_PHOTO_INDEX.values(), strict=True)
    ]
    output = subprocess.check_output(["node", MARKUP_SCRIPT], input=json.dumps(script_inputs).encode())

    for photo, result in zip(photos, json.loads(output), strict=True):
        content = b64decode(result["contentBase64"])
        sha256 = hashlib.sha256(content).hexdigest()
        request = VersionCreate(id=uuid4(), kind="markup", sha256=sha256, markup_json=result["markupJson"])
        create_version(context, photo.id, request, content)


def _read_original(context: UserContext, photo_id: UUID) -> str:
    """Returns the original's bytes as Base64."""
    remote_key = require_version(context, photo_id, version_id=photo_id).remote_key
    return b64encode(context.adapters.media_storage.read_bytes(remote_key)).decode()
