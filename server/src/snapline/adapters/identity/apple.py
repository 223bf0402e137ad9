"""Sign in with Apple, including the token revocation that Apple requires when an account is deleted."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

import httpx
import jwt

from snapline.adapters.identity.verifier import IdentityVerifier, InvalidCredentialError, ProviderUnavailableError
from snapline.config.sign_in_settings import SignInSettings

APPLE_URL = "https://appleid.apple.com"
CLIENT_SECRET_TTL = timedelta(minutes=5)


class AppleProvider(IdentityVerifier):
    keys_url = f"{APPLE_URL}/auth/keys"
    issuers = (APPLE_URL,)

    def __init__(self, settings: SignInSettings, http_client: httpx.Client) -> None:
        super().__init__(http_client, [settings.apple_client_id])
        self._settings = settings
        self._http_client = http_client
        self._private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")

    def exchange_authorization_code(self, authorization_code: str) -> str:
        """Returns the refresh token."""
        response = self._post_form("/auth/token", grant_type="authorization_code", code=authorization_code)
        return str(response.json()["refresh_token"])

    def revoke_refresh_token(self, refresh_token: str) -> None:
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _is_email_authority(self, claims: Mapping[str, object]) -> bool:
        return True

    def _post_form(self, path: str, **fields: str) -> httpx.Response:
        form = {"client_id": self._settings.apple_client_id, "client_secret": self._create_client_secret(), **fields}
        try:
            response = self._http_client.post(APPLE_URL + path, data=form)
            if response.status_code == 400 and response.json().get("error") == "invalid_grant":
                raise InvalidCredentialError(f"Apple answered invalid_grant: path={path}")
            return response.raise_for_status()
        except (httpx.HTTPError, ValueError) as error:
            raise ProviderUnavailableError(f"request to Apple failed: path={path}, error={error}") from error

    def _create_client_secret(self) -> str:
        issued_at = datetime.now(UTC)
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.apple_client_id,
            "aud": APPLE_URL,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_TTL,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._settings.apple_key_id})
