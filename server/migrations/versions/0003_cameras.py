"""Create the tables for cameras."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cameras",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("receiver_id", sa.Uuid(), sa.ForeignKey("receivers.id"), nullable=False),
        sa.Column("snapshot_key", sa.Text()),
        sa.Column("snapshot_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("receiver_id"),
    )
    op.create_table(
        "event_snapshots",
        sa.Column("receiver_id", sa.Uuid(), sa.ForeignKey("receivers.id"), primary_key=True),
        sa.Column("event_id", sa.Uuid(), primary_key=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("event_snapshots")
    op.drop_table("cameras")
