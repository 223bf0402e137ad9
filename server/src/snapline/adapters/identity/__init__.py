"""The interfaces to Apple and Google for platform sign-in."""

from dataclasses import dataclass

import httpx

from snapline.adapters.identity.apple import AppleProvider
from snapline.adapters.identity.google import GoogleProvider
from snapline.config.sign_in_settings import SignInSettings

REQUEST_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class IdentityProviders:
    """A provider is None when it is not configured."""

    apple: AppleProvider | None
    google: GoogleProvider | None


def create_identity_providers(
    settings: SignInSettings, transport: httpx.BaseTransport | None = None
) -> IdentityProviders:
    http_client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, transport=transport)
    return IdentityProviders(
        apple=AppleProvider(settings, http_client) if settings.apple_client_id else None,
        google=GoogleProvider(settings, http_client) if settings.google_web_client_id else None,
    )
