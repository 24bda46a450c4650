"""Ports, HTTP clients, and HTTP servers that run inside this process."""

import asyncio
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import httpx
import uvicorn
from starlette.types import ASGIApp

from dev.stack.errors import StackError

LOOPBACK_HOST = "127.0.0.1"


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave signals to the program that embeds the server."""
        yield


def reserve_port() -> int:
    """Return a free loopback port.

    One closed connection leaves the port in TIME_WAIT. For a minute the operating system then
    assigns it to no other socket, while a server that sets SO_REUSEADDR can bind it.
    """
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        socket.create_connection(listener.getsockname()),
    ):
        listener.accept()[0].close()
        return int(listener.getsockname()[1])


def require_free_port(host: str, port: int, option_name: str) -> None:
    try:
        socket.create_server((host, port)).close()
    except (OSError, OverflowError) as error:
        raise StackError(
            f"Cannot listen on {host}:{port} ({error}). Pass another --host or {option_name}."
        ) from error


def create_http_client(base_url: str) -> httpx.AsyncClient:
    """The client ignores proxy variables, because `base_url` is on this machine."""
    return httpx.AsyncClient(base_url=base_url, timeout=30, trust_env=False)


@asynccontextmanager
async def serve_app(app: ASGIApp, host: str = LOOPBACK_HOST, port: int = 0) -> AsyncIterator[str]:
    """Serve `app` and yield its URL. With `port` 0 the operating system chooses the port."""
    config = uvicorn.Config(
        app, log_config=None, lifespan="off", timeout_keep_alive=75, timeout_graceful_shutdown=3
    )
    server = EmbeddedServer(config)
    with socket.create_server((host, port)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://{host}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
