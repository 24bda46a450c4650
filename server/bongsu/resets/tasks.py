from sqlalchemy import select

from bongsu.context import AppContext
from bongsu.receivers.service import lock_receiver
from bongsu.resets.models import IS_UNFINISHED, RESET_TIMEOUT, ResetCommand
from bongsu.resets.transitions import expire_if_overdue


async def expire_overdue_commands(context: AppContext) -> None:
    """Store and announce the timeouts that reads already report."""
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        rows = await session.execute(
            select(ResetCommand.id, ResetCommand.receiver_id).where(
                IS_UNFINISHED, ResetCommand.requested_at <= now - RESET_TIMEOUT
            )
        )
    for command_id, receiver_id in rows:
        async with context.session_factory.begin() as session:
            await lock_receiver(session, receiver_id)
            await expire_if_overdue(session, await session.get_one(ResetCommand, command_id), now)
