from datetime import datetime
from uuid import UUID

from pydantic import Field

from snapline.models.photo_event import PhotoEventKind
from snapline.schemas.base import Schema


class PhotoEventResponse(Schema):
    id: UUID
    kind: PhotoEventKind
    actor_name: str
    occurred_at: datetime = Field(description="The phone's clock for `taken`, and the server's otherwise.")
    detail: str | None = Field(
        description="The new caption (captioned), the new tags (tagged), or the previous project's name (moved)."
    )
