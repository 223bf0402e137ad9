"""Writes photos into an export: each version as a JPEG, and one JSON file with the metadata and the history."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from snapline.models.photo import Photo
from snapline.models.photo_version import PhotoVersion, VersionKind
from snapline.schemas.export_contents import ExportedPhoto
from snapline.schemas.versions import VersionResponse
from snapline.services.context import Context, Runtime
from snapline.services.exports.archive import Archive
from snapline.services.photos.history import list_events_by_photo


def write_photos(runtime: Runtime, archive: Archive, project_directory: str, photo_ids: Sequence[UUID]) -> None:
    """Holds no database connection while it copies files."""
    with runtime.begin_transaction() as context:
        photos = context.session.scalars(
            select(Photo)
            .options(joinedload(Photo.uploader))
            .where(Photo.id.in_(photo_ids))
            .order_by(Photo.captured_at, Photo.id)
        ).all()
        versions_by_photo = _list_versions_by_photo(context, photo_ids)
        events_by_photo = list_events_by_photo(context, photo_ids)

    for photo in photos:
        path_stem = archive.reserve_path(_get_path_stem(project_directory, photo))
        version_records = []
        for number, version in enumerate(versions_by_photo[photo.id], start=1):
            suffix = "" if version.kind == VersionKind.ORIGINAL else f" v{number} {version.kind}"
            path = f"{path_stem}{suffix}.jpg"
            archive.add_file(path, runtime.adapters.media_storage.iter_chunks(version.remote_key))
            version_records.append({"path": path, **VersionResponse.model_validate(version).model_dump(by_alias=True)})
        archive.add_json(
            f"{path_stem}.json",
            {
                **ExportedPhoto.model_validate(photo).model_dump(by_alias=True),
                "uploaderName": photo.uploader.display_name,
                "versions": version_records,
                "history": events_by_photo[photo.id],
            },
        )


def _get_path_stem(project_directory: str, photo: Photo) -> str:
    directory = f"{project_directory}/Recently Deleted" if photo.deleted_at else project_directory
    return f"{directory}/{photo.local_date}/{photo.local_captured_at:%Y-%m-%d %H-%M-%S}"


def _list_versions_by_photo(context: Context, photo_ids: Sequence[UUID]) -> dict[UUID, list[PhotoVersion]]:
    versions = context.session.scalars(
        select(PhotoVersion)
        .options(joinedload(PhotoVersion.author), undefer(PhotoVersion.markup_json))
        .where(PhotoVersion.photo_id.in_(photo_ids))
        .order_by(PhotoVersion.created_at, PhotoVersion.id)
    )
    versions_by_photo: dict[UUID, list[PhotoVersion]] = defaultdict(list)
    for version in versions:
        versions_by_photo[version.photo_id].append(version)
    return versions_by_photo
