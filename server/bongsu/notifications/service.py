from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import TimelineEntryType
from bongsu.alarms.service import record_member_activity
from bongsu.auth.models import UserSession
from bongsu.auth.sessions import AuthenticatedUser
from bongsu.errors import NotFoundError, UnauthorizedError
from bongsu.notifications.models import Delivery, Notification, NotificationType, PushToken
from bongsu.notifications.outbox import NOTIFICATION_LIFETIME, OUTBOX_SIGNAL
from bongsu.realtime.publish import publish_messages
from bongsu.sites.access import require_membership


async def register_push_token(
    session: AsyncSession, *, session_id: UUID, token: str, platform: str
) -> None:
    """Replace the session's token, and take `token` from any other session that has it."""
    # The lock serializes this with the session's other registrations and with its sign-out.
    if not await session.get(UserSession, session_id, with_for_update={"key_share": True}):
        raise UnauthorizedError
    await session.execute(delete(PushToken).where(PushToken.session_id == session_id))
    values = {"session_id": session_id, "platform": platform}
    await session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )


async def send_test_notification(
    session: AsyncSession, *, user: AuthenticatedUser, now: datetime
) -> UUID:
    notification = Notification(
        id=uuid4(), type=NotificationType.TEST, expires_at=now + NOTIFICATION_LIFETIME
    )
    delivery = Delivery(
        notification_id=notification.id,
        session_id=user.session_id,
        user_id=user.id,
        created_at=now,
        next_attempt_at=now,
    )
    session.add_all([notification, delivery])
    await publish_messages(session, OUTBOX_SIGNAL)
    return notification.id


async def acknowledge_notification(
    session: AsyncSession, *, notification_id: UUID, user: AuthenticatedUser, now: datetime
) -> None:
    """Record that the session's phone displayed the notification, which stops its repeats."""
    notification = await session.get(Notification, notification_id)
    if notification is None:
        raise NotFoundError
    if notification.alarm_id:
        await record_member_activity(
            session, TimelineEntryType.RECEIVED, alarm_id=notification.alarm_id, user=user, now=now
        )
    elif notification.site_id:
        await require_membership(session, site_id=notification.site_id, user_id=user.id)
    elif not await session.get(Delivery, (notification_id, user.session_id)):
        raise NotFoundError

    # A phone that signed in after the alarm has no row yet: it found the alarm by a refetch.
    await session.execute(
        insert(Delivery)
        .values(
            notification_id=notification_id,
            session_id=user.session_id,
            user_id=user.id,
            created_at=now,
            acknowledged_at=now,
        )
        .on_conflict_do_update(
            index_elements=[Delivery.notification_id, Delivery.session_id],
            set_={
                "acknowledged_at": func.coalesce(Delivery.acknowledged_at, now),
                "next_attempt_at": None,
            },
        )
    )
