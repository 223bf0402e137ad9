"""Add reports, gallery links and photo history"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    _create_photo_events()
    _create_reports()
    _create_gallery_links()
    op.create_index(op.f("ix_photo_versions_sha256"), "photo_versions", ["sha256"])


def _build_foreign_key(
    table: str, column: str, target_table: str, on_delete: str | None = None
) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column], [f"{target_table}.id"], name=op.f(f"fk_{table}_{column}"), ondelete=on_delete
    )


def _create_photo_events() -> None:
    op.create_table(
        "photo_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        _build_foreign_key("photo_events", "photo_id", "photos", "CASCADE"),
        _build_foreign_key("photo_events", "actor_id", "users"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_events")),
    )
    op.create_index(op.f("ix_photo_events_photo_id"), "photo_events", ["photo_id"])
    op.execute("""
        CREATE FUNCTION reject_photo_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'photo_events is append-only: operation=%', TG_OP USING ERRCODE = 'restrict_violation';
        END $$
    """)
    # A foreign key's action runs inside a system trigger, so its depth is 1.
    op.execute("""
        CREATE TRIGGER photo_events_append_only BEFORE UPDATE OR DELETE ON photo_events
        FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_photo_event_change()
    """)
    op.execute("""
        INSERT INTO photo_events (id, photo_id, kind, actor_id, occurred_at, created_at)
        SELECT gen_random_uuid(), photos.id, event.kind, photos.uploader_id, event.occurred_at, photos.created_at
        FROM photos, LATERAL (VALUES (1, 'taken', photos.captured_at), (2, 'received', photos.created_at))
            AS event (rank, kind, occurred_at)
        ORDER BY event.rank
    """)


def _create_reports() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("page_size", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("generation_id", sa.Uuid(), nullable=True),
        sa.Column("rendered_item_count", sa.Integer(), nullable=False),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("share_revoked", sa.Boolean(), nullable=False),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        _build_foreign_key("reports", "project_id", "projects", "CASCADE"),
        _build_foreign_key("reports", "created_by", "users"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("share_token", name=op.f("uq_reports_share_token")),
    )
    op.create_index(op.f("ix_reports_project_id_created_at_id"), "reports", ["project_id", "created_at", "id"])
    op.create_index(op.f("ix_reports_created_by"), "reports", ["created_by"])
    op.create_table(
        "report_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        _build_foreign_key("report_items", "report_id", "reports", "CASCADE"),
        _build_foreign_key("report_items", "photo_id", "photos", "CASCADE"),
        _build_foreign_key("report_items", "version_id", "photo_versions", "CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_items")),
    )
    for column in ["report_id", "photo_id", "version_id"]:
        op.create_index(op.f(f"ix_report_items_{column}"), "report_items", [column])
    op.create_table(
        "report_pdfs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("remote_key", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        _build_foreign_key("report_pdfs", "report_id", "reports", "CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_pdfs")),
    )
    op.create_index(op.f("ix_report_pdfs_report_id"), "report_pdfs", ["report_id"])
    op.create_index(op.f("ix_report_pdfs_sha256"), "report_pdfs", ["sha256"])
    op.create_index(
        "uq_report_pdfs_current",
        "report_pdfs",
        ["report_id"],
        unique=True,
        postgresql_where=sa.text("superseded_at IS NULL"),
    )


def _create_gallery_links() -> None:
    op.create_table(
        "gallery_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("share_token", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        _build_foreign_key("gallery_links", "project_id", "projects", "CASCADE"),
        _build_foreign_key("gallery_links", "created_by", "users"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gallery_links")),
        sa.UniqueConstraint("share_token", name=op.f("uq_gallery_links_share_token")),
    )
    op.create_index(op.f("ix_gallery_links_project_id"), "gallery_links", ["project_id"])
