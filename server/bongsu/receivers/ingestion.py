"""Applies gateway reports, each in order and under its receiver's row lock."""

import logging
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from bongsu.alarms.models import AlarmType
from bongsu.receivers.models import GatewayEvent
from bongsu.receivers.panel_store import ZoneUpdate, load_panels, store_changes
from bongsu.receivers.reports import (
    Event,
    InvalidEvent,
    Report,
    ReportResult,
    ResetResultEvent,
    ZoneStateEvent,
)
from bongsu.receivers.state import is_heartbeat_expired
from bongsu.receivers.statements import RECORD_REPORTS, RECORD_UNLOCKED_REPORTS
from bongsu.receivers.transitions import PanelChanges, compute_changes
from bongsu.resets.errors import UnconfirmedFireAlarmError
from bongsu.resets.models import ResetCommand
from bongsu.resets.transitions import apply_reset_result, fail_pending_command

logger = logging.getLogger(__name__)


async def ingest_reports(
    connection: AsyncConnection, reports: Mapping[str, Report], *, skip_locked: bool, now: datetime
) -> dict[str, ReportResult]:
    """Apply `reports`, and return their results. Both are keyed by gateway key hash.

    A report has no result if its key is unknown or, with `skip_locked`, its receiver is locked.
    """
    rows = [
        {"key_hash": key_hash, "event_ids": [event.id for event in report.valid_events]}
        for key_hash, report in reports.items()
    ]
    receivers = await connection.execute(
        RECORD_UNLOCKED_REPORTS if skip_locked else RECORD_REPORTS,
        {"reports": to_json(rows).decode(), "now": now},
    )
    results = {}
    final_updates = []
    for receiver in receivers:
        report = reports[receiver.key_hash]
        rejected_events = report.invalid_events
        update = ZoneUpdate(receiver.id, receiver.site_id)
        for event in _select_new_events(report.valid_events, set(receiver.new_event_ids)):
            if isinstance(event, ZoneStateEvent):
                update.events.append(event)
                continue
            await _apply_zone_updates(connection, [update], now)
            if not await _apply_reset_event(connection, receiver.id, event, now):
                rejected_events.append(InvalidEvent(str(event.id), "unknown commandId"))
            update = ZoneUpdate(receiver.id, receiver.site_id, must_emit_state=True)

        # The state is emitted after the last event, so that neither a recovery nor a reset shows
        # `normal` ahead of a fire in the same report.
        if receiver.outage_notification_id or is_heartbeat_expired(receiver.last_heartbeat, now):
            update.must_emit_state = True
        final_updates.append(update)
        results[receiver.key_hash] = _reject_events(receiver.id, rejected_events)

    await _apply_zone_updates(connection, final_updates, now)
    return results


def _select_new_events(events: Sequence[Event], new_ids: set[UUID]) -> Iterator[Event]:
    """Yield the first event with each id in `new_ids`."""
    for event in events:
        if event.id in new_ids:
            new_ids.remove(event.id)
            yield event


def _reject_events(receiver_id: UUID, events: Sequence[InvalidEvent]) -> ReportResult:
    for event in events:
        logger.warning(
            "Rejected event %.64s of receiver %s: %s", event.id, receiver_id, event.reason
        )
    return ReportResult(rejected_event_ids=[event.id for event in events if event.id])


async def _apply_zone_updates(
    connection: AsyncConnection, updates: Sequence[ZoneUpdate], now: datetime
) -> None:
    updates = [update for update in updates if update.events or update.must_emit_state]
    if not updates:
        return
    panels = await load_panels(connection, updates)
    batch = []
    for update in updates:
        changes = compute_changes(panels[update.receiver_id], update.events, now)
        if changes.zones or changes.alarms or update.must_emit_state:
            batch.append(changes)
    if batch:
        await store_changes(connection, batch, now)
    for changes in batch:
        await _fail_reset_after_new_fire(connection, changes, now)


async def _fail_reset_after_new_fire(
    connection: AsyncConnection, changes: PanelChanges, now: datetime
) -> None:
    has_new_fire = any(alarm.type == AlarmType.FIRE for alarm in changes.opened_alarms)
    if has_new_fire and changes.panel.has_pending_reset:
        async with _open_session(connection) as session:
            await fail_pending_command(
                session,
                receiver_id=changes.panel.receiver_id,
                reason=UnconfirmedFireAlarmError.code,
                now=now,
            )


async def _apply_reset_event(
    connection: AsyncConnection, receiver_id: UUID, event: ResetResultEvent, now: datetime
) -> bool:
    """Return False if the receiver has no such command."""
    async with _open_session(connection) as session:
        command = await session.get(ResetCommand, event.command_id)
        if command is None or command.receiver_id != receiver_id:
            # Deleting the id gives a retried report the same response.
            await session.execute(
                delete(GatewayEvent).filter_by(receiver_id=receiver_id, id=event.id)
            )
            return False
        await apply_reset_result(session, command, event, now)
        return True


@asynccontextmanager
async def _open_session(connection: AsyncConnection) -> AsyncIterator[AsyncSession]:
    """Use the ORM for an infrequent step, inside the transaction of `connection`."""
    async with AsyncSession(connection, join_transaction_mode="rollback_only") as session:
        yield session
        await session.flush()
