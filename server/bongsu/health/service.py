from datetime import datetime, timedelta

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.context import AppContext
from bongsu.health.models import Component, ComponentHeartbeat
from bongsu.health.schemas import Health
from bongsu.notifications.models import Delivery
from bongsu.settings import Settings

# A shorter interruption cannot make a receiver miss its 120 s deadline.
MAX_HEARTBEAT_GAP = timedelta(seconds=30)
SCHEDULER_STALL_TIMEOUT = timedelta(seconds=7)


async def record_heartbeat(context: AppContext, component: Component) -> None:
    now = context.clock.now()
    was_down = ComponentHeartbeat.last_seen_at < now - MAX_HEARTBEAT_GAP
    up_since = case((was_down, now), else_=ComponentHeartbeat.up_since)
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(ComponentHeartbeat)
            .values(component=component, last_seen_at=now, up_since=now)
            .on_conflict_do_update(
                index_elements=[ComponentHeartbeat.component],
                set_={"last_seen_at": now, "up_since": up_since},
            )
        )


async def get_api_uptime(session: AsyncSession, now: datetime) -> timedelta:
    """Return for how long at least one API process has been able to reach the database."""
    heartbeat = await session.get(ComponentHeartbeat, Component.API)
    if heartbeat is None or heartbeat.last_seen_at < now - MAX_HEARTBEAT_GAP:
        return timedelta(0)
    return now - heartbeat.up_since


async def get_scheduler_last_run(session: AsyncSession) -> datetime | None:
    heartbeat = await session.get(ComponentHeartbeat, Component.SCHEDULER)
    return heartbeat.last_seen_at if heartbeat else None


def is_scheduler_stalled(last_run_at: datetime | None, now: datetime) -> bool:
    return last_run_at is None or last_run_at < now - SCHEDULER_STALL_TIMEOUT


async def get_health(session: AsyncSession, *, settings: Settings, now: datetime) -> Health:
    last_run_at = await get_scheduler_last_run(session)
    oldest_unsent_push_at = await session.scalar(
        select(func.min(Delivery.created_at)).where(
            Delivery.next_attempt_at.is_not(None), Delivery.sent_at.is_(None)
        )
    )
    return Health(
        scheduler_last_run_at=last_run_at,
        scheduler_stalled=is_scheduler_stalled(last_run_at, now),
        push_configured=settings.push_webhook_url is not None,
        oldest_unsent_push_at=oldest_unsent_push_at,
    )
