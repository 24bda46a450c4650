from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import async_sessionmaker

from bongsu.clock import Clock
from bongsu.database import KEY_LOOKUP_PARAMETERS, create_engine
from bongsu.settings import Settings


class AppContext:
    """The resources that requests, jobs and commands of one process share."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_engine(settings.database_url, pool_size=8)
        # Reports and deliveries have their own pool, so that slow requests cannot delay an alarm.
        self.alarm_engine = create_engine(
            settings.database_url, pool_size=5, **KEY_LOOKUP_PARAMETERS
        )
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    async def close_connections(self) -> None:
        """Close the pooled connections. The engines reconnect on their next use."""
        await self.engine.dispose()
        await self.alarm_engine.dispose()


@asynccontextmanager
async def open_context(settings: Settings, clock: Clock | None = None) -> AsyncIterator[AppContext]:
    context = AppContext(settings, clock or Clock())
    try:
        yield context
    finally:
        await context.close_connections()
