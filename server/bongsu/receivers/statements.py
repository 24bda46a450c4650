"""The SQL of report ingestion: one statement for heartbeats, three for any number of alarms.

Python's cost per statement dominates this path, so rows travel as JSON documents.
"""

from sqlalchemy import text

from bongsu.notifications.outbox import ENQUEUE_NOTIFICATIONS_CTES
from bongsu.realtime.publish import NOTIFY

# Authenticates each gateway, locks its receiver, and returns the event ids not seen before.
_RECORD_REPORTS = """
    WITH previous AS (
        SELECT report.*, receiver.*
        FROM json_to_recordset(:reports) AS report (key_hash text, event_ids uuid[]), LATERAL (
            SELECT id, site_id, last_heartbeat, outage_notification_id
            FROM receivers WHERE gateway_key_hash = key_hash
            FOR NO KEY UPDATE {lock_option}
        ) AS receiver
    ), heartbeats AS (
        UPDATE receivers SET last_heartbeat = :now, outage_notification_id = NULL
        FROM previous WHERE receivers.id = previous.id
    ), cancelled_outage_notifications AS (
        UPDATE notifications SET expires_at = least(expires_at, :now)
        WHERE id = ANY(ARRAY(SELECT outage_notification_id FROM previous))
    ), new_events AS (
        INSERT INTO gateway_events (receiver_id, id)
        SELECT id, unnest(event_ids) FROM previous
        ON CONFLICT DO NOTHING
        RETURNING *
    )
    SELECT key_hash, id, site_id, last_heartbeat, outage_notification_id,
           ARRAY(SELECT id FROM new_events WHERE receiver_id = previous.id) AS new_event_ids
    FROM previous
"""
RECORD_REPORTS = text(_RECORD_REPORTS.format(lock_option=""))
RECORD_UNLOCKED_REPORTS = text(_RECORD_REPORTS.format(lock_option="SKIP LOCKED"))

# Returns each `Panel` as JSON. It is a separate statement because its snapshot must be taken
# after the locks are granted.
LOAD_PANELS = text("""
    SELECT (
        WITH reported AS (
            SELECT * FROM zones
            WHERE receiver_id = panel.receiver_id AND number = ANY(panel.zone_numbers)
        ), open_alarms AS NOT MATERIALIZED (
            SELECT *, coalesce(correction_notification_id, id) AS notification_id
            FROM alarms WHERE site_id = panel.site_id AND status IN ('active', 'confirmed')
        ), reported_alarms AS (
            SELECT alarm.*, reported AS zone FROM reported, LATERAL (
                SELECT * FROM open_alarms
                WHERE type IN ('fire', 'fault') AND zone_id = reported.id LIMIT 2
            ) AS alarm
        ), other_alarms AS NOT MATERIALIZED (
            SELECT type FROM open_alarms WHERE zone_id NOT IN (SELECT id FROM reported)
        ), other_disabled_zones AS (
            SELECT FROM zones
            WHERE receiver_id = panel.receiver_id AND state = 'disabled' AND NOT is_removed
              AND id NOT IN (SELECT id FROM reported)
        ), pending_resets AS (
            SELECT FROM reset_commands WHERE receiver_id = panel.receiver_id AND state = 'pending'
        )
        SELECT json_build_object(
            'receiver_id', panel.receiver_id,
            'site', (SELECT sites FROM sites WHERE id = panel.site_id),
            'zones', ARRAY(SELECT reported FROM reported),
            'open_alarms', ARRAY(SELECT reported_alarms FROM reported_alarms),
            'has_other_fire', EXISTS (SELECT FROM other_alarms WHERE type = 'fire'),
            'has_other_fault', EXISTS (SELECT FROM other_alarms WHERE type = 'fault')
                OR EXISTS (SELECT FROM other_disabled_zones),
            'has_pending_reset', EXISTS (SELECT FROM pending_resets)
        )::text
    )
    FROM json_to_recordset(:panels) AS panel (receiver_id uuid, site_id uuid, zone_numbers int[])
""")

# The alarm rows are in event order, so one is cleared before its successor is inserted.
STORE_CHANGES = text(f"""
    WITH changed_zones AS (
        INSERT INTO zones (id, receiver_id, number, state, name, floor)
        SELECT id, receiver_id, number, state, '', ''
        FROM json_populate_recordset(NULL::zones, :zones)
        ON CONFLICT (id) DO UPDATE SET state = excluded.state
    ), changed_alarms AS (
        INSERT INTO alarms
        SELECT * FROM json_populate_recordset(NULL::alarms, :alarms)
        ON CONFLICT (id) DO UPDATE SET status = excluded.status, closed_at = excluded.closed_at
        RETURNING id, closed_at
    ), cleared_entries AS (
        INSERT INTO timeline_entries (id, alarm_id, type, occurred_at)
        SELECT gen_random_uuid(), id, 'cleared', closed_at
        FROM changed_alarms WHERE closed_at IS NOT NULL
    ), {ENQUEUE_NOTIFICATIONS_CTES}
    {NOTIFY.text}
""")
