"""A PostgreSQL, a Redis and a push relay on loopback, which belong to one run."""

import asyncio
import os
import shutil
import signal
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import psycopg
from fastapi import Request, Response
from starlette.requests import ClientDisconnect

from dev.stack.errors import StackError
from dev.stack.network import LOOPBACK_HOST, reserve_port
from dev.stack.processes import ChildProcess


class PushRelay:
    def __init__(self) -> None:
        self.is_failing = False
        self.refusal_count = 0
        self.pushes: asyncio.Queue[tuple[str, UUID]] = asyncio.Queue()

    async def receive_push(self, request: Request) -> Response:
        if self.is_failing:
            self.refusal_count += 1
            return Response(status_code=503)
        try:
            push = await request.json()
        except ClientDisconnect:
            return Response(status_code=400)
        self.pushes.put_nowait((push["token"], UUID(push["notificationId"])))
        return Response()


def find_program(name: str) -> str:
    if path := shutil.which(name):
        return path
    raise StackError(f"Fault injection starts its own PostgreSQL and Redis: put {name} on PATH.")


async def wait_for_postgres(database_url: str) -> None:
    """PostgreSQL listens before it accepts queries."""
    async with asyncio.timeout(60):
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(database_url):
                    return
            except psycopg.OperationalError:
                await asyncio.sleep(0.2)


def find_postgres_directory() -> Path:
    return Path(subprocess.check_output([find_program("pg_config"), "--bindir"], text=True).strip())


@asynccontextmanager
async def run_postgres() -> AsyncIterator[tuple[ChildProcess, str]]:
    program_directory = find_postgres_directory()
    # PostgreSQL requires an unprivileged user.
    user = "nobody" if os.geteuid() == 0 else None
    port = reserve_port()
    with TemporaryDirectory(prefix="bongsu-postgres-") as directory:
        if user:
            shutil.chown(directory, user)
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        async with ChildProcess(
            "initdb",
            [program_directory / "initdb", *initdb_options, "--no-sync", directory],
            working_directory=Path(directory),
            user=user,
        ) as initdb:
            await initdb.wait_for_success()
        options = ["-D", directory, "-k", "", "-h", LOOPBACK_HOST, "-p", str(port)]
        async with ChildProcess(
            "postgres",
            [program_directory / "postgres", *options],
            address=(LOOPBACK_HOST, port),
            working_directory=Path(directory),
            user=user,
            # An immediate shutdown: no checkpoint, so the next start runs crash recovery.
            stop_signal=signal.SIGQUIT,
        ) as process:
            database_url = f"postgresql://postgres@{LOOPBACK_HOST}:{port}/postgres"
            await wait_for_postgres(database_url)
            yield process, database_url


@asynccontextmanager
async def run_redis(directory: Path) -> AsyncIterator[tuple[ChildProcess, str]]:
    port = reserve_port()
    async with ChildProcess(
        "redis",
        [find_program("redis-server"), "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""],
        address=(LOOPBACK_HOST, port),
        working_directory=directory,
    ) as process:
        yield process, f"redis://{LOOPBACK_HOST}:{port}/0"
