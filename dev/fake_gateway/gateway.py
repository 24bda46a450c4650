"""One site's gateway: it reports its panel, sends heartbeats and snapshots, and answers resets."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime
from typing import Literal
from zoneinfo import ZoneInfo

import httpx

from dev.fake_gateway.camera import capture_frame
from dev.fake_gateway.client import GatewayClient, JsonObject, build_reset_event
from dev.fake_gateway.panel import Panel
from dev.seed.layout import list_zones
from dev.seed.seeder import SeededSite

HEARTBEAT_INTERVAL_SEC = 30
SNAPSHOT_INTERVAL_SEC = 60
COMMAND_WAIT_SEC = 25
RESET_PULSE_SEC = 1
RETRY_DELAY_SEC = 2

ResetBehavior = Literal["succeed", "fail", "ignore"]

logger = logging.getLogger(__name__)


class FakeGateway:
    def __init__(self, site: SeededSite, http_client: httpx.AsyncClient) -> None:
        self.site = site
        self.panel = Panel(list_zones(site.building))
        self.reset_behavior: ResetBehavior = "succeed"
        self.is_streaming = True
        self._client = GatewayClient(http_client, site.gateway_key)
        self._queued_events = self.panel.build_zone_events(self._get_local_time())
        self._report_lock = asyncio.Lock()
        self._tasks: list[asyncio.Task[None]] = []

    @property
    def is_online(self) -> bool:
        return bool(self._tasks)

    async def connect(self) -> None:
        if self.is_online:
            return
        self._tasks = [
            asyncio.create_task(self._repeat_step(self._send_report, HEARTBEAT_INTERVAL_SEC)),
            asyncio.create_task(self._repeat_step(self.upload_snapshot, SNAPSHOT_INTERVAL_SEC)),
            asyncio.create_task(self._repeat_step(self._run_commands, 0)),
        ]
        await self._send_report()
        await self.upload_snapshot()

    async def disconnect(self) -> None:
        tasks, self._tasks = self._tasks, []
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    async def set_zone_state(self, zone_number: int, state: str) -> None:
        """Change a zone. While online, this returns once the server has committed the report."""
        event = self.panel.set_zone_state(zone_number, state, self._get_local_time())
        self._queued_events.append(event)
        if self.is_online:
            await self._send_report()
            await self.upload_snapshot([event["id"]] if state in ("alarm", "fault") else [])

    async def capture_frame(self, captured_at: datetime | None = None) -> bytes:
        local_time = self._get_local_time()
        if captured_at:
            local_time = captured_at.astimezone(local_time.tzinfo)
        return await asyncio.to_thread(capture_frame, self.panel, local_time)

    async def upload_snapshot(
        self, event_ids: Sequence[str] = (), captured_at: datetime | None = None
    ) -> None:
        if self.site.camera_id is not None:
            captured_at = captured_at or self._get_local_time()
            jpeg = await self.capture_frame(captured_at)
            await self._client.upload_snapshot(jpeg, captured_at, event_ids)

    def _get_local_time(self) -> datetime:
        return datetime.now(ZoneInfo(self.site.building.time_zone))

    async def _repeat_step(self, step: Callable[[], Awaitable[None]], interval_sec: float) -> None:
        delay_sec = interval_sec
        while True:
            await asyncio.sleep(delay_sec)
            try:
                await step()
                delay_sec = interval_sec
            except httpx.HTTPError as error:
                logger.warning("Gateway %s will retry after: %r", self.site.building.slug, error)
                delay_sec = RETRY_DELAY_SEC

    async def _send_report(self) -> None:
        async with self._report_lock:
            events = list(self._queued_events)
            await self._client.send_report(events)
            del self._queued_events[: len(events)]

    async def _run_commands(self) -> None:
        for command in await self._client.poll_commands(COMMAND_WAIT_SEC):
            if self.reset_behavior != "ignore":
                await self._run_reset(command)

    async def _run_reset(self, command: JsonObject) -> None:
        await asyncio.sleep(RESET_PULSE_SEC)
        fire_zone_numbers = {zone.number for zone in self.panel.list_zones_in_state("alarm")}
        if not fire_zone_numbers <= set(command["confirmedZoneNumbers"]):
            failure_reason = "unconfirmed_fire_alarm"
        elif self.reset_behavior == "fail":
            failure_reason = "alarm_still_active"
        else:
            failure_reason = None
            self.panel.clear_fires()
        now = self._get_local_time()
        result_event = build_reset_event(command["id"], failure_reason, now)
        self._queued_events += [result_event, *self.panel.build_zone_events(now)]
        await self._send_report()
        await self.upload_snapshot([result_event["id"]])
