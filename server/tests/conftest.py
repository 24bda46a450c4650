"""One migrated database and one running app per pytest process, emptied before each test."""

import asyncio
import socket

import httpx
import pytest
import uvicorn

from bongsu.app import create_app
from bongsu.migrate import upgrade_database
from bongsu.settings import Settings
from tests.support.actors import Gateway, Phone, read_json
from tests.support.clock import FrozenClock
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.factory import Factory
from tests.support.fakes import run_smtp_server, run_webhook_server
from tests.support.sockets import RecordingSocket


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
async def smtp():
    async with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="session")
async def webhook():
    async with run_webhook_server() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def settings(database_url, smtp, webhook, tmp_path_factory):
    return Settings(
        database_url=database_url,
        broker_url="memory://",
        secret_key="test-secret-key-0123456789abcdef0123456789",
        public_url="http://testserver",
        smtp_url=smtp.url,
        mail_from="Bongsu <bongsu@example.com>",
        storage_directory=tmp_path_factory.mktemp("storage"),
        push_webhook_url=webhook.url,
        stream_url=None,
        trusted_proxies=[],
        cors_origins=[],
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, FrozenClock())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def context(app, smtp, webhook):
    """The app's context on empty tables. A mail or push that the test leaves unread fails it."""
    context = app.state.context
    await delete_all_rows(context.engine)
    context.clock.reset()
    yield context
    try:
        smtp.verify_and_reset()
    finally:
        webhook.verify_and_reset()


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def client(app, context):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
async def site(factory):
    return await factory.create_site()


@pytest.fixture
def gateway(client, site):
    return Gateway(client, site)


@pytest.fixture
def create_phone(client, factory, site):
    """Enroll a new user in `site`, with the options of `Factory.create_member`."""

    async def _create_phone(**options):
        return Phone(client, await factory.create_member(site, **options), site)

    return _create_phone


@pytest.fixture
async def phone(create_phone):
    """The phone of Kim, a manager of `site`."""
    return await create_phone(name="Kim")


@pytest.fixture(scope="session")
async def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def connect_socket(server_url, context):
    connections = []

    async def _connect_socket(user, url=server_url):
        connection = RecordingSocket()
        connections.append(connection)
        await connection.connect(url, {"token": user.token})
        return connection

    yield _connect_socket
    for connection in connections:
        await connection.disconnect()


@pytest.fixture
async def fire(gateway, phone):
    """An active fire alarm in zone 3 of `site`, reported through the gateway API."""
    await gateway.report_zone(3, "alarm")
    return await phone.get_open_alarm(3)


@pytest.fixture
async def nonfire(phone, fire):
    """`fire`, after Kim has confirmed it as a detector fault."""
    return read_json(await phone.confirm_alarm(fire))


@pytest.fixture
async def pending_command(phone, nonfire):
    return read_json(await phone.request_reset(nonfire))


@pytest.fixture
async def sent_command(gateway, pending_command):
    [command] = await gateway.poll_commands()
    return command
