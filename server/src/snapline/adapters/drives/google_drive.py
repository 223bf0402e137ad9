"""Google Drive API v3. A folder can hold several items with one name, so creation relies on reserved ids."""

import hashlib
import re
from contextlib import suppress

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
from snapline.adapters.drives.oauth import OAuthEndpoints
from snapline.adapters.drives.responses import (
    Json,
    classify_by_status,
    describe_response,
    parse_error_body,
    send_request,
)
from snapline.config.drive_providers import ROOT_FOLDER_REF

API_URL = "https://www.googleapis.com/drive/v3"
UPLOAD_URL = "https://www.googleapis.com/upload/drive/v3/files"
REVOCATION_URL = "https://oauth2.googleapis.com/revoke"
FOLDER_MEDIA_TYPE = "application/vnd.google-apps.folder"
FOLDER_CONDITION = f"mimeType = '{FOLDER_MEDIA_TYPE}'"
# The drive.file scope cannot see the user's own folders. A folder that was created at the top level has this property,
# so that it is still listed there after the user has moved it into one of those.
TOP_LEVEL_PROPERTIES = {"level": "top"}
TOP_LEVEL_CONDITION = "('root' in parents or appProperties has { key='level' and value='top' })"
ITEM_ID_PATTERN = re.compile(r"[\w-]+", re.ASCII)
SHARED_DRIVE_SUPPORT = {"supportsAllDrives": "true"}
ERROR_CLASSES_BY_REASON: dict[str, type[errors.DriveError]] = {
    "rateLimitExceeded": errors.DriveUnavailableError,
    "userRateLimitExceeded": errors.DriveUnavailableError,
    "dailyLimitExceeded": errors.DriveUnavailableError,
    "storageQuotaExceeded": errors.DriveFullError,
    "teamDriveFileLimitExceeded": errors.DriveFullError,
    "accessNotConfigured": errors.ClientRejectedError,
}


class ReservedIdInUseError(errors.DriveError):
    """An earlier attempt created the item, and the search index does not have it yet."""


ERROR_CLASSES_BY_STATUS = {403: errors.FolderForbiddenError, 404: errors.FolderNotFoundError, 409: ReservedIdInUseError}


