from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from snapline.schemas.base import Schema
from snapline.schemas.photos import PhotoListQuery, Tags


class PhotoFilter(Schema):
    """A photo must match every field that is given."""

    start_date: date | None = Field(None, description="The first localDate.")
    end_date: date | None = Field(None, description="The last localDate, inclusive.")
    uploader_ids: list[UUID] = Field([], max_length=100, description="A photo has any one of these uploaders.")
    tags: Tags = Field([], description="A photo has all of these tags, in any case.")
    has_location: bool | None = None
    south: float | None = Field(None, description="The minimum lat, inclusive.")
    north: float | None = Field(None, description="The maximum lat, exclusive.")
    west: float | None = Field(None, description="The minimum lng, inclusive.")
    east: float | None = Field(None, description="The maximum lng, exclusive.")

    @model_validator(mode="after")
    def validate_date_range(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"startDate is after endDate: startDate={self.start_date}, endDate={self.end_date}")
        return self


class GalleryQuery(PhotoFilter, PhotoListQuery):
    pass


class PhotoCountResponse(Schema):
    photo_count: int


class UploaderResponse(Schema):
    id: UUID
    display_name: str
