"""Runs the server's real processes, configured through the environment."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager, suppress
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SEC = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_module(settings, *arguments):
    environment = {
        **{name: value for name, value in os.environ.items() if not name.startswith("BONGSU_")},
        "BONGSU_DATABASE_URL": settings.database_url,
        "BONGSU_BROKER_URL": settings.broker_url,
        "BONGSU_SECRET_KEY": settings.secret_key.get_secret_value(),
        "BONGSU_SMTP_URL": str(settings.smtp_url),
        "BONGSU_STORAGE_DIRECTORY": str(settings.storage_directory),
        "BONGSU_PUSH_WEBHOOK_URL": str(settings.push_webhook_url),
    }
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            process.kill()


async def wait_for_health(client, is_expected):
    async with asyncio.timeout(START_TIMEOUT_SEC):
        while True:
            with suppress(httpx.TransportError):
                response = await client.get("/health")
                if response.is_success and is_expected(response.json()):
                    return
            await asyncio.sleep(0.1)


@asynccontextmanager
async def run_api_process(settings):
    """Yield a client of a new API process."""
    port = find_free_port()
    with run_module(settings, "bongsu", "serve", "--host", "127.0.0.1", "--port", str(port)):
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=90, trust_env=False
        ) as client:
            await wait_for_health(client, lambda health: health["status"] == "ok")
            yield client
