from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import StreamingResponse

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.downloads import PDF_RESPONSES, build_pdf_response
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.reports import (
    ReportBrandingResponse,
    ReportCreate,
    ReportListQuery,
    ReportPhotoCheckQuery,
    ReportPhotoCheckResponse,
    ReportResponse,
    ReportSummary,
    ReportUpdate,
)
from snapline.services.reports import branding, editing, files, generation, items, listing

router = APIRouter(tags=["reports"], route_class=JsonRoute)


@router.post(
    "/projects/{id}/reports", status_code=201, responses={200: {"model": ReportResponse, "description": "A replay."}}
)
def create_report(
    project_id: PathId, body: ReportCreate, transaction: UserTransaction, response: Response
) -> ReportResponse:
    with transaction as context:
        report, is_created = editing.create_report(context, project_id, body)
    response.status_code = 201 if is_created else 200
    return report


@router.get("/projects/{id}/reports")
def list_reports(
    project_id: PathId, query: Annotated[ReportListQuery, Query()], transaction: UserTransaction
) -> Page[ReportSummary]:
    with transaction as context:
        return listing.list_reports(context, project_id, query)


@router.get("/projects/{id}/report-branding")
def get_report_branding(project_id: PathId, transaction: UserTransaction) -> ReportBrandingResponse:
    with transaction as context:
        return branding.get_report_branding(context, project_id)


@router.get("/projects/{id}/unavailable-photos")
def check_report_photos(
    project_id: PathId, query: Annotated[ReportPhotoCheckQuery, Query()], transaction: UserTransaction
) -> ReportPhotoCheckResponse:
    """Tells a draft which of its photos were deleted or moved."""
    with transaction as context:
        return items.check_photos(context, project_id, query.photo_ids)


@router.get("/reports/{id}")
def get_report(report_id: PathId, transaction: UserTransaction) -> ReportResponse:
    with transaction as context:
        return listing.get_report(context, report_id)


@router.put("/reports/{id}")
def update_report(report_id: PathId, body: ReportUpdate, transaction: UserTransaction) -> ReportResponse:
    with transaction as context:
        return editing.update_report(context, report_id, body)


@router.delete("/reports/{id}", status_code=204)
def delete_report(report_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        editing.delete_report(context, report_id)


@router.post("/reports/{id}/pdf", status_code=202)
def generate_report_pdf(report_id: PathId, transaction: UserTransaction) -> ReportResponse:
    with transaction as context:
        return generation.request_pdf(context, report_id)


@router.get("/reports/{id}/pdf", response_class=Response, responses=PDF_RESPONSES)
def get_report_pdf(report_id: PathId, transaction: UserTransaction) -> StreamingResponse:
    with transaction as context:
        return build_pdf_response(files.get_pdf_file(context, report_id))
