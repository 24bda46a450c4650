"""The real server's settings and processes."""

import os
import secrets
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import uuid4

import redis

from bongsu.settings import Settings
from dev.paths import SERVER_DIRECTORY
from dev.stack.processes import ChildProcess


class ServerConfiguration:
    """The same values as `Settings` for this process and as BONGSU_* variables for its children."""

    def __init__(self, data_directory: Path, **values: str) -> None:
        all_values: dict[str, Any] = {
            "secret_key": get_or_create_secret_key(data_directory / "secret-key"),
            "storage_directory": str(data_directory / "storage"),
            "mail_from": "Bongsu <bongsu@example.com>",
            # An inherited variable must not connect a development stack to a real push relay.
            "push_webhook_url": None,
            **values,
        }
        self.settings = Settings(**all_values)
        self.environment = {
            f"BONGSU_{name.upper()}": value or "" for name, value in all_values.items()
        }
        self.environment["PYTHONPATH"] = str(SERVER_DIRECTORY)


def get_or_create_secret_key(path: Path) -> str:
    """The key is kept, so that sessions outlive a restart of the stack."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def get_broker_url() -> str:
    return os.environ.get("BONGSU_BROKER_URL") or Settings.model_fields["broker_url"].default


async def migrate_database(configuration: ServerConfiguration) -> None:
    command = [sys.executable, "-m", "bongsu", "migrate"]
    async with ChildProcess("migrate", command, environment=configuration.environment) as process:
        await process.wait_for_success()


def build_api_process(
    configuration: ServerConfiguration, host: str, port: int, name: str = "api"
) -> ChildProcess:
    command = [sys.executable, "-m", "bongsu", "serve", "--host", host, "--port", str(port)]
    return ChildProcess(name, command, address=(host, port), environment=configuration.environment)


def is_broker_reachable(broker_url: str) -> bool:
    try:
        with redis.Redis.from_url(broker_url, socket_connect_timeout=2, socket_timeout=2) as client:
            return bool(client.ping())
    except (redis.RedisError, ValueError):
        return False


@asynccontextmanager
async def run_celery(
    configuration: ServerConfiguration,
) -> AsyncIterator[tuple[ChildProcess, ChildProcess]]:
    """Run a worker and beat on Redis keys of their own, yield both, and delete the keys after."""
    key_prefix = f"bongsu-{uuid4().hex}:"
    environment = {**configuration.environment, "BROKER_KEY_PREFIX": key_prefix}
    celery = [sys.executable, "-m", "celery", "--quiet", "--app", "dev.stack.worker"]
    worker_command = [*celery, "worker", "--pool", "solo", "--without-mingle", "--without-gossip"]
    try:
        with TemporaryDirectory() as schedule_directory:
            beat_command = [*celery, "beat", "--schedule", str(Path(schedule_directory, "beat"))]
            async with (
                ChildProcess("worker", worker_command, environment=environment) as worker,
                ChildProcess("beat", beat_command, environment=environment) as beat,
            ):
                yield worker, beat
    finally:
        with (
            suppress(redis.RedisError),
            redis.Redis.from_url(configuration.settings.broker_url) as client,
        ):
            for key in client.scan_iter(f"{key_prefix}*"):
                client.delete(key)
