"""Creating and revoking gallery links."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, or_

from snapline.models.gallery_link import GalleryLink
from snapline.schemas.permissions import Permission
from snapline.schemas.share_links import GalleryLinkCreate, ShareLinkKind, ShareLinkResponse
from snapline.services.access import find_project_access, require_permission, require_project_access
from snapline.services.auth_sessions import lock_auth_session
from snapline.services.context import Context, UserContext
from snapline.services.errors import NotFoundError
from snapline.services.live_events import publish_project_change
from snapline.services.reports.items import require_project_photos
from snapline.services.sharing.urls import generate_share_token, get_gallery_url


def create_gallery_link(context: UserContext, project_id: UUID, request: GalleryLinkCreate) -> ShareLinkResponse:
    require_project_access(context, project_id, Permission.MANAGE_SHARING)
    lock_auth_session(context)
    link = GalleryLink(
        id=uuid4(),
        project_id=project_id,
        share_token=generate_share_token(),
        creator=context.user,
        created_at=context.now,
    )
    if request.photo_ids is not None:
        link.photo_ids = list(require_project_photos(context, project_id, request.photo_ids))
    if request.expires_in_days is not None:
        link.expires_at = context.now + timedelta(days=request.expires_in_days)
    context.session.add(link)
    publish_project_change(context, project_id)
    return build_gallery_link_response(context, link)


def revoke_gallery_link(context: UserContext, link_id: UUID) -> None:
    link = context.session.get(GalleryLink, link_id, with_for_update=True)
    access = find_project_access(context, link.project_id) if link else None
    if link is None or access is None:
        raise NotFoundError("link_not_found", f"gallery link not found: id={link_id}")
    require_permission(access.role, Permission.MANAGE_SHARING)
    context.session.delete(link)
    publish_project_change(context, link.project_id)


def build_unexpired_condition(context: Context) -> ColumnElement[bool]:
    return or_(GalleryLink.expires_at.is_(None), GalleryLink.expires_at > context.now)


def build_gallery_link_response(context: Context, link: GalleryLink) -> ShareLinkResponse:
    return ShareLinkResponse(
        id=link.id,
        kind=ShareLinkKind.PROJECT if link.photo_ids is None else ShareLinkKind.SELECTION,
        share_token=link.share_token,
        share_url=get_gallery_url(context.settings, link.share_token),
        photo_count=None if link.photo_ids is None else len(link.photo_ids),
        creator_name=link.creator.display_name,
        created_at=link.created_at,
        expires_at=link.expires_at,
    )
