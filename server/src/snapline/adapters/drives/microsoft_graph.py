"""OneDrive and SharePoint through Microsoft Graph v1.0. A ref is the resource's path below API_URL."""

import re
from collections.abc import Callable
from urllib.parse import quote

import httpx

from snapline.adapters.drives import errors
from snapline.adapters.drives.client import (
    PAGE_SIZE,
    UPLOAD_TIMEOUT,
    DriveAccount,
    DriveClient,
    DriveFolder,
    DriveUpload,
    FolderPage,
)
from snapline.adapters.drives.content_hashes import compute_quick_xor_hash
from snapline.adapters.drives.oauth import OAuthEndpoints
from snapline.adapters.drives.responses import Json, classify_by_status, describe_response, parse_error_body
from snapline.config.drive_providers import ROOT_FOLDER_REF, DriveFolderKind

API_URL = "https://graph.microsoft.com/v1.0"
CONFLICT_BEHAVIOR = "@microsoft.graph.conflictBehavior"
ITEM_REF_PATTERN = re.compile(r"drives/[\w!-]+/items/[\w!-]+", re.ASCII)
LIBRARY_REF_PATTERN = re.compile(r"drives/[\w!-]+/root", re.ASCII)
SITE_REF_PATTERN = re.compile(r"sites/\w[\w.,-]*", re.ASCII)
ERROR_CLASSES_BY_STATUS = {
    403: errors.FolderForbiddenError,
    404: errors.FolderNotFoundError,
    507: errors.DriveFullError,
}
ERROR_CLASSES_BY_CODE = {"nameAlreadyExists": errors.NameConflictError, "quotaLimitReached": errors.DriveFullError}


def _build_oauth_endpoints(tenant: str, file_scopes: str) -> OAuthEndpoints:
    base_url = f"https://login.microsoftonline.com/{tenant}/oauth2/v2.0"
    parameters = {"scope": f"offline_access User.Read {file_scopes}", "prompt": "select_account"}
    return OAuthEndpoints(f"{base_url}/authorize", f"{base_url}/token", parameters)


class GraphClient(DriveClient):
    def get_account(self) -> DriveAccount:
        user = self._get_resource(f"{API_URL}/me")
        return DriveAccount(user["id"], user.get("mail") or user["userPrincipalName"])

    def list_folders(self, parent_ref: str, cursor: str | None = None, site_search: str | None = None) -> FolderPage:
        url = f"{self._build_folder_url(parent_ref)}/children?$top={PAGE_SIZE}"
        return self._fetch_page(url, cursor, _parse_folder)

    def get_folder(self, folder_ref: str) -> DriveFolder:
        folder = _parse_folder(self._get_resource(self._build_folder_url(folder_ref)))
        if folder is None:
            raise errors.FolderNotFoundError(f"item is deleted or is not a folder: ref={folder_ref}")
        return folder

    def ensure_folder(self, parent_ref: str, name: str, reserved_id: str | None) -> DriveFolder:
        url = f"{self._build_folder_url(parent_ref)}/children"
        body = {"name": name, "folder": {}, CONFLICT_BEHAVIOR: "fail"}
        try:
            item = self._fetch_json(self._http_client.build_request("POST", url, json=body))
        except errors.NameConflictError:
            item = self._get_resource(self._build_child_url(parent_ref, name))
        folder = _parse_folder(item)
        if folder is None:
            raise errors.NameConflictError(f"a file has the folder's name: id={item['id']}")
        return folder

    def upload_file(self, folder_ref: str, upload: DriveUpload) -> None:
        child_url = self._build_child_url(folder_ref, upload.name)
        request = self._http_client.build_request(
            "PUT",
            f"{child_url}:/content?{CONFLICT_BEHAVIOR}=fail",
            headers={"Content-Type": upload.media_type},
            content=upload.content,
            timeout=UPLOAD_TIMEOUT,
        )
        try:
            self._send_authenticated(request)
        except errors.NameConflictError:
            if not _has_content(self._get_resource(child_url), upload.content):
                raise

    def revoke_grant(self) -> None:
        """Microsoft has no endpoint that revokes one token. revokeSignInSessions would end all the user's sessions."""

    def _build_folder_url(self, folder_ref: str) -> str:
        if not (ITEM_REF_PATTERN.fullmatch(folder_ref) or LIBRARY_REF_PATTERN.fullmatch(folder_ref)):
            raise errors.FolderNotFoundError("folder_ref is not the path of a drive item")
        return f"{API_URL}/{folder_ref}"

    def _build_child_url(self, folder_ref: str, name: str) -> str:
        return f"{self._build_folder_url(folder_ref)}:/{quote(name, safe='')}"

    def _fetch_page(self, url: str, cursor: str | None, parse_item: Callable[[Json], DriveFolder | None]) -> FolderPage:
        # The cursor is an @odata.nextLink that has passed through the app, and the request carries the access token.
        if cursor and not (cursor.startswith(f"{API_URL}/") and cursor.isprintable()):
            raise errors.RequestRejectedError("cursor is not a Microsoft Graph URL")
        page = self._get_resource(cursor or url)
        return FolderPage(list(filter(None, map(parse_item, page["value"]))), page.get("@odata.nextLink"))

    def _get_resource(self, url: str) -> Json:
        return self._fetch_json(self._http_client.build_request("GET", url))

    def _classify_error(self, response: httpx.Response) -> errors.DriveError:
        error_code = parse_error_body(response).get("error", {}).get("code", "")
        message = describe_response(response, error_code)
        error_class = ERROR_CLASSES_BY_CODE.get(error_code) or ERROR_CLASSES_BY_STATUS.get(response.status_code)
        return error_class(message) if error_class else classify_by_status(response, message)


