"""A fake of Microsoft Graph v1.0, for OneDrive and SharePoint."""

import re
from collections.abc import Callable
from functools import partial
from typing import Any

from fastapi import APIRouter, Request

from snapline.adapters.drives.content_hashes import compute_quick_xor_hash
from snapline.config.drive_providers import DriveProvider
from snapline_dev.drives.api_route import Account, ProviderError, ProviderRoute
from snapline_dev.drives.oauth import OAuthProtocol, create_oauth_router
from snapline_dev.drives.store import FakeAccount, FakeItem

HOST = "graph.microsoft.com"
CONFLICT_BEHAVIOR = "@microsoft.graph.conflictBehavior"
ADDRESS_PATTERN = re.compile(r"drives/b!([\w-]+)/(?:root|items/([\w-]+))")
INVALID_NAME_PATTERN = re.compile(r'["*:<>?/\\|]|^[~ ]|[ .]$|_vti_|^(con|prn|aux|nul|com\d|lpt\d)$', re.IGNORECASE)


def _build_error(status_code: int, code: str, retry_after_seconds: int | None = None) -> ProviderError:
    return ProviderError(status_code, {"error": {"code": code, "message": code}}, retry_after_seconds)


class GraphRoute(ProviderRoute):
    def build_token_error(self) -> ProviderError:
        return _build_error(401, "InvalidAuthenticationToken")

    def build_rate_limit_error(self, retry_after_seconds: int) -> ProviderError:
        return _build_error(429, "activityLimitReached", retry_after_seconds)


def _create_tenant_router(provider: DriveProvider, tenant: str) -> APIRouter:
    return create_oauth_router(
        OAuthProtocol(
            provider,
            f"/login.microsoftonline.com/{tenant}/oauth2/v2.0/authorize",
            f"/login.microsoftonline.com/{tenant}/oauth2/v2.0/token",
            is_offline_requested=lambda parameters: "offline_access" in parameters["scope"].split(),
            rotates_refresh_tokens=True,
        )
    )


api_router = APIRouter(prefix=f"/{HOST}/v1.0", route_class=GraphRoute)
ROUTERS = [
    api_router,
    _create_tenant_router(DriveProvider.ONEDRIVE, "common"),
    _create_tenant_router(DriveProvider.SHAREPOINT, "organizations"),
]


@api_router.get("/me")
async def get_user(account: Account) -> dict[str, Any]:
    return {"id": account.id, "mail": None, "userPrincipalName": account.email}


@api_router.get("/sites")
async def search_sites(request: Request, account: Account, search: str) -> dict[str, Any]:
    sites = [site for site in account.root.children if search == "*" or search.lower() in site.name.lower()]
    return _build_page(request, account, sites, _serialize_site)


@api_router.get("/sites/{site_id}/drives")
async def list_libraries(request: Request, account: Account, site_id: str) -> dict[str, Any]:
    site = _require_item(account.find_by_id(site_id.rpartition(",")[2]))
    return _build_page(request, account, site.children, _serialize_drive)


@api_router.get("/drives/{drive_id}")
async def get_drive(account: Account, drive_id: str) -> dict[str, Any]:
    return _serialize_drive(_get_item(account, f"drives/{drive_id}/root"))


@api_router.get("/{address:path}:/{name}")
async def get_child(account: Account, address: str, name: str) -> dict[str, Any]:
    return _serialize_item(account, _require_item(_get_item(account, address).find_child(name)))


@api_router.put("/{address:path}:/{name}:/content", status_code=201)
async def upload_file(request: Request, account: Account, address: str, name: str) -> dict[str, Any]:
    conflict_behavior = request.query_params.get(CONFLICT_BEHAVIOR, "replace")
    return _create_item(account, address, name, await request.body(), conflict_behavior)


@api_router.get("/{address:path}/children")
async def list_children(request: Request, account: Account, address: str) -> dict[str, Any]:
    return _build_page(request, account, _get_item(account, address).children, partial(_serialize_item, account))


@api_router.post("/{address:path}/children", status_code=201)
async def create_folder(account: Account, address: str, body: dict[str, Any]) -> dict[str, Any]:
    return _create_item(account, address, body["name"], None, body.get(CONFLICT_BEHAVIOR, "fail"))


@api_router.get("/{address:path}")
async def get_item(account: Account, address: str) -> dict[str, Any]:
    return _serialize_item(account, _get_item(account, address))


def _create_item(
    account: FakeAccount, address: str, name: str, content: bytes | None, conflict_behavior: str
) -> dict[str, Any]:
    parent = _get_item(account, address)
    if INVALID_NAME_PATTERN.search(name):
        raise _build_error(400, "invalidRequest")
    if account.behavior.is_read_only:
        raise _build_error(403, "accessDenied")
    if existing_item := parent.find_child(name):
        if conflict_behavior == "fail":
            raise _build_error(409, "nameAlreadyExists")
        parent.children.remove(existing_item)
    if account.behavior.is_full and content is not None:
        raise _build_error(507, "quotaLimitReached")
    return _serialize_item(account, account.add_item(parent, name, content))


def _get_item(account: FakeAccount, address: str) -> FakeItem:
    if address == "me/drive/root" and account.provider == DriveProvider.ONEDRIVE:
        return account.root
    match = ADDRESS_PATTERN.fullmatch(address)
    return _require_item(account.find_by_id(match[2] or match[1]) if match else None)


def _require_item(item: FakeItem | None) -> FakeItem:
    if item is None:
        raise _build_error(404, "itemNotFound")
    return item


def _build_page(
    request: Request, account: FakeAccount, all_items: list[FakeItem], serialize: Callable[[FakeItem], dict[str, Any]]
) -> dict[str, Any]:
    items, next_offset = account.slice_page(all_items, int(request.query_params.get("$skiptoken", 0)))
    page: dict[str, Any] = {"value": list(map(serialize, items))}
    if next_offset:
        local_url = str(request.url.include_query_params(**{"$skiptoken": next_offset}))
        page["@odata.nextLink"] = f"https://{HOST}{local_url.partition(HOST)[2]}"
    return page


def _get_drive_root(account: FakeAccount, item: FakeItem) -> FakeItem:
    if account.provider == DriveProvider.ONEDRIVE:
        return account.root
    site_name, library_name = item.path.split("/")[1:3]
    return _require_item(account.find_by_path(f"{site_name}/{library_name}"))


def _serialize_site(site: FakeItem) -> dict[str, Any]:
    return {"id": f"example.sharepoint.com,{site.id},{site.id}", "displayName": site.name}


def _serialize_drive(drive_root: FakeItem) -> dict[str, Any]:
    return {"id": f"b!{drive_root.id}", "name": drive_root.name, "driveType": "documentLibrary"}


def _serialize_item(account: FakeAccount, item: FakeItem) -> dict[str, Any]:
    parent_reference = {"driveId": f"b!{_get_drive_root(account, item).id}"}
    fields = {"id": item.id, "name": item.name, "parentReference": parent_reference}
    if item.content is None:
        return {**fields, "folder": {"childCount": len(item.children)}}
    hashes = {"quickXorHash": compute_quick_xor_hash(item.content)}
    return {**fields, "size": len(item.content), "file": {"hashes": hashes}}
