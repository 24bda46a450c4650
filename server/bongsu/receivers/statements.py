"""The SQL of report ingestion: one statement for a heartbeat, three for any number of zones.

Python's cost per statement dominates this path, so rows travel as JSON documents.
"""

from sqlalchemy import text

from bongsu.notifications.outbox import ENQUEUE_NOTIFICATIONS_CTES
from bongsu.realtime.publish import NOTIFY

# Authenticates the gateway, locks its receiver, and returns the event ids not seen before.
RECORD_REPORT = text("""
    WITH previous AS (
        SELECT id, site_id, last_heartbeat, outage_notification_id
        FROM receivers WHERE gateway_key_hash = :key_hash
        FOR NO KEY UPDATE
    ), heartbeat AS (
        UPDATE receivers SET last_heartbeat = :now, outage_notification_id = NULL
        WHERE id = (SELECT id FROM previous)
    ), new_events AS (
        INSERT INTO gateway_events (receiver_id, id)
        SELECT id, unnest(CAST(:event_ids AS uuid[])) FROM previous
        ON CONFLICT DO NOTHING
        RETURNING id
    )
    SELECT previous.*, ARRAY(SELECT id FROM new_events) AS new_event_ids FROM previous
""")

# Returns a `Panel` as JSON. It is a separate statement because its snapshot must be taken after
# the lock is granted.
LOAD_PANEL = text("""
    WITH reported AS MATERIALIZED (
        SELECT * FROM zones
        WHERE receiver_id = :receiver_id AND number = ANY(CAST(:zone_numbers AS integer[]))
    ), reported_alarms AS (
        SELECT alarm.*, reported AS zone,
               coalesce(correction_notification_id, alarm.id) AS notification_id
        FROM reported JOIN alarms AS alarm ON zone_id = reported.id
        WHERE site_id = :site_id AND status IN ('active', 'confirmed')
    ), other_alarms AS NOT MATERIALIZED (
        SELECT type FROM alarms
        WHERE site_id = :site_id AND status IN ('active', 'confirmed')
          AND zone_id NOT IN (SELECT id FROM reported)
    ), other_disabled_zones AS (
        SELECT FROM zones
        WHERE receiver_id = :receiver_id AND state = 'disabled' AND NOT is_removed
          AND id NOT IN (SELECT id FROM reported)
    )
    SELECT json_build_object(
        'receiver_id', :receiver_id,
        'site', (SELECT sites FROM sites WHERE id = :site_id),
        'zones', ARRAY(SELECT reported FROM reported),
        'open_alarms', ARRAY(SELECT reported_alarms FROM reported_alarms),
        'has_other_fire', EXISTS (SELECT FROM other_alarms WHERE type = 'fire'),
        'has_other_fault', EXISTS (SELECT FROM other_alarms WHERE type = 'fault')
            OR EXISTS (SELECT FROM other_disabled_zones),
        'has_pending_reset', EXISTS (
            SELECT FROM reset_commands WHERE receiver_id = :receiver_id AND state = 'pending'
        )
    )::text
""")

# The alarm rows are in event order, so one is cleared before its successor is inserted.
STORE_CHANGES = text(f"""
    WITH changed_zones AS (
        INSERT INTO zones (id, receiver_id, number, state, name, floor)
        SELECT id, :receiver_id, number, state, '', ''
        FROM json_populate_recordset(NULL::zones, :zones)
        ON CONFLICT (id) DO UPDATE SET state = excluded.state
    ), changed_alarms AS (
        INSERT INTO alarms (
            id, zone_id, receiver_id, site_id, type, status, occurred_at, closed_at,
            gateway_event_id, previous_reset_at, escalation_due_at
        )
        SELECT
            id, zone_id, :receiver_id, :site_id, type, status, occurred_at, closed_at,
            gateway_event_id, previous_reset_at, CASE type WHEN 'fire' THEN :escalation_due_at END
        FROM json_populate_recordset(NULL::alarms, :alarms)
        ON CONFLICT (id) DO UPDATE SET status = excluded.status, closed_at = excluded.closed_at
    ), cleared_entries AS (
        INSERT INTO timeline_entries (id, alarm_id, type, occurred_at)
        SELECT gen_random_uuid(), alarm_id, 'cleared', occurred_at
        FROM json_populate_recordset(NULL::timeline_entries, :cleared_entries)
    ), {ENQUEUE_NOTIFICATIONS_CTES}
    {NOTIFY.text}
""")