class OneDriveClient(GraphClient):
    OAUTH_ENDPOINTS = _build_oauth_endpoints("common", "Files.ReadWrite")

    def get_folder(self, folder_ref: str) -> DriveFolder:
        if folder_ref == ROOT_FOLDER_REF:
            return DriveFolder(ROOT_FOLDER_REF, "OneDrive")
        return super().get_folder(folder_ref)

    def _build_folder_url(self, folder_ref: str) -> str:
        return f"{API_URL}/me/drive/root" if folder_ref == ROOT_FOLDER_REF else super()._build_folder_url(folder_ref)


class SharePointClient(GraphClient):
    """The top level lists sites, and a site lists its document libraries."""

    OAUTH_ENDPOINTS = _build_oauth_endpoints("organizations", "Sites.Read.All Files.ReadWrite.All")

    def list_folders(self, parent_ref: str, cursor: str | None = None, site_search: str | None = None) -> FolderPage:
        if parent_ref == ROOT_FOLDER_REF:
            # Punctuation and upper-case AND, OR and NOT are query syntax.
            keywords = " ".join(re.findall(r"\w+", (site_search or "").lower()))
            return self._fetch_page(f"{API_URL}/sites?search={quote(keywords) or '*'}", cursor, _parse_site)
        if SITE_REF_PATTERN.fullmatch(parent_ref):
            return self._fetch_page(f"{API_URL}/{parent_ref}/drives", cursor, _parse_library)
        return super().list_folders(parent_ref, cursor)

    def get_folder(self, folder_ref: str) -> DriveFolder:
        if LIBRARY_REF_PATTERN.fullmatch(folder_ref):
            return _parse_library(self._get_resource(f"{API_URL}/{folder_ref.removesuffix('/root')}"))
        return super().get_folder(folder_ref)


def _parse_folder(item: Json) -> DriveFolder | None:
    if "folder" not in item or "deleted" in item:
        return None
    return DriveFolder(f"drives/{item['parentReference']['driveId']}/items/{item['id']}", item["name"])


def _parse_site(site: Json) -> DriveFolder:
    name = site.get("displayName") or site.get("name") or site["webUrl"]
    return DriveFolder(f"sites/{site['id']}", name, DriveFolderKind.SITE)


def _parse_library(drive: Json) -> DriveFolder:
    return DriveFolder(f"drives/{drive['id']}/root", drive["name"], DriveFolderKind.LIBRARY)


def _has_content(item: Json, content: bytes) -> bool:
    if "file" not in item or item["size"] != len(content):
        return False
    quick_xor_hash = item["file"].get("hashes", {}).get("quickXorHash")
    if quick_xor_hash is None:
        raise errors.DriveUnavailableError(f"file has no quickXorHash yet: id={item['id']}")
    return bool(quick_xor_hash == compute_quick_xor_hash(content))
