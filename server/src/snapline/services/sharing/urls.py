"""The tokens and addresses of public pages."""

import secrets

from snapline.config.settings import Settings

SHARE_TOKEN_BYTES = 20


def generate_share_token() -> str:
    # Messaging apps drop a trailing "-" or "_" when they detect a link, so the token is hexadecimal.
    return secrets.token_hex(SHARE_TOKEN_BYTES)


def get_report_url(settings: Settings, share_token: str) -> str:
    return f"{settings.public_url}/r/{share_token}"


def get_gallery_url(settings: Settings, share_token: str) -> str:
    return f"{settings.public_url}/g/{share_token}"


def get_verify_url(settings: Settings) -> str:
    return f"{settings.public_url}/verify"
