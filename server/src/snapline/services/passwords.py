"""Password hashing. bcrypt_sha256 hashes the password first, because bcrypt alone ignores bytes after the 72nd."""

import unicodedata

from passlib.hash import bcrypt_sha256

from snapline.config.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return str(bcrypt_sha256.using(rounds=settings.bcrypt_rounds).hash(_normalize_password(password)))


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Takes the same time when `password_hash` is None, so that timing does not reveal which accounts exist."""
    if password_hash is None:
        hash_password(settings, password)
        return False
    return bool(bcrypt_sha256.verify(_normalize_password(password), password_hash))


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return unicodedata.normalize("NFC", password)
