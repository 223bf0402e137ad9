from typing import Annotated
from uuid import UUID

from pydantic import Field

from snapline.schemas.base import Schema
from snapline.schemas.photos import Tags


class PhotoBatch(Schema):
    """A request changes all of its photos or none. Repeating it changes nothing."""

    photo_ids: Annotated[list[UUID], Field(min_length=1, max_length=2000)]


class PhotoBatchTag(PhotoBatch):
    added_tags: Tags = Field(default_factory=list)
    removed_tags: Tags = Field(default_factory=list)


class PhotoBatchMove(PhotoBatch):
    project_id: UUID = Field(description="The destination.")
