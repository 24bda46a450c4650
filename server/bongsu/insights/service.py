from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, DateTime, Interval, func, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import NONFIRE_OUTCOMES, Alarm, AlarmOutcome, AlarmType
from bongsu.alarms.queries import build_history_conditions
from bongsu.alarms.schemas import AlarmFilters
from bongsu.errors import InvalidRequestError
from bongsu.insights.schemas import InsightsQuery, InsightsResponse, WeekInsight, ZoneInsight
from bongsu.receivers.models import Zone
from bongsu.receivers.schemas import ZoneView
from bongsu.sites.models import Site

DEFAULT_WEEK_COUNT = 12
MAX_WEEK_COUNT = 53
TOP_ZONE_COUNT = 5

IS_FIRE = Alarm.type == AlarmType.FIRE
IS_NON_FIRE = IS_FIRE & Alarm.outcome.in_(NONFIRE_OUTCOMES)

Conditions = Sequence[ColumnElement[bool]]


async def get_insights(
    session: AsyncSession, *, site: Site, query: InsightsQuery, now: datetime
) -> InsightsResponse:
    today = now.astimezone(ZoneInfo(site.time_zone)).date()
    start_date, end_date = resolve_date_range(query, today)
    filters = AlarmFilters(from_date=start_date, to_date=end_date)
    conditions = build_history_conditions(site, filters)

    median = func.percentile_cont(0.5).within_group(Alarm.confirmed_at - Alarm.occurred_at)
    totals_statement = select(
        func.count().filter(IS_FIRE).label("fire_count"),
        func.count().filter(IS_NON_FIRE).label("non_fire_count"),
        func.count().filter(Alarm.outcome == AlarmOutcome.REAL_FIRE).label("real_fire_count"),
        func.count().filter(IS_FIRE, Alarm.outcome.is_(None)).label("unconfirmed_fire_count"),
        func.count().filter(~IS_FIRE).label("fault_count"),
        type_coerce(median.filter(IS_FIRE), Interval).label("median"),
    ).where(*conditions)
    totals = (await session.execute(totals_statement)).one()

    count_by_week: Counter[date] = Counter()
    count_by_hour = [0] * 24
    for local_hour, count in await count_non_fires_per_hour(session, conditions, site.time_zone):
        count_by_week[get_week_start(local_hour.date())] += count
        count_by_hour[local_hour.hour] += count

    return InsightsResponse(
        start_date=start_date,
        end_date=end_date,
        fire_count=totals.fire_count,
        non_fire_count=totals.non_fire_count,
        real_fire_count=totals.real_fire_count,
        unconfirmed_fire_count=totals.unconfirmed_fire_count,
        fault_count=totals.fault_count,
        median_confirm_sec=None if totals.median is None else round(totals.median.total_seconds()),
        weeks=[
            WeekInsight(start_date=week_start, non_fire_count=count_by_week[week_start])
            for week_start in list_week_starts(start_date, end_date)
        ],
        top_zones=await list_top_zones(session, conditions),
        non_fire_count_by_hour=count_by_hour,
    )


def resolve_date_range(query: InsightsQuery, today: date) -> tuple[date, date]:
    """Fill in the defaults, and keep only the last MAX_WEEK_COUNT weeks of a longer range."""
    end_date = query.to_date or today
    if query.from_date and query.from_date > end_date:
        raise InvalidRequestError("from", f"must not be after {end_date}")
    week_count = MAX_WEEK_COUNT if query.from_date else DEFAULT_WEEK_COUNT
    earliest_date = get_week_start(end_date) - timedelta(weeks=week_count - 1)
    return max(earliest_date, query.from_date or date(1970, 1, 1)), end_date


def get_week_start(day: date) -> date:
    """Return the Sunday on or before `day`, as Korean calendars start the week."""
    return day - timedelta(days=day.isoweekday() % 7)


def list_week_starts(start_date: date, end_date: date) -> list[date]:
    ordinals = range(get_week_start(start_date).toordinal(), end_date.toordinal() + 1, 7)
    return [date.fromordinal(ordinal) for ordinal in ordinals]


async def count_non_fires_per_hour(
    session: AsyncSession, conditions: Conditions, time_zone: str
) -> list[tuple[datetime, int]]:
    """Return the start of each local hour that has non-fire alarms, with their count."""
    local_time = func.timezone(time_zone, Alarm.occurred_at)
    local_hour = func.date_trunc("hour", local_time, type_=DateTime).label("local_hour")
    rows = await session.execute(
        select(local_hour, func.count()).where(*conditions, IS_NON_FIRE).group_by("local_hour")
    )
    return [(hour, count) for hour, count in rows]


async def list_top_zones(session: AsyncSession, conditions: Conditions) -> list[ZoneInsight]:
    counts = (
        select(
            Alarm.zone_id,
            func.count().label("non_fire_count"),
            func.max(Alarm.occurred_at).label("last_occurred_at"),
        )
        .where(*conditions, IS_NON_FIRE)
        .group_by(Alarm.zone_id)
        .subquery()
    )
    rows = await session.execute(
        select(Zone, counts.c.non_fire_count, counts.c.last_occurred_at)
        .join(counts, counts.c.zone_id == Zone.id)
        .order_by(counts.c.non_fire_count.desc(), counts.c.last_occurred_at.desc(), Zone.number)
        .limit(TOP_ZONE_COUNT)
    )
    return [
        ZoneInsight(
            zone=ZoneView.model_validate(zone), non_fire_count=count, last_occurred_at=occurred_at
        )
        for zone, count, occurred_at in rows
    ]
