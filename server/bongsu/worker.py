"""The Celery application: `celery -A bongsu.worker worker`, and `celery -A bongsu.worker beat`."""

import asyncio
from collections.abc import Sequence

from celery import Celery

from bongsu.context import AppContext, open_context
from bongsu.health.models import Component
from bongsu.health.service import record_heartbeat
from bongsu.jobs import (
    MAINTENANCE_JOB_INTERVAL,
    MAINTENANCE_JOBS,
    URGENT_JOB_INTERVAL,
    URGENT_JOBS,
    Job,
    run_jobs,
)
from bongsu.settings import Settings

settings = Settings()
app = Celery("bongsu", broker=settings.broker_url)


async def _record_scheduler_run(context: AppContext) -> None:
    await record_heartbeat(context, Component.SCHEDULER)


async def _run_in_new_context(jobs: Sequence[Job]) -> None:
    # No connection outlives a task, so the worker is unaffected by a database restart.
    async with open_context(settings) as context:
        await run_jobs(context, jobs)


@app.task
def run_urgent_jobs() -> None:
    asyncio.run(_run_in_new_context([_record_scheduler_run, *URGENT_JOBS]))


@app.task
def run_maintenance_jobs() -> None:
    asyncio.run(_run_in_new_context(MAINTENANCE_JOBS))


app.conf.update(
    beat_schedule={
        # An expired task is discarded, so a worker that was down has no backlog to process.
        task.name: {
            "task": task.name,
            "schedule": interval,
            "options": {"expires": 2 * interval.total_seconds()},
        }
        for task, interval in (
            (run_urgent_jobs, URGENT_JOB_INTERVAL),
            (run_maintenance_jobs, MAINTENANCE_JOB_INTERVAL),
        )
    },
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    broker_transport_options={
        "socket_connect_timeout": 5,
        "socket_timeout": 10,
        "socket_keepalive": True,
    },
    task_default_queue="bongsu",
    task_ignore_result=True,
    worker_enable_remote_control=False,
    worker_prefetch_multiplier=1,
)
