"""The periodic jobs. Running one twice, or in two processes at once, has one effect."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from datetime import timedelta

from sqlalchemy.exc import OperationalError

from bongsu.alarms.tasks import escalate_fires
from bongsu.auth.tasks import delete_expired_rows, warn_expiring_sessions
from bongsu.context import AppContext
from bongsu.notifications.delivery import deliver_due_notifications
from bongsu.receivers.tasks import announce_outages
from bongsu.resets.tasks import expire_overdue_commands

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]

URGENT_JOBS: tuple[Job, ...] = (
    announce_outages,
    expire_overdue_commands,
    deliver_due_notifications,
    escalate_fires,
)
URGENT_JOB_INTERVAL = timedelta(seconds=3)

MAINTENANCE_JOBS: tuple[Job, ...] = (warn_expiring_sessions, delete_expired_rows)
MAINTENANCE_JOB_INTERVAL = timedelta(hours=1)


async def log_failure(operation: Awaitable[None]) -> None:
    """Await `operation`, and log its exception so that the calling loop continues."""
    try:
        await operation
    except OperationalError as error:
        logger.error("Background operation failed: %s", error.orig)
    except Exception:
        logger.exception("Background operation failed")


async def run_jobs(context: AppContext, jobs: Sequence[Job]) -> None:
    """Run `jobs` concurrently, so that a slow or failing one does not affect the others."""
    await asyncio.gather(*(log_failure(job(context)) for job in jobs))
