import os
import socket
import subprocess
import sys

import pytest

from dev.paths import REPOSITORY_DIRECTORY
from dev.stack.addresses import find_free_addresses
from dev.stack.errors import StackError
from dev.stack.network import LOOPBACK_HOST, reserve_port
from dev.stack.processes import ChildProcess
from dev.stack.real_backend import run_temporary_backend
from dev.tests.scenario import open_scenario


def run_launcher_without_database(**ports):
    ports = {**find_free_addresses().ports, **ports}
    options = [f"--{service}-port={port}" for service, port in ports.items()]
    database_url = f"postgresql://user:hunter2@{LOOPBACK_HOST}:{reserve_port()}/bongsu"
    return subprocess.run(
        [sys.executable, "-m", "dev.launcher", *options],
        cwd=REPOSITORY_DIRECTORY,
        env={**os.environ, "BONGSU_DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


def test_an_unreachable_database_gets_one_line_without_the_password():
    result = run_launcher_without_database()

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "set BONGSU_DATABASE_URL=" in line
    assert "hunter2" not in line


def test_a_port_in_use_gets_one_line_that_names_the_option():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        result = run_launcher_without_database(metro=listener.getsockname()[1])

    [line] = result.stderr.splitlines()
    assert "--metro-port" in line


async def test_the_backend_runs_without_redis_and_says_what_to_set(monkeypatch):
    monkeypatch.setenv("BONGSU_BROKER_URL", f"redis://{LOOPBACK_HOST}:{reserve_port()}/0")

    async with (
        run_temporary_backend(find_free_addresses()) as backend,
        open_scenario(backend) as scenario,
    ):
        await scenario.raise_fire()

        assert await scenario.get_receiver_state() == "fire"
        assert "BONGSU_BROKER_URL" in backend.notice


async def test_a_process_that_exits_before_it_listens_is_reported():
    process = ChildProcess("api", ["sh", "-c", "exit 3"], address=(LOOPBACK_HOST, reserve_port()))

    with pytest.raises(StackError, match="api process exited with code 3"):
        await process.start()


async def test_stopping_a_process_stops_its_descendants(tmp_path):
    port = reserve_port()
    script = f"{sys.executable} -m http.server -b {LOOPBACK_HOST} {port} & wait"

    async with ChildProcess(
        "shell", ["sh", "-c", script], address=(LOOPBACK_HOST, port), working_directory=tmp_path
    ):
        pass

    with pytest.raises(ConnectionRefusedError):
        socket.create_connection((LOOPBACK_HOST, port))
