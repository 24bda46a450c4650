import asyncio
from datetime import UTC, datetime, timedelta

from bongsu.clock import Clock


class FrozenClock(Clock):
    """Moves only when a test moves it."""

    def __init__(self):
        self.reset()

    def now(self):
        return self._now

    async def sleep(self, duration):
        """Suspend the periodic loops for good. Tests run each job explicitly."""
        await asyncio.Event().wait()

    def set(self, now):
        self._now = now.astimezone(UTC)

    def reset(self):
        self.set(datetime.now(UTC).replace(microsecond=0))

    def advance(self, **duration):
        self._now += timedelta(**duration)
