from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from snapline.schemas.base import Schema
from snapline.schemas.fields import SINGLE_LINE
from snapline.schemas.photos import PhotoListQuery, PhotoPage

_TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise ValueError("not an IANA time zone name")
    return name


QueryText = Annotated[str, Field(max_length=200), SINGLE_LINE]


class SearchQuery(PhotoListQuery):
    q: QueryText
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] = Field("UTC", description="An IANA name.")
    locale: str = Field("en-US", max_length=100, description="A BCP 47 tag. It decides the order of day and month.")
    reference_date: date | None = Field(
        None, ge=date(1969, 1, 1), le=date(2200, 12, 31), description="Today. Defaults to the date in timeZone."
    )


class Correction(Schema):
    typed: str
    corrected: str


class Interpretation(Schema):
    label: str = Field(description='How the query was read, for display: "Foundation, 3–9 Jun".')
    start_date: date | None
    end_date: date | None = Field(description="Inclusive.")
    corrections: list[Correction]


class MatchCount(Schema):
    photo_count: int
    is_capped: bool = Field(description="Whether more than photoCount photos match.")


class Suggestion(MatchCount):
    """A query that has results, and that differs from the caller's by one omitted part."""

    omitted_text: str
    query: QueryText


class SearchPage(PhotoPage, MatchCount):
    interpretation: Interpretation
    suggestions: list[Suggestion] = Field(description="Empty unless no photo matches.")
    excluded_project_ids: list[UUID] = Field(description="The projects that were left out because no plan has search.")
