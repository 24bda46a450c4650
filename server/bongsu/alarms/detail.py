"""Builds the responses of Alarm Detail: the alarm in its context, and its timeline."""

from datetime import datetime

from sqlalchemy import distinct, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import Alarm, TimelineEntry, TimelineEntryType
from bongsu.alarms.schemas import (
    AlarmDetail,
    AlarmSite,
    AlarmView,
    CheckingMember,
    TimelineEntryView,
)
from bongsu.cameras.snapshots import get_event_snapshot_urls
from bongsu.files.signing import UrlSigner
from bongsu.notifications.models import Delivery
from bongsu.resets.models import ResetCommand
from bongsu.resets.schemas import build_command_view
from bongsu.settings import Settings
from bongsu.sites.models import FloorPlan, Site
from bongsu.sites.schemas import build_floor_plan_view


async def build_alarm_detail(
    session: AsyncSession, alarm: Alarm, *, signer: UrlSigner, now: datetime
) -> AlarmDetail:
    result = await session.execute(
        select(Site, FloorPlan)
        .outerjoin(Site.floor_plans.and_(FloorPlan.floor == alarm.zone.floor))
        .where(Site.id == alarm.site_id)
    )
    site, floor_plan = result.one()
    recipient_count, reached_count = await _count_recipients(session, alarm)
    entries = await _list_entries(session, alarm)
    requests = [entry for entry in entries if entry.type == TimelineEntryType.RESET_REQUESTED]
    command = await session.get(ResetCommand, requests[-1].reset_command_id) if requests else None
    return AlarmDetail(
        **dict(AlarmView.model_validate(alarm)),
        site=AlarmSite.model_validate(site),
        floor_plan=build_floor_plan_view(floor_plan, signer) if floor_plan else None,
        checking_members=[
            CheckingMember(
                user_id=entry.actor_id, name=entry.actor_name, started_at=entry.occurred_at
            )
            for entry in entries
            if entry.type == TimelineEntryType.CHECKING and entry.actor_id
        ],
        recipient_count=recipient_count,
        reached_count=reached_count,
        latest_reset=build_command_view(command, now) if command else None,
    )


async def build_timeline(
    session: AsyncSession, alarm: Alarm, *, settings: Settings, now: datetime
) -> list[TimelineEntryView]:
    raised_entry = TimelineEntry(
        id=alarm.id,
        type=TimelineEntryType.RAISED,
        occurred_at=alarm.occurred_at,
        gateway_event_id=alarm.gateway_event_id,
    )
    entries = [raised_entry, *await _list_entries(session, alarm)]
    snapshot_urls = await get_event_snapshot_urls(
        session,
        settings=settings,
        now=now,
        receiver_id=alarm.receiver_id,
        event_ids=[entry.gateway_event_id for entry in entries if entry.gateway_event_id],
    )
    views = []
    for entry in entries:
        view = TimelineEntryView.model_validate(entry)
        if entry.gateway_event_id:
            view.snapshot_url = snapshot_urls.get(entry.gateway_event_id)
        views.append(view)
    return views


async def _list_entries(session: AsyncSession, alarm: Alarm) -> list[TimelineEntry]:
    """Return the entries in the order of insertion, which a wrong gateway clock cannot change."""
    statement = select(TimelineEntry).where(TimelineEntry.alarm_id == alarm.id)
    return list(await session.scalars(statement.order_by(TimelineEntry.sequence_number)))


async def _count_recipients(session: AsyncSession, alarm: Alarm) -> tuple[int, int]:
    """Return how many people the current alert was sent to, and how many it has reached."""
    user_count = func.count(distinct(Delivery.user_id))
    result = await session.execute(
        select(user_count, user_count.filter(Delivery.acknowledged_at.is_not(None))).where(
            Delivery.notification_id == alarm.notification_id
        )
    )
    recipient_count, reached_count = result.one()
    return recipient_count, reached_count
