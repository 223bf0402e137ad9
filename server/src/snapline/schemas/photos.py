from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from snapline.schemas.base import Page, Schema
from snapline.schemas.fields import EMPTY_AS_NONE, MULTILINE, SINGLE_LINE, Latitude, Longitude, Sha256


def deduplicate_tags(tags: list[str]) -> list[str]:
    """Drops empty tags, and keeps the first spelling of tags that differ only in case."""
    tags_by_key: dict[str, str] = {}
    for tag in filter(None, tags):
        tags_by_key.setdefault(tag.casefold(), tag)
    return list(tags_by_key.values())


def validate_device_time(value: datetime) -> datetime:
    # A phone whose clock was reset reports the Unix epoch, which is in 1969 west of Greenwich.
    if not 1969 <= value.year <= 2200:
        raise ValueError(f"year must be between 1969 and 2200: year={value.year}")
    if (value.utcoffset() or timedelta()) % timedelta(minutes=1):
        raise ValueError(f"UTC offset must be whole minutes: offset={value.utcoffset()}")
    return value


Caption = Annotated[str | None, Field(max_length=1000), MULTILINE, EMPTY_AS_NONE]
Tag = Annotated[str, Field(max_length=40), SINGLE_LINE]
Tags = Annotated[list[Tag], Field(max_length=20), AfterValidator(deduplicate_tags)]
DeviceTime = Annotated[AwareDatetime, AfterValidator(validate_device_time)]


class Rendition(StrEnum):
    PREVIEW = "preview"
    THUMBNAIL = "thumbnail"


class PhotoCreate(Schema):
    id: UUID
    project_id: UUID
    sha256: Sha256
    captured_at: DeviceTime = Field(description="The phone's clock, with its UTC offset.")
    sent_at: DeviceTime | None = Field(None, description="The phone's clock at the start of this request.")
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: float | None = Field(None, ge=0)
    heading_deg: float | None = Field(None, ge=0, le=360)
    altitude_m: float | None = None
    is_location_mocked: bool = False
    stamp_text: Annotated[str | None, Field(max_length=400), SINGLE_LINE, EMPTY_AS_NONE] = None
    caption: Caption = None
    tags: Tags = Field([], description="One form field per tag.")

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class PhotoUpdate(Schema):
    """An omitted field keeps its value."""

    caption: Caption = None
    tags: Tags = Field(default_factory=list)


class PhotoListQuery(Schema):
    cursor: str | None = Field(None, max_length=200)
    limit: int = Field(60, ge=1, le=200)


class PhotoFileQuery(Schema):
    version_id: UUID | None = Field(None, description="Defaults to the current version.")
    rendition: Rendition | None = Field(None, description="Defaults to the version's exact bytes.")


class PhotoResponse(Schema):
    id: UUID
    project_id: UUID
    uploader_id: UUID
    uploader_name: str
    state: Literal["uploaded"] = "uploaded"
    captured_at: datetime = Field(description="With the UTC offset that the phone had.")
    local_date: date = Field(description="The date in the stamp.")
    received_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    heading_deg: float | None
    altitude_m: float | None
    is_location_mocked: bool
    clock_skew_seconds: int | None = Field(description="The phone's clock minus the server's.")
    is_clock_wrong: bool
    stamp_text: str | None
    caption: str | None
    tags: list[str]
    sha256: str = Field(description="Of the original version.")
    current_version_id: UUID
    width: int = Field(description="Of the current version.")
    height: int
    size_bytes: int
    can_edit: bool


class PhotoPage(Page[PhotoResponse]):
    day_counts: dict[date, int] = Field(description="For each localDate in items, its photo count over all pages.")
