"""Applies a gateway report in one transaction, under the receiver's row lock."""

import logging
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from bongsu.alarms.models import ESCALATION_DELAY, AlarmType
from bongsu.errors import UnauthorizedError
from bongsu.notifications.outbox import (
    OUTBOX_SIGNAL,
    build_alarm_notification,
    build_enqueue_parameters,
    cancel_notifications,
)
from bongsu.realtime.messages import Message, build_site_event, encode_messages
from bongsu.receivers.models import GatewayEvent
from bongsu.receivers.reports import Event, Report, ReportResult, ResetResultEvent, ZoneStateEvent
from bongsu.receivers.schemas import ReceiverStateChange
from bongsu.receivers.service import emit_receiver_state
from bongsu.receivers.state import is_heartbeat_expired
from bongsu.receivers.statements import LOAD_PANEL, RECORD_REPORT, STORE_CHANGES
from bongsu.receivers.transitions import Panel, PanelChanges, compute_changes
from bongsu.resets.errors import UnconfirmedFireAlarmError
from bongsu.resets.models import ResetCommand
from bongsu.resets.transitions import apply_reset_result, fail_pending_command

logger = logging.getLogger(__name__)


async def ingest_report(
    connection: AsyncConnection, *, key_hash: str, report: Report, now: datetime
) -> ReportResult:
    events, invalid_events = report.partition_events()
    parameters = {"key_hash": key_hash, "now": now, "event_ids": [event.id for event in events]}
    receiver = (await connection.execute(RECORD_REPORT, parameters)).one_or_none()
    if receiver is None:
        raise UnauthorizedError
    rejections = [(event.id, event.reason) for event in invalid_events]

    # Consecutive zone events are applied as one batch.
    zone_events: list[ZoneStateEvent] = []
    for event in _select_new_events(events, set(receiver.new_event_ids)):
        if isinstance(event, ZoneStateEvent):
            zone_events.append(event)
            continue
        await _apply_zone_events(connection, receiver.id, receiver.site_id, zone_events, now)
        zone_events = []
        if not await _apply_reset_event(connection, receiver.id, event, now):
            rejections.append((str(event.id), "unknown commandId"))
    await _apply_zone_events(connection, receiver.id, receiver.site_id, zone_events, now)

    # After all the events, so that a recovery or a reset followed by a fire never emits `normal`.
    was_offline = is_heartbeat_expired(receiver.last_heartbeat, now)
    has_reset_result = any(isinstance(event, ResetResultEvent) for event in events)
    if was_offline or receiver.outage_notification_id or has_reset_result:
        async with _open_session(connection) as session:
            if receiver.outage_notification_id:
                await cancel_notifications(session, [receiver.outage_notification_id], now=now)
            await emit_receiver_state(session, site_id=receiver.site_id, now=now)

    for event_id, reason in rejections:
        logger.warning("Rejected event %.64s of receiver %s: %s", event_id, receiver.id, reason)
    return ReportResult(rejected_event_ids=[event_id for event_id, _ in rejections if event_id])


def _select_new_events(events: Sequence[Event], new_ids: set[UUID]) -> Iterator[Event]:
    """Yield the first event with each id in `new_ids`."""
    for event in events:
        if event.id in new_ids:
            new_ids.remove(event.id)
            yield event


@asynccontextmanager
async def _open_session(connection: AsyncConnection) -> AsyncIterator[AsyncSession]:
    """Use the ORM for an infrequent step, inside the report's transaction."""
    async with AsyncSession(connection, join_transaction_mode="rollback_only") as session:
        yield session
        await session.flush()


async def _apply_reset_event(
    connection: AsyncConnection, receiver_id: UUID, event: ResetResultEvent, now: datetime
) -> bool:
    """Return False if the receiver has no such command."""
    async with _open_session(connection) as session:
        command = await session.get(ResetCommand, event.command_id)
        if command is None or command.receiver_id != receiver_id:
            # The id is unrecorded, so that a retried report gets the same response.
            await session.execute(
                delete(GatewayEvent).filter_by(receiver_id=receiver_id, id=event.id)
            )
            return False
        await apply_reset_result(session, command, event, now)
        return True


async def _apply_zone_events(
    connection: AsyncConnection,
    receiver_id: UUID,
    site_id: UUID,
    events: Sequence[ZoneStateEvent],
    now: datetime,
) -> None:
    if not events:
        return
    zone_numbers = [event.zone_number for event in events]
    parameters = {"receiver_id": receiver_id, "site_id": site_id, "zone_numbers": zone_numbers}
    result = await connection.execute(LOAD_PANEL, parameters)
    panel = Panel.model_validate_json(result.scalar_one())
    changes = compute_changes(panel, events, now)
    if changes.zones or changes.alarms:
        await connection.execute(STORE_CHANGES, _build_store_parameters(panel, changes, now))

    has_new_fire = any(alarm.type == AlarmType.FIRE for alarm in changes.opened_alarms)
    if has_new_fire and panel.has_pending_reset:
        async with _open_session(connection) as session:
            await fail_pending_command(
                session, receiver_id=receiver_id, reason=UnconfirmedFireAlarmError.code, now=now
            )


def _build_store_parameters(
    panel: Panel, changes: PanelChanges, now: datetime
) -> dict[str, object]:
    opening_event_ids = {
        change.alarm.id: change.event_id for change in changes.alarms if change.is_opening
    }
    # An alarm that opens and clears within the report is stored once, in its final state.
    alarms = {change.alarm.id: change.alarm for change in changes.alarms}.values()
    alarm_rows = [
        {
            "id": alarm.id,
            "zone_id": alarm.zone_id,
            "type": alarm.type,
            "status": alarm.status,
            "occurred_at": alarm.occurred_at,
            "closed_at": alarm.closed_at,
            "previous_reset_at": alarm.previous_reset_at,
            "gateway_event_id": opening_event_ids.get(alarm.id),
        }
        for alarm in alarms
    ]
    entry_rows = [
        {"alarm_id": alarm.id, "occurred_at": alarm.closed_at}
        for alarm in alarms
        if alarm.closed_at
    ]
    zone_rows = [
        {"id": zone.id, "number": zone.number, "state": zone.state} for zone in changes.zones
    ]
    notifications = [build_alarm_notification(alarm, panel.site) for alarm in changes.opened_alarms]
    return {
        "receiver_id": panel.receiver_id,
        "zones": to_json(zone_rows).decode(),
        "alarms": to_json(alarm_rows).decode(),
        "cleared_entries": to_json(entry_rows).decode(),
        "escalation_due_at": now + ESCALATION_DELAY,
        "payloads": encode_messages(_build_messages(panel, changes, now)),
        **build_enqueue_parameters(panel.site.id, notifications, now),
    }


def _build_messages(panel: Panel, changes: PanelChanges, now: datetime) -> list[Message]:
    site_id = panel.site.id
    messages = [
        build_site_event(
            site_id, "alarm:new" if change.is_opening else "alarm:update", change.alarm
        )
        for change in changes.alarms
    ]
    state_change = ReceiverStateChange(
        site_id=site_id,
        receiver_id=panel.receiver_id,
        state=changes.receiver_state,
        last_heartbeat=now,
    )
    messages.append(build_site_event(site_id, "receiver:state", state_change))
    if changes.opened_alarms:
        messages.append(OUTBOX_SIGNAL)
    return messages
