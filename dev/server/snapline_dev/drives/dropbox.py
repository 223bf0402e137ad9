"""A fake of Dropbox API v2."""

import json
from typing import Annotated, Any

from fastapi import APIRouter, Body, Depends, Header, Request

from snapline.adapters.drives.content_hashes import compute_dropbox_content_hash
from snapline.config.drive_providers import DriveProvider
from snapline_dev.drives.api_route import Account, ProviderError, ProviderRoute, get_access_token
from snapline_dev.drives.oauth import OAuthProtocol, create_oauth_router
from snapline_dev.drives.store import FakeAccount, FakeItem, Store

ROOT_NAMESPACE_ID = "3235641"

Argument = Annotated[str, Body(embed=True)]


def _build_error(status_code: int, summary: str, retry_after_seconds: int | None = None) -> ProviderError:
    body = {"error_summary": f"{summary}/...", "error": {".tag": summary.partition("/")[0]}}
    return ProviderError(status_code, body, retry_after_seconds)


class DropboxRoute(ProviderRoute):
    def build_token_error(self) -> ProviderError:
        return _build_error(401, "expired_access_token")

    def build_rate_limit_error(self, retry_after_seconds: int) -> ProviderError:
        return _build_error(429, "too_many_requests", retry_after_seconds)


async def check_path_root(dropbox_api_path_root: Annotated[str, Header()]) -> None:
    if json.loads(dropbox_api_path_root) != {".tag": "root", "root": ROOT_NAMESPACE_ID}:
        raise _build_error(422, "invalid_root")


account_router = APIRouter(prefix="/api.dropboxapi.com/2", route_class=DropboxRoute)
files_router = APIRouter(route_class=DropboxRoute, dependencies=[Depends(check_path_root)])
oauth_router = create_oauth_router(
    OAuthProtocol(
        DriveProvider.DROPBOX,
        "/www.dropbox.com/oauth2/authorize",
        "/api.dropboxapi.com/oauth2/token",
        is_offline_requested=lambda parameters: parameters.get("token_access_type") == "offline",
    )
)
ROUTERS = [account_router, files_router, oauth_router]


@account_router.post("/users/get_current_account")
async def get_current_account(account: Account) -> dict[str, Any]:
    root_info = {".tag": "team", "root_namespace_id": ROOT_NAMESPACE_ID}
    return {"account_id": f"dbid:{account.id}", "email": account.email, "root_info": root_info}


@account_router.post("/auth/token/revoke")
async def revoke_token(request: Request, store: Store) -> None:
    del store.refresh_tokens[store.access_tokens[get_access_token(request)]]


@files_router.post("/api.dropboxapi.com/2/files/get_metadata")
async def get_metadata(account: Account, path: Argument) -> dict[str, Any]:
    if not path:
        raise _build_error(400, "The root folder is unsupported")
    return _serialize_entry(_get_item(account, path))


@files_router.post("/api.dropboxapi.com/2/files/list_folder")
async def list_folder(account: Account, path: Argument) -> dict[str, Any]:
    return _build_page(account, path, 0)


@files_router.post("/api.dropboxapi.com/2/files/list_folder/continue")
async def continue_listing(account: Account, cursor: Argument) -> dict[str, Any]:
    offset, _, path = cursor.partition(" ")
    if not offset.isdecimal():
        raise _build_error(400, 'Invalid "cursor" parameter')
    return _build_page(account, path, int(offset))


@files_router.post("/api.dropboxapi.com/2/files/create_folder_v2")
async def create_folder(account: Account, path: Argument) -> dict[str, Any]:
    if item := account.find_by_path(path):
        raise _build_conflict_error(item)
    _check_writable(account, path)
    return {"metadata": _serialize_metadata(account.create_folders(path))}


@files_router.post("/content.dropboxapi.com/2/files/upload")
async def upload_file(request: Request, account: Account, dropbox_api_arg: Annotated[str, Header()]) -> dict[str, Any]:
    """Like Dropbox, creates missing parent folders, and accepts a file that equals the existing one."""
    arguments = json.loads(dropbox_api_arg)
    content = await request.body()
    if arguments["content_hash"] != compute_dropbox_content_hash(content):
        raise _build_error(409, "content_hash_mismatch")
    if item := account.find_by_path(arguments["path"]):
        if item.content != content and arguments["mode"] == "add":
            raise _build_conflict_error(item)
        item.content = content
        return _serialize_metadata(item)
    _check_writable(account, arguments["path"])
    if account.behavior.is_full:
        raise _build_error(409, "path/insufficient_space")
    parent_path, _, name = arguments["path"].rpartition("/")
    return _serialize_metadata(account.add_item(account.create_folders(parent_path), name, content))


def _check_writable(account: FakeAccount, path: str) -> None:
    if not path.startswith("/") or path != path.rstrip("/ ") or "\\" in path:
        raise _build_error(409, "path/malformed_path")
    if account.behavior.is_read_only:
        raise _build_error(409, "path/no_write_permission")


def _get_item(account: FakeAccount, path: str) -> FakeItem:
    item = account.find_by_id(path.removeprefix("id:")) if path.startswith("id:") else account.find_by_path(path)
    if item is None:
        raise _build_error(409, "path/not_found")
    return item


def _build_page(account: FakeAccount, path: str, offset: int) -> dict[str, Any]:
    items, next_offset = account.slice_page(_get_item(account, path).children, offset)
    entries = list(map(_serialize_entry, items))
    return {"entries": entries, "cursor": f"{offset + len(items)} {path}", "has_more": next_offset is not None}


def _build_conflict_error(item: FakeItem) -> ProviderError:
    return _build_error(409, f"path/conflict/{_serialize_entry(item)['.tag']}")


def _serialize_metadata(item: FakeItem) -> dict[str, Any]:
    return {"id": f"id:{item.id}", "name": item.name, "path_display": item.path, "path_lower": item.path.lower()}


def _serialize_entry(item: FakeItem) -> dict[str, Any]:
    return {".tag": "folder" if item.content is None else "file", **_serialize_metadata(item)}
