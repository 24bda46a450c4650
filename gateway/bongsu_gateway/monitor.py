"""Polls the panel and queues an event for each change."""

import asyncio
import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager

from bongsu_gateway.events import create_zone_event
from bongsu_gateway.output import ResetOutput
from bongsu_gateway.panel import Panel, Reading
from bongsu_gateway.signals import ZoneState
from bongsu_gateway.store import Store
from bongsu_gateway.watchdog import notify_watchdog

logger = logging.getLogger(__name__)

POLL_INTERVAL_SEC = 0.1
MAX_READING_AGE_SEC = 5.0
# When a panel loses power, its fire contacts can open before its healthy contact does. The end of
# an alarm is therefore reported only after this many readings.
CLEAR_READING_COUNT = 10


class Monitor:
    """Turns readings into events.

    A reading is *trusted* when every zone was read and no reset can be blanking the panel. An
    alarm is queued from any reading. Every other state waits for a trusted one: `normal` would
    clear an alarm, and any report counts as a heartbeat, which vouches for the whole panel.
    """

    def __init__(self, panel: Panel, store: Store, output: ResetOutput | None) -> None:
        self._panel = panel
        self._store = store
        self._output = output
        self._lock = asyncio.Lock()
        self._observed_states: dict[int, ZoneState] = {}
        self._reported_states: dict[int, ZoneState] = {}
        self._due_zone_numbers: set[int] = set()
        self._remaining_clear_counts: dict[int, int] = {}
        self._is_resetting = False
        self._trusted_until = -math.inf
        self._errors: list[str] = []

    @property
    def has_trusted_reading(self) -> bool:
        return time.monotonic() < self._trusted_until

    @contextmanager
    def distrust_readings(self) -> Iterator[None]:
        """Queue only alarms for the duration of a reset."""
        self._is_resetting = True
        try:
            yield
        finally:
            self._is_resetting = False

    def request_full_report(self) -> None:
        self._due_zone_numbers = {zone.number for zone in self._panel.zones}

    async def poll_forever(self) -> None:
        while True:
            started_at = time.monotonic()
            await self.poll_panel()
            notify_watchdog()
            await asyncio.sleep(started_at + POLL_INTERVAL_SEC - time.monotonic())

    async def poll_panel(self) -> Reading:
        """Take a reading that starts after this call, and queue its changes."""
        async with self._lock:
            is_output_released = self._output is None or self._output.is_released
            can_detect_fire = is_output_released and not self._is_resetting
            reading = await self._panel.read_zones()
            is_trusted = can_detect_fire and reading.is_complete
            if changes := self._collect_changes(reading, is_trusted):
                self._store.append_events([create_zone_event(*change) for change in changes])
            self._trusted_until = (
                time.monotonic() + MAX_READING_AGE_SEC if is_trusted else -math.inf
            )
            self._log_errors(reading.errors)
            return reading

    def _collect_changes(self, reading: Reading, is_trusted: bool) -> list[tuple[int, ZoneState]]:
        changes: list[tuple[int, ZoneState]] = []
        for number, state in reading.states.items():
            previous_state = self._observed_states.get(number, "normal")
            reported_state = self._reported_states.get(number)
            is_debounced = self._debounce_state(number, state)
            if state != previous_state:
                logger.info("Zone %d: %s", number, state)
            if state == reported_state == "alarm" and previous_state != "alarm":
                # The zone dropped during untrusted readings and alarmed again. Without the
                # intermediate state, the server would take the new fire for the confirmed one.
                changes += [(number, previous_state), (number, state)]
            elif (state == "alarm" or (is_trusted and is_debounced)) and (
                state != reported_state or number in self._due_zone_numbers
            ):
                changes.append((number, state))
        self._observed_states.update(reading.states)
        self._reported_states.update(changes)
        self._due_zone_numbers.difference_update(number for number, _ in changes)
        return changes

    def _debounce_state(self, number: int, state: ZoneState) -> bool:
        """Count one reading. Return whether the zone has been out of alarm for long enough."""
        counts = self._remaining_clear_counts
        if state == "alarm":
            counts[number] = CLEAR_READING_COUNT
        elif counts.get(number):
            counts[number] -= 1
        return not counts.get(number)

    def _log_errors(self, errors: list[str]) -> None:
        if errors == self._errors:
            return
        self._errors = errors
        if errors:
            logger.error("Cannot read the panel; heartbeats stopped: %s", "; ".join(errors))
        else:
            logger.info("The panel is readable again")
