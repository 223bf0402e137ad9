import datetime
from uuid import UUID

from pydantic import Field

from snapline.schemas.base import Page, Schema
from snapline.schemas.photo_filters import UploaderResponse
from snapline.schemas.projects import CoverPhoto


class DailyLogQuery(Schema):
    cursor: datetime.date | None = Field(None, description="The page has the days before this one.")
    limit: int = Field(10, ge=1, le=60)


class Contributor(UploaderResponse):
    photo_count: int


class DailyLogDay(Schema):
    date: datetime.date = Field(description="The date in the stamps.")
    photo_count: int
    photo_ids: list[UUID] = Field(description="In capture order.")
    contributor_ids: list[UUID]
    contributors: list[Contributor] = Field(description="The one with the most photos comes first.")
    first_at: datetime.datetime = Field(description="With the UTC offset that the phone had.")
    last_at: datetime.datetime
    main_tags: list[str] = Field(description="The most used comes first.")
    thumbnails: list[CoverPhoto] = Field(description="A few photos, spread over the day.")


class DailyLogPage(Page[DailyLogDay]):
    pass
