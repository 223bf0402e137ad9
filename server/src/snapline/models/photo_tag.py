"""An index of `photos.tags`: one row for each tag of each photo that is not deleted.

The trigger `photos_index_tags` writes the rows; application code only reads them. Unlike a GIN index, this one returns
the photos of a tag in gallery order, and lists a project's tags without reading its photos.
"""

from sqlalchemy import Column, DateTime, ForeignKey, Index, Table, Text, Uuid

from snapline.models.base import Base

photo_tags = Table(
    "photo_tags",
    Base.metadata,
    Column("photo_id", Uuid, ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True),
    # The tag in lower case.
    Column("tag_key", Text, primary_key=True),
    Column("tag", Text, nullable=False),
    Column("project_id", Uuid, nullable=False),
    Column("captured_at", DateTime(timezone=True), nullable=False),
    Index("ix_photo_tags_gallery", "project_id", "tag_key", "captured_at", "photo_id"),
)
