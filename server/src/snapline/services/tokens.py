"""Signing and verification of access and refresh tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import cache
from uuid import UUID, uuid4

import jwt

from snapline.config.settings import Settings
from snapline.schemas.auth import TokenPair
from snapline.services.errors import AuthenticationError

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    ACCESS = "snapline:access"
    REFRESH = "snapline:refresh"
    REPORT_PAGES = "snapline:report-pages"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    generation: int


def create_token_pair(settings: Settings, claims: TokenClaims) -> TokenPair:
    access_ttl = timedelta(seconds=settings.access_token_ttl_seconds)
    refresh_ttl = timedelta(days=settings.refresh_token_ttl_days)
    return TokenPair(
        access_token=encode_token(settings, claims, TokenAudience.ACCESS, access_ttl),
        refresh_token=encode_token(settings, claims, TokenAudience.REFRESH, refresh_ttl),
    )


def decode_token(settings: Settings, token: str, audience: TokenAudience) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=audience,
            # `iat` only tells the app the token's lifetime. Verifying it would fail on clock skew between servers.
            options={"verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError("invalid_token", f"invalid token: {error}") from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["gen"])


def encode_token(settings: Settings, claims: TokenClaims, audience: TokenAudience, ttl: timedelta) -> str:
    issued_at = datetime.now(UTC)
    payload = {
        "aud": audience,
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "gen": claims.generation,
        "jti": uuid4().hex,
        "iat": issued_at,
        "exp": issued_at + ttl,
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def load_signing_key(settings: Settings) -> jwt.Key:
    return _parse_key(settings.token_secret.get_secret_value())


@cache
def _parse_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, ALGORITHM)
