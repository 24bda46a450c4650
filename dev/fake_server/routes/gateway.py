"""The gateway API, through which the fake gateway raises fires and answers or ignores resets."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Request
from pydantic import AwareDatetime

from bongsu.alarms.models import AlarmStatus
from bongsu.alarms.schemas import AlarmView
from bongsu.notifications.schemas import AlarmNotificationData
from bongsu.notifications.wording import render_notification
from bongsu.receivers.reports import Report, ReportResult, ResetResultEvent, ZoneStateEvent
from bongsu.receivers.transitions import compute_changes
from bongsu.resets.models import ResetState
from bongsu.resets.schemas import GatewayCommand, build_command_view
from bongsu.schemas import Page
from dev.fake_server.dependencies import GatewaySite, Store
from dev.fake_server.site import SiteState
from dev.fake_server.store import MemoryStore

POLL_INTERVAL_SEC = 0.2

router = APIRouter(prefix="/gateway")


@router.post("/reports")
async def submit_report(report: Report, site: GatewaySite, store: Store) -> ReportResult:
    previous_state = site.build_receiver_view(store.clock.now()).state
    site.last_heartbeat = store.clock.now()
    rejected_ids = [event.id for event in report.invalid_events if event.id]
    for event in report.valid_events:
        if event.id in site.applied_event_ids:
            continue
        site.applied_event_ids.add(event.id)
        if isinstance(event, ZoneStateEvent):
            await apply_zone_state(store, site, event)
        elif event.command_id in site.commands:
            await apply_reset_result(store, site, event)
        else:
            rejected_ids.append(str(event.id))
    if report.events or previous_state != site.build_receiver_view(store.clock.now()).state:
        await store.emit_receiver_state(site)
    return ReportResult(rejected_event_ids=rejected_ids)


@router.get("/commands")
async def poll_commands(
    request: Request,
    site: GatewaySite,
    store: Store,
    wait_sec: Annotated[float, Query(alias="waitSec")] = 0,
) -> Page[GatewayCommand]:
    arrived_at = store.clock.now()
    while not await request.is_disconnected():
        now = store.clock.now()
        command = site.find_unfinished_command(now)
        if command and command.state == ResetState.PENDING:
            command.state = ResetState.SENT
            await store.emit_to_site(site, "reset:state", build_command_view(command, now))
            item = GatewayCommand(
                id=command.id,
                timeout_sec=(command.expires_at - arrived_at).total_seconds(),
                confirmed_zone_numbers=command.confirmed_zone_numbers,
            )
            return Page(items=[item])
        if (now - arrived_at).total_seconds() >= wait_sec:
            break
        await asyncio.sleep(POLL_INTERVAL_SEC)
    return Page(items=[])


@router.put("/snapshot", status_code=204)
async def upload_snapshot(
    request: Request,
    site: GatewaySite,
    store: Store,
    captured_at: Annotated[AwareDatetime, Query(alias="capturedAt")],
) -> None:
    site.snapshot_url = store.add_file(f"{site.seeded.camera_id}.jpg", await request.body())
    site.snapshot_at = captured_at


async def apply_zone_state(store: MemoryStore, site: SiteState, event: ZoneStateEvent) -> None:
    changes = compute_changes(site.build_panel(), [event], store.clock.now())
    site.zones_by_number.update({zone.number: zone for zone in changes.zones})
    for change in changes.alarms:
        site.alarms[change.alarm.id] = change.alarm
        event_name = "alarm:new" if change.is_opening else "alarm:update"
        await store.emit_to_site(site, event_name, change.alarm)
    for alarm in changes.opened_alarms:
        await notify_members(store, site, alarm)


async def notify_members(store: MemoryStore, site: SiteState, alarm: AlarmView) -> None:
    data = AlarmNotificationData(
        **alarm.zone.model_dump(include={"floor", "x", "y"}),
        site_id=site.view.id,
        site_name=site.view.name,
        address_text=site.view.address_text,
        alarm_id=alarm.id,
        zone_number=alarm.zone.number,
        zone_name=alarm.zone.name,
        occurred_at=alarm.occurred_at,
    ).model_dump(mode="json")
    for user in list(store.users_by_email.values()):
        if user.id in site.memberships_by_user_id:
            view = render_notification(alarm.notification_id, alarm.type, data, user.language)
            await store.emit_to_users([user.id], "notification:new", view.model_dump(mode="json"))


async def apply_reset_result(store: MemoryStore, site: SiteState, event: ResetResultEvent) -> None:
    now = store.clock.now()
    command = site.commands[event.command_id]
    if event.succeeded:
        for alarm_id in command.confirmed_alarm_ids:
            alarm = site.alarms[alarm_id]
            alarm.status, alarm.closed_at = AlarmStatus.RESET, now
            alarm.reset_by_name = command.requested_by_name
            site.zones_by_number[alarm.zone.number].last_reset_at = now
            await store.emit_to_site(site, "alarm:update", alarm)
    if command is site.find_unfinished_command(now):
        command.state = ResetState.SUCCEEDED if event.succeeded else ResetState.FAILED
        command.failure_reason = event.failure_reason
        await store.emit_to_site(site, "reset:state", build_command_view(command, now))
