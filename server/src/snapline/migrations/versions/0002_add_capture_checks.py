"""Add the capture's clock and location checks"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("photos", sa.Column("is_location_mocked", sa.Boolean(), nullable=False, server_default=sa.false()))
    op.add_column("photos", sa.Column("clock_skew_seconds", sa.BigInteger(), nullable=True))
