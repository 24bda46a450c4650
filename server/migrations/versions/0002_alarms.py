"""Create the tables for receivers, alarms, resets and notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "component_heartbeats",
        sa.Column("component", sa.String(32), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("up_since", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("component"),
    )
    op.create_table(
        "deliveries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True)),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("notification_id", "session_id"),
    )
    op.create_index(
        "ix_deliveries_due",
        "deliveries",
        ["attempt_count", "next_attempt_at"],
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index("ix_deliveries_user_id_created_at", "deliveries", ["user_id", "created_at"])
    op.create_table(
        "gateway_events",
        sa.Column("receiver_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("receiver_id", "id"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("site_id", sa.Uuid()),
        sa.Column("alarm_id", sa.Uuid()),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "receivers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("remote_reset_enabled", sa.Boolean(), nullable=False),
        sa.Column("camera_id", sa.Uuid()),
        sa.Column("gateway_key_hash", sa.Text()),
        sa.Column("last_heartbeat", sa.DateTime(timezone=True)),
        sa.Column("outage_notification_id", sa.Uuid()),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("gateway_key_hash"),
        sa.UniqueConstraint("site_id"),
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["user_sessions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("session_id"),
        sa.UniqueConstraint("token"),
    )
    op.create_table(
        "zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("receiver_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("floor", sa.Text(), nullable=False),
        sa.Column("x", sa.Double()),
        sa.Column("y", sa.Double()),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("last_reset_at", sa.DateTime(timezone=True)),
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["receiver_id"], ["receivers.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("receiver_id", "number"),
    )
    op.create_index(
        "ix_zones_disabled",
        "zones",
        ["receiver_id"],
        postgresql_where=sa.text("state = 'disabled'"),
    )
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("receiver_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gateway_event_id", sa.Uuid()),
        sa.Column("previous_reset_at", sa.DateTime(timezone=True)),
        sa.Column("confirmed_by", sa.Uuid()),
        sa.Column("confirmed_by_name", sa.Text()),
        sa.Column("confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("outcome", sa.String(32)),
        sa.Column("note", sa.Text()),
        sa.Column("corrected_by_name", sa.Text()),
        sa.Column("corrected_at", sa.DateTime(timezone=True)),
        sa.Column("correction_notification_id", sa.Uuid()),
        sa.Column("reset_by_name", sa.Text()),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.Column("escalation_due_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["confirmed_by"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_alarms_confirmed_by",
        "alarms",
        ["confirmed_by"],
        postgresql_where=sa.text("confirmed_by IS NOT NULL"),
    )
    op.create_index(
        "ix_alarms_escalation_due_at",
        "alarms",
        ["escalation_due_at"],
        postgresql_where=sa.text("escalation_due_at IS NOT NULL"),
    )
    op.create_index("ix_alarms_site_id_occurred_at_id", "alarms", ["site_id", "occurred_at", "id"])
    op.create_index(
        "ix_alarms_site_id_status_occurred_at_id",
        "alarms",
        ["site_id", "status", "occurred_at", "id"],
    )
    op.create_index(
        "ix_alarms_site_id_type_occurred_at_id", "alarms", ["site_id", "type", "occurred_at", "id"]
    )
    op.create_index(
        "ix_alarms_site_id_type_status_occurred_at_id",
        "alarms",
        ["site_id", "type", "status", "occurred_at", "id"],
    )
    op.create_index(
        "uq_alarms_open",
        "alarms",
        ["site_id", "type", "zone_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('active', 'confirmed')"),
    )
    op.create_table(
        "escalation_mails",
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True)),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["alarm_id"], ["alarms.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("alarm_id", "user_id"),
    )
    op.create_index(
        "ix_escalation_mails_next_attempt_at",
        "escalation_mails",
        ["next_attempt_at"],
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index("ix_escalation_mails_user_id", "escalation_mails", ["user_id"])
    op.create_table(
        "reset_commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("receiver_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("alarm_event_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Uuid()),
        sa.Column("requested_by_name", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fire_extinguished", sa.Boolean(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("failure_reason", sa.Text()),
        sa.Column("confirmed_alarm_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("confirmed_notification_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("confirmed_zone_numbers", sa.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(["alarm_event_id"], ["alarms.id"]),
        sa.ForeignKeyConstraint(["receiver_id"], ["receivers.id"]),
        sa.ForeignKeyConstraint(["requested_by"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_reset_commands_requested_by", "reset_commands", ["requested_by"])
    op.create_index(
        "uq_reset_commands_unfinished",
        "reset_commands",
        ["receiver_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'sent')"),
    )
    op.create_table(
        "timeline_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid()),
        sa.Column("actor_name", sa.Text()),
        sa.Column("outcome", sa.String(32)),
        sa.Column("note", sa.Text()),
        sa.Column("reset_command_id", sa.Uuid()),
        sa.Column("failure_reason", sa.Text()),
        sa.Column("fire_extinguished", sa.Boolean()),
        sa.Column("gateway_event_id", sa.Uuid()),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["alarm_id"], ["alarms.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_timeline_entries_actor_id", "timeline_entries", ["actor_id"])
    op.create_index("ix_timeline_entries_alarm_id", "timeline_entries", ["alarm_id"])
    op.create_index(
        "uq_timeline_entries_escalated",
        "timeline_entries",
        ["alarm_id"],
        unique=True,
        postgresql_where=sa.text("type = 'escalated'"),
    )
    op.create_index(
        "uq_timeline_entries_once_per_user",
        "timeline_entries",
        ["alarm_id", "type", "actor_id"],
        unique=True,
        postgresql_where=sa.text("type IN ('received', 'checking')"),
    )


def downgrade() -> None:
    op.drop_table("timeline_entries")
    op.drop_table("reset_commands")
    op.drop_table("escalation_mails")
    op.drop_table("alarms")
    op.drop_table("zones")
    op.drop_table("push_tokens")
    op.drop_table("receivers")
    op.drop_table("notifications")
    op.drop_table("gateway_events")
    op.drop_table("deliveries")
    op.drop_table("component_heartbeats")
