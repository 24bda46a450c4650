"""The real server, as the launcher and the tests run it."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from bongsu.context import open_context
from dev.mail_sink import MailSink, serve_smtp
from dev.seed.database_seeder import DatabaseSeeder
from dev.stack.addresses import Addresses
from dev.stack.backend import Backend, serve_mail_page_and_gateways
from dev.stack.database import create_temporary_database, get_database_url
from dev.stack.processes import ChildProcess
from dev.stack.server import (
    ServerConfiguration,
    build_api_process,
    get_broker_url,
    is_broker_reachable,
    migrate_database,
    run_celery,
)

NO_BROKER_NOTICE = (
    "Redis is unreachable, so Celery is off: the API runs the periodic jobs itself. "
    "Alarms work without it. Start Redis, or set BONGSU_BROKER_URL=redis://HOST:PORT/0."
)


@asynccontextmanager
async def run_real_backend(
    addresses: Addresses, database_url: str, data_directory: Path
) -> AsyncIterator[Backend]:
    async with AsyncExitStack() as stack:
        mail_sink = MailSink()
        configuration = ServerConfiguration(
            data_directory,
            database_url=database_url,
            broker_url=get_broker_url(),
            public_url=addresses.get_url("api"),
            smtp_url=await stack.enter_async_context(serve_smtp(mail_sink)),
            stream_url=addresses.get_stream_url(),
            cors_origins=",".join(addresses.list_preview_origins()),
        )
        await migrate_database(configuration)
        context = await stack.enter_async_context(open_context(configuration.settings))
        seeder = DatabaseSeeder(context, data_directory / "sites")
        await seeder.seed_provider_links()

        processes: list[ChildProcess] = []
        has_broker = is_broker_reachable(configuration.settings.broker_url)
        if has_broker:
            processes += await stack.enter_async_context(run_celery(configuration))
        api_process = build_api_process(configuration, addresses.host, addresses.ports["api"])
        processes.append(await stack.enter_async_context(api_process))
        async with serve_mail_page_and_gateways(addresses, mail_sink) as gateways:
            yield Backend(
                addresses=addresses,
                seeder=seeder,
                gateways=gateways,
                mail_sink=mail_sink,
                environment=configuration.environment,
                processes=processes,
                notice=None if has_broker else NO_BROKER_NOTICE,
            )


@asynccontextmanager
async def run_temporary_backend(addresses: Addresses) -> AsyncIterator[Backend]:
    """Run the real backend on a database and files that are deleted afterwards."""
    with (
        create_temporary_database(get_database_url()) as database_url,
        TemporaryDirectory(prefix="bongsu-") as data_directory,
    ):
        async with run_real_backend(addresses, database_url, Path(data_directory)) as backend:
            yield backend
