from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from snapline.schemas.base import Schema

MAX_SELECTED_PHOTO_COUNT = 5000


class ShareLinkKind(StrEnum):
    PROJECT = "project"
    SELECTION = "selection"
    REPORT = "report"


class GalleryLinkCreate(Schema):
    photo_ids: list[UUID] | None = Field(
        None,
        min_length=1,
        max_length=MAX_SELECTED_PHOTO_COUNT,
        description="null shares the whole project, including photos that are added later.",
    )
    expires_in_days: int | None = Field(30, ge=1, le=3650, description="null never expires.")


class ShareLinkResponse(Schema):
    id: UUID = Field(description="Of the gallery link, or of the report.")
    kind: ShareLinkKind
    share_token: str
    share_url: str
    report_title: str | None = None
    photo_count: int | None = Field(None, description="The size of a selection when it was shared.")
    creator_name: str
    created_at: datetime
    expires_at: datetime | None = None


class PublicGalleryQuery(Schema):
    cursor: str | None = Field(None, max_length=200)
    end_date: date | None = Field(None, description="The day at which the page starts.")
