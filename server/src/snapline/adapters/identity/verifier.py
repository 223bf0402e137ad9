"""Verification of OpenID Connect identity tokens."""

from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import httpx
import jwt

CLOCK_SKEW_SECONDS = 30
KEY_CACHE_SECONDS = 3600


class InvalidCredentialError(Exception):
    pass


class ProviderUnavailableError(Exception):
    pass


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    nonce: str
    email: str | None
    # Whether the token proves that its subject controls `email` now.
    is_email_proven: bool


class _HttpxKeyClient(jwt.PyJWKClient):
    def __init__(self, keys_url: str, http_client: httpx.Client) -> None:
        super().__init__(keys_url, lifespan=KEY_CACHE_SECONDS)
        self._http_client = http_client

    def fetch_data(self) -> object:
        try:
            return self._http_client.get(self.uri).raise_for_status().json()
        except (httpx.HTTPError, ValueError) as error:
            raise jwt.PyJWKClientConnectionError(f"cannot fetch signing keys: url={self.uri}, error={error}") from error


class IdentityVerifier(ABC):
    keys_url: str
    issuers: Sequence[str]

    def __init__(self, http_client: httpx.Client, audiences: Sequence[str]) -> None:
        self._key_client = _HttpxKeyClient(self.keys_url, http_client)
        self._audiences = audiences

    def verify_token(self, identity_token: str) -> VerifiedIdentity:
        """Checks the signature, issuer, audience and expiry. The caller checks the nonce."""
        try:
            claims = jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                issuer=self.issuers,
                audience=self._audiences,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ProviderUnavailableError(str(error)) from error
        except jwt.PyJWTError as error:
            raise InvalidCredentialError(f"invalid identity token: {error}") from error
        # Apple sends email_verified as a Boolean or as a string.
        is_email_proven = claims.get("email_verified") in (True, "true") and self._is_email_authority(claims)
        return VerifiedIdentity(claims["sub"], claims["nonce"], claims.get("email"), is_email_proven)

    @abstractmethod
    def _is_email_authority(self, claims: Mapping[str, object]) -> bool:
        """Whether the provider's verification of the email in `claims` is proof of current ownership."""
