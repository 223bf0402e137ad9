"""Add invitations, verification codes and platform sign-in"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column("users", "password_hash", nullable=True)
    op.add_column("users", sa.Column("email_verified_at", sa.DateTime(timezone=True)))
    _add_invitation_columns()
    _create_table(
        "outgoing_mails",
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
    )
    _create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("purpose", sa.String(40), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "purpose"),
    )
    _create_table(
        "platform_identities",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("provider", sa.String(40), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.UniqueConstraint("provider", "subject"),
    )
    _create_table(
        "apple_grants",
        sa.Column("identity_id", sa.Uuid(), sa.ForeignKey("platform_identities.id", ondelete="SET NULL"), unique=True),
        sa.Column("remote_key", sa.Text(), nullable=False),
    )
    _create_table(
        "sign_in_nonces",
        sa.Column("value", sa.Text(), nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def _create_table(name: str, *elements: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        *elements,
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def _add_invitation_columns() -> None:
    op.alter_column("memberships", "user_id", nullable=True)
    op.add_column("memberships", sa.Column("invite_email", sa.Text()))
    op.add_column("memberships", sa.Column("invited_at", sa.DateTime(timezone=True)))
    op.add_column(
        "memberships",
        sa.Column("inviter_membership_id", sa.Uuid(), sa.ForeignKey("memberships.id", ondelete="SET NULL"), index=True),
    )
    op.add_column("memberships", sa.Column("invitation_code_hash", sa.Text(), unique=True))
    op.create_check_constraint("user_unless_invited", "memberships", "(user_id IS NULL) = (status = 'invited')")
    op.create_index(
        "uq_memberships_invitation",
        "memberships",
        ["invite_email", "project_id"],
        unique=True,
        postgresql_where=sa.text("status = 'invited'"),
    )
