import asyncio
import json
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from bongsu.receivers.service import replace_gateway_key
from tests.support.actors import Gateway, build_reset_event, build_zone_event, read_error, read_json


async def test_retried_report_is_ignored(gateway, phone):
    event = build_zone_event(3, "alarm")
    await gateway.report(event)
    await gateway.report_zone(3, "normal")

    assert read_json(await gateway.report(event)) == {"rejectedEventIds": []}
    assert await phone.list_open_alarms() == []


async def test_concurrent_retries_open_one_alarm(gateway, phone):
    events = [build_zone_event(3, "alarm"), build_zone_event(3, "normal")]

    responses = await asyncio.gather(*(gateway.report(*events) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}
    assert len(await phone.list_alarms()) == 1


async def test_event_repeated_within_a_report_is_applied_once(gateway, phone):
    normal_event = build_zone_event(3, "normal")

    await gateway.report(normal_event, build_zone_event(3, "alarm"), normal_event)

    assert await phone.get_receiver_state() == "fire"


async def test_event_id_of_another_receiver_does_not_hide_a_fire(client, factory, gateway, phone):
    event = build_zone_event(3, "alarm")
    await Gateway(client, await factory.create_site()).report(event)

    await gateway.report(event)

    assert await phone.get_receiver_state() == "fire"


async def test_unknown_zone_is_created_without_a_location(gateway, phone):
    await gateway.report_zone(77, "alarm")

    zone = (await phone.get_open_alarm(77))["zone"]
    assert (zone["name"], zone["floor"], zone["x"], zone["y"]) == ("", "", None, None)


async def test_plausible_event_time_is_kept(gateway, phone, clock):
    occurred_at = clock.now() - timedelta(days=30)

    await gateway.report_zone(3, "alarm", occurredAt=occurred_at.isoformat())

    assert datetime.fromisoformat((await phone.get_open_alarm(3))["occurredAt"]) == occurred_at


@pytest.mark.parametrize(
    "occurred_at",
    [
        "9999-12-31T23:59:59-12:00",
        "0001-01-01T00:00:00+14:00",
        "1970-01-01T00:00:00Z",
        "2027-01-09T03:12:40",
        "yesterday",
        None,
        10**30,
    ],
)
async def test_unusable_event_time_is_replaced_by_server_time(gateway, phone, clock, occurred_at):
    await gateway.report_zone(3, "alarm", occurredAt=occurred_at)

    assert datetime.fromisoformat((await phone.get_open_alarm(3))["occurredAt"]) == clock.now()


@pytest.mark.parametrize(
    "invalid_event",
    [
        build_zone_event(1, "burning"),
        build_zone_event(2**31, "alarm"),
        build_zone_event(-1, "alarm"),
        build_zone_event(1, "alarm", type="unknown"),
        build_zone_event(1, "alarm", id="not-a-uuid"),
        build_reset_event({"id": str(uuid4())}),
    ],
)
async def test_invalid_event_is_rejected_alone(gateway, phone, invalid_event):
    response = await gateway.report(invalid_event, build_zone_event(3, "alarm"))

    assert read_json(response) == {"rejectedEventIds": [invalid_event["id"]]}
    assert [alarm["zone"]["number"] for alarm in await phone.list_alarms()] == [3]


@pytest.mark.parametrize("item", [None, 7, [], {"id": "\ud800"}, {"id": 1, "type": "\ud800\x00"}])
async def test_malformed_item_does_not_block_a_fire(client, site, phone, item):
    response = await client.post(
        "/gateway/reports",
        content=json.dumps({"events": [item, build_zone_event(3, "alarm")]}),
        headers={**site.gateway_headers, "Content-Type": "application/json"},
    )

    assert response.status_code == 200
    assert await phone.get_receiver_state() == "fire"


async def test_report_over_1000_events_changes_nothing(gateway, phone):
    response = await gateway.report(*(build_zone_event(3, "alarm") for _ in range(1001)))

    assert read_error(response) == (422, "invalid_request")
    assert await phone.list_alarms() == []


async def test_replaced_key_is_refused(context, site, gateway):
    async with context.session_factory.begin() as session:
        await replace_gateway_key(session, site_id=site.id)

    assert read_error(await gateway.report()) == (401, "unauthorized")
