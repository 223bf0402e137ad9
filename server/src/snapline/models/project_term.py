"""The search terms that the photos of a project have had, for each week of capture.

Search completes prefixes and corrects typos from the terms, and skips the weeks that lack one of a query's terms.

The trigger `photos_add_project_terms` writes the rows; application code only reads them. The table has no unique
constraint, so that concurrent uploads never wait for each other, and a row can therefore be repeated.
"""

from sqlalchemy import Column, DateTime, ForeignKey, Index, Table, Text, Uuid

from snapline.models.base import Base

# Every week that has a photo has a row with this term.
ANY_PHOTO_TERM = ""

project_terms = Table(
    "project_terms",
    Base.metadata,
    Column("project_id", Uuid, ForeignKey("projects.id", ondelete="CASCADE"), nullable=False),
    # With the C collation, a prefix is a range of the index.
    Column("term", Text(collation="C"), nullable=False),
    # Midnight UTC on a Monday.
    Column("week_start", DateTime(timezone=True), nullable=False),
    Index("ix_project_terms_lookup", "project_id", "term", "week_start"),
)
