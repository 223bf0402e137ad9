"""The opaque keyset cursor of photo lists: the timestamp and id of the last photo of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter

from snapline.schemas.photos import DeviceTime
from snapline.services.errors import InvalidInputError

_CURSOR_ADAPTER = TypeAdapter(tuple[DeviceTime, UUID])


def encode_cursor(timestamp: datetime, photo_id: UUID) -> str:
    return urlsafe_b64encode(_CURSOR_ADAPTER.dump_json((timestamp, photo_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a nextCursor value of this list") from error
