"""The OAuth 2.0 authorization code flow with PKCE."""

import hashlib
from base64 import urlsafe_b64encode
from collections.abc import Mapping
from dataclasses import dataclass, field

import httpx
from pydantic import SecretStr

from snapline.adapters.drives.errors import ClientRejectedError, GrantRevokedError
from snapline.adapters.drives.responses import (
    Json,
    classify_by_status,
    describe_response,
    parse_body,
    parse_error_body,
    send_request,
)

GRANT_ERROR_CODES = {"invalid_grant", "interaction_required", "consent_required"}
CLIENT_ERROR_CODES = {"invalid_client", "unauthorized_client", "deleted_client"}


@dataclass(frozen=True)
class OAuthEndpoints:
    authorization_url: str
    token_url: str
    # The scopes, and the provider's parameters for a refresh token and a consent prompt.
    authorization_parameters: Mapping[str, str]


@dataclass(frozen=True)
class OAuthTokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)


@dataclass(frozen=True)
class OAuthClient:
    http_client: httpx.Client
    endpoints: OAuthEndpoints
    client_id: str
    client_secret: SecretStr
    redirect_uri: str

    def build_authorization_url(self, state: str, code_verifier: str) -> str:
        challenge = urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).rstrip(b"=").decode()
        parameters = {
            **self.endpoints.authorization_parameters,
            "response_type": "code",
            "client_id": self.client_id,
            "redirect_uri": self.redirect_uri,
            "state": state,
            "code_challenge": challenge,
            "code_challenge_method": "S256",
        }
        return str(httpx.URL(self.endpoints.authorization_url, params=parameters))

    def exchange_code(self, code: str, code_verifier: str) -> OAuthTokens:
        body = self._request_tokens(
            grant_type="authorization_code", code=code, redirect_uri=self.redirect_uri, code_verifier=code_verifier
        )
        if "refresh_token" not in body:
            raise GrantRevokedError("the token response has no refresh_token")
        return OAuthTokens(body["access_token"], body["refresh_token"])

    def refresh_tokens(self, refresh_token: str) -> OAuthTokens:
        body = self._request_tokens(grant_type="refresh_token", refresh_token=refresh_token)
        return OAuthTokens(body["access_token"], body.get("refresh_token", refresh_token))

    def _request_tokens(self, **grant: str) -> Json:
        form = {"client_id": self.client_id, "client_secret": self.client_secret.get_secret_value(), **grant}
        request = self.http_client.build_request("POST", self.endpoints.token_url, data=form)
        response = send_request(self.http_client, request)
        if response.is_success:
            return parse_body(response)
        # Dropbox can append a description: "invalid_client: Invalid client_id or client_secret".
        error_code = str(parse_error_body(response).get("error", "")).partition(":")[0]
        message = describe_response(response, error_code)
        if error_code in GRANT_ERROR_CODES:
            raise GrantRevokedError(message)
        if error_code in CLIENT_ERROR_CODES:
            raise ClientRejectedError(message)
        raise classify_by_status(response, message)
