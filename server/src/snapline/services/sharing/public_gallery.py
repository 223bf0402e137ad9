"""What a gallery link shows. Each request reads the project's live photos, so deleted and moved ones drop out."""

from dataclasses import dataclass
from datetime import date
from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from snapline.models.company import Company
from snapline.models.gallery_link import GalleryLink
from snapline.models.photo import Photo
from snapline.models.project import Project
from snapline.schemas.photo_filters import PhotoFilter
from snapline.schemas.photos import PhotoListQuery, Rendition
from snapline.schemas.share_links import PublicGalleryQuery
from snapline.services.companies import get_branding
from snapline.services.context import Context
from snapline.services.errors import NotFoundError
from snapline.services.file_names import sanitize_file_name
from snapline.services.photos.files import PhotoFile
from snapline.services.photos.filters import build_photo_condition
from snapline.services.photos.formatting import format_date, format_photo_metadata
from snapline.services.photos.listing import count_photos_by_day, fetch_photo_page
from snapline.services.sharing.gallery_links import build_unexpired_condition


@dataclass(frozen=True)
class PublicPhoto:
    id: UUID
    caption: str | None
    tags: list[str]
    local_time: str
    metadata_by_label: dict[str, str]
    # Of the version that the page shows and downloads.
    sha256: str


@dataclass(frozen=True)
class PublicDay:
    local_date: date
    label: str
    photo_count: int
    photos: list[PublicPhoto]


@dataclass(frozen=True)
class PublicGalleryPage:
    project: Project
    company: Company | None
    photo_count: int
    expiry_date: str | None
    days: list[PublicDay]
    next_cursor: str | None


def get_gallery_page(context: Context, share_token: str, query: PublicGalleryQuery) -> PublicGalleryPage:
    link, project = _require_live_link(context, share_token)
    condition = _build_link_condition(link, PhotoFilter(end_date=query.end_date))
    photos, next_cursor = fetch_photo_page(context, condition, PhotoListQuery(cursor=query.cursor))
    day_counts = count_photos_by_day(context, condition, {photo.local_date for photo in photos})
    return PublicGalleryPage(
        project=project,
        company=get_branding(context, project.id, link.created_by),
        photo_count=project.photo_count if link.photo_ids is None else _count_selected_photos(context, link),
        expiry_date=format_date(link.expires_at) if link.expires_at else None,
        days=[
            PublicDay(
                day, f"{day:%A} {format_date(day)}", day_counts.get(day, 0), list(map(_build_public_photo, day_photos))
            )
            for day, day_photos in groupby(photos, key=lambda photo: photo.local_date)
        ],
        next_cursor=next_cursor,
    )


def get_gallery_photo_file(
    context: Context, share_token: str, photo_id: UUID, rendition: Rendition | None
) -> tuple[PhotoFile, str]:
    """Returns the file of the photo's current version, and the name to download it as."""
    link, project = _require_live_link(context, share_token)
    photo = context.session.scalar(select(Photo).where(Photo.id == photo_id, _build_link_condition(link)))
    if photo is None:
        raise NotFoundError("photo_not_found", f"photo is not in the gallery: id={photo_id}")
    project_name = sanitize_file_name(project.name, "Photo")
    file_name = f"{project_name} {photo.local_captured_at:%Y-%m-%d %H.%M.%S} {photo.id.hex[:8]}.jpg"
    return PhotoFile(context.adapters.media_storage, photo.current_version, rendition), file_name


def read_gallery_logo(context: Context, share_token: str) -> bytes:
    link, project = _require_live_link(context, share_token)
    company = get_branding(context, project.id, link.created_by)
    if company is None or company.logo_key is None:
        raise NotFoundError("logo_not_found", "the gallery's company has no logo")
    return context.adapters.media_storage.read_bytes(company.logo_key)


def _require_live_link(context: Context, share_token: str) -> tuple[GalleryLink, Project]:
    row = context.session.execute(
        select(GalleryLink, Project)
        .join(Project, Project.id == GalleryLink.project_id)
        .where(GalleryLink.share_token == share_token, build_unexpired_condition(context), Project.deleted_at.is_(None))
    ).one_or_none()
    if row is None:
        raise NotFoundError("link_not_found", "gallery link is unknown, revoked or expired, or its project is deleted")
    link, project = row
    return link, project


def _build_link_condition(link: GalleryLink, photo_filter: PhotoFilter | None = None) -> ColumnElement[bool]:
    condition = build_photo_condition([link.project_id], photo_filter)
    if link.photo_ids is None:
        return condition
    return condition & (Photo.id == any_(literal(link.photo_ids, ARRAY(Uuid))))


def _count_selected_photos(context: Context, link: GalleryLink) -> int:
    statement = select(func.count()).select_from(Photo).where(_build_link_condition(link))
    return context.session.execute(statement).scalar_one()


def _build_public_photo(photo: Photo) -> PublicPhoto:
    return PublicPhoto(
        id=photo.id,
        caption=photo.caption,
        tags=photo.tags,
        local_time=f"{photo.local_captured_at:%H:%M}",
        metadata_by_label=format_photo_metadata(photo),
        sha256=photo.current_version.sha256,
    )
