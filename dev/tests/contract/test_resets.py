from dev.seed.members import Rights
from dev.tests.scenario import get_error


async def run_reset(scenario, alarm_id):
    """Return the command's three `reset:state` events."""
    socket = await scenario.connect_socket(scenario.manager)
    await scenario.request_reset(alarm_id)
    return [await socket.receive_event("reset:state") for _ in range(3)]


async def test_a_reset_goes_from_pending_to_succeeded(scenario):
    events = await run_reset(scenario, await scenario.raise_confirmed_fire())

    assert [event["state"] for event in events] == ["pending", "sent", "succeeded"]


async def test_a_successful_reset_closes_the_alarm_with_the_requester_name(scenario):
    alarm_id = await scenario.raise_confirmed_fire()

    await run_reset(scenario, alarm_id)

    alarm = (await scenario.manager.get(f"/alarms/{alarm_id}")).json()
    assert (alarm["status"], alarm["resetByName"]) == ("reset", "Kim")
    assert await scenario.get_receiver_state() == "normal"


async def test_a_failed_reset_has_the_gateway_reason(scenario):
    scenario.gateway.reset_behavior = "fail"

    events = await run_reset(scenario, await scenario.raise_confirmed_fire())

    assert (events[-1]["state"], events[-1]["failureReason"]) == ("failed", "alarm_still_active")


async def test_a_reset_needs_the_reset_right(scenario):
    member = await scenario.create_user(rights=Rights())

    response = await scenario.request_reset(await scenario.raise_confirmed_fire(), member)

    assert get_error(response) == (403, "reset_forbidden")


async def test_a_reset_needs_remote_reset_enabled(scenario):
    await scenario.create_site(remote_reset_enabled=False)

    response = await scenario.request_reset(await scenario.raise_confirmed_fire())

    assert get_error(response) == (403, "remote_reset_disabled")


async def test_a_reset_needs_a_confirmed_alarm(scenario):
    response = await scenario.request_reset(await scenario.raise_fire())

    assert get_error(response) == (409, "alarm_not_confirmed")


async def test_a_reset_is_refused_while_another_is_unanswered(scenario):
    scenario.gateway.reset_behavior = "ignore"
    alarm_id = await scenario.raise_confirmed_fire()
    await scenario.request_reset(alarm_id)

    assert get_error(await scenario.request_reset(alarm_id)) == (409, "reset_pending")


async def test_a_reset_is_refused_while_the_receiver_is_offline(scenario):
    alarm_id = await scenario.raise_confirmed_fire()
    await scenario.gateway.disconnect()
    await scenario.backend.seeder.expire_heartbeat(scenario.site)

    assert get_error(await scenario.request_reset(alarm_id)) == (422, "receiver_offline")


async def test_a_reset_is_refused_while_another_fire_is_unconfirmed(scenario):
    alarm_id = await scenario.raise_confirmed_fire()
    other_alarm_id = await scenario.raise_fire(4)

    response = await scenario.request_reset(alarm_id)

    assert get_error(response) == (409, "unconfirmed_fire_alarm")
    assert response.json()["alarmId"] == other_alarm_id


async def test_a_reset_is_refused_until_a_real_fire_is_extinguished(scenario):
    response = await scenario.request_reset(await scenario.raise_confirmed_fire("real_fire"))

    assert get_error(response) == (409, "fire_not_extinguished")
