"""The loops that every API process runs beside its requests."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import partial

import aiohttp

from bongsu.context import AppContext
from bongsu.health.models import Component
from bongsu.health.service import get_scheduler_last_run, is_scheduler_stalled, record_heartbeat
from bongsu.jobs import (
    MAINTENANCE_JOB_INTERVAL,
    MAINTENANCE_JOBS,
    URGENT_JOB_INTERVAL,
    URGENT_JOBS,
    Job,
    log_failure,
)
from bongsu.notifications.delivery import claim_due_deliveries, send_pushes
from bongsu.notifications.outbox import OUTBOX_TOPIC
from bongsu.realtime.hub import Hub
from bongsu.realtime.listener import run_listener

SESSION_EXTENSION_INTERVAL = timedelta(hours=1)


@asynccontextmanager
async def run_background_tasks(context: AppContext, hub: Hub) -> AsyncIterator[None]:
    async def run_periodically(interval: timedelta, run: Callable[[], Awaitable[None]]) -> None:
        while True:
            await context.clock.sleep(interval)
            await log_failure(run())

    first_listen_attempt_done = asyncio.Event()
    loops = [
        run_listener(context, hub, first_listen_attempt_done),
        _deliver_on_signal(context, hub),
        run_periodically(SESSION_EXTENSION_INTERVAL, hub.extend_connected_sessions),
        run_periodically(URGENT_JOB_INTERVAL, partial(record_heartbeat, context, Component.API)),
        *(
            run_periodically(URGENT_JOB_INTERVAL, partial(run_if_scheduler_stalled, context, job))
            for job in URGENT_JOBS
        ),
        *(
            run_periodically(
                MAINTENANCE_JOB_INTERVAL, partial(run_if_scheduler_stalled, context, job)
            )
            for job in MAINTENANCE_JOBS
        ),
    ]
    tasks = [asyncio.create_task(loop) for loop in loops]
    try:
        await first_listen_attempt_done.wait()
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def run_if_scheduler_stalled(context: AppContext, job: Job) -> None:
    """Keep the periodic jobs running while Redis or Celery is down."""
    async with context.session_factory.begin() as session:
        last_run_at = await get_scheduler_last_run(session)
    if is_scheduler_stalled(last_run_at, context.clock.now()):
        await job(context)


async def _deliver_on_signal(context: AppContext, hub: Hub) -> None:
    """Make each first attempt as soon as its transaction commits."""
    async with aiohttp.ClientSession() as http_session, asyncio.TaskGroup() as push_tasks:

        async def start_attempts() -> None:
            if pushes := await claim_due_deliveries(context):
                # Not awaited, so that a slow webhook cannot delay the next alarm.
                push_tasks.create_task(log_failure(send_pushes(context, http_session, pushes)))

        with hub.signals.subscribe(OUTBOX_TOPIC) as outbox_changed:
            while await outbox_changed.wait():
                outbox_changed.clear()
                await log_failure(start_attempts())
