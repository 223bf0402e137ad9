"""A route that calls a provider ends its transaction first, and waits on a thread of a separate pool."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated, TypeVar
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import RedirectResponse

from snapline.routes.dependencies import PathId, UserTransaction, get_runtime, get_user_transaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.base import Page
from snapline.schemas.drives import (
    DriveAuthorizationCreate,
    DriveAuthorizationResponse,
    DriveCallbackQuery,
    DriveCreate,
    DriveDestination,
    DriveExportResponse,
    DriveFolderCreate,
    DriveFolderQuery,
    DriveFolderResponse,
    DriveLinkResponse,
    DriveLinkUpdate,
    DrivePage,
    DriveResponse,
)
from snapline.services.drives import authorization, browsing, connections, exports, links

ResultT = TypeVar("ResultT")
SecondUserTransaction = Annotated[UserTransaction, Depends(get_user_transaction, use_cache=False)]

# A slow provider can occupy these threads, but not those that serve uploads and every other route.
PROVIDER_THREAD_COUNT = 32

provider_executor = ThreadPoolExecutor(PROVIDER_THREAD_COUNT, thread_name_prefix="drive-request")
router = APIRouter(tags=["drives"], route_class=JsonRoute)


async def run_in_provider_thread(handle_request: Callable[[], ResultT]) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(provider_executor, handle_request)


@router.get("/drives")
def list_drives(transaction: UserTransaction) -> DrivePage:
    with transaction as context:
        return connections.list_drives(context)


@router.post("/drives/authorizations", status_code=201)
def start_drive_authorization(
    body: DriveAuthorizationCreate, transaction: UserTransaction
) -> DriveAuthorizationResponse:
    """The app opens `authorizationUrl` in the system browser, and passes the result to `POST /drives`."""
    with transaction as context:
        return authorization.start_authorization(context, body)


@router.get("/drives/callback", response_class=RedirectResponse, status_code=302)
def forward_drive_callback(request: Request, query: Annotated[DriveCallbackQuery, Query()]) -> RedirectResponse:
    """The OAuth redirect URI of every provider. It redirects to the app."""
    url = f"{get_runtime(request).settings.drive_return_url}?{urlencode(query.model_dump(exclude_none=True))}"
    return RedirectResponse(url, 302, {"Cache-Control": "no-store"})


@router.post("/drives")
async def connect_drive(request: Request, body: DriveCreate, transaction: UserTransaction) -> DriveResponse:
    def handle_request() -> DriveResponse:
        with transaction as context:
            started_authorization = authorization.consume_authorization(context, body.state)
        return authorization.complete_authorization(get_runtime(request), started_authorization, body.code)

    return await run_in_provider_thread(handle_request)


@router.delete("/drives/{id}", status_code=204)
async def disconnect_drive(drive_id: PathId, transaction: UserTransaction) -> None:
    """Also removes the drive's links. The files in the drive stay."""

    def handle_request() -> None:
        with transaction as context:
            connections.disconnect_drive(context, drive_id)

    await run_in_provider_thread(handle_request)


@router.get("/drives/{id}/folders")
async def list_drive_folders(
    request: Request, drive_id: PathId, query: Annotated[DriveFolderQuery, Query()], transaction: UserTransaction
) -> Page[DriveFolderResponse]:
    def handle_request() -> Page[DriveFolderResponse]:
        with transaction as context:
            connection = connections.require_connection(context, drive_id)
        return browsing.list_folders(get_runtime(request), connection, query)

    return await run_in_provider_thread(handle_request)


@router.post("/drives/{id}/folders")
async def create_drive_folder(
    request: Request, drive_id: PathId, body: DriveFolderCreate, transaction: UserTransaction
) -> DriveFolderResponse:
    """Returns the existing folder when there is one with the name."""

    def handle_request() -> DriveFolderResponse:
        with transaction as context:
            connection = connections.require_connection(context, drive_id)
        return browsing.create_folder(get_runtime(request), connection, body)

    return await run_in_provider_thread(handle_request)


@router.get("/projects/{id}/drive-links")
def list_drive_links(project_id: PathId, transaction: UserTransaction) -> Page[DriveLinkResponse]:
    with transaction as context:
        return Page(items=links.list_links(context, project_id))


@router.post("/projects/{id}/drive-links")
async def create_drive_link(
    request: Request,
    project_id: PathId,
    body: DriveDestination,
    read_transaction: UserTransaction,
    write_transaction: SecondUserTransaction,
) -> DriveLinkResponse:
    """Starts syncing the project to the folder, in place of any other folder of the same drive."""

    def handle_request() -> DriveLinkResponse:
        with read_transaction as context:
            connection = links.require_linkable_connection(context, project_id, body.drive_id)
        folder = browsing.get_folder(get_runtime(request), connection, body.folder_ref)
        with write_transaction as context:
            return links.create_link(context, project_id, connection.id, folder)

    return await run_in_provider_thread(handle_request)


@router.patch("/drive-links/{id}")
def update_drive_link(link_id: PathId, body: DriveLinkUpdate, transaction: UserTransaction) -> DriveLinkResponse:
    """`enabled: true` also backfills, and retries after an error."""
    with transaction as context:
        return links.set_link_enabled(context, link_id, enabled=body.enabled)


@router.delete("/drive-links/{id}", status_code=204)
def delete_drive_link(link_id: PathId, transaction: UserTransaction) -> None:
    with transaction as context:
        links.delete_link(context, link_id)


@router.post("/reports/{id}/drive-exports", status_code=202)
def create_drive_export(report_id: PathId, body: DriveDestination, transaction: UserTransaction) -> DriveExportResponse:
    with transaction as context:
        return exports.create_export(context, report_id, body)


@router.get("/drive-exports/{id}")
def get_drive_export(export_id: PathId, transaction: UserTransaction) -> DriveExportResponse:
    with transaction as context:
        return exports.get_export(context, export_id)
