from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.downloads import build_file_headers
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.exports import DataExportResponse
from snapline.services.exports import requests

router = APIRouter(tags=["exports"], route_class=JsonRoute)


@router.post("/me/exports", status_code=202)
def start_account_export(transaction: UserTransaction) -> DataExportResponse:
    with transaction as context:
        return requests.start_export(context, project_id=None)


@router.post("/projects/{id}/exports", status_code=202)
def start_project_export(project_id: PathId, transaction: UserTransaction) -> DataExportResponse:
    with transaction as context:
        return requests.start_export(context, project_id)


@router.get("/exports")
def list_exports(transaction: UserTransaction) -> Page[DataExportResponse]:
    with transaction as context:
        return Page(items=requests.list_exports(context))


@router.get(
    "/exports/{id}/file", response_class=StreamingResponse, responses={200: {"content": {"application/zip": {}}}}
)
def get_export_file(export_id: PathId, transaction: UserTransaction) -> StreamingResponse:
    with transaction as context:
        export, chunks = requests.open_export_file(context, export_id)
    headers = build_file_headers("attachment", export.file_name) | {"Content-Length": str(export.size_bytes)}
    return StreamingResponse(chunks, media_type="application/zip", headers=headers)
