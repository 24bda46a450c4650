from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from bongsu.notifications.models import NotificationType
from bongsu.schemas import ApiModel, Text


class SiteNotificationData(ApiModel):
    site_id: UUID
    site_name: str


class AlarmNotificationData(SiteNotificationData):
    """Enough for the phone to show the location before any request returns."""

    address_text: str
    alarm_id: UUID
    zone_number: int
    zone_name: str
    floor: str
    x: float | None
    y: float | None
    occurred_at: datetime


class NotificationView(ApiModel):
    """The payload of `notification:new`. The push webhook adds `token` and `platform`."""

    notification_id: UUID
    type: NotificationType
    priority: Literal["critical", "normal"]
    title: str
    body: str
    data: dict[str, Any]


class PushTokenRequest(ApiModel):
    # Printable ASCII of this length fits in a B-tree index entry.
    token: Annotated[str, Field(max_length=2048, pattern=r"^[ -~]+$")]
    platform: Annotated[Text, Field(min_length=1, max_length=32)]


class SentNotification(ApiModel):
    notification_id: UUID
