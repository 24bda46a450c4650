import asyncio
import signal
import socket
from asyncio.subprocess import PIPE
from uuid import uuid4

import pytest

from tests.conftest import build_reset_toml
from tests.polling import wait_until
from tests.simulated_panel import READ_COILS


@pytest.fixture
def run_command(start_command):
    async def _run_command(*arguments, **options):
        process = await start_command(*arguments, stdout=PIPE, stderr=PIPE, **options)
        output = b"".join(await process.communicate()).decode()
        return process.returncode, output

    return _run_command


@pytest.fixture
def stop_during_pulse(start_command, api, panel):
    async def _stop_during_pulse(signal_number):
        process = await start_command("run", extra_toml=build_reset_toml(pulse_sec=10))
        await api.wait_for_state(5, "normal")
        command_id = api.queue_command([])
        await wait_until(lambda: panel.is_output_active)
        process.send_signal(signal_number)
        await process.wait()
        return command_id

    return _stop_during_pulse


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT, signal.SIGHUP])
async def test_signal_during_a_pulse_releases_the_output(stop_during_pulse, panel, signal_number):
    await stop_during_pulse(signal_number)

    assert not panel.is_output_active


async def test_start_up_releases_the_output(start_gateway, api, panel):
    panel.is_output_active = True

    start_gateway()

    await api.wait_for_state(5, "normal")
    assert not panel.is_output_active


async def test_killed_reset_is_reported_and_not_resumed(
    stop_during_pulse, start_command, api, panel
):
    command_id = await stop_during_pulse(signal.SIGKILL)

    await start_command("run")

    result = await api.wait_for_result(command_id)
    assert (result["failureReason"], panel.pulse_count) == ("interrupted", 1)


async def test_release_output_releases_it(run_command, panel):
    panel.is_output_active = True

    exit_code, _ = await run_command("release-output")

    assert (exit_code, panel.is_output_active) == (0, False)


async def test_release_output_fails_when_the_module_refuses(run_command, panel):
    panel.is_release_failing = True

    exit_code, output = await run_command("release-output")

    assert exit_code == 1
    assert "Cannot release the reset output" in output


async def test_read_inputs_summarizes_the_zones(run_command, panel):
    panel.alarms.add(3)

    exit_code, output = await run_command("read-inputs", "--once")

    assert exit_code == 0
    assert "1 alarm, 4 normal" in output


async def test_read_inputs_has_no_side_effects(run_command, api, panel):
    await run_command("read-inputs", "--once")

    assert (panel.writes, api.reports) == ([], [])


async def test_read_inputs_names_the_failed_request(run_command, panel):
    panel.failing_function_codes.add(READ_COILS)

    exit_code, output = await run_command("read-inputs", "--once")

    assert exit_code == 1
    assert "3 normal, 2 unknown" in output
    assert "device 2 coil 4, count 2: Modbus exception code 4" in output


async def test_read_inputs_prints_each_change(start_command, panel):
    process = await start_command("read-inputs", stdout=PIPE)
    await process.stdout.readuntil(b"Ctrl+C to stop.\n")

    panel.alarms.add(2)

    assert b"zone 2: normal -> alarm" in await process.stdout.readline()


async def test_invalid_config_exits_without_a_traceback(run_command):
    exit_code, output = await run_command("run", extra_toml="[camera]")

    assert exit_code == 1
    assert output.splitlines()[1:] == ["  camera.rtsp_url: Field required"]


async def test_polling_notifies_the_watchdog(start_gateway, monkeypatch):
    name = f"bongsu-test-{uuid4()}"
    monkeypatch.setenv("NOTIFY_SOCKET", f"@{name}")
    with socket.socket(socket.AF_UNIX, socket.SOCK_DGRAM) as listener:
        listener.bind(f"\0{name}")
        listener.setblocking(False)

        start_gateway()

        assert await asyncio.get_running_loop().sock_recv(listener, 64) == b"WATCHDOG=1"
