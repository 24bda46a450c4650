"""Receives reset commands, and runs each at most once."""

import asyncio
import logging
import time

from bongsu_gateway.api import ApiClient, ApiError, Command
from bongsu_gateway.backoff import Backoff
from bongsu_gateway.bus import BusError, DeadlineExceededError
from bongsu_gateway.events import FailureReason, create_reset_result
from bongsu_gateway.monitor import POLL_INTERVAL_SEC, Monitor
from bongsu_gateway.output import ResetOutput
from bongsu_gateway.store import Store, StoreError

logger = logging.getLogger(__name__)

MIN_COMMAND_POLL_INTERVAL_SEC = 0.5


class ResetRunner:
    def __init__(self, monitor: Monitor, store: Store, output: ResetOutput | None) -> None:
        self._monitor = monitor
        self._store = store
        self._output = output

    def fail_interrupted_commands(self) -> None:
        """Report the commands that a previous process started. They are never resumed."""
        for command_id in self._store.get_unfinished_command_ids():
            self._queue_result(command_id, "interrupted")

    async def receive_forever(self, api: ApiClient) -> None:
        backoff = Backoff("Command poll", max_delay_sec=5)
        while True:
            # timeoutSec counts from before the request, so a delayed response cannot extend it.
            sent_at = time.monotonic()
            try:
                commands = await api.poll_commands()
            except ApiError as error:
                await backoff.wait_after_failure(error)
                continue
            backoff.record_success()
            for command in commands:
                await self.run_command(command, deadline=sent_at + command.timeout_sec)
            await asyncio.sleep(sent_at + MIN_COMMAND_POLL_INTERVAL_SEC - time.monotonic())

    async def run_command(self, command: Command, *, deadline: float) -> None:
        try:
            if not self._store.claim_command(command.id):
                logger.warning("Ignoring repeated reset command %s", command.id)
                return
        except StoreError as error:
            logger.error("Refusing the reset: %s", error)
            self._queue_result(command.id, "storage_failed")
            return
        with self._monitor.distrust_readings():
            self._queue_result(command.id, await self._reset_panel(command, deadline))

    async def _reset_panel(self, command: Command, deadline: float) -> FailureReason | None:
        if self._output is None:
            return "reset_not_configured"
        reading = await self._monitor.poll_panel()
        unconfirmed_zone_numbers = reading.alarm_zone_numbers - command.confirmed_zone_numbers
        if unconfirmed_zone_numbers or self._has_unsent_alarm():
            return "unconfirmed_fire_alarm"
        if not reading.is_complete or not self._output.is_released:
            return "panel_unreachable"
        try:
            await self._output.send_pulse(deadline=deadline)
        except DeadlineExceededError:
            return "timeout"
        except BusError as error:
            logger.error("Cannot activate the reset output: %s", error)
            return "panel_unreachable"
        if not self._output.is_released:
            return "panel_unreachable"
        return await self._wait_until_cleared(
            reading.alarm_zone_numbers, self._output.config.clear_timeout_sec
        )

    def _has_unsent_alarm(self) -> bool:
        """Nobody can have confirmed an unsent alarm, even in a zone that the command lists."""
        return any(
            event["type"] == "zone_state" and event["state"] == "alarm"
            for event in self._store.get_events()
        )

    async def _wait_until_cleared(
        self, zone_numbers: set[int], timeout_sec: float
    ) -> FailureReason | None:
        deadline = time.monotonic() + timeout_sec
        while True:
            reading = await self._monitor.poll_panel()
            is_still_active = bool(reading.alarm_zone_numbers & zone_numbers)
            if reading.is_complete and not is_still_active:
                return None
            if time.monotonic() >= deadline:
                return "alarm_still_active" if is_still_active else "panel_unreachable"
            await asyncio.sleep(POLL_INTERVAL_SEC)

    def _queue_result(self, command_id: str, failure_reason: FailureReason | None) -> None:
        logger.info("Reset command %s: %s", command_id, failure_reason or "succeeded")
        self._store.append_events([create_reset_result(command_id, failure_reason)])
        self._monitor.request_full_report()
