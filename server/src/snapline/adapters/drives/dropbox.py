"""Dropbox API v2. A folder's ref is its id, which stays valid when the folder is moved or renamed."""

import json
from functools import cached_property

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
from snapline.adapters.drives.content_hashes import compute_dropbox_content_hash
from snapline.adapters.drives.oauth import OAuthEndpoints
from snapline.adapters.drives.responses import Json, classify_by_status, describe_response, parse_error_body
from snapline.config.drive_providers import ROOT_FOLDER_REF

API_URL = "https://api.dropboxapi.com/2"
UPLOAD_URL = "https://content.dropboxapi.com/2/files/upload"
ERROR_CLASSES_BY_TAG: dict[str, type[errors.DriveError]] = {
    "conflict": errors.NameConflictError,
    "not_found": errors.FolderNotFoundError,
    "not_folder": errors.FolderNotFoundError,
    "no_write_permission": errors.FolderForbiddenError,
    "team_folder": errors.FolderForbiddenError,
    "insufficient_space": errors.DriveFullError,
    "team_folder_insufficient_space": errors.DriveFullError,
    "member_folder_insufficient_space": errors.DriveFullError,
    "too_many_write_operations": errors.DriveUnavailableError,
    # The account joined or left a team. The next client reads the new root namespace.
    "invalid_root": errors.DriveUnavailableError,
}
# files/get_metadata does not accept the root folder.
ROOT_METADATA = {"id": ROOT_FOLDER_REF, "name": "Dropbox", "path_lower": ""}


class DropboxClient(DriveClient):
    OAUTH_ENDPOINTS = OAuthEndpoints(
        authorization_url="https://www.dropbox.com/oauth2/authorize",
        token_url="https://api.dropboxapi.com/oauth2/token",
        authorization_parameters={
            "scope": "account_info.read files.metadata.read files.content.write",
            "token_access_type": "offline",
            "force_reapprove": "true",
        },
    )

    def get_account(self) -> DriveAccount:
        return DriveAccount(self._account["account_id"], self._account["email"])

    def list_folders(self, parent_ref: str, cursor: str | None = None, site_search: str | None = None) -> FolderPage:
        if cursor:
            page = self._call_endpoint("files/list_folder/continue", {"cursor": cursor})
        else:
            path = "" if parent_ref == ROOT_FOLDER_REF else parent_ref
            page = self._call_endpoint("files/list_folder", {"path": path, "limit": PAGE_SIZE})
        folders = [_parse_folder(entry) for entry in page["entries"] if entry[".tag"] == "folder"]
        return FolderPage(folders, page["cursor"] if page["has_more"] else None)

    def get_folder(self, folder_ref: str) -> DriveFolder:
        return _parse_folder(self._get_folder_metadata(folder_ref))

    def ensure_folder(self, parent_ref: str, name: str, reserved_id: str | None) -> DriveFolder:
        path = self._build_child_path(parent_ref, name)
        try:
            metadata = self._call_endpoint("files/create_folder_v2", {"path": path, "autorename": False})["metadata"]
        except errors.NameConflictError:
            metadata = self._call_endpoint("files/get_metadata", {"path": path})
            if metadata[".tag"] != "folder":
                raise
        return _parse_folder(metadata)

    def upload_file(self, folder_ref: str, upload: DriveUpload) -> None:
        arguments = {
            "path": self._build_child_path(folder_ref, upload.name),
            "mode": "add",
            "autorename": False,
            "mute": True,
            "content_hash": compute_dropbox_content_hash(upload.content),
        }
        headers = {
            **self._build_root_header(),
            # json.dumps escapes the non-ASCII characters, which a header cannot carry.
            "Dropbox-API-Arg": json.dumps(arguments),
            "Content-Type": "application/octet-stream",
        }
        self._send_authenticated(
            self._http_client.build_request(
                "POST", UPLOAD_URL, headers=headers, content=upload.content, timeout=UPLOAD_TIMEOUT
            )
        )

    def revoke_grant(self) -> None:
        self._send_authenticated(self._http_client.build_request("POST", f"{API_URL}/auth/token/revoke"))

    @cached_property
    def _account(self) -> Json:
        return self._fetch_json(self._http_client.build_request("POST", f"{API_URL}/users/get_current_account"))

    def _build_root_header(self) -> dict[str, str]:
        """Without this header, a member of a team sees their own folder and no team folder."""
        path_root = {".tag": "root", "root": self._account["root_info"]["root_namespace_id"]}
        return {"Dropbox-API-Path-Root": json.dumps(path_root)}

    def _build_child_path(self, folder_ref: str, name: str) -> str:
        """Reads the folder's current path, because a write to a stale path would create that path."""
        return f"{self._get_folder_metadata(folder_ref)['path_lower']}/{name}"

    def _get_folder_metadata(self, folder_ref: str) -> Json:
        if folder_ref == ROOT_FOLDER_REF:
            return ROOT_METADATA
        if not folder_ref.startswith("id:"):
            raise errors.FolderNotFoundError("folder_ref is not an item id")
        metadata = self._call_endpoint("files/get_metadata", {"path": folder_ref})
        # A shared folder that is not mounted has no path.
        if metadata[".tag"] != "folder" or not metadata.get("path_lower"):
            raise errors.FolderNotFoundError(f"item is not a mounted folder: id={folder_ref}")
        return metadata

    def _call_endpoint(self, endpoint: str, arguments: Json) -> Json:
        url = f"{API_URL}/{endpoint}"
        return self._fetch_json(
            self._http_client.build_request("POST", url, headers=self._build_root_header(), json=arguments)
        )

    def _classify_error(self, response: httpx.Response) -> errors.DriveError:
        summary = parse_error_body(response).get("error_summary", "")
        message = describe_response(response, summary)
        for tag in summary.split("/"):
            if tag in ERROR_CLASSES_BY_TAG and response.status_code in (409, 422):
                return ERROR_CLASSES_BY_TAG[tag](message)
        if response.status_code == 403:
            return errors.FolderForbiddenError(message)
        return classify_by_status(response, message)


def _parse_folder(metadata: Json) -> DriveFolder:
    return DriveFolder(metadata["id"], metadata["name"])
