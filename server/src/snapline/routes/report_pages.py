from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from snapline.routes.dependencies import PathId, UserTransaction, get_runtime
from snapline.routes.downloads import JPEG_RESPONSES, PRIVATE_FILE_HEADERS
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.reports import ReportPageResponse
from snapline.services.auth_sessions import begin_user_transaction
from snapline.services.reports import page_images
from snapline.services.tokens import TokenAudience, decode_token

router = APIRouter(tags=["reports"], route_class=JsonRoute)


@router.get("/reports/{id}/pages")
def list_report_pages(report_id: PathId, transaction: UserTransaction) -> Page[ReportPageResponse]:
    with transaction as context:
        source = page_images.get_page_source(context, report_id)
        page_token = page_images.create_page_token(context)
    return Page(items=page_images.list_pages(source, page_token))


@router.get("/reports/{id}/pages/{pageNumber}", response_class=Response, responses=JPEG_RESPONSES)
def get_report_page_image(
    report_id: PathId, page_number: Annotated[int, Path(alias="pageNumber")], token: str, request: Request
) -> Response:
    runtime = get_runtime(request)
    claims = decode_token(runtime.settings, token, TokenAudience.REPORT_PAGES)
    with begin_user_transaction(runtime, claims) as context:
        source = page_images.get_page_source(context, report_id)
    image = page_images.render_page_image(source, page_number)
    return Response(image, media_type="image/jpeg", headers=PRIVATE_FILE_HEADERS)
