"""A fake of Google Drive API v3, as a client with the drive.file scope sees it."""

import hashlib
import re
import time
from typing import Annotated, Any, Literal
from uuid import uuid4

from fastapi import APIRouter, Form, Query, Request, Response

from snapline.config.drive_providers import DriveProvider
from snapline_dev.drives.api_route import Account, ProviderError, ProviderRoute
from snapline_dev.drives.oauth import OAuthProtocol, create_oauth_router
from snapline_dev.drives.store import FakeAccount, FakeItem, Store

FOLDER_MEDIA_TYPE = "application/vnd.google-apps.folder"
LITERAL = r"'((?:[^'\\]|\\['\\])*)'"
QUERY_PATTERN = re.compile(
    rf"\(?{LITERAL} in parents(?: or appProperties has {{ key={LITERAL} and value={LITERAL} }}\))?"
    rf"(?: and mimeType = {LITERAL})?(?: and name = {LITERAL})? and trashed = false"
)


def _build_error(status_code: int, reason: str) -> ProviderError:
    return ProviderError(status_code, {"error": {"code": status_code, "errors": [{"reason": reason}]}})


class GoogleRoute(ProviderRoute):
    def build_token_error(self) -> ProviderError:
        return _build_error(401, "authError")

    def build_rate_limit_error(self, retry_after_seconds: int) -> ProviderError:
        return _build_error(403, "userRateLimitExceeded")


api_router = APIRouter(prefix="/www.googleapis.com", route_class=GoogleRoute)
oauth_router = create_oauth_router(
    OAuthProtocol(
        DriveProvider.GOOGLE_DRIVE,
        "/accounts.google.com/o/oauth2/v2/auth",
        "/oauth2.googleapis.com/token",
        is_offline_requested=lambda parameters: parameters.get("access_type") == "offline",
    )
)
ROUTERS = [api_router, oauth_router]


@oauth_router.post("/oauth2.googleapis.com/revoke")
async def revoke_token(store: Store, token: Annotated[str, Form()]) -> None:
    if token not in store.refresh_tokens:
        raise ProviderError(400, {"error": "invalid_token"})
    store.revoke_grants(store.refresh_tokens[token])


@api_router.get("/drive/v3/about")
async def get_about(account: Account) -> dict[str, Any]:
    return {"user": {"permissionId": account.id, "emailAddress": account.email}}


@api_router.get("/drive/v3/files/generateIds")
async def generate_ids(count: int) -> dict[str, Any]:
    return {"ids": [uuid4().hex for _ in range(count)]}


@api_router.get("/drive/v3/files")
async def list_files(account: Account, q: str, offset: Annotated[int, Query(alias="pageToken")] = 0) -> dict[str, Any]:
    match = QUERY_PATTERN.fullmatch(q)
    if match is None:
        raise _build_error(400, "invalid")
    parent_id, key, value, media_type, name = (re.sub(r"\\(.)", r"\1", literal) for literal in match.groups(""))
    indexed_until = time.monotonic() - account.behavior.index_delay_seconds
    parent = _get_parent(account, parent_id)
    matches = [
        item
        for item in (account.root.iter_descendants() if key else parent.children)
        if (item.parent is parent or item.app_properties.get(key) == value)
        and name in ("", item.name)
        and (not media_type or item.content is None)
        and item.created_at <= indexed_until
        and not item.is_trashed
    ]
    items, next_offset = account.slice_page(matches, offset)
    return {"files": list(map(_serialize_item, items)), **({"nextPageToken": str(next_offset)} if next_offset else {})}


@api_router.get("/drive/v3/files/{item_id}")
async def get_file(account: Account, item_id: str) -> dict[str, Any]:
    return _serialize_item(_get_item(account, item_id))


@api_router.post("/drive/v3/files")
async def create_folder(account: Account, metadata: dict[str, Any]) -> dict[str, Any]:
    return _create_item(account, metadata, None if metadata.get("mimeType") == FOLDER_MEDIA_TYPE else b"")


@api_router.post("/upload/drive/v3/files")
async def start_upload(
    store: Store, metadata: dict[str, Any], upload_type: Annotated[Literal["resumable"], Query(alias="uploadType")]
) -> Response:
    upload_id = uuid4().hex
    store.upload_sessions[upload_id] = metadata
    location = f"https://www.googleapis.com/upload/drive/v3/files?uploadType={upload_type}&upload_id={upload_id}"
    return Response(headers={"Location": location})


@api_router.put("/upload/drive/v3/files")
async def finish_upload(request: Request, store: Store, account: Account, upload_id: str) -> dict[str, Any]:
    return _create_item(account, store.upload_sessions.pop(upload_id), await request.body())


def _create_item(account: FakeAccount, metadata: dict[str, Any], content: bytes | None) -> dict[str, Any]:
    """Like Google, accepts a duplicate name and a parent that is in the trash."""
    parent = _get_parent(account, metadata["parents"][0])
    if metadata.get("id") in account.items_by_id:
        raise _build_error(409, "fileIdInUse")
    if account.behavior.is_read_only:
        raise _build_error(403, "insufficientFilePermissions")
    if account.behavior.is_full and content is not None:
        raise _build_error(403, "storageQuotaExceeded")
    item = account.add_item(parent, metadata["name"], content, metadata.get("id"))
    item.app_properties = metadata.get("appProperties", {})
    return _serialize_item(item)


def _get_parent(account: FakeAccount, item_id: str) -> FakeItem:
    return account.root if item_id == "root" else _get_item(account, item_id)


def _get_item(account: FakeAccount, item_id: str) -> FakeItem:
    if item_id not in account.items_by_id:
        raise _build_error(404, "notFound")
    return account.items_by_id[item_id]


def _serialize_item(item: FakeItem) -> dict[str, Any]:
    fields = {"id": item.id, "name": item.name, "trashed": item.is_trashed}
    if item.content is None:
        return {**fields, "mimeType": FOLDER_MEDIA_TYPE}
    return {**fields, "mimeType": "application/octet-stream", "md5Checksum": hashlib.md5(item.content).hexdigest()}
