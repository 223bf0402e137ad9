"""Add drive connections and sync state"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("jobs", sa.Column("queue_name", sa.Text(), nullable=False, server_default="celery"))
    op.alter_column("jobs", "queue_name", server_default=None)
    _create_table(
        "drive_connections",
        _build_reference("user_id", "users", index=True),
        sa.Column("provider", sa.String(40), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("account_email", sa.Text(), nullable=False),
        sa.Column("encrypted_tokens", sa.LargeBinary(), nullable=False),
        sa.Column("authorized_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.String(40)),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("provider", "account_id", "user_id"),
    )
    _create_table(
        "drive_authorizations",
        _build_reference("user_id", "users"),
        sa.Column("provider", sa.String(40), nullable=False),
        sa.Column("state", sa.Text(), nullable=False, unique=True),
        sa.Column("code_verifier", sa.Text(), nullable=False),
        sa.Column("expected_account_id", sa.Text()),
    )
    _create_table(
        "drive_links",
        _build_reference("project_id", "projects"),
        _build_reference("connection_id", "drive_connections", index=True),
        sa.Column("folder_ref", sa.Text(), nullable=False),
        sa.Column("folder_name", sa.Text(), nullable=False),
        sa.Column("project_folder_name", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True)),
        sa.Column("last_error", sa.String(40)),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("project_id", "connection_id"),
    )
    _create_table(
        "drive_link_folders",
        _build_reference("link_id", "drive_links"),
        sa.Column("reserved_id", sa.Text()),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("folder_ref", sa.Text()),
        sa.UniqueConstraint("link_id", "path"),
    )
    _create_table(
        "drive_link_files",
        _build_reference("link_id", "drive_links"),
        _build_reference("version_id", "photo_versions", index=True),
        sa.Column("reserved_id", sa.Text()),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("link_id", "version_id"),
        sa.Index(
            "ix_drive_link_files_pending", "link_id", "available_at", postgresql_where=sa.text("synced_at IS NULL")
        ),
    )
    _create_table(
        "drive_exports",
        _build_reference("connection_id", "drive_connections", index=True),
        _build_reference("pdf_id", "report_pdfs", index=True),
        sa.Column("reserved_id", sa.Text()),
        sa.Column("folder_ref", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("error_code", sa.String(40)),
    )


def _create_table(name: str, *schema_items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        *schema_items,
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def _build_reference(name: str, table_name: str, *, index: bool = False) -> sa.Column[Any]:
    return sa.Column(
        name, sa.Uuid(), sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE"), nullable=False, index=index
    )
