"""The interface that every provider's client implements, and their authentication."""

from abc import ABC, abstractmethod
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import ClassVar

import httpx

from snapline.adapters.drives.errors import DriveError, GrantRevokedError
from snapline.adapters.drives.oauth import OAuthClient, OAuthEndpoints, OAuthTokens
from snapline.adapters.drives.responses import Json, describe_response, parse_body, send_request
from snapline.config.drive_providers import DriveFolderKind

# The limit applies to each read and write, not to the whole transfer.
UPLOAD_TIMEOUT = httpx.Timeout(60, connect=10)
PAGE_SIZE = 200


@dataclass(frozen=True)
class DriveAccount:
    id: str
    email: str


@dataclass(frozen=True)
class DriveFolder:
    ref: str
    name: str
    kind: DriveFolderKind = DriveFolderKind.FOLDER


@dataclass(frozen=True)
class FolderPage:
    items: list[DriveFolder]
    next_cursor: str | None


@dataclass(frozen=True)
class DriveUpload:
    name: str
    media_type: str
    content: bytes = field(repr=False)
    # The result of DriveClient.reserve_item_id. Every attempt at one upload must pass the same value.
    reserved_id: str | None


class DriveClient(ABC):
    """One account of one provider, for one request or batch. Every method is safe to repeat, and raises DriveError."""

    OAUTH_ENDPOINTS: ClassVar[OAuthEndpoints]

    def __init__(
        self, oauth_client: OAuthClient, tokens: OAuthTokens, save_tokens: Callable[[OAuthTokens], None] | None = None
    ) -> None:
        self.tokens = tokens
        self._oauth_client = oauth_client
        self._http_client = oauth_client.http_client
        self._save_tokens = save_tokens

    @abstractmethod
    def get_account(self) -> DriveAccount: ...

    @abstractmethod
    def list_folders(self, parent_ref: str, cursor: str | None = None, site_search: str | None = None) -> FolderPage:
        """A page can be empty and still have a next one. `site_search` filters only SharePoint's list of sites."""

    @abstractmethod
    def get_folder(self, folder_ref: str) -> DriveFolder:
        """Raises FolderNotFoundError unless `folder_ref` exists and can hold files."""

    @abstractmethod
    def ensure_folder(self, parent_ref: str, name: str, reserved_id: str | None) -> DriveFolder:
        """Returns the child folder with `name`, and creates it when it is absent."""

    @abstractmethod
    def upload_file(self, folder_ref: str, upload: DriveUpload) -> None:
        """Never replaces a file: an equal one is a success, and a different one raises NameConflictError."""

    @abstractmethod
    def revoke_grant(self) -> None: ...

    def reserve_item_id(self) -> str | None:
        """An id to store before creating a file or folder. None where unique names already prevent duplicates."""
        return None

    @abstractmethod
    def _classify_error(self, response: httpx.Response) -> DriveError: ...

    def _fetch_json(self, request: httpx.Request) -> Json:
        return parse_body(self._send_authenticated(request))

    def _send_authenticated(self, request: httpx.Request) -> httpx.Response:
        response = self._send_with_token(request)
        if response.status_code == 401:
            self._refresh_tokens()
            response = self._send_with_token(request)
        if response.status_code == 401:
            raise GrantRevokedError(f"a new access token was refused: {describe_response(response)}")
        if not response.is_success:
            raise self._classify_error(response)
        return response

    def _send_with_token(self, request: httpx.Request) -> httpx.Response:
        request.headers["Authorization"] = f"Bearer {self.tokens.access_token}"
        return send_request(self._http_client, request)

    def _refresh_tokens(self) -> None:
        self.tokens = self._oauth_client.refresh_tokens(self.tokens.refresh_token)
        if self._save_tokens:
            self._save_tokens(self.tokens)
