from datetime import datetime
from uuid import UUID

from pydantic import Field

from snapline.models.data_export import DataExportStatus
from snapline.schemas.base import Schema


class DataExportResponse(Schema):
    id: UUID
    project_id: UUID | None = Field(description="Null for an export of the account.")
    status: DataExportStatus
    file_name: str
    photo_count: int
    exported_photo_count: int
    size_bytes: int | None
    created_at: datetime
    expires_at: datetime
