"""Add the markup and transform of versions"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("photo_versions", sa.Column("markup_json", sa.Text(), nullable=True))
