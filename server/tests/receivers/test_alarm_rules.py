from datetime import timedelta

import pytest

from tests.support.actors import Phone, build_zone_event


@pytest.mark.parametrize(("state", "alarm_type"), [("alarm", "fire"), ("fault", "fault")])
async def test_zone_state_opens_an_alarm(gateway, phone, state, alarm_type):
    await gateway.report_zone(3, state)

    [alarm] = await phone.list_alarms()
    assert (alarm["type"], alarm["status"]) == (alarm_type, "active")
    assert (alarm["zone"]["number"], alarm["zone"]["state"]) == (3, state)


async def test_repeated_alarm_state_opens_no_second_alarm(gateway, phone, fire):
    await gateway.report_zone(3, "alarm")

    assert await phone.list_alarms() == [fire]


async def test_normal_clears_the_fire_and_the_fault_of_its_zone(gateway, phone):
    await gateway.report_zone(3, "alarm", "fault", "normal")

    assert [alarm["status"] for alarm in await phone.list_alarms()] == ["cleared", "cleared"]


async def test_normal_leaves_other_zones_open(gateway, phone, fire):
    await gateway.report_zone(4, "alarm", "normal")

    assert await phone.list_open_alarms() == [fire]


@pytest.mark.parametrize("state", ["fault", "disabled"])
async def test_fire_stays_open_when_its_zone_fails(gateway, phone, fire, state):
    await gateway.report_zone(3, state)

    assert (await phone.get_alarm(fire))["status"] == "active"


@pytest.mark.parametrize("state", ["fault", "disabled"])
async def test_new_activation_replaces_a_nonfire_alarm(gateway, phone, nonfire, state):
    await gateway.report_zone(3, state, "alarm")

    assert (await phone.get_alarm(nonfire))["status"] == "cleared"
    assert (await phone.get_open_alarm(3))["status"] == "active"


async def test_unchanged_alarm_state_keeps_a_nonfire_confirmation(gateway, phone, nonfire):
    await gateway.report_zone(3, "alarm")

    assert (await phone.get_open_alarm(3))["id"] == nonfire["id"]


async def test_new_activation_keeps_a_real_fire_open(gateway, phone, fire):
    await phone.confirm_alarm(fire, "real_fire")

    await gateway.report_zone(3, "fault", "alarm")

    assert (await phone.get_open_alarm(3))["id"] == fire["id"]


async def test_backlog_keeps_every_activation_of_a_zone(gateway, phone, fire):
    states = ["normal", "alarm", "normal", "alarm"]

    await gateway.report(*(build_zone_event(3, state) for state in states))

    statuses = sorted(alarm["status"] for alarm in await phone.list_alarms())
    assert statuses == ["active", "cleared", "cleared"]


@pytest.mark.parametrize(
    ("zone_states", "expected_state"),
    [
        (["normal"], "normal"),
        (["disabled"], "fault"),
        (["fault"], "fault"),
        (["alarm", "fault"], "fire"),
    ],
)
async def test_receiver_state_follows_its_zones(gateway, phone, zone_states, expected_state):
    for number, state in enumerate(zone_states, 1):
        await gateway.report_zone(number, state)

    assert await phone.get_receiver_state() == expected_state


@pytest.mark.parametrize(("age_sec", "expected_state"), [(120, "normal"), (121, "offline")])
async def test_receiver_is_offline_after_120_seconds(phone, clock, age_sec, expected_state):
    clock.advance(seconds=age_sec)

    assert await phone.get_receiver_state() == expected_state


async def test_receiver_without_a_heartbeat_is_offline(client, factory):
    site = await factory.create_site(last_heartbeat=None)
    phone = Phone(client, await factory.create_member(site), site)

    assert await phone.get_receiver_state() == "offline"


async def test_empty_report_is_a_heartbeat(gateway, phone, clock):
    clock.advance(seconds=121)

    await gateway.report()

    assert await phone.get_receiver_state() == "normal"


async def test_offline_receiver_still_shows_its_fire(phone, fire, clock):
    clock.advance(seconds=121)

    assert await phone.list_open_alarms() == [fire]


async def test_old_fire_that_is_still_open_alerts(gateway, phone, clock, connect_socket):
    socket = await connect_socket(phone)

    await gateway.report_zone(3, "alarm", occurredAt=(clock.now() - timedelta(days=29)).isoformat())

    assert (await socket.receive("notification:new"))["type"] == "fire"


async def test_old_fire_that_has_ended_does_not_alert(gateway, phone, clock, connect_socket):
    socket = await connect_socket(phone)
    occurred_at = (clock.now() - timedelta(days=29)).isoformat()

    await gateway.report(
        build_zone_event(3, "alarm", occurredAt=occurred_at),
        build_zone_event(3, "normal", occurredAt=occurred_at),
    )
    await gateway.report_zone(4, "fault")

    assert (await socket.receive("notification:new"))["type"] == "fault"
