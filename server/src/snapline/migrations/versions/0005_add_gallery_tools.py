"""Add gallery filters and Recently Deleted"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

NOT_DELETED = sa.text("deleted_at IS NULL")

INDEX_TAGS_FUNCTION = """
CREATE FUNCTION index_photo_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM photo_tags WHERE photo_id = NEW.id;
    END IF;
    INSERT INTO photo_tags (photo_id, tag_key, tag, project_id, captured_at)
    SELECT NEW.id, lower(tag), tag, NEW.project_id, NEW.captured_at
    FROM unnest(NEW.tags) AS tag
    WHERE NEW.deleted_at IS NULL
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$
"""
INDEX_TAGS_TRIGGER = """
CREATE TRIGGER photos_index_tags
AFTER INSERT OR UPDATE OF tags, project_id, captured_at, deleted_at ON photos
FOR EACH ROW EXECUTE FUNCTION index_photo_tags()
"""


def upgrade() -> None:
    op.add_column("photos", sa.Column("deleted_by", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")))
    op.create_index(
        "ix_photos_deleted",
        "photos",
        ["project_id", "deleted_at", "id"],
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_photos_uploader_gallery",
        "photos",
        ["project_id", "uploader_id", "captured_at", "id"],
        postgresql_where=NOT_DELETED,
    )
    op.create_index(
        "ix_photos_position",
        "photos",
        ["project_id", "lat", "lng"],
        postgresql_include=["captured_at"],
        postgresql_where=NOT_DELETED,
    )

    op.create_table(
        "photo_tags",
        sa.Column("photo_id", sa.Uuid(), sa.ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("tag_key", sa.Text(), primary_key=True),
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_photo_tags_gallery", "photo_tags", ["project_id", "tag_key", "captured_at", "photo_id"])
    op.execute(INDEX_TAGS_FUNCTION)
    op.execute(INDEX_TAGS_TRIGGER)
    op.execute(
        """
        INSERT INTO photo_tags (photo_id, tag_key, tag, project_id, captured_at)
        SELECT id, lower(tag), tag, project_id, captured_at FROM photos, unnest(tags) AS tag WHERE deleted_at IS NULL
        ON CONFLICT DO NOTHING
        """
    )
