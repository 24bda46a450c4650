"""Runs the app against the in-memory fake server, with no PostgreSQL and no Redis."""

from dev.fake_server.app import run_fake_backend
from dev.launcher import serve_app_on_backend
from dev.stack.addresses import parse_addresses
from dev.stack.processes import run_until_interrupted


async def run_fake_stack() -> None:
    async with run_fake_backend(parse_addresses("npm run dev:fake-server", __doc__)) as backend:
        await serve_app_on_backend(backend)


if __name__ == "__main__":
    run_until_interrupted(run_fake_stack)
