"""Codes that people read in a mail and type into the app."""

import hmac
import secrets
import unicodedata

from snapline.config.settings import Settings

# Crockford's Base32, which omits the letters that resemble digits.
BASE32_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
DIGITS_BY_SIMILAR_LETTER = str.maketrans("OIL", "011")


def generate_code(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignores case, spaces and punctuation, and reads O as 0, and I and L as 1."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", text))
    return "".join(characters).upper().translate(DIGITS_BY_SIMILAR_LETTER)


def hash_code(settings: Settings, code: str) -> str:
    """The hash is keyed, because a short code could be recovered from a plain hash by exhaustive search."""
    return hmac.new(settings.token_secret.get_secret_value().encode(), f"code:{code}".encode(), "sha256").hexdigest()
