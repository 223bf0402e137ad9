"""The consent pages and token endpoints of the fake providers."""

import hashlib
from base64 import urlsafe_b64encode
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from secrets import token_urlsafe
from typing import Annotated, Any
from urllib.parse import parse_qsl, urlencode

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from snapline.config.drive_providers import DriveProvider
from snapline_dev.drives.api_route import ProviderError
from snapline_dev.drives.pages import templates
from snapline_dev.drives.store import FakeAccount, FakeDriveStore, Store

CLIENT_ID = "fake-client-id"
CLIENT_SECRET = "fake-client-secret"


@dataclass(frozen=True)
class OAuthProtocol:
    provider: DriveProvider
    authorization_path: str
    token_path: str
    # Receives the parameters of the authorization request.
    is_offline_requested: Callable[[Mapping[str, str]], bool]
    rotates_refresh_tokens: bool = False


def create_oauth_router(protocol: OAuthProtocol) -> APIRouter:
    router = APIRouter()

    @router.get(protocol.authorization_path)
    async def show_consent_page(request: Request, scope: str) -> Response:
        return templates.TemplateResponse(request, "consent.html", {"provider": protocol.provider, "scope": scope})

    @router.post(protocol.authorization_path)
    async def submit_consent(
        request: Request, store: Store, email: Annotated[str, Form()], decision: Annotated[str, Form()]
    ) -> Response:
        parameters = dict(request.query_params)
        result = {"error": "access_denied"}
        if decision == "allow":
            result = {"code": f"4/{token_urlsafe()}"}
            store.authorization_codes[result["code"]] = (store.get_account(protocol.provider, email), parameters)
        query = urlencode({**result, "state": parameters["state"]})
        return RedirectResponse(f"{parameters['redirect_uri']}?{query}", 303)

    @router.post(protocol.token_path)
    async def issue_tokens(request: Request, store: Store) -> dict[str, Any]:
        form = dict(parse_qsl((await request.body()).decode()))
        if (form["client_id"], form["client_secret"]) != (CLIENT_ID, CLIENT_SECRET):
            raise ProviderError(401, {"error": "invalid_client", "error_description": "Unauthorized"})
        if form["grant_type"] == "authorization_code":
            return _redeem_code(store, protocol, form)
        return _redeem_refresh_token(store, protocol, form["refresh_token"])

    return router


def _redeem_code(store: FakeDriveStore, protocol: OAuthProtocol, form: dict[str, str]) -> dict[str, Any]:
    if form["code"] not in store.authorization_codes:
        raise _build_grant_error("The code is invalid or has been used.")
    account, parameters = store.authorization_codes.pop(form["code"])
    digest = urlsafe_b64encode(hashlib.sha256(form["code_verifier"].encode()).digest()).decode()
    if (parameters["code_challenge_method"], f"{parameters['code_challenge']}=") != ("S256", digest):
        raise _build_grant_error("The code_verifier does not match the code_challenge.")
    if form["redirect_uri"] != parameters["redirect_uri"]:
        raise _build_grant_error("The redirect_uri does not match.")
    return _create_tokens(store, account, token_urlsafe(), has_refresh_token=protocol.is_offline_requested(parameters))


def _redeem_refresh_token(store: FakeDriveStore, protocol: OAuthProtocol, refresh_token: str) -> dict[str, Any]:
    if refresh_token not in store.refresh_tokens:
        raise _build_grant_error("Token has been expired or revoked.")
    next_token = token_urlsafe() if protocol.rotates_refresh_tokens else refresh_token
    account = store.refresh_tokens[refresh_token]
    return _create_tokens(store, account, next_token, has_refresh_token=protocol.rotates_refresh_tokens)


def _create_tokens(
    store: FakeDriveStore, account: FakeAccount, refresh_token: str, *, has_refresh_token: bool
) -> dict[str, Any]:
    access_token = token_urlsafe()
    store.refresh_tokens[refresh_token] = account
    store.access_tokens[access_token] = refresh_token
    body = {"access_token": access_token, "token_type": "Bearer", "expires_in": 3599}
    return {**body, "refresh_token": refresh_token} if has_refresh_token else body


def _build_grant_error(description: str) -> ProviderError:
    return ProviderError(400, {"error": "invalid_grant", "error_description": description})
