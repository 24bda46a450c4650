"""A command's state changes and their effects. Callers hold the receiver's row lock."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.events import emit_alarm_updates
from bongsu.alarms.models import (
    IS_OPEN,
    Alarm,
    AlarmStatus,
    AlarmType,
    TimelineEntry,
    TimelineEntryType,
)
from bongsu.notifications.outbox import cancel_notifications
from bongsu.realtime.publish import emit_to_site
from bongsu.receivers.models import Zone
from bongsu.receivers.reports import ResetResultEvent
from bongsu.resets.models import IS_UNFINISHED, ResetCommand, ResetState
from bongsu.resets.schemas import TIMEOUT_REASON, ResetCommandView

# The gateway reset the panel, and a fire input was still or again active afterwards.
STILL_ACTIVE_REASON = "alarm_still_active"


async def emit_command_state(session: AsyncSession, command: ResetCommand) -> None:
    view = ResetCommandView.model_validate(command)
    await emit_to_site(session, command.site_id, "reset:state", view)


async def record_on_timelines(
    session: AsyncSession,
    command: ResetCommand,
    alarms: Sequence[Alarm],
    entry_type: TimelineEntryType,
    occurred_at: datetime,
    gateway_event_id: UUID | None = None,
) -> None:
    is_failure = entry_type == TimelineEntryType.RESET_FAILED
    session.add_all(
        TimelineEntry(
            alarm_id=alarm.id,
            type=entry_type,
            occurred_at=occurred_at,
            actor_name=command.requested_by_name,
            reset_command_id=command.id,
            failure_reason=command.failure_reason if is_failure else None,
            fire_extinguished=command.fire_extinguished,
            gateway_event_id=gateway_event_id,
        )
        for alarm in alarms
    )
    await emit_alarm_updates(session, *alarms)


async def get_unfinished_command(
    session: AsyncSession, *, receiver_id: UUID, now: datetime
) -> ResetCommand | None:
    """Return the receiver's pending or sent command. An overdue one is failed instead."""
    command = await session.scalar(
        select(ResetCommand).where(ResetCommand.receiver_id == receiver_id, IS_UNFINISHED)
    )
    if command is None:
        return None
    await expire_if_overdue(session, command, now)
    return command if command.is_unfinished else None


async def expire_if_overdue(session: AsyncSession, command: ResetCommand, now: datetime) -> None:
    if command.is_overdue(now):
        await fail_command(session, command, reason=TIMEOUT_REASON, now=now)


async def fail_command(
    session: AsyncSession,
    command: ResetCommand,
    *,
    reason: str,
    now: datetime,
    gateway_event_id: UUID | None = None,
) -> None:
    command.state = ResetState.FAILED
    command.failure_reason = reason
    alarms = await _list_confirmed_alarms(session, command)
    await record_on_timelines(
        session, command, alarms, TimelineEntryType.RESET_FAILED, now, gateway_event_id
    )
    await emit_command_state(session, command)


async def fail_pending_command(
    session: AsyncSession, *, receiver_id: UUID, reason: str, now: datetime
) -> None:
    """Fail the receiver's command unless the gateway already has it."""
    command = await get_unfinished_command(session, receiver_id=receiver_id, now=now)
    if command and command.state == ResetState.PENDING:
        await fail_command(session, command, reason=reason, now=now)


async def apply_reset_result(
    session: AsyncSession, command: ResetCommand, event: ResetResultEvent, now: datetime
) -> None:
    await expire_if_overdue(session, command, now)
    if event.succeeded or event.failure_reason == STILL_ACTIVE_REASON:
        await _record_zone_resets(session, command, event.get_plausible_time(now))
    if event.succeeded:
        # A late success leaves the command failed, but the panel was reset all the same.
        await _mark_alarms_reset(session, command, event, now)
        if command.is_unfinished:
            command.state = ResetState.SUCCEEDED
            await emit_command_state(session, command)
    elif command.is_unfinished:
        reason = event.failure_reason or "unknown"
        await fail_command(session, command, reason=reason, now=now, gateway_event_id=event.id)


async def _record_zone_resets(
    session: AsyncSession, command: ResetCommand, reset_at: datetime
) -> None:
    """Store the time that the next fire alarm of each zone reports as `previousResetAt`."""
    zone_ids = await session.scalars(
        update(Zone)
        .where(Zone.receiver_id == command.receiver_id)
        .where(Zone.number.in_(command.confirmed_zone_numbers))
        .values(last_reset_at=reset_at)
        .returning(Zone.id)
    )
    # A zone that alarms again at once is reported before the result of the reset.
    realarms = await session.scalars(
        select(Alarm)
        .where(Alarm.site_id == command.site_id, Alarm.type == AlarmType.FIRE, IS_OPEN)
        .where(Alarm.zone_id.in_(zone_ids.all()), Alarm.id.not_in(command.confirmed_alarm_ids))
    )
    for alarm in realarms:
        alarm.previous_reset_at = min(reset_at, alarm.occurred_at)
        await emit_alarm_updates(session, alarm)


async def _mark_alarms_reset(
    session: AsyncSession, command: ResetCommand, event: ResetResultEvent, now: datetime
) -> None:
    reset_at = event.get_plausible_time(now)
    alarms = await _list_confirmed_alarms(session, command)
    for alarm in alarms:
        # The requester did not know of a later correction, so only `normal` closes that fire.
        is_corrected = alarm.notification_id not in command.confirmed_notification_ids
        if alarm.status != AlarmStatus.RESET and not is_corrected:
            alarm.status = AlarmStatus.RESET
            alarm.reset_by_name = command.requested_by_name
            alarm.closed_at = alarm.closed_at or reset_at
    await cancel_notifications(session, command.confirmed_notification_ids, now=now)
    await record_on_timelines(
        session, command, alarms, TimelineEntryType.RESET_SUCCEEDED, now, event.id
    )


async def _list_confirmed_alarms(session: AsyncSession, command: ResetCommand) -> list[Alarm]:
    statement = select(Alarm).where(Alarm.id.in_(command.confirmed_alarm_ids))
    return list(await session.scalars(statement))
