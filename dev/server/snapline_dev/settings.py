"""Development defaults for the server's settings. An environment variable overrides its default."""

import os
import secrets
from collections.abc import Callable
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from snapline.adapters.media_storage import generate_keyset
from snapline.config.settings import Settings

DEFAULT_DATABASE_URL = "postgresql:///snapline_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def get_database_url(database_name: str | None = None) -> str:
    """Returns DATABASE_URL, or the URL of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name).render_as_string(hide_password=False)


def get_data_directory(database_url: str) -> Path:
    """Media and keys belong to a database rather than to a checkout, so that checkouts can share a database."""
    return Path.home() / ".snapline-dev" / str(make_url(database_url).database)


def load_settings(database_name: str | None = None) -> Settings:
    database_url = get_database_url(database_name)
    data_directory = get_data_directory(database_url)
    data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    media_directory = data_directory / "media"
    media_directory.mkdir(exist_ok=True)
    defaults: dict[str, Any] = {
        "public_url": f"http://localhost:{os.environ.get('API_PORT', 8000)}",
        "app_link_prefix": f"http://localhost:{os.environ.get('APP_PORT', 8081)}/",
        "drive_return_url": "/dev/drives/return",
        "mail_from": "snapline@example.com",
        "smtp_host": "unused.invalid",
        # Test suites create all of their accounts from one address.
        "signup_rate_limit": "1000/second",
        "redis_url": DEFAULT_REDIS_URL,
        "redis_key_prefix": f"{data_directory.name}:",
        "media_directory": media_directory,
        "media_keyset": _load_secret(data_directory / "media-keyset.json", generate_keyset),
        "token_secret": _load_secret(data_directory / "token-secret", secrets.token_urlsafe),
    }
    unset_defaults = {name: value for name, value in defaults.items() if name.upper() not in os.environ}
    return Settings(database_url=database_url, **unset_defaults)


def _load_secret(path: Path, generate_secret: Callable[[], str]) -> str:
    if not path.exists():
        path.write_text(generate_secret())
    return path.read_text()