class GoogleDriveClient(DriveClient):
    OAUTH_ENDPOINTS = OAuthEndpoints(
        authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
        token_url="https://oauth2.googleapis.com/token",
        authorization_parameters={
            "scope": "https://www.googleapis.com/auth/drive.file",
            "access_type": "offline",
            "prompt": "consent",
        },
    )

    def get_account(self) -> DriveAccount:
        user = self._get_resource("about", fields="user(permissionId,emailAddress)")["user"]
        return DriveAccount(user["permissionId"], user["emailAddress"])

    def list_folders(self, parent_ref: str, cursor: str | None = None, site_search: str | None = None) -> FolderPage:
        page = self._list_children(parent_ref, FOLDER_CONDITION, cursor)
        return FolderPage([DriveFolder(item["id"], item["name"]) for item in page["files"]], page.get("nextPageToken"))

    def get_folder(self, folder_ref: str) -> DriveFolder:
        # The drive.file scope can create items in the root folder, but cannot read the root folder itself.
        if folder_ref == ROOT_FOLDER_REF:
            return DriveFolder(ROOT_FOLDER_REF, "My Drive")
        if not ITEM_ID_PATTERN.fullmatch(folder_ref):
            raise errors.FolderNotFoundError("folder_ref is not an item id")
        item = self._get_resource(f"files/{folder_ref}", fields="id,name,mimeType,trashed", **SHARED_DRIVE_SUPPORT)
        if item["trashed"] or item["mimeType"] != FOLDER_MEDIA_TYPE:
            raise errors.FolderNotFoundError(f"item is trashed or is not a folder: id={folder_ref}")
        return DriveFolder(item["id"], item["name"])

    def ensure_folder(self, parent_ref: str, name: str, reserved_id: str | None) -> DriveFolder:
        if matches := self._list_children(parent_ref, f"{FOLDER_CONDITION} and name = {_quote_literal(name)}")["files"]:
            return DriveFolder(matches[0]["id"], matches[0]["name"])
        folder_id = reserved_id or self.reserve_item_id()
        metadata: Json = {"id": folder_id, "name": name, "mimeType": FOLDER_MEDIA_TYPE, "parents": [parent_ref]}
        if parent_ref == ROOT_FOLDER_REF:
            metadata["appProperties"] = TOP_LEVEL_PROPERTIES
        with suppress(ReservedIdInUseError):
            self._send_authenticated(
                self._http_client.build_request("POST", f"{API_URL}/files", params=SHARED_DRIVE_SUPPORT, json=metadata)
            )
        return DriveFolder(folder_id, name)

    def upload_file(self, folder_ref: str, upload: DriveUpload) -> None:
        matches = self._list_children(folder_ref, f"name = {_quote_literal(upload.name)}")["files"]
        if not matches:
            with suppress(ReservedIdInUseError):
                self._create_file(folder_ref, upload)
            return
        md5 = hashlib.md5(upload.content, usedforsecurity=False).hexdigest()
        if all(item.get("md5Checksum") != md5 for item in matches):
            raise errors.NameConflictError(f"name is in use: id={matches[0]['id']}")

    def reserve_item_id(self) -> str:
        return str(self._get_resource("files/generateIds", count="1")["ids"][0])

    def revoke_grant(self) -> None:
        request = self._http_client.build_request("POST", REVOCATION_URL, data={"token": self.tokens.refresh_token})
        response = send_request(self._http_client, request)
        # 400 means that the token was already invalid.
        if response.status_code not in (200, 400):
            raise classify_by_status(response, describe_response(response))

    def _create_file(self, folder_ref: str, upload: DriveUpload) -> None:
        """Uses a resumable session, which accepts any size, and sends the content in one request."""
        session_request = self._http_client.build_request(
            "POST",
            UPLOAD_URL,
            params={"uploadType": "resumable", **SHARED_DRIVE_SUPPORT},
            headers={"X-Upload-Content-Type": upload.media_type, "X-Upload-Content-Length": str(len(upload.content))},
            json={"id": upload.reserved_id, "name": upload.name, "parents": [folder_ref]},
        )
        content_request = self._http_client.build_request(
            "PUT",
            self._send_authenticated(session_request).headers["Location"],
            headers={"Content-Type": upload.media_type},
            content=upload.content,
            timeout=UPLOAD_TIMEOUT,
        )
        self._send_authenticated(content_request)

    def _list_children(self, parent_ref: str, condition: str, cursor: str | None = None) -> Json:
        is_root = parent_ref == ROOT_FOLDER_REF
        parent_condition = TOP_LEVEL_CONDITION if is_root else f"{_quote_literal(parent_ref)} in parents"
        return self._get_resource(
            "files",
            q=f"{parent_condition} and {condition} and trashed = false",
            fields="nextPageToken,files(id,name,md5Checksum)",
            orderBy="name_natural",
            pageSize=str(PAGE_SIZE),
            includeItemsFromAllDrives="true",
            **SHARED_DRIVE_SUPPORT,
            **({"pageToken": cursor} if cursor else {}),
        )

    def _get_resource(self, path: str, **parameters: str) -> Json:
        return self._fetch_json(self._http_client.build_request("GET", f"{API_URL}/{path}", params=parameters))

    def _classify_error(self, response: httpx.Response) -> errors.DriveError:
        details = parse_error_body(response).get("error", {}).get("errors") or [{}]
        reason = details[0].get("reason", "")
        message = describe_response(response, reason)
        error_class = ERROR_CLASSES_BY_REASON.get(reason) or ERROR_CLASSES_BY_STATUS.get(response.status_code)
        return error_class(message) if error_class else classify_by_status(response, message)


def _quote_literal(text: str) -> str:
    escaped_text = text.replace("\\", "\\\\").replace("'", "\\'")
    return f"'{escaped_text}'"
