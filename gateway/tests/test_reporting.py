from contextlib import closing

import pytest

from bongsu_gateway import reporter
from bongsu_gateway.events import create_zone_event
from bongsu_gateway.store import Store
from tests.conftest import require_program
from tests.polling import wait_until
from tests.simulated_panel import READ_COILS, READ_DISCRETE_INPUTS


@pytest.fixture
async def gateway(start_gateway, api, monkeypatch):
    monkeypatch.setattr(reporter, "HEARTBEAT_INTERVAL_SEC", 0.05)
    start_gateway()
    await api.wait_for_state(5, "normal")


async def count_reports_during_polls(api, panel):
    await panel.wait_for_polls()
    report_count = len(api.reports)
    await panel.wait_for_polls()
    return len(api.reports) - report_count


async def test_start_up_reports_every_zone(start_gateway, api, panel):
    panel.alarms.update({1, 4})
    panel.faults.add(2)
    panel.disabled.add(3)

    start_gateway()

    await api.wait_for_state(5, "normal")
    states = [api.get_states(number) for number in range(1, 6)]
    assert states == [["alarm"], ["fault"], ["disabled"], ["alarm"], ["normal"]]


async def test_change_is_reported_once(gateway, api, panel):
    panel.alarms.add(3)

    await api.wait_for_state(3, "alarm")
    await panel.wait_for_polls()
    assert api.get_states(3) == ["normal", "alarm"]


async def test_idle_gateway_sends_empty_reports(gateway, api):
    await wait_until(lambda: len(api.reports) >= 3)

    assert api.reports[1:3] == [[], []]


async def test_failed_read_does_not_clear_an_alarm(gateway, api, panel):
    panel.alarms.add(3)
    await api.wait_for_state(3, "alarm")

    panel.failing_function_codes.add(READ_DISCRETE_INPUTS)

    await panel.wait_for_polls()
    assert api.get_states(3) == ["normal", "alarm"]


async def test_dead_panel_does_not_clear_an_alarm(gateway, api, panel):
    panel.alarms.add(3)
    await api.wait_for_state(3, "alarm")

    panel.is_healthy = False
    panel.alarms.clear()

    await panel.wait_for_polls()
    assert api.get_states(3) == ["normal", "alarm"]


async def test_fire_contact_that_opens_first_does_not_clear_an_alarm(gateway, api, panel):
    panel.alarms.add(3)
    await api.wait_for_state(3, "alarm")

    panel.alarms.clear()
    await panel.wait_for_polls(3)
    panel.is_healthy = False

    await panel.wait_for_polls()
    assert api.get_states(3) == ["normal", "alarm"]


async def test_one_unreadable_module_stops_heartbeats(gateway, api, panel):
    panel.failing_function_codes.add(READ_COILS)

    assert await count_reports_during_polls(api, panel) == 0


async def test_fire_is_reported_while_another_module_is_unreadable(gateway, api, panel):
    panel.failing_function_codes.add(READ_DISCRETE_INPUTS)
    await panel.wait_for_polls()

    panel.alarms.add(4)

    await api.wait_for_state(4, "alarm")
    assert api.get_states(4) == ["normal", "alarm"]


async def test_polling_resumes_after_the_modbus_connection_drops(gateway, api, panel, caplog):
    await panel.stop()
    await wait_until(lambda: "Cannot read the panel" in caplog.text)
    panel.alarms.add(3)

    await panel.start()

    await api.wait_for_state(3, "alarm")
    assert api.get_states(3) == ["normal", "alarm"]


@pytest.mark.parametrize(
    "response", [(503, ""), (401, ""), (422, ""), (200, "<html>Wi-Fi login</html>")]
)
async def test_unacknowledged_events_are_delivered_later_in_order(gateway, api, panel, response):
    api.failures["/gateway/reports"] = response
    panel.alarms.add(3)
    await panel.wait_for_polls()
    panel.alarms.clear()
    await panel.wait_for_polls()

    api.failures.clear()

    await wait_until(lambda: len(api.get_states(3)) >= 3)
    assert api.get_states(3) == ["normal", "alarm", "normal"]


async def test_backlog_is_split_at_the_report_limit(start_gateway, api, tmp_path):
    backlog = [create_zone_event(9, "fault") for _ in range(2500)]
    with closing(Store(tmp_path / "gateway.sqlite3")) as store:
        store.append_events(backlog)

    start_gateway()

    await api.wait_for_state(5, "normal")
    assert api.events[:2500] == backlog
    assert max(len(report) for report in api.reports) == 1000


async def test_fire_is_read_over_rtu(start_process, start_gateway, api, panel, tmp_path):
    require_program("socat")
    ports = [tmp_path / "panel-tty", tmp_path / "gateway-tty"]
    await start_process("socat", *(f"pty,raw,echo=0,link={port}" for port in ports))
    await wait_until(lambda: all(port.exists() for port in ports))
    await panel.stop()
    await panel.start(serial_port=str(ports[0]))
    panel.alarms.add(4)

    start_gateway(modbus_toml=f'transport = "rtu"\nserial_port = "{ports[1]}"')

    await api.wait_for_state(5, "normal")
    assert api.get_states(4) == ["alarm"]
