"""Create the tables for accounts and sites."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_account_tables()
    create_site_tables()
    create_member_tables()
    op.create_table(
        "provider_links",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("language", sa.Text, nullable=False),
        sa.Column("sort_index", sa.Integer, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("url", sa.Text, nullable=False),
        sa.UniqueConstraint("language", "sort_index"),
    )


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("language", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("last_seen_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("expiry_warned_at", TIMESTAMP),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "login_codes",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("key", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Index("ix_rate_limit_attempts_key_expires_at", "key", "expires_at"),
    )


def create_site_tables() -> None:
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("slug", sa.Text, nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("address_text", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "floor_plans",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("site_id", sa.Uuid, nullable=False),
        sa.Column("floor", sa.Text, nullable=False),
        sa.Column("storage_key", sa.Text, nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("site_id", "floor"),
    )


def create_member_tables() -> None:
    op.create_table(
        "memberships",
        sa.Column("site_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True, index=True),
        sa.Column("role", sa.Text, nullable=False),
        sa.Column("can_reset", sa.Boolean, nullable=False),
        sa.Column("notify_enabled", sa.Boolean, nullable=False),
        sa.Column("joined_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.CheckConstraint("role <> 'manager' OR can_reset", name="manager_can_reset"),
    )
    op.create_table(
        "enrollment_codes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("site_id", sa.Uuid, nullable=False, index=True),
        sa.Column("code_hash", sa.Text, nullable=False, unique=True),
        sa.Column("code_suffix", sa.Text, nullable=False),
        sa.Column("role", sa.Text, nullable=False),
        sa.Column("can_reset", sa.Boolean, nullable=False),
        sa.Column("use_count", sa.Integer, nullable=False),
        sa.Column("max_use_count", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("revoked_at", TIMESTAMP),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "member_changes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("sequence_number", sa.Integer, sa.Identity(), nullable=False),
        sa.Column("site_id", sa.Uuid, nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("member_name", sa.Text, nullable=False),
        sa.Column("actor_name", sa.Text),
        sa.Column("occurred_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], ondelete="CASCADE"),
        sa.Index("ix_member_changes_site_id_sequence_number", "site_id", "sequence_number"),
    )


def downgrade() -> None:
    for table_name in (
        "provider_links",
        "member_changes",
        "enrollment_codes",
        "memberships",
        "floor_plans",
        "sites",
        "rate_limit_attempts",
        "login_codes",
        "user_sessions",
        "users",
    ):
        op.drop_table(table_name)
