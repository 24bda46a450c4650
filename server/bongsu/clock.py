import asyncio
from datetime import UTC, datetime, timedelta


class Clock:
    """The server's only source of time. Tests inject a subclass that they advance."""

    def now(self) -> datetime:
        return datetime.now(UTC)

    async def sleep(self, duration: timedelta) -> None:
        await asyncio.sleep(duration.total_seconds())
