"""Add plans, company settings, exports and account deletion"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql
from sqlalchemy.schema import SchemaItem

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("users", sa.Column("trial_ends_at", sa.DateTime(timezone=True)))
    _create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, unique=True),
        sa.Column("tier", sa.String(40), nullable=False),
        sa.Column("seat_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("store_subscription_id", sa.Text(), unique=True),
        sa.Column("purchase_token", sa.Text()),
    )
    _create_table(
        "seats",
        sa.Column("subscription_id", sa.Uuid(), sa.ForeignKey("subscriptions.id", ondelete="CASCADE"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False, index=True),
        sa.UniqueConstraint("subscription_id", "email"),
    )
    _create_table(
        "report_charges",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False, unique=True),
    )
    op.create_index("ix_report_charges_user_id_created_at", "report_charges", ["user_id", "created_at"])
    _create_table(
        "companies",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, unique=True),
        sa.Column("name", sa.Text()),
        sa.Column("contact_line", sa.Text()),
        sa.Column("logo_key", sa.Text()),
    )
    _create_table(
        "data_exports",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("project_id", sa.Uuid(), sa.ForeignKey("projects.id")),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("included_project_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("exported_photo_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger()),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_table("media_deletions", sa.Column("keys", postgresql.ARRAY(sa.Text()), nullable=False))
    _create_table(
        "account_deletions",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, unique=True),
        sa.Column("email", sa.Text(), nullable=False),
    )


def _create_table(table_name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        *schema_items,
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
