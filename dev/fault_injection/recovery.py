"""Checks, once the faults have ended, that the deployment has caught up by itself."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
import socketio
from sqlalchemy import exists, select

from bongsu.alarms.models import Alarm, TimelineEntry, TimelineEntryType
from bongsu.context import AppContext
from bongsu.resets.models import ResetCommand
from dev.fault_injection.ledger import Ledger, StoredAlarm
from dev.fault_injection.workload import ManagedSite, Workload

# The last fire is mailed after 60 s, and a push is retried at most 60 s later.
RECOVERY_TIMEOUT_SEC = 180
CHECK_INTERVAL_SEC = 3


@asynccontextmanager
async def watch_for_alarm(api_url: str, token: str) -> AsyncIterator[asyncio.Event]:
    """Yield an event that is set when a socket, which reconnects by itself, gets `alarm:new`."""
    alarm_received = asyncio.Event()
    client = socketio.AsyncClient(reconnection_delay_max=1, handle_sigint=False)
    client.on("alarm:new", lambda alarm: alarm_received.set())
    await client.connect(api_url, auth={"token": token}, transports=["websocket"], wait_timeout=15)
    try:
        yield alarm_received
    finally:
        await client.shutdown()


async def count_stored_violations(context: AppContext, ledger: Ledger) -> dict[str, int]:
    is_mailed = exists().where(
        TimelineEntry.alarm_id == Alarm.id, TimelineEntry.type == TimelineEntryType.ESCALATED
    )
    async with context.session_factory() as session:
        alarms = await session.execute(
            select(Alarm.id, Alarm.gateway_event_id, Alarm.outcome.is_not(None), is_mailed)
        )
        commands = await session.execute(select(ResetCommand.id, ResetCommand.requested_at))
    return ledger.count_violations(
        [StoredAlarm(*row) for row in alarms], {row.id: row.requested_at for row in commands}
    )


async def is_healthy(client: httpx.AsyncClient) -> bool:
    try:
        return not (await client.get("/health")).raise_for_status().json()["schedulerStalled"]
    except httpx.HTTPError:
        return False


async def wait_for_recovery(
    context: AppContext,
    workload: Workload,
    socket_site: ManagedSite,
    socket_events: list[asyncio.Event],
) -> dict[str, int]:
    """Return the violation counts once all are 0, or after RECOVERY_TIMEOUT_SEC."""
    # The pooled connections are from before PostgreSQL's restart.
    await context.close_connections()
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SEC
    while True:
        if not all(event.is_set() for event in socket_events):
            await workload.raise_fire(socket_site)
        await asyncio.sleep(CHECK_INTERVAL_SEC)
        violations = {
            **await count_stored_violations(context, workload.ledger),
            "Sockets that get no new alarm": sum(not event.is_set() for event in socket_events),
            "Health checks failing or stalled": sum(
                [not await is_healthy(client) for client in workload.clients]
            ),
        }
        if not any(violations.values()) or time.monotonic() > deadline:
            return violations
