"""A Modbus server, the gateway process, the API process and a socket client, end to end."""

import pytest

from tests.polling import wait_until


@pytest.fixture
async def gateway(receive_event, start_command):
    process = await start_command("run")
    await receive_event("receiver:state", state="normal")
    return process


@pytest.fixture
def fetch_final_history(manager, panel, receive_event):
    """Return (zone number, status) of every alarm so far, oldest first."""

    async def _fetch_final_history():
        # Events arrive in order, so this sentinel fault proves that the backlog was delivered.
        panel.faults.add(1)
        sentinel = await receive_event("alarm:new", type="fault")
        params = {"siteId": sentinel["siteId"], "type": "fire"}
        alarms = (await manager.get("/alarms", params=params)).json()["items"]
        return [(alarm["zone"]["number"], alarm["status"]) for alarm in reversed(alarms)]

    return _fetch_final_history


async def raise_and_clear_fire(panel, zone_number):
    panel.alarms.add(zone_number)
    await panel.wait_for_polls()
    panel.alarms.remove(zone_number)
    await panel.wait_for_polls()


async def kill_process(process):
    process.kill()
    await process.wait()


async def test_fire_input_reaches_the_socket(gateway, panel, receive_event):
    panel.alarms.add(3)

    alarm = await receive_event("alarm:new")

    assert (alarm["type"], alarm["zone"]["name"]) == ("fire", "Room 3")


async def test_reset_reaches_the_output_and_closes_the_alarm(
    gateway, panel, manager, receive_event, fetch_final_history
):
    panel.alarms.add(3)
    alarm = await receive_event("alarm:new")
    await panel.wait_for_polls()
    await manager.post(f"/alarms/{alarm['id']}/confirm", json={"outcome": "nonfire_fault"})

    path = f"/receivers/{alarm['receiverId']}/reset"
    await manager.post(path, json={"alarmEventId": alarm["id"]})

    await receive_event("reset:state", state="succeeded")
    assert (panel.pulse_count, panel.is_output_active) == (1, False)
    assert await fetch_final_history() == [(3, "reset")]


async def test_cut_uplink_loses_nothing(gateway, panel, uplink, fetch_final_history):
    uplink.drops_requests = True
    await raise_and_clear_fire(panel, 3)
    await raise_and_clear_fire(panel, 2)

    uplink.drops_requests = False

    assert await fetch_final_history() == [(3, "cleared"), (2, "cleared")]


async def test_lost_acknowledgements_duplicate_nothing(gateway, panel, uplink, fetch_final_history):
    uplink.drops_responses = True
    await raise_and_clear_fire(panel, 3)
    expected_drop_count = uplink.drop_count + 2
    await wait_until(lambda: uplink.drop_count >= expected_drop_count)

    uplink.drops_responses = False

    assert await fetch_final_history() == [(3, "cleared")]


async def test_kill_with_a_backlog_loses_nothing(
    gateway, panel, uplink, start_command, fetch_final_history
):
    uplink.drops_requests = True
    await raise_and_clear_fire(panel, 3)

    await kill_process(gateway)
    uplink.drops_requests = False
    await start_command("run")

    assert await fetch_final_history() == [(3, "cleared")]


async def test_restart_reports_a_new_fire_and_repeats_none(
    gateway, panel, receive_event, start_command, fetch_final_history
):
    panel.alarms.add(3)
    await receive_event("alarm:new")

    await kill_process(gateway)
    panel.alarms.add(4)
    await start_command("run")

    assert await fetch_final_history() == [(3, "active"), (4, "active")]
