from uuid import uuid4

import pytest

from bongsu.cameras.service import set_camera
from bongsu.notifications.models import Delivery, Notification
from bongsu.resets.models import ResetCommand
from tests.conformance.operations import ExampleData, Operation


@pytest.fixture
async def example_data(client, context, factory, site):
    """Store one site with one resource of every kind."""
    now = context.clock.now()
    manager = await factory.create_member(site)
    alarm = await factory.create_alarm(site)
    command = ResetCommand(
        receiver_id=site.receiver_id,
        site_id=site.id,
        alarm_event_id=alarm.id,
        requested_by_name=manager.name,
        requested_at=now,
        state="sent",
    )
    await factory.add(
        command,
        Notification(id=alarm.id, type="fire", site_id=site.id, alarm_id=alarm.id, expires_at=now),
        Delivery(
            notification_id=alarm.id,
            session_id=manager.session_id,
            user_id=manager.id,
            created_at=now,
        ),
    )
    async with context.session_factory.begin() as session:
        camera_id = await set_camera(session, receiver_id=site.receiver_id)
    ids = {
        "alarms": alarm.id,
        "bookmarks": uuid4(),
        "cameras": camera_id,
        "files": "example.jpg",
        "members": manager.id,
        "notifications": alarm.id,
        "photos": uuid4(),
        "receivers": site.receiver_id,
        "resets": command.id,
        "sites": site.id,
    }
    data = ExampleData(
        ids={segment: str(value) for segment, value in ids.items()},
        headers_by_scheme={"SessionToken": manager.headers, "GatewayKey": site.gateway_headers},
        timestamp=now.isoformat(),
    )
    inspection = await data.build_request(Operation("POST", "/inspections")).send(client)
    data.ids["inspections"] = inspection.json()["id"]
    return data
