from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import (
    IS_OPEN,
    Alarm,
    AlarmOutcome,
    AlarmStatus,
    AlarmType,
    TimelineEntryType,
)
from bongsu.auth.sessions import AuthenticatedUser
from bongsu.errors import NotFoundError
from bongsu.realtime.messages import Message
from bongsu.realtime.publish import publish_messages
from bongsu.receivers.models import Receiver
from bongsu.receivers.service import lock_receiver
from bongsu.receivers.state import is_heartbeat_expired
from bongsu.resets import errors
from bongsu.resets.models import ResetCommand
from bongsu.resets.schemas import ResetRequest
from bongsu.resets.transitions import (
    emit_command_state,
    get_unfinished_command,
    record_on_timelines,
)
from bongsu.sites.access import require_membership


async def get_command(session: AsyncSession, *, command_id: UUID, user_id: UUID) -> ResetCommand:
    command = await session.get(ResetCommand, command_id)
    if command is None:
        raise NotFoundError
    await require_membership(session, site_id=command.site_id, user_id=user_id)
    return command


async def request_reset(
    session: AsyncSession,
    *,
    receiver_id: UUID,
    request: ResetRequest,
    user: AuthenticatedUser,
    now: datetime,
) -> ResetCommand:
    await _check_permission(session, receiver_id, user.id)
    receiver = await lock_receiver(session, receiver_id)
    alarms = await _list_resettable_alarms(session, receiver, request, now)
    command = ResetCommand(
        receiver_id=receiver.id,
        site_id=receiver.site_id,
        alarm_event_id=request.alarm_event_id,
        requested_by=user.id,
        requested_by_name=user.display_name,
        requested_at=now,
        fire_extinguished=request.fire_extinguished,
        confirmed_alarm_ids=[alarm.id for alarm in alarms],
        confirmed_notification_ids=[alarm.notification_id for alarm in alarms],
    )
    session.add(command)
    await session.flush()
    await record_on_timelines(session, command, alarms, TimelineEntryType.RESET_REQUESTED, now)
    await emit_command_state(session, command)
    if receiver.gateway_key_hash:
        await publish_messages(session, Message("signal", [receiver.gateway_key_hash]))
    return command


async def _check_permission(session: AsyncSession, receiver_id: UUID, user_id: UUID) -> None:
    receiver = await session.get(Receiver, receiver_id)
    if receiver is None:
        raise NotFoundError
    membership = await require_membership(session, site_id=receiver.site_id, user_id=user_id)
    if not membership.can_reset:
        raise errors.ResetForbiddenError
    if not receiver.remote_reset_enabled:
        raise errors.RemoteResetDisabledError


async def _list_resettable_alarms(
    session: AsyncSession, receiver: Receiver, request: ResetRequest, now: datetime
) -> list[Alarm]:
    """Return the receiver's confirmed alarms, or raise the first refusal that applies."""
    requested_alarm = await session.get(Alarm, request.alarm_event_id)
    if requested_alarm is None or requested_alarm.receiver_id != receiver.id:
        raise NotFoundError
    if requested_alarm.status != AlarmStatus.CONFIRMED:
        raise errors.AlarmNotConfirmedError
    if await get_unfinished_command(session, receiver_id=receiver.id, now=now):
        raise errors.ResetPendingError
    if is_heartbeat_expired(receiver.last_heartbeat, now):
        raise errors.ReceiverOfflineError

    statement = select(Alarm).where(Alarm.site_id == receiver.site_id, IS_OPEN)
    open_alarms = list(await session.scalars(statement.order_by(Alarm.occurred_at.desc())))
    for alarm in open_alarms:
        if alarm.type == AlarmType.FIRE and alarm.status == AlarmStatus.ACTIVE:
            raise errors.UnconfirmedFireAlarmError(alarm_id=alarm.id)
    has_real_fire = any(alarm.outcome == AlarmOutcome.REAL_FIRE for alarm in open_alarms)
    if has_real_fire and not request.fire_extinguished:
        raise errors.FireNotExtinguishedError
    return [alarm for alarm in open_alarms if alarm.status == AlarmStatus.CONFIRMED]
