"""Fake servers for the four drive providers, and the adapter that sends the real clients' requests to them.

The URL `https://host/path` of a provider is `/dev/drives/host/path` on the development API.
"""

import httpx
import httpx2
from fastapi import FastAPI, Request, Response
from fastapi.testclient import TestClient
from pydantic import SecretStr

from snapline.adapters.drives import Drives
from snapline.config.drive_providers import DriveProvider
from snapline.config.settings import Settings
from snapline_dev.drives import controls, dropbox, google_drive, microsoft_graph
from snapline_dev.drives.api_route import LOST_RESPONSE_STATUS, ProviderError
from snapline_dev.drives.oauth import CLIENT_ID, CLIENT_SECRET
from snapline_dev.drives.store import FakeDriveStore

FAKE_DRIVES_PATH = "/dev/drives"
FAKE_CREDENTIALS = {
    f"{provider.name.lower()}_{name}": value
    for provider in DriveProvider
    for name, value in [("client_id", CLIENT_ID), ("client_secret", SecretStr(CLIENT_SECRET))]
}


def mount_fake_drives(app: FastAPI) -> None:
    """Also makes the app's own FakeDrives adapter call the fakes in process, so that tests need no socket."""
    fake_app = _create_fake_app()
    app.mount(FAKE_DRIVES_PATH, fake_app)
    app.state.fake_drive_store = fake_app.state.store
    app.state.runtime.adapters.drives.transport.fake_client = TestClient(fake_app, follow_redirects=False)


def _create_fake_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.store = FakeDriveStore()
    for router in [controls.router, *google_drive.ROUTERS, *dropbox.ROUTERS, *microsoft_graph.ROUTERS]:
        app.include_router(router)

    @app.exception_handler(ProviderError)
    async def handle_provider_error(_request: Request, error: ProviderError) -> Response:
        return error.response

    return app


class FakeDriveTransport(httpx.BaseTransport):
    def __init__(self, fake_client: httpx2.Client) -> None:
        self.fake_client = fake_client

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        url = f"/{request.url.host}{request.url.raw_path.decode()}"
        headers = {name: value for name, value in request.headers.items() if name != "host"}
        try:
            response = self.fake_client.request(request.method, url, headers=headers, content=request.read())
        except httpx2.TransportError as error:
            raise httpx.NetworkError(str(error)) from error
        if response.status_code == LOST_RESPONSE_STATUS:
            raise httpx.ReadError("simulated loss of the response")
        return httpx.Response(response.status_code, headers=response.headers.raw, content=response.content)


class FakeDrives(Drives):
    """The real clients, connected to the fakes in the development API's process."""

    def __init__(self, settings: Settings) -> None:
        loopback_url = f"http://127.0.0.1:{settings.api_port}{FAKE_DRIVES_PATH}"
        self.transport = FakeDriveTransport(httpx2.Client(base_url=loopback_url, timeout=60, trust_env=False))
        super().__init__(settings.model_copy(update=FAKE_CREDENTIALS), self.transport)
        self._public_url = f"{settings.public_url}{FAKE_DRIVES_PATH}/"

    def build_authorization_url(self, provider: DriveProvider, state: str, code_verifier: str) -> str:
        return super().build_authorization_url(provider, state, code_verifier).replace("https://", self._public_url, 1)
