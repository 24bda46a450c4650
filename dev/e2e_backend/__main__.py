"""Starts a temporary stack, prints its URLs as one JSON line, and runs until stdin closes.

The one argument selects the server: `real` or `fake`.
"""

import asyncio
import json
import sys

from dev.e2e_backend.fixtures import create_fixtures_app
from dev.fake_server.app import run_fake_backend
from dev.stack.addresses import find_free_addresses
from dev.stack.bundlers import build_preview_process
from dev.stack.network import serve_app
from dev.stack.processes import run_until_interrupted
from dev.stack.real_backend import run_temporary_backend

BACKEND_RUNNERS = {"real": run_temporary_backend, "fake": run_fake_backend}


async def wait_until_stdin_closes() -> None:
    """This also returns when the test runner is killed, so no stack outlives its tests."""
    reader = asyncio.StreamReader()
    await asyncio.get_running_loop().connect_read_pipe(
        lambda: asyncio.StreamReaderProtocol(reader), sys.stdin
    )
    await reader.read()


async def run_test_stack() -> None:
    addresses = find_free_addresses()
    async with (
        BACKEND_RUNNERS[sys.argv[1]](addresses) as backend,
        serve_app(create_fixtures_app(backend)) as fixtures_url,
        build_preview_process(addresses, is_static=True),
    ):
        urls = {f"{service}Url": addresses.get_url(service) for service in addresses.ports}
        details = {**urls, "fixturesUrl": fixtures_url, "environment": backend.environment}
        print(json.dumps(details), flush=True)
        await wait_until_stdin_closes()


if __name__ == "__main__":
    run_until_interrupted(run_test_stack)
