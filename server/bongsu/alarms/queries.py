from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import IS_OPEN, Alarm, AlarmOutcome, AlarmStatus, AlarmType
from bongsu.alarms.schemas import AlarmFilters, AlarmListQuery, AlarmView
from bongsu.errors import NotFoundError
from bongsu.pagination import fetch_page, limit_to_page
from bongsu.schemas import Page
from bongsu.sites.models import Membership, Site

_IS_FIRE = Alarm.type == AlarmType.FIRE
_URGENCY_ORDER = (
    case(
        (_IS_FIRE & (Alarm.status == AlarmStatus.ACTIVE), 0),
        (Alarm.outcome == AlarmOutcome.REAL_FIRE, 1),
        (_IS_FIRE, 2),
        else_=3,
    ),
    Alarm.occurred_at.desc(),
    Alarm.id.desc(),
)

# Columns for a query over `Site`.
OPEN_FIRE_COUNT = (
    select(func.count())
    .where(Alarm.site_id == Site.id, IS_OPEN, _IS_FIRE)
    .correlate(Site)
    .scalar_subquery()
)
LAST_EVENT_AT = (
    select(func.max(Alarm.occurred_at))
    .where(Alarm.site_id == Site.id)
    .correlate(Site)
    .scalar_subquery()
)


async def get_alarm(session: AsyncSession, *, alarm_id: UUID, user_id: UUID) -> Alarm:
    """Raise NotFoundError unless `user_id` is a member of the alarm's site."""
    alarm = await session.scalar(
        select(Alarm)
        .join(Membership, Membership.site_id == Alarm.site_id)
        .where(Alarm.id == alarm_id, Membership.user_id == user_id)
    )
    if alarm is None:
        raise NotFoundError
    return alarm


async def list_open_alarms(
    session: AsyncSession, *, site_ids: Sequence[UUID], limit_per_site: int | None = None
) -> dict[UUID, list[AlarmView]]:
    """Return the open alarms of each site, most urgent first."""
    conditions: list[ColumnElement[bool]] = [Alarm.site_id.in_(site_ids), IS_OPEN]
    if limit_per_site is not None:
        rank = func.row_number().over(partition_by=Alarm.site_id, order_by=_URGENCY_ORDER)
        ranked = select(Alarm.id, rank.label("rank")).where(*conditions).subquery()
        conditions = [Alarm.id == ranked.c.id, ranked.c.rank <= limit_per_site]
    alarms_by_site: dict[UUID, list[AlarmView]] = {site_id: [] for site_id in site_ids}
    for alarm in await session.scalars(select(Alarm).where(*conditions).order_by(*_URGENCY_ORDER)):
        alarms_by_site[alarm.site_id].append(AlarmView.model_validate(alarm))
    return alarms_by_site


def build_history_conditions(site: Site, filters: AlarmFilters) -> list[ColumnElement[bool]]:
    midnight = time(tzinfo=ZoneInfo(site.time_zone))
    conditions = [Alarm.site_id == site.id]
    if filters.type:
        conditions.append(Alarm.type == filters.type)
    if filters.status:
        conditions.append(Alarm.status == filters.status)
    if filters.from_date:
        conditions.append(Alarm.occurred_at >= datetime.combine(filters.from_date, midnight))
    if filters.to_date:
        end = datetime.combine(filters.to_date + timedelta(days=1), midnight)
        conditions.append(Alarm.occurred_at < end)
    return conditions


async def list_alarms(
    session: AsyncSession, *, query: AlarmListQuery, user_id: UUID
) -> Page[AlarmView]:
    """Return a page of one site's history, or of all the user's sites without `site_id`."""
    site_statement = select(Site).join(Membership).where(Membership.user_id == user_id)
    if query.site_id:
        site_statement = site_statement.where(Site.id == query.site_id)
    sites = (await session.scalars(site_statement)).all()
    if query.site_id and not sites:
        raise NotFoundError
    if not sites:
        return Page[AlarmView](items=[])

    # A page is taken from each site's index, and the pages are merged.
    keys = (Alarm.occurred_at, Alarm.id)
    site_pages = [
        limit_to_page(
            select(Alarm.id).where(*build_history_conditions(site, query)), keys, query.cursor
        )
        for site in sites
    ]
    statement = select(Alarm).where(Alarm.id.in_(union_all(*site_pages)))
    alarms, next_cursor = await fetch_page(session, statement, keys=keys, cursor=query.cursor)
    items = [AlarmView.model_validate(alarm) for alarm in alarms]
    return Page[AlarmView](items=items, next_cursor=next_cursor)
