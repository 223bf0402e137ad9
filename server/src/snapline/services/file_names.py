"""File and folder names that are valid on Windows, macOS and every drive provider."""

import re
import unicodedata

MAX_NAME_BYTES = 150
FORBIDDEN_CHARACTERS = re.compile(r'["*:<>?/\\|#%]')
LAST_BMP_CODE_POINT = 0xFFFF
RESERVED_NAMES = re.compile(
    r"(con|prn|aux|nul|(com|lpt)[0-9¹²³]) *(\..*)?|desktop\.ini|thumbs\.db|forms", re.IGNORECASE
)
# SharePoint refuses this sequence anywhere in a name.
RESERVED_SEQUENCE = re.compile("_(?=vti_)", re.IGNORECASE)


def sanitize_file_name(text: str, default: str) -> str:
    """Returns one path segment: "Lot 4/5: East." becomes "Lot 4-5- East". Returns `default` when nothing is left."""
    name = "".join(filter(_is_portable_character, " ".join(unicodedata.normalize("NFC", text).split())))
    name = RESERVED_SEQUENCE.sub("-", FORBIDDEN_CHARACTERS.sub("-", name))
    name = name.encode()[:MAX_NAME_BYTES].decode(errors="ignore")
    name = " ".join(name.split()).lstrip("~. ").rstrip(". ")
    return f"_{name}" if RESERVED_NAMES.fullmatch(name) else name or default


def _is_portable_character(character: str) -> bool:
    """False for control, formatting and unassigned characters, and for those outside the BMP, which Dropbox refuses."""
    return ord(character) <= LAST_BMP_CODE_POINT and not unicodedata.category(character).startswith("C")
