from fastapi import APIRouter

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.reports import ReportShareResponse
from snapline.schemas.share_links import GalleryLinkCreate, ShareLinkResponse
from snapline.services.sharing import gallery_links, listing, report_links

router = APIRouter(tags=["sharing"], route_class=JsonRoute)


@router.post("/reports/{id}/share")
def share_report(report_id: PathId, transaction: UserTransaction) -> ReportShareResponse:
    with transaction as context:
        return report_links.share_report(context, report_id)


@router.delete("/reports/{id}/share", status_code=204)
def revoke_report_link(report_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        report_links.revoke_report_link(context, report_id)


@router.post("/projects/{id}/gallery-links", status_code=201)
def create_gallery_link(project_id: PathId, body: GalleryLinkCreate, transaction: UserTransaction) -> ShareLinkResponse:
    with transaction as context:
        return gallery_links.create_gallery_link(context, project_id, body)


@router.delete("/gallery-links/{id}", status_code=204)
def revoke_gallery_link(link_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        gallery_links.revoke_gallery_link(context, link_id)


@router.get("/projects/{id}/share-links")
def list_share_links(project_id: PathId, transaction: UserTransaction) -> Page[ShareLinkResponse]:
    """All live gallery and report links in one page."""
    with transaction as context:
        return Page(items=listing.list_share_links(context, project_id))
