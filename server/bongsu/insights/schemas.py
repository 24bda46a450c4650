from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from bongsu.alarms.schemas import AlarmFilters
from bongsu.receivers.schemas import ZoneView
from bongsu.schemas import ApiModel, CalendarDate, Language


class InsightsQuery(ApiModel):
    """Inclusive dates in the site's time zone. The default is this week and the 11 before it."""

    from_date: Annotated[CalendarDate | None, Field(alias="from")] = None
    to_date: Annotated[CalendarDate | None, Field(alias="to")] = None


class ExportQuery(AlarmFilters):
    language: Language | None = None


class WeekInsight(ApiModel):
    start_date: date = Field(description="A Sunday.")
    non_fire_count: int


class ZoneInsight(ApiModel):
    zone: ZoneView
    non_fire_count: int
    last_occurred_at: datetime


class InsightsResponse(ApiModel):
    """A non-fire alarm is a fire alarm that was confirmed with a non-fire outcome."""

    start_date: date
    end_date: date
    fire_count: int = Field(description="Fire alarms with any outcome, or none.")
    non_fire_count: int
    real_fire_count: int
    unconfirmed_fire_count: int
    fault_count: int
    median_confirm_sec: int | None = Field(description="Over the confirmed fire alarms.")
    weeks: list[WeekInsight]
    top_zones: list[ZoneInsight]
    non_fire_count_by_hour: list[int] = Field(description="24 counts, in the site's time zone.")
