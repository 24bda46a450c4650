"""Reads the input of `compute_changes` and writes its output, for many receivers at once."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncConnection

from bongsu.alarms.models import ESCALATION_DELAY, AlarmType
from bongsu.notifications.outbox import (
    NOTIFICATION_LIFETIME,
    OUTBOX_SIGNAL,
    build_alarm_notification,
    build_enqueue_parameters,
)
from bongsu.realtime.messages import Message, build_site_event, encode_messages
from bongsu.receivers.reports import ZoneStateEvent
from bongsu.receivers.schemas import ReceiverStateChange
from bongsu.receivers.statements import LOAD_PANELS, STORE_CHANGES
from bongsu.receivers.transitions import Panel, PanelChanges


@dataclass
class ZoneUpdate:
    """Consecutive zone events of one receiver."""

    receiver_id: UUID
    site_id: UUID
    events: list[ZoneStateEvent] = field(default_factory=list)
    # Emit `receiver:state` even if the events change nothing.
    must_emit_state: bool = False


async def load_panels(
    connection: AsyncConnection, updates: Sequence[ZoneUpdate]
) -> dict[UUID, Panel]:
    """Return the panels by receiver id."""
    rows = [
        {
            "receiver_id": update.receiver_id,
            "site_id": update.site_id,
            "zone_numbers": [event.zone_number for event in update.events],
        }
        for update in updates
    ]
    documents = await connection.scalars(LOAD_PANELS, {"panels": to_json(rows).decode()})
    return {panel.receiver_id: panel for panel in map(Panel.model_validate_json, documents)}


async def store_changes(
    connection: AsyncConnection, batch: Sequence[PanelChanges], now: datetime
) -> None:
    """Write the zones, alarms and outbox rows, and publish their socket events."""
    zone_rows = [
        {"id": zone.id, "receiver_id": zone.receiver_id, "number": zone.number, "state": zone.state}
        for changes in batch
        for zone in changes.zones
    ]
    notifications = [
        build_alarm_notification(alarm, changes.panel.site)
        for changes in batch
        for alarm in changes.list_alarms_to_notify(now - NOTIFICATION_LIFETIME)
    ]
    messages = [message for changes in batch for message in _build_messages(changes, now)]
    if notifications:
        messages.append(OUTBOX_SIGNAL)
    parameters = {
        "zones": to_json(zone_rows).decode(),
        "alarms": to_json(_build_alarm_rows(batch, now)).decode(),
        "payloads": encode_messages(messages),
        **build_enqueue_parameters(notifications, now),
    }
    await connection.execute(STORE_CHANGES, parameters)


def _build_alarm_rows(batch: Sequence[PanelChanges], now: datetime) -> list[dict[str, object]]:
    """An alarm that opens and clears within one report becomes one row, in its final state."""
    rows: dict[UUID, dict[str, object]] = {}
    for change in (change for changes in batch for change in changes.alarms):
        alarm = change.alarm
        opening_columns: dict[str, object] = {
            "id": alarm.id,
            "zone_id": alarm.zone_id,
            "receiver_id": alarm.receiver_id,
            "site_id": alarm.site_id,
            "type": alarm.type,
            "occurred_at": alarm.occurred_at,
            "gateway_event_id": change.event_id,
            "previous_reset_at": alarm.previous_reset_at,
            "escalation_due_at": now + ESCALATION_DELAY if alarm.type == AlarmType.FIRE else None,
        }
        row = rows.setdefault(alarm.id, opening_columns)
        row.update(status=alarm.status, closed_at=alarm.closed_at)
    return list(rows.values())


def _build_messages(changes: PanelChanges, now: datetime) -> list[Message]:
    site_id = changes.panel.site.id
    messages = []
    for change in changes.alarms:
        event_name = "alarm:new" if change.is_opening else "alarm:update"
        messages.append(build_site_event(site_id, event_name, change.alarm))
    state_change = ReceiverStateChange(
        site_id=site_id,
        receiver_id=changes.panel.receiver_id,
        state=changes.receiver_state,
        last_heartbeat=now,
    )
    return [*messages, build_site_event(site_id, "receiver:state", state_change)]
