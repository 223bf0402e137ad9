"""Field types that normalize and validate what users type."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, TypeAdapter


def normalize_text(value: object) -> object:
    """Trims a string and converts it to NFC. Other types pass through to Pydantic's type check."""
    if not isinstance(value, str):
        return value
    if "\0" in value:
        raise ValueError("text must not contain the NUL character")
    return unicodedata.normalize("NFC", value).replace("\r\n", "\n").strip()


def normalize_line(value: object) -> object:
    """Like normalize_text, and replaces each run of whitespace with one space."""
    return normalize_text(" ".join(value.split()) if isinstance(value, str) else value)


# These follow a field's length constraints in its annotation, so that the constraints apply to the normalized text.
MULTILINE = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(normalize_line)
EMPTY_AS_NONE = AfterValidator(lambda value: value or None)

Email = Annotated[EmailStr, AfterValidator(str.lower), SINGLE_LINE]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Sha256 = Annotated[str, Field(pattern="^[0-9a-fA-F]{64}$"), AfterValidator(str.lower)]

# Validates an address that is not a field of a schema.
EMAIL_ADAPTER = TypeAdapter[str](Email)
