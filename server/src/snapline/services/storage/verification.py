"""Comparing stored objects and project totals with the rows that describe them."""

import hashlib
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from snapline.adapters.media_storage import DecryptionError
from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion
from snapline.models.project import Project
from snapline.services.context import Context, Runtime
from snapline.services.storage.references import MediaReference, is_object_required


class ObjectStatus(StrEnum):
    INTACT = "intact"
    # A rendition that has not been created, or an object whose row was deleted during the run.
    NOT_REQUIRED = "not_required"
    MISSING = "missing"
    ALTERED = "altered"


@dataclass(frozen=True)
class ObjectCheck:
    status: ObjectStatus
    size_bytes: int = 0


def verify_object(runtime: Runtime, reference: MediaReference) -> ObjectCheck:
    """Decryption authenticates every byte, so it also detects a change to an object whose row has no SHA-256."""
    digest = hashlib.sha256()
    size_bytes = 0
    try:
        for chunk in runtime.adapters.media_storage.iter_chunks(reference.key):
            digest.update(chunk)
            size_bytes += len(chunk)
    except FileNotFoundError:
        is_required = is_object_required(runtime, reference)
        return ObjectCheck(ObjectStatus.MISSING if is_required else ObjectStatus.NOT_REQUIRED)
    except DecryptionError:
        return ObjectCheck(ObjectStatus.ALTERED)
    is_intact = reference.sha256 in (None, digest.hexdigest())
    return ObjectCheck(ObjectStatus.INTACT if is_intact else ObjectStatus.ALTERED, size_bytes)


def list_projects_with_wrong_totals(context: Context) -> list[UUID]:
    totals = (
        select(
            Photo.project_id,
            func.count(Photo.id.distinct()).label("photo_count"),
            func.sum(PhotoVersion.size_bytes).label("storage_bytes"),
        )
        .join(PhotoVersion, PhotoVersion.photo_id == Photo.id)
        .where(Photo.deleted_at.is_(None))
        .group_by(Photo.project_id)
        .subquery()
    )
    has_wrong_count = Project.photo_count != func.coalesce(totals.c.photo_count, 0)
    has_wrong_size = Project.storage_bytes != func.coalesce(totals.c.storage_bytes, 0)
    statement = select(Project.id).outerjoin(totals, totals.c.project_id == Project.id)
    return list(context.session.scalars(statement.where(has_wrong_count | has_wrong_size)))
