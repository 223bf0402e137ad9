"""Add gallery filters and Recently Deleted"""

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    pass
