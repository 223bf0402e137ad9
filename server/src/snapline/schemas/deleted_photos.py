from datetime import datetime

from pydantic import Field

from snapline.schemas.photos import PhotoResponse


class DeletedPhotoResponse(PhotoResponse):
    deleted_at: datetime
    deleted_by_name: str
    expires_at: datetime = Field(description="From this time the photo cannot be restored.")
