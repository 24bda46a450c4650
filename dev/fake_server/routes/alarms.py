from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from bongsu.alarms.errors import AlreadyConfirmedError
from bongsu.alarms.models import AlarmStatus
from bongsu.alarms.schemas import AlarmDetail, AlarmListQuery, AlarmSite, AlarmView, ConfirmRequest
from bongsu.resets.schemas import build_command_view
from bongsu.schemas import Page
from dev.fake_server.dependencies import CurrentUser, Store
from dev.fake_server.pagination import build_page

router = APIRouter()


@router.get("/alarms")
async def list_alarms(
    query: Annotated[AlarmListQuery, Query()], user: CurrentUser, store: Store
) -> Page[AlarmView]:
    sites = store.list_joined_sites(user)
    if query.site_id:
        sites = [store.get_joined_site_by_id(user, query.site_id)]
    first_date, last_date = query.from_date or date.min, query.to_date or date.max
    alarms = [
        alarm
        for site in sites
        for alarm in site.alarms.values()
        if query.type in (None, alarm.type)
        and query.status in (None, alarm.status)
        and first_date <= site.get_local_date(alarm.occurred_at) <= last_date
    ]
    alarms.sort(key=lambda alarm: alarm.occurred_at, reverse=True)
    return build_page(alarms, query.cursor)


@router.get("/alarms/{alarm_id}")
async def get_alarm(alarm_id: UUID, user: CurrentUser, store: Store) -> AlarmDetail:
    site = store.get_joined_site(user, lambda site: alarm_id in site.alarms)
    alarm = site.alarms[alarm_id]
    plans_by_floor = {plan.floor: plan for plan in site.view.floor_plans}
    commands = [item for item in site.commands.values() if alarm_id in item.confirmed_alarm_ids]
    return AlarmDetail(
        **dict(alarm),
        site=AlarmSite.model_validate(site.view),
        floor_plan=plans_by_floor.get(alarm.zone.floor),
        checking_members=[],
        recipient_count=len(site.memberships_by_user_id),
        reached_count=len(store.reached_user_ids[alarm.notification_id]),
        latest_reset=build_command_view(commands[-1], store.clock.now()) if commands else None,
    )


@router.post("/alarms/{alarm_id}/confirm")
async def confirm_alarm(
    alarm_id: UUID, body: ConfirmRequest, user: CurrentUser, store: Store
) -> AlarmDetail:
    site = store.get_joined_site(user, lambda site: alarm_id in site.alarms)
    alarm = site.alarms[alarm_id]
    if alarm.outcome:
        raise AlreadyConfirmedError(alarm.confirmed_by_name)
    if alarm.status == AlarmStatus.ACTIVE:
        alarm.status = AlarmStatus.CONFIRMED
    alarm.outcome, alarm.note = body.outcome, body.note
    alarm.confirmed_by, alarm.confirmed_by_name = user.id, user.display_name
    alarm.confirmed_at = store.clock.now()
    await store.emit_to_site(site, "alarm:update", alarm)
    return await get_alarm(alarm_id, user, store)
