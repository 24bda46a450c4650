from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import Alarm
from bongsu.alarms.schemas import AlarmView
from bongsu.realtime.messages import build_site_event
from bongsu.realtime.publish import publish_messages


async def emit_alarm_updates(session: AsyncSession, *alarms: Alarm) -> None:
    messages = [
        build_site_event(alarm.site_id, "alarm:update", AlarmView.model_validate(alarm))
        for alarm in alarms
    ]
    await publish_messages(session, *messages)
