"""The gateway's long poll, which hands each command out at most once."""

import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import IS_OPEN, Alarm, AlarmType
from bongsu.context import AppContext
from bongsu.errors import UnauthorizedError
from bongsu.realtime.signals import Signals
from bongsu.receivers.models import Receiver
from bongsu.receivers.service import lock_receiver
from bongsu.resets.errors import RemoteResetDisabledError, ResetForbiddenError
from bongsu.resets.models import IS_UNFINISHED, ResetCommand, ResetState
from bongsu.resets.schemas import GatewayCommand
from bongsu.resets.transitions import emit_command_state, fail_command, get_unfinished_command
from bongsu.sites.models import Membership

# Nearly every poll finds nothing, so this read takes no lock.
SELECT_POLL_STATE = select(
    Receiver.id, exists().where(ResetCommand.receiver_id == Receiver.id, IS_UNFINISHED)
).where(Receiver.gateway_key_hash == bindparam("key_hash"))


async def wait_for_command(
    context: AppContext,
    signals: Signals,
    *,
    key_hash: str,
    wait_sec: float,
    disconnection: asyncio.Future[None],
) -> GatewayCommand | None:
    """Wait until `wait_sec` passes or `disconnection` is done, holding no database connection."""
    arrived_at = context.clock.now()
    deadline = asyncio.get_running_loop().time() + wait_sec
    with signals.subscribe(key_hash) as wakeup:
        disconnection.add_done_callback(lambda _: wakeup.set())
        # An abandoned poll must not consume the command that its replacement is waiting for.
        while not disconnection.done():
            wakeup.clear()
            receiver_id, has_command = await _read_poll_state(context, key_hash)
            if has_command and (command := await _claim_command(context, receiver_id, arrived_at)):
                return command
            try:
                async with asyncio.timeout_at(deadline):
                    await wakeup.wait()
            # uvicorn cancels waiting requests when it shuts down. They get an empty response.
            except (TimeoutError, asyncio.CancelledError):
                break
    return None


async def _read_poll_state(context: AppContext, key_hash: str) -> tuple[UUID, bool]:
    async with context.engine.begin() as connection:
        row = (await connection.execute(SELECT_POLL_STATE, {"key_hash": key_hash})).one_or_none()
    if row is None:
        raise UnauthorizedError
    receiver_id, has_command = row
    return receiver_id, has_command


async def _claim_command(
    context: AppContext, receiver_id: UUID, arrived_at: datetime
) -> GatewayCommand | None:
    async with context.session_factory.begin() as session:
        receiver = await lock_receiver(session, receiver_id)
        # Read after the lock, because waiting for it can outlast the command.
        now = context.clock.now()
        command = await get_unfinished_command(session, receiver_id=receiver_id, now=now)
        if command is None or command.state != ResetState.PENDING:
            return None
        if reason := await _find_revoked_permission(session, receiver, command):
            await fail_command(session, command, reason=reason, now=now)
            return None
        command.state = ResetState.SENT
        command.confirmed_zone_numbers = await _list_open_fire_zones(session, command)
        await emit_command_state(session, command)
    return GatewayCommand(
        id=command.id,
        timeout_sec=(command.expires_at - arrived_at).total_seconds(),
        confirmed_zone_numbers=command.confirmed_zone_numbers,
    )


async def _list_open_fire_zones(session: AsyncSession, command: ResetCommand) -> list[int]:
    """Omit a zone that has only a fault, or has cleared: its next fire is unconfirmed."""
    alarms = await session.scalars(
        select(Alarm).where(
            Alarm.id.in_(command.confirmed_alarm_ids), Alarm.type == AlarmType.FIRE, IS_OPEN
        )
    )
    return sorted(alarm.zone.number for alarm in alarms)


async def _find_revoked_permission(
    session: AsyncSession, receiver: Receiver, command: ResetCommand
) -> str | None:
    """Return the failure reason if a permission was withdrawn since the request."""
    can_reset = await session.scalar(
        select(Membership.can_reset).where(
            Membership.site_id == receiver.site_id, Membership.user_id == command.requested_by
        )
    )
    if not can_reset:
        return ResetForbiddenError.code
    if not receiver.remote_reset_enabled:
        return RemoteResetDisabledError.code
    return None
