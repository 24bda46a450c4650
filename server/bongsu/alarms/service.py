"""What people do to an alarm. What the panel does to it is in receivers/transitions.py."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.errors import (
    AlarmNotCorrectableError,
    AlarmNotOpenError,
    AlreadyConfirmedError,
    ZoneStillListedError,
)
from bongsu.alarms.events import emit_alarm_updates
from bongsu.alarms.models import (
    ESCALATION_DELAY,
    IS_OPEN,
    NONFIRE_OUTCOMES,
    OPEN_STATUSES,
    Alarm,
    AlarmOutcome,
    AlarmStatus,
    AlarmType,
    TimelineEntry,
    TimelineEntryType,
)
from bongsu.alarms.schemas import AlarmSite, AlarmView
from bongsu.auth.sessions import AuthenticatedUser
from bongsu.errors import NotFoundError
from bongsu.notifications.outbox import (
    build_alarm_notification,
    cancel_notifications,
    enqueue_notifications,
)
from bongsu.receivers.models import Receiver, ZoneState
from bongsu.receivers.service import emit_receiver_state
from bongsu.resets.transitions import fail_pending_command
from bongsu.sites.models import Membership, Site

REAL_FIRE_FAILURE_REASON = "corrected_to_real_fire"


async def confirm_alarm(
    session: AsyncSession,
    *,
    alarm_id: UUID,
    outcome: AlarmOutcome,
    note: str | None,
    user: AuthenticatedUser,
    now: datetime,
) -> Alarm:
    alarm = await _lock_alarm(session, alarm_id, member_id=user.id)
    if alarm.outcome is not None:
        raise AlreadyConfirmedError(alarm.confirmed_by_name)
    if alarm.status == AlarmStatus.ACTIVE:
        alarm.status = AlarmStatus.CONFIRMED
    alarm.outcome = outcome
    alarm.note = note or None
    alarm.confirmed_by = user.id
    alarm.confirmed_by_name = user.display_name
    alarm.confirmed_at = now
    if outcome in NONFIRE_OUTCOMES:
        alarm.escalation_due_at = None
        await cancel_notifications(session, [alarm.notification_id], now=now)
    elif alarm.type == AlarmType.FAULT and alarm.status == AlarmStatus.CONFIRMED:
        # The members have had only a fault's quiet notification of this fire.
        await _announce_real_fire(session, alarm, now)
    await _record_outcome(session, alarm, TimelineEntryType.CONFIRMED, note, user, now)
    return alarm


async def correct_alarm(
    session: AsyncSession,
    *,
    alarm_id: UUID,
    note: str | None,
    user: AuthenticatedUser,
    now: datetime,
) -> Alarm:
    """Raise a non-fire confirmation to a real fire, and alert every member again."""
    alarm = await _lock_alarm(session, alarm_id, member_id=user.id)
    if alarm.status != AlarmStatus.CONFIRMED or alarm.outcome not in NONFIRE_OUTCOMES:
        raise AlarmNotCorrectableError
    alarm.outcome = AlarmOutcome.REAL_FIRE
    # The first note argued for a non-fire, so it remains only in the timeline.
    alarm.note = note or None
    alarm.corrected_by_name = user.display_name
    alarm.corrected_at = now
    await _announce_real_fire(session, alarm, now)
    await _record_outcome(session, alarm, TimelineEntryType.CORRECTED, note, user, now)
    return alarm


async def record_member_activity(
    session: AsyncSession,
    entry_type: TimelineEntryType,
    *,
    alarm_id: UUID,
    user: AuthenticatedUser,
    now: datetime,
) -> Alarm:
    """Add a `received` or `checking` entry to the timeline, once per member."""
    alarm = await _lock_alarm(session, alarm_id, member_id=user.id)
    entry_id = await session.scalar(
        insert(TimelineEntry)
        .values(
            alarm_id=alarm.id,
            type=entry_type,
            occurred_at=now,
            actor_id=user.id,
            actor_name=user.display_name,
        )
        .on_conflict_do_nothing()
        .returning(TimelineEntry.id)
    )
    if entry_id:
        await emit_alarm_updates(session, alarm)
    return alarm


async def close_alarm(
    session: AsyncSession, *, alarm_id: UUID, reason: str, now: datetime
) -> Alarm:
    """Clear, for the provider, an alarm whose zone was removed from the zone list.

    A gateway reports only changes, so closing a listed zone's alarm could hide a burning fire.
    If the zone does report `alarm` or `fault` again, a new alarm opens.
    """
    alarm = await _lock_alarm(session, alarm_id, member_id=None)
    if alarm.status not in OPEN_STATUSES:
        raise AlarmNotOpenError
    if not alarm.zone.is_removed:
        raise ZoneStillListedError
    alarm.status = AlarmStatus.CLEARED
    alarm.closed_at = now
    alarm.escalation_due_at = None
    await cancel_notifications(session, [alarm.notification_id], now=now)
    is_in_zone = (Alarm.site_id == alarm.site_id) & (Alarm.zone_id == alarm.zone_id)
    if not await session.scalar(select(exists().where(is_in_zone, IS_OPEN))):
        alarm.zone.state = ZoneState.NORMAL
    session.add(
        TimelineEntry(
            alarm_id=alarm.id, type=TimelineEntryType.CLOSED, occurred_at=now, note=reason
        )
    )
    await emit_alarm_updates(session, alarm)
    await emit_receiver_state(session, site_id=alarm.site_id, now=now)
    return alarm


async def _lock_alarm(session: AsyncSession, alarm_id: UUID, *, member_id: UUID | None) -> Alarm:
    """Lock the alarm's receiver, and then read the alarm. `member_id` is None for the provider."""
    statement = (
        select(Receiver.id)
        .join(Alarm, Alarm.receiver_id == Receiver.id)
        .where(Alarm.id == alarm_id)
        .with_for_update(of=Receiver, key_share=True)
    )
    if member_id:
        statement = statement.where(
            Membership.site_id == Receiver.site_id, Membership.user_id == member_id
        )
    if await session.scalar(statement) is None:
        raise NotFoundError
    return await session.get_one(Alarm, alarm_id, populate_existing=True)


async def _announce_real_fire(session: AsyncSession, alarm: Alarm, now: datetime) -> None:
    alarm.correction_notification_id = uuid4()
    alarm.escalation_due_at = max(now, alarm.occurred_at + ESCALATION_DELAY)
    site = AlarmSite.model_validate(await session.get_one(Site, alarm.site_id))
    notification = build_alarm_notification(AlarmView.model_validate(alarm), site)
    await enqueue_notifications(session, [notification], now=now)


async def _record_outcome(
    session: AsyncSession,
    alarm: Alarm,
    entry_type: TimelineEntryType,
    note: str | None,
    user: AuthenticatedUser,
    now: datetime,
) -> None:
    session.add(
        TimelineEntry(
            alarm_id=alarm.id,
            type=entry_type,
            occurred_at=now,
            actor_id=user.id,
            actor_name=user.display_name,
            outcome=alarm.outcome,
            note=note or None,
        )
    )
    await emit_alarm_updates(session, alarm)
    if alarm.outcome == AlarmOutcome.REAL_FIRE:
        # The requester of a pending reset did not know about this fire.
        await fail_pending_command(
            session, receiver_id=alarm.receiver_id, reason=REAL_FIRE_FAILURE_REASON, now=now
        )
