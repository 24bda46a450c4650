import pytest

from tests.conftest import build_reset_toml
from tests.polling import wait_until
from tests.simulated_panel import READ_COILS, READ_DISCRETE_INPUTS

SELF_TIMED_TOML = """
[reset]
activate = { table = "holding_register", address = 9, value = 7 }
self_timed = true
pulse_sec = 0.2
"""


@pytest.fixture
def start_with_fire(start_gateway, api, panel):
    """Start the gateway, and wait until it has reported a fire in zone 3."""

    async def _start_with_fire(**options):
        panel.alarms.add(3)
        start_gateway(**options)
        await api.wait_for_state(5, "normal")
        await panel.wait_for_polls(2)

    return _start_with_fire


async def test_reset_pulses_the_output_once(start_with_fire, api, panel):
    await start_with_fire()
    panel.writes.clear()

    result = await api.run_command([3])

    assert result["succeeded"]
    assert panel.writes == [1, 0]


async def test_result_is_followed_by_every_zone(start_with_fire, api):
    await start_with_fire()

    result = await api.run_command([3])

    await api.wait_for_state(3, "normal")
    later_events = api.events[api.events.index(result) + 1 :]
    assert sorted(event["zoneNumber"] for event in later_events) == [1, 2, 3, 4, 5]


async def test_self_timed_output_gets_a_single_write(start_with_fire, api, panel):
    await start_with_fire(extra_toml=SELF_TIMED_TOML)

    result = await api.run_command([3])

    assert result["succeeded"]
    assert panel.writes == [7]


async def test_reset_fails_while_the_fire_input_stays_on(start_with_fire, api, panel):
    await start_with_fire()
    panel.on_activate = lambda: None

    assert (await api.run_command([3]))["failureReason"] == "alarm_still_active"


async def test_unreadable_fire_input_is_not_a_success(start_with_fire, api, panel):
    await start_with_fire()
    panel.on_activate = lambda: panel.failing_function_codes.add(READ_DISCRETE_INPUTS)

    assert (await api.run_command([3]))["failureReason"] == "panel_unreachable"


async def test_unconfirmed_fire_refuses_the_reset(start_with_fire, api, panel):
    await start_with_fire()
    panel.alarms.add(4)
    await api.wait_for_state(4, "alarm")
    await panel.wait_for_polls(2)

    result = await api.run_command([3])

    assert (result["failureReason"], panel.pulse_count) == ("unconfirmed_fire_alarm", 0)


async def test_unsent_fire_in_a_confirmed_zone_refuses_the_reset(
    start_with_fire, api, panel, caplog
):
    caplog.set_level("INFO", "bongsu_gateway")
    await start_with_fire()
    api.failures["/gateway/reports"] = (503, "")
    panel.alarms.clear()
    await panel.wait_for_polls()
    panel.alarms.add(3)

    command_id = api.queue_command([3])
    await wait_until(lambda: command_id in caplog.text)
    api.failures.clear()

    result = await api.wait_for_result(command_id)
    assert (result["failureReason"], panel.pulse_count) == ("unconfirmed_fire_alarm", 0)


async def test_unknown_zone_refuses_the_reset(start_with_fire, api, panel):
    await start_with_fire()
    panel.failing_function_codes.add(READ_COILS)

    result = await api.run_command([3])

    assert (result["failureReason"], panel.pulse_count) == ("panel_unreachable", 0)


async def test_timeout_counts_from_sending_the_poll(start_with_fire, api, panel):
    await start_with_fire()
    await panel.wait_for_polls(12)

    result = await api.run_command([3], timeout_sec=1)

    assert (result["failureReason"], panel.pulse_count) == ("timeout", 0)


async def test_repeated_command_is_ignored(start_with_fire, api, panel, caplog):
    await start_with_fire()
    result = await api.run_command([3])

    api.queue_command([3], command_id=result["commandId"])

    await wait_until(lambda: "Ignoring repeated" in caplog.text)
    assert panel.pulse_count == 1


async def test_gateway_without_an_output_refuses_the_reset(start_with_fire, api, panel):
    await start_with_fire(extra_toml="")

    result = await api.run_command([3])

    assert (result["failureReason"], panel.writes) == ("reset_not_configured", [])


async def test_unanswered_activation_is_released_and_not_retried(start_with_fire, api, panel):
    await start_with_fire()
    panel.writes.clear()
    panel.activation_response_delay_sec = 4

    result = await api.run_command([3])

    assert (result["failureReason"], panel.writes) == ("panel_unreachable", [1, 0])


async def test_stuck_output_does_not_report_normal(start_with_fire, api, panel):
    await start_with_fire()
    panel.is_release_failing = True

    result = await api.run_command([3])

    await panel.wait_for_polls()
    assert (result["succeeded"], api.get_states(3)) == (False, ["alarm"])


async def test_failed_release_is_retried(start_with_fire, api, panel):
    await start_with_fire()
    panel.is_release_failing = True
    await api.run_command([3])

    panel.is_release_failing = False

    await api.wait_for_state(3, "normal")
    assert not panel.is_output_active


async def test_fire_that_returns_during_the_pulse_is_a_new_alarm(start_with_fire, api, panel):
    await start_with_fire(extra_toml=build_reset_toml(pulse_sec=10))
    api.queue_command([3])
    await wait_until(lambda: panel.is_output_active)
    await panel.wait_for_polls(3)

    panel.alarms.add(3)

    await wait_until(lambda: len(api.get_states(3)) >= 3)
    assert api.get_states(3) == ["alarm", "normal", "alarm"]
