"""The reset output. While it is active the panel cannot detect a fire."""

import asyncio
import logging

from bongsu_gateway.bus import Bus, BusError
from bongsu_gateway.config import ResetConfig

logger = logging.getLogger(__name__)

RELEASE_ATTEMPT_COUNT = 3
RELEASE_RETRY_INTERVAL_SEC = 1.0


class ResetOutput:
    def __init__(self, config: ResetConfig, bus: Bus) -> None:
        self.config = config
        # A previous process may have died in the middle of a pulse.
        self.is_released = False
        self._bus = bus
        self._lock = asyncio.Lock()

    async def send_pulse(self, *, deadline: float) -> None:
        """Activate the output once before the monotonic time `deadline`, then release it."""
        async with self._lock:
            self.is_released = False
            try:
                await self._bus.write_value(self.config.activate, deadline=deadline)
                if self.config.release:
                    await asyncio.sleep(self.config.pulse_sec)
            finally:
                await self.ensure_released()

    async def ensure_released(self, attempt_count: int = RELEASE_ATTEMPT_COUNT) -> None:
        """Release the output unless it is known to be released. `is_released` holds the result."""
        for _ in range(attempt_count):
            if self.is_released:
                return
            try:
                if self.config.release:
                    await self._bus.write_value(self.config.release)
                else:
                    # A self-timed output releases itself within pulse_sec.
                    await asyncio.sleep(self.config.pulse_sec)
            except BusError as error:
                logger.error("Cannot release the reset output: %s", error)
            else:
                self.is_released = True

    async def release_forever(self) -> None:
        """Release the output at start-up, and retry every release that failed."""
        while True:
            async with self._lock:
                await self.ensure_released(attempt_count=1)
            await asyncio.sleep(RELEASE_RETRY_INTERVAL_SEC)
