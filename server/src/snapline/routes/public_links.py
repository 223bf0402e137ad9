"""What share links open. No route here needs a login."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Path, Query, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, StreamingResponse

from snapline.routes.dependencies import AnonymousTransaction, PathId
from snapline.routes.downloads import (
    JPEG_RESPONSES,
    PDF_RESPONSES,
    PRIVATE_FILE_HEADERS,
    build_file_headers,
    build_pdf_response,
)
from snapline.routes.error_handlers import PAGE_ERROR_RESPONSES
from snapline.routes.pages import render_page
from snapline.routes.route_classes import JsonRoute
from snapline.routes.scripted_pages import render_scripted_page
from snapline.schemas.photos import Rendition
from snapline.schemas.share_links import PublicGalleryQuery
from snapline.services.errors import InvalidInputError, NotFoundError
from snapline.services.sharing import public_gallery, report_links

ShareToken = Annotated[str, Path(alias="shareToken", pattern="^[0-9a-f]+$")]


class PublicLinkRoute(JsonRoute):
    """Answers a dead or malformed link with one page, which does not say why the link is unavailable."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                return await default_handler(request)
            except (NotFoundError, InvalidInputError, RequestValidationError):
                return render_page("pages/link_unavailable.html", status_code=404)

        return handle_request


router = APIRouter(tags=["sharing"], route_class=PublicLinkRoute, responses=PAGE_ERROR_RESPONSES)


@router.get("/r/{shareToken}", response_class=Response, responses=PDF_RESPONSES)
def get_shared_report(share_token: ShareToken, transaction: AnonymousTransaction) -> StreamingResponse:
    with transaction as context:
        return build_pdf_response(report_links.get_shared_pdf_file(context, share_token))


@router.get("/g/{shareToken}", response_class=HTMLResponse)
def get_gallery_page(
    share_token: ShareToken, query: Annotated[PublicGalleryQuery, Query()], transaction: AnonymousTransaction
) -> HTMLResponse:
    with transaction as context:
        gallery = public_gallery.get_gallery_page(context, share_token, query)
    return render_scripted_page(
        "pages/gallery/page.html", gallery=gallery, gallery_path=f"/g/{share_token}", query=query
    )


@router.get("/g/{shareToken}/photos/{id}", response_class=Response, responses=JPEG_RESPONSES)
def get_gallery_photo(
    share_token: ShareToken, photo_id: PathId, transaction: AnonymousTransaction, rendition: Rendition | None = None
) -> Response:
    """Without `rendition`, the response is a download of the exact bytes of the photo's current version."""
    with transaction as context:
        photo_file, file_name = public_gallery.get_gallery_photo_file(context, share_token, photo_id, rendition)
    headers = build_file_headers("inline" if rendition else "attachment", file_name)
    return Response(photo_file.read_bytes(), media_type="image/jpeg", headers=headers)


@router.get("/g/{shareToken}/logo", response_class=Response, responses={200: {"content": {"image/png": {}}}})
def get_gallery_logo(share_token: ShareToken, transaction: AnonymousTransaction) -> Response:
    with transaction as context:
        logo_png = public_gallery.read_gallery_logo(context, share_token)
    return Response(logo_png, media_type="image/png", headers=PRIVATE_FILE_HEADERS)
