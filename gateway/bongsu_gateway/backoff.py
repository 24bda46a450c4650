"""The delay between retries of a failing operation."""

import asyncio
import logging
import random

logger = logging.getLogger(__name__)

INITIAL_DELAY_SEC = 0.25


class Backoff:
    """Exponential backoff with jitter. Logs a failure once, however often it repeats."""

    def __init__(self, operation_name: str, *, max_delay_sec: float) -> None:
        self._operation_name = operation_name
        self._max_delay_sec = max_delay_sec
        self._delay_sec = INITIAL_DELAY_SEC
        self._last_message: str | None = None

    async def wait_after_failure(self, error: Exception) -> None:
        if str(error) != self._last_message:
            self._last_message = str(error)
            logger.warning("%s failed; retrying: %s", self._operation_name, error)
        await asyncio.sleep(self._delay_sec * random.uniform(0.5, 1))
        self._delay_sec = min(self._delay_sec * 2, self._max_delay_sec)

    def record_success(self) -> None:
        if self._last_message is not None:
            logger.info("%s recovered", self._operation_name)
        self._last_message = None
        self._delay_sec = INITIAL_DELAY_SEC
