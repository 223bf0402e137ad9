"""The search terms that the photos of a project have had. Prefixes are completed and typos corrected from them.

The trigger `photos_add_project_terms` writes the rows; application code only reads them. The table has no unique
constraint, so that concurrent uploads never wait for each other, and a term can therefore have more than one row.
"""

from sqlalchemy import Column, ForeignKey, Index, Table, Text, Uuid

from snapline.models.base import Base

project_terms = Table(
    "project_terms",
    Base.metadata,
    Column("project_id", Uuid, ForeignKey("projects.id", ondelete="CASCADE"), nullable=False),
    # With the C collation, a prefix is a range of the index.
    Column("term", Text(collation="C"), nullable=False),
    Index(None, "project_id", "term"),
)
