"""Clients for the cloud drives that photos and reports are copied to."""

from collections.abc import Callable

import httpx

from snapline.adapters.drives.client import DriveClient
from snapline.adapters.drives.dropbox import DropboxClient
from snapline.adapters.drives.errors import ClientRejectedError
from snapline.adapters.drives.google_drive import GoogleDriveClient
from snapline.adapters.drives.microsoft_graph import OneDriveClient, SharePointClient
from snapline.adapters.drives.oauth import OAuthClient, OAuthTokens
from snapline.adapters.drives.token_cipher import TokenCipher
from snapline.config.drive_providers import DriveProvider
from snapline.config.settings import Settings

CALLBACK_PATH = "/drives/callback"
# Shorter than the app's request timeout, so that the app receives the cause.
REQUEST_TIMEOUT_SECONDS = 15
CLIENT_CLASSES: dict[DriveProvider, type[DriveClient]] = {
    DriveProvider.GOOGLE_DRIVE: GoogleDriveClient,
    DriveProvider.DROPBOX: DropboxClient,
    DriveProvider.ONEDRIVE: OneDriveClient,
    DriveProvider.SHAREPOINT: SharePointClient,
}


class Drives:
    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        self.token_cipher = TokenCipher(settings.media_keyset.get_secret_value())
        http_client = httpx.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS)
        redirect_uri = f"{settings.public_url}{CALLBACK_PATH}"
        credentials = {
            DriveProvider.GOOGLE_DRIVE: (settings.google_drive_client_id, settings.google_drive_client_secret),
            DriveProvider.DROPBOX: (settings.dropbox_client_id, settings.dropbox_client_secret),
            DriveProvider.ONEDRIVE: (settings.onedrive_client_id, settings.onedrive_client_secret),
            DriveProvider.SHAREPOINT: (settings.sharepoint_client_id, settings.sharepoint_client_secret),
        }
        self._oauth_clients = {
            provider: OAuthClient(
                http_client, CLIENT_CLASSES[provider].OAUTH_ENDPOINTS, client_id, secret, redirect_uri
            )
            for provider, (client_id, secret) in credentials.items()
            if client_id and secret
        }
        self.configured_providers = list(self._oauth_clients)

    def build_authorization_url(self, provider: DriveProvider, state: str, code_verifier: str) -> str:
        return self._get_oauth_client(provider).build_authorization_url(state, code_verifier)

    def exchange_code(self, provider: DriveProvider, code: str, code_verifier: str) -> OAuthTokens:
        return self._get_oauth_client(provider).exchange_code(code, code_verifier)

    def create_client(
        self, provider: DriveProvider, tokens: OAuthTokens, save_tokens: Callable[[OAuthTokens], None] | None = None
    ) -> DriveClient:
        """The client calls `save_tokens` after each refresh."""
        return CLIENT_CLASSES[provider](self._get_oauth_client(provider), tokens, save_tokens)

    def _get_oauth_client(self, provider: DriveProvider) -> OAuthClient:
        if provider not in self._oauth_clients:
            raise ClientRejectedError(f"provider has no client id and secret in the settings: provider={provider}")
        return self._oauth_clients[provider]
