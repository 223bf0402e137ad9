from datetime import datetime
from uuid import UUID

from pydantic import Field

from snapline.schemas.base import Schema


class MapCell(Schema):
    """The photos with `floor(lat / cellSizeDeg) = row` and `floor(lng / cellSizeDeg) = column`."""

    row: int
    column: int
    photo_count: int
    photo_id: UUID = Field(description="The newest photo, which the following fields describe.")
    version_id: UUID
    captured_at: datetime
    lat: float
    lng: float
    heading_deg: float | None


class PhotoMapResponse(Schema):
    cell_size_deg: float
    cells: list[MapCell]
    unlocated_count: int = Field(description="The number of matching photos that have no position.")
