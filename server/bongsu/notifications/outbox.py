"""Queues and cancels notifications, inside the transaction of the change that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text, update
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import AlarmOutcome, AlarmType
from bongsu.alarms.schemas import AlarmSite, AlarmView
from bongsu.notifications.models import Notification, NotificationType
from bongsu.notifications.schemas import AlarmNotificationData, SiteNotificationData
from bongsu.realtime.messages import Message
from bongsu.realtime.publish import publish_messages

NOTIFICATION_LIFETIME = timedelta(hours=1)
OUTBOX_TOPIC = "outbox"
# Makes the API processes attempt the due deliveries.
OUTBOX_SIGNAL = Message("signal", [OUTBOX_TOPIC])

# Common table expressions, so that report ingestion can embed them in its single write.
ENQUEUE_NOTIFICATIONS_CTES = """
    new_notifications AS (
        INSERT INTO notifications (id, type, site_id, alarm_id, data, expires_at)
        SELECT id, type, site_id, alarm_id, data, :expires_at
        FROM json_populate_recordset(NULL::notifications, :notifications)
        RETURNING id, site_id
    ), new_deliveries AS (
        INSERT INTO deliveries (notification_id, session_id, user_id, created_at, next_attempt_at)
        SELECT new_notifications.id, user_sessions.id, user_id, :now, :now
        FROM new_notifications
        JOIN memberships USING (site_id)
        JOIN user_sessions USING (user_id)
        WHERE notify_enabled AND user_sessions.expires_at > :now
    )
"""
ENQUEUE_NOTIFICATIONS = text(f"WITH {ENQUEUE_NOTIFICATIONS_CTES} SELECT 1")


@dataclass(frozen=True)
class SiteNotification:
    id: UUID
    type: NotificationType
    site_id: UUID
    alarm_id: UUID | None
    data: SiteNotificationData


def build_alarm_notification(alarm: AlarmView, site: AlarmSite) -> SiteNotification:
    is_fire = alarm.type == AlarmType.FIRE or alarm.outcome == AlarmOutcome.REAL_FIRE
    return SiteNotification(
        id=alarm.notification_id,
        type=NotificationType.FIRE if is_fire else NotificationType.FAULT,
        site_id=site.id,
        alarm_id=alarm.id,
        data=AlarmNotificationData(
            site_id=site.id,
            site_name=site.name,
            address_text=site.address_text,
            alarm_id=alarm.id,
            zone_number=alarm.zone.number,
            zone_name=alarm.zone.name,
            floor=alarm.zone.floor,
            x=alarm.zone.x,
            y=alarm.zone.y,
            occurred_at=alarm.occurred_at,
        ),
    )


def build_enqueue_parameters(
    notifications: Sequence[SiteNotification], now: datetime
) -> dict[str, object]:
    """Return the parameters of ENQUEUE_NOTIFICATIONS_CTES."""
    return {
        "notifications": to_json(notifications).decode(),
        "now": now,
        "expires_at": now + NOTIFICATION_LIFETIME,
    }


async def enqueue_notifications(
    session: AsyncSession, notifications: Sequence[SiteNotification], *, now: datetime
) -> None:
    """Queue a delivery for every live session of the members who have notifications on."""
    await session.execute(ENQUEUE_NOTIFICATIONS, build_enqueue_parameters(notifications, now))
    await publish_messages(session, OUTBOX_SIGNAL)


async def cancel_notifications(
    session: AsyncSession, notification_ids: Sequence[UUID], *, now: datetime
) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.id.in_(notification_ids), Notification.expires_at > now)
        .values(expires_at=now)
    )
