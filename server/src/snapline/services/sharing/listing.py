"""Every live link of a project."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from snapline.models.gallery_link import GalleryLink
from snapline.models.report import Report
from snapline.models.user import User
from snapline.schemas.permissions import Permission
from snapline.schemas.share_links import ShareLinkKind, ShareLinkResponse
from snapline.services.access import require_project_access
from snapline.services.context import Context, UserContext
from snapline.services.sharing.gallery_links import build_gallery_link_response, build_unexpired_condition
from snapline.services.sharing.urls import get_report_url


def list_share_links(context: UserContext, project_id: UUID) -> list[ShareLinkResponse]:
    """Newest first."""
    require_project_access(context, project_id, Permission.MANAGE_SHARING)
    links = [*_list_gallery_links(context, project_id), *_list_report_links(context, project_id)]
    return sorted(links, key=lambda link: link.created_at, reverse=True)


def _list_gallery_links(context: Context, project_id: UUID) -> list[ShareLinkResponse]:
    links = context.session.scalars(
        select(GalleryLink)
        .options(joinedload(GalleryLink.creator))
        .where(GalleryLink.project_id == project_id, build_unexpired_condition(context))
    )
    return [build_gallery_link_response(context, link) for link in links]


def _list_report_links(context: Context, project_id: UUID) -> list[ShareLinkResponse]:
    rows = context.session.execute(
        select(Report.id, Report.title, Report.share_token, Report.shared_at, User.display_name)
        .join(Report.author)
        .where(Report.project_id == project_id, Report.share_token.is_not(None), ~Report.share_revoked)
    )
    return [
        ShareLinkResponse(
            id=row.id,
            kind=ShareLinkKind.REPORT,
            share_token=row.share_token,
            share_url=get_report_url(context.settings, row.share_token),
            report_title=row.title,
            creator_name=row.display_name,
            created_at=row.shared_at,
        )
        for row in rows
    ]
