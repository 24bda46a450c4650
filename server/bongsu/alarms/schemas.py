from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from bongsu.alarms.models import AlarmOutcome, AlarmStatus, AlarmType, TimelineEntryType
from bongsu.receivers.schemas import ZoneView
from bongsu.resets.schemas import ResetCommandView
from bongsu.schemas import ApiModel, CalendarDate, Text
from bongsu.sites.schemas import FloorPlanView

Note = Annotated[Text, Field(max_length=500)]


class AlarmView(ApiModel):
    id: UUID
    site_id: UUID
    receiver_id: UUID
    zone_id: UUID
    type: AlarmType
    occurred_at: datetime
    status: AlarmStatus
    notification_id: UUID
    zone: ZoneView
    confirmed_by: UUID | None = None
    confirmed_by_name: str | None = None
    confirmed_at: datetime | None = None
    outcome: AlarmOutcome | None = None
    note: str | None = None
    corrected_by_name: str | None = None
    corrected_at: datetime | None = None
    reset_by_name: str | None = None
    closed_at: datetime | None = None
    previous_reset_at: datetime | None = None


class AlarmSite(ApiModel):
    id: UUID
    name: str
    address_text: str
    time_zone: str


class CheckingMember(ApiModel):
    user_id: UUID
    name: str
    started_at: datetime


class AlarmDetail(AlarmView):
    site: AlarmSite
    floor_plan: FloorPlanView | None
    checking_members: list[CheckingMember]
    recipient_count: int
    reached_count: int
    latest_reset: ResetCommandView | None


class AlarmFilters(ApiModel):
    """`from` and `to` are inclusive dates in the site's time zone."""

    type: AlarmType | None = None
    status: AlarmStatus | None = None
    from_date: Annotated[CalendarDate | None, Field(alias="from")] = None
    to_date: Annotated[CalendarDate | None, Field(alias="to")] = None

    @field_validator("*", mode="before")
    @classmethod
    def discard_empty_value(cls, value: object) -> object:
        return None if value == "" else value


class AlarmListQuery(AlarmFilters):
    site_id: UUID | None = None
    cursor: str | None = None


class ConfirmRequest(ApiModel):
    outcome: AlarmOutcome
    note: Note | None = None


class CorrectionRequest(ApiModel):
    note: Note | None = None


class TimelineEntryView(ApiModel):
    id: UUID
    type: TimelineEntryType
    occurred_at: datetime
    actor_name: str | None = None
    outcome: AlarmOutcome | None = None
    note: str | None = None
    failure_reason: str | None = None
    fire_extinguished: bool | None = None
    snapshot_url: str | None = None
