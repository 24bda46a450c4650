from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.context import AppContext
from bongsu.health.service import get_api_uptime
from bongsu.notifications.models import NotificationType
from bongsu.notifications.outbox import SiteNotification, enqueue_notifications
from bongsu.notifications.schemas import SiteNotificationData
from bongsu.realtime.messages import build_site_event
from bongsu.realtime.publish import publish_messages
from bongsu.receivers.models import Receiver, ReceiverState
from bongsu.receivers.schemas import ReceiverStateChange
from bongsu.receivers.state import HEARTBEAT_TIMEOUT
from bongsu.sites.models import Site

# Small, because a recovering gateway's report waits for the batch that has locked its receiver.
BATCH_SIZE = 200


async def announce_outages(context: AppContext) -> None:
    """Notify the members of each receiver that has stopped reporting, once per outage."""
    announced_count = BATCH_SIZE
    while announced_count == BATCH_SIZE:
        now = context.clock.now()
        async with context.session_factory.begin() as session:
            # Missing heartbeats count only while the API was there to accept them.
            if await get_api_uptime(session, now) < HEARTBEAT_TIMEOUT:
                return
            announced_count = await _announce_batch(session, now)


async def _announce_batch(session: AsyncSession, now: datetime) -> int:
    result = await session.execute(
        select(Receiver, Site.name)
        .join(Site)
        .where(Receiver.last_heartbeat < now - HEARTBEAT_TIMEOUT)
        .where(Receiver.outage_notification_id.is_(None))
        .limit(BATCH_SIZE)
        .with_for_update(of=Receiver, key_share=True, skip_locked=True)
    )
    notifications, messages = [], []
    for receiver, site_name in result:
        notification = SiteNotification(
            id=uuid4(),
            type=NotificationType.RECEIVER_OFFLINE,
            site_id=receiver.site_id,
            alarm_id=None,
            data=SiteNotificationData(site_id=receiver.site_id, site_name=site_name),
        )
        receiver.outage_notification_id = notification.id
        notifications.append(notification)
        state_change = ReceiverStateChange(
            site_id=receiver.site_id,
            receiver_id=receiver.id,
            state=ReceiverState.OFFLINE,
            last_heartbeat=receiver.last_heartbeat,
        )
        messages.append(build_site_event(receiver.site_id, "receiver:state", state_change))
    if notifications:
        await publish_messages(session, *messages)
        await enqueue_notifications(session, notifications, now=now)
    return len(notifications)
