import asyncio
import os
import shutil
import sys
from contextlib import suppress
from pathlib import Path

import pytest

from bongsu_gateway.config import load_config
from bongsu_gateway.service import run_gateway
from tests.fake_api import GATEWAY_KEY, FakeApi
from tests.simulated_panel import ZONES_TOML, SimulatedPanel

GATEWAY_DIRECTORY = Path(__file__).parents[1]


def build_reset_toml(pulse_sec=0.2):
    return f"""
[reset]
activate = {{ table = "coil", address = 0, value = 1 }}
release = {{ table = "coil", address = 0, value = 0 }}
pulse_sec = {pulse_sec}
clear_timeout_sec = 1
"""


def require_program(name):
    """Skip the test when `name` is not on PATH, except in CI, where that is a failure."""
    if shutil.which(name) is None:
        report = pytest.fail if os.environ.get("CI") == "true" else pytest.skip
        report(f"{name} is not on PATH")


@pytest.fixture
async def panel():
    panel = SimulatedPanel()
    await panel.start()
    yield panel
    await panel.stop()


@pytest.fixture
async def api():
    api = FakeApi()
    await api.server.start_server(shutdown_timeout=0.1)
    yield api
    await api.server.close()


@pytest.fixture
def server_toml(api):
    return f'url = "{api.server.make_url("")}"\nkey = "{GATEWAY_KEY}"'


@pytest.fixture
def write_config(tmp_path, panel, server_toml):
    def _write_config(*, extra_toml=None, modbus_toml=None):
        path = tmp_path / "gateway.toml"
        sections = [
            f'database_file = "{tmp_path / "gateway.sqlite3"}"',
            f"[server]\n{server_toml}",
            "[modbus]\ntimeout_sec = 3",
            modbus_toml or f'transport = "tcp"\nhost = "127.0.0.1"\nport = {panel.port}',
            ZONES_TOML,
            build_reset_toml() if extra_toml is None else extra_toml,
        ]
        path.write_text("\n".join(sections))
        return path

    return _write_config


@pytest.fixture
async def start_gateway(write_config):
    """Start the gateway as a task of the test's event loop."""
    tasks = []

    def _start_gateway(**options):
        tasks.append(asyncio.create_task(run_gateway(load_config(write_config(**options)))))

    yield _start_gateway
    for task in tasks:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


@pytest.fixture
async def start_process():
    processes = []

    async def _start_process(*command, **options):
        processes.append(await asyncio.create_subprocess_exec(*command, **options))
        return processes[-1]

    yield _start_process
    for process in processes:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@pytest.fixture
def start_command(write_config, start_process):
    """Start a `bongsu-gateway` command as a process."""

    async def _start_command(*arguments, stdout=None, stderr=None, **options):
        command = [sys.executable, "-m", "bongsu_gateway", *arguments]
        command += ["--config", write_config(**options)]
        return await start_process(*command, cwd=GATEWAY_DIRECTORY, stdout=stdout, stderr=stderr)

    return _start_command
