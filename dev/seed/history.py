"""Creates a site's past by calling the real API under a clock that is set back.

No row is written directly, so the history obeys the same rules as live data.
"""

from collections.abc import Awaitable, Callable, Sequence
from datetime import UTC, datetime, time, timedelta
from functools import partial
from random import Random
from typing import Any
from uuid import uuid4

import httpx

from bongsu.alarms.tasks import escalate_fires
from bongsu.clock import Clock
from bongsu.context import AppContext
from bongsu.inspections.schemas import NewInspection
from dev.fake_gateway.camera import capture_frame
from dev.fake_gateway.client import GatewayClient, JsonObject, build_reset_event
from dev.fake_gateway.panel import Panel
from dev.seed.building import Incident
from dev.seed.inspections import build_inspection_items
from dev.seed.layout import list_zones
from dev.seed.members import Member
from dev.seed.seeder import SeededSite, SeededUser, Seeder

HISTORY_DURATION = timedelta(days=120)
INSPECTION_DAYS_AGO = (109, 78, 47, 16)


class ReplayClock(Clock):
    def __init__(self, local_time: datetime) -> None:
        self.local_time = local_time

    def now(self) -> datetime:
        return self.local_time.astimezone(UTC)


class HistoryReplay:
    def __init__(
        self, site: SeededSite, context: AppContext, clock: ReplayClock, client: httpx.AsyncClient
    ) -> None:
        self._site = site
        self._context = context
        self._clock = clock
        self._client = client
        self._gateway = GatewayClient(client, site.gateway_key)
        self._panel = Panel(list_zones(site.building))
        self._random = Random(site.building.name)
        self._users: list[SeededUser] = []
        self._reset_users: list[SeededUser] = []

    async def add_members(self, seeder: Seeder, members: Sequence[Member]) -> None:
        for member in members:
            self._advance_clock(3600, 86400)
            user = await seeder.seed_user(member.email, member.display_name)
            await seeder.seed_membership(self._site.id, user.id, member.rights)
            self._users.append(user)
            if member.rights.can_reset:
                self._reset_users.append(user)

    async def run_until(self, now: datetime) -> None:
        def choose_start_time(days_ago: int, time_of_day: time) -> datetime:
            start_time = datetime.combine(now - timedelta(days=days_ago), time_of_day, now.tzinfo)
            return start_time + timedelta(seconds=self._random.randint(-1500, 1500))

        steps: list[tuple[datetime, Callable[[], Awaitable[None]]]] = [
            (choose_start_time(days_ago, incident.time), partial(self._replay_incident, incident))
            for incident in self._site.building.incidents
            for days_ago in incident.days_ago
        ]
        for index, days_ago in enumerate(INSPECTION_DAYS_AGO):
            record_inspection = partial(self._record_inspection, has_failure=index % 2 == 1)
            steps.append((choose_start_time(days_ago, time(10)), record_inspection))
        for start_time, run_step in sorted(steps, key=lambda step: step[0]):
            self._clock.local_time = start_time
            await run_step()

    async def _replay_incident(self, incident: Incident) -> None:
        await self._report_zone_state(
            incident.zone, "alarm" if incident.type == "fire" else "fault"
        )
        responder = self._random.choice(self._users)
        alarms = await self._call_api(responder, "GET", f"/alarms?siteId={self._site.id}")
        alarm_id = alarms["items"][0]["id"]
        for user in self._random.sample(self._users, len(self._users)):
            self._advance_clock(1, 3)
            await self._call_api(user, "POST", f"/notifications/{alarm_id}/acknowledge")
        if incident.outcome:
            await self._confirm_alarm(alarm_id, incident, responder)
        if incident.type == "fire":
            await self._reset_receiver(alarm_id, is_real_fire=incident.outcome == "real_fire")
        else:
            self._advance_clock(300, 1500)
        await self._report_zone_state(incident.zone, "normal")

    async def _confirm_alarm(self, alarm_id: str, incident: Incident, user: SeededUser) -> None:
        self._advance_clock(20, 30)
        await self._call_api(user, "POST", f"/alarms/{alarm_id}/checking")
        self._advance_clock(38, 40)
        await escalate_fires(self._context)
        self._advance_clock(10, 220)
        confirmation = {"outcome": incident.outcome, "note": incident.note}
        await self._call_api(user, "POST", f"/alarms/{alarm_id}/confirm", confirmation)

    async def _reset_receiver(self, alarm_id: str, *, is_real_fire: bool) -> None:
        self._advance_clock(*((1800, 2400) if is_real_fire else (20, 180)))
        await self._gateway.send_report()
        command = await self._call_api(
            self._random.choice(self._reset_users),
            "POST",
            f"/receivers/{self._site.receiver_id}/reset",
            {"alarmEventId": alarm_id, "fireExtinguished": is_real_fire},
        )
        await self._gateway.poll_commands(0)
        self._advance_clock(2, 4)
        self._panel.clear_fires()
        await self._report_event(build_reset_event(command["id"], None, self._clock.now()))

    async def _record_inspection(self, *, has_failure: bool) -> None:
        inspection = NewInspection(
            id=uuid4(),
            site_id=self._site.id,
            date=self._clock.local_time.date(),
            items=build_inspection_items(self._site.building.language, has_failure=has_failure),
        )
        performer = self._random.choice(self._users)
        await self._call_api(performer, "POST", "/inspections", inspection.model_dump(mode="json"))

    async def _report_zone_state(self, zone_number: int, state: str) -> None:
        await self._report_event(self._panel.set_zone_state(zone_number, state, self._clock.now()))

    async def _report_event(self, event: JsonObject) -> None:
        await self._gateway.send_report([event])
        if self._site.camera_id and event.get("state") != "normal":
            jpeg = capture_frame(self._panel, self._clock.local_time)
            await self._gateway.upload_snapshot(jpeg, self._clock.now(), [event["id"]])

    async def _call_api(
        self, user: SeededUser, method: str, path: str, body: JsonObject | None = None
    ) -> Any:
        response = await self._client.request(method, path, json=body, headers=user.headers)
        return response.json() if response.raise_for_status().content else None

    def _advance_clock(self, min_seconds: int, max_seconds: int) -> None:
        self._clock.local_time += timedelta(seconds=self._random.randint(min_seconds, max_seconds))
