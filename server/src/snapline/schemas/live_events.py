"""The messages of the /events WebSocket."""

from typing import Literal
from uuid import UUID

from snapline.schemas.base import Schema


class SocketAuthentication(Schema):
    """The client's first and only message."""

    access_token: str


class LiveEvent(Schema):
    """Names what changed and carries no content, so the client reads the change through the API's access checks."""

    type: Literal["ready", "heartbeat", "projectChanged", "userChanged"]
    project_id: UUID | None = None
    photo_ids: list[UUID] | None = None

    def to_json(self) -> str:
        return self.model_dump_json(by_alias=True, exclude_none=True)
