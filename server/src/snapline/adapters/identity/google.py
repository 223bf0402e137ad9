"""Sign in with Google."""

from collections.abc import Mapping

import httpx

from snapline.adapters.identity.verifier import IdentityVerifier
from snapline.config.sign_in_settings import SignInSettings


class GoogleProvider(IdentityVerifier):
    keys_url = "https://www.googleapis.com/oauth2/v3/certs"
    issuers = ("https://accounts.google.com", "accounts.google.com")

    def __init__(self, settings: SignInSettings, http_client: httpx.Client) -> None:
        super().__init__(
            http_client, list(filter(None, [settings.google_web_client_id, settings.google_ios_client_id]))
        )

    def _is_email_authority(self, claims: Mapping[str, object]) -> bool:
        # Google verifies an address outside Gmail and Workspace (`hd`) only once, and its owner may have changed since.
        return str(claims.get("email")).lower().endswith("@gmail.com") or bool(claims.get("hd"))
