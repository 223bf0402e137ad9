"""The records in the JSON files of an export."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from snapline.models.membership import Role
from snapline.schemas.base import Schema


class ExportedMember(Schema):
    display_name: str
    email: str
    role: Role


class ExportedProject(Schema):
    id: UUID
    name: str
    address: str | None
    center_lat: float | None
    center_lng: float | None
    radius_m: int
    created_at: datetime


class ExportedPhoto(Schema):
    id: UUID
    uploader_id: UUID
    captured_at: datetime = Field(validation_alias="local_captured_at")
    local_date: date
    received_at: datetime = Field(validation_alias="created_at")
    deleted_at: datetime | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    heading_deg: float | None
    altitude_m: float | None
    is_location_mocked: bool
    clock_skew_seconds: int | None
    stamp_text: str | None
    caption: str | None
    tags: list[str]
    sha256: str
    current_version_id: UUID


class ExportedReportItem(Schema):
    photo_id: UUID
    version_id: UUID
    title: str
    description: str


class ExportedReport(Schema):
    id: UUID
    title: str
    page_size: str
    created_at: datetime
    items: list[ExportedReportItem]
