"""Issuing nonces and verifying the credentials that Apple and Google return."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import delete

from snapline.adapters.identity.verifier import (
    IdentityVerifier,
    InvalidCredentialError,
    ProviderUnavailableError,
    VerifiedIdentity,
)
from snapline.models.platform_identity import PlatformProvider, SignInNonce
from snapline.schemas.auth import PlatformCredential
from snapline.services.context import Context
from snapline.services.errors import AuthenticationError, InvalidInputError, UnavailableError
from snapline.services.rate_limits import RateLimit, consume_rate_limit

NONCE_TTL = timedelta(minutes=15)
NONCES_PER_ADDRESS = RateLimit("nonces_per_address", "300/15 minutes")


def get_verifiers(context: Context) -> dict[PlatformProvider, IdentityVerifier]:
    """Returns the configured providers."""
    providers = context.adapters.identity_providers
    verifiers = {PlatformProvider.APPLE: providers.apple, PlatformProvider.GOOGLE: providers.google}
    return {provider: verifier for provider, verifier in verifiers.items() if verifier}


def create_nonce(context: Context, client_address: str) -> str:
    consume_rate_limit(context, NONCES_PER_ADDRESS, client_address)
    context.session.execute(delete(SignInNonce).where(SignInNonce.expires_at <= context.now))
    nonce = SignInNonce(value=secrets.token_hex(32), expires_at=context.now + NONCE_TTL)
    context.session.add(nonce)
    return nonce.value


def verify_credential(context: Context, credential: PlatformCredential) -> VerifiedIdentity:
    """Consumes the token's nonce, so that a token works once."""
    verifier = get_verifiers(context).get(credential.provider)
    if verifier is None:
        raise InvalidInputError("provider_not_configured", f"provider is not configured: {credential.provider}")
    with convert_provider_errors():
        identity = verifier.verify_token(credential.identity_token)
    nonce_id = context.session.scalar(
        delete(SignInNonce)
        .where(SignInNonce.value == identity.nonce, SignInNonce.expires_at > context.now)
        .returning(SignInNonce.id)
    )
    if nonce_id is None:
        raise AuthenticationError("invalid_identity_token", "invalid identity token: nonce is unknown, used or expired")
    return identity


@contextmanager
def convert_provider_errors() -> Iterator[None]:
    try:
        yield
    except InvalidCredentialError as error:
        raise AuthenticationError("invalid_identity_token", str(error)) from error
    except ProviderUnavailableError as error:
        raise UnavailableError("provider_unavailable", str(error)) from error
