import pytest

from bongsu.health.models import Component
from bongsu.health.service import record_heartbeat
from bongsu.receivers.tasks import announce_outages


@pytest.fixture
def run_server_for(context, deliver_after):
    """Simulate `seconds` of a running API and scheduler, and return the pushes attempted."""

    async def _run_server_for(*, seconds):
        await record_heartbeat(context, Component.API)
        pushes = []
        for _ in range(seconds // 10):
            context.clock.advance(seconds=10)
            await record_heartbeat(context, Component.API)
            await announce_outages(context)
            pushes += await deliver_after(seconds=0)
        return pushes

    return _run_server_for


async def test_outage_is_not_announced_within_120_seconds(run_server_for, phone):
    assert await run_server_for(seconds=120) == []


async def test_outage_is_announced_after_120_seconds(run_server_for, site, phone):
    [push] = await run_server_for(seconds=130)

    assert (push["type"], push["title"]) == ("receiver_offline", "Receiver offline")
    assert push["data"] == {"siteId": str(site.id), "siteName": "Hanbit Tower"}


async def test_long_outage_gives_one_push(run_server_for, phone):
    assert len(await run_server_for(seconds=400)) == 1


async def test_two_outages_give_two_pushes(run_server_for, gateway, phone):
    [first] = await run_server_for(seconds=130)
    await gateway.report()

    [second] = await run_server_for(seconds=130)

    assert first["notificationId"] != second["notificationId"]


async def test_outage_and_recovery_are_emitted(run_server_for, gateway, phone, connect_socket):
    socket = await connect_socket(phone)

    await run_server_for(seconds=130)
    await gateway.report()

    assert (await socket.receive("receiver:state"))["state"] == "offline"
    assert (await socket.receive("receiver:state"))["state"] == "normal"


async def test_recovery_cancels_an_unsent_outage_push(run_server_for, webhook, gateway, phone):
    webhook.is_failing = True
    await run_server_for(seconds=130)

    await gateway.report()

    assert await run_server_for(seconds=60) == []


async def test_receiver_that_never_reported_is_not_announced(run_server_for, factory, site, phone):
    new_site = await factory.create_site(last_heartbeat=None)
    await factory.create_member(new_site, user=phone.user)

    pushes = await run_server_for(seconds=130)

    assert [push["data"]["siteId"] for push in pushes] == [str(site.id)]


async def test_one_run_announces_more_than_one_batch(run_server_for, factory, phone, monkeypatch):
    monkeypatch.setattr("bongsu.receivers.tasks.BATCH_SIZE", 2)
    for _ in range(4):
        await factory.create_member(await factory.create_site(zone_count=0), user=phone.user)

    assert len(await run_server_for(seconds=130)) == 5


async def test_scheduler_announces_nothing_while_the_api_is_down(
    context, run_server_for, deliver_after, phone
):
    await run_server_for(seconds=120)
    context.clock.advance(minutes=10)

    await announce_outages(context)

    assert await deliver_after(seconds=0) == []


async def test_gateways_get_time_to_reconnect_after_server_downtime(run_server_for, clock, phone):
    await run_server_for(seconds=120)
    clock.advance(minutes=10)

    assert await run_server_for(seconds=110) == []


async def test_outage_that_outlasts_server_downtime_is_announced(run_server_for, clock, phone):
    await run_server_for(seconds=120)
    clock.advance(minutes=10)

    assert len(await run_server_for(seconds=120)) == 1
