"""Two API processes, Celery and everything that they depend on."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from starlette.routing import request_response

from bongsu.context import AppContext, open_context
from dev.fault_injection.services import PushRelay, run_postgres, run_redis
from dev.mail_sink import MailSink, serve_smtp
from dev.seed.database_seeder import DatabaseSeeder
from dev.stack.network import LOOPBACK_HOST, reserve_port, serve_app
from dev.stack.processes import ChildProcess
from dev.stack.server import ServerConfiguration, build_api_process, migrate_database, run_celery

API_PROCESS_COUNT = 2


@dataclass(frozen=True)
class Deployment:
    postgres: ChildProcess
    redis: ChildProcess
    worker: ChildProcess
    api_processes_by_url: dict[str, ChildProcess]
    push_relay: PushRelay
    mail_sink: MailSink
    context: AppContext
    seeder: DatabaseSeeder


@asynccontextmanager
async def run_deployment() -> AsyncIterator[Deployment]:
    async with AsyncExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="bongsu-")))
        postgres, database_url = await stack.enter_async_context(run_postgres())
        redis, broker_url = await stack.enter_async_context(run_redis(directory))
        push_relay, mail_sink = PushRelay(), MailSink()
        push_app = request_response(push_relay.receive_push)
        configuration = ServerConfiguration(
            directory,
            database_url=database_url,
            broker_url=broker_url,
            smtp_url=await stack.enter_async_context(serve_smtp(mail_sink)),
            push_webhook_url=await stack.enter_async_context(serve_app(push_app)),
        )
        await migrate_database(configuration)
        worker, _ = await stack.enter_async_context(run_celery(configuration))
        api_processes_by_url = {}
        for index in range(API_PROCESS_COUNT):
            port = reserve_port()
            process = build_api_process(configuration, LOOPBACK_HOST, port, f"api-{index + 1}")
            await stack.enter_async_context(process)
            api_processes_by_url[f"http://{LOOPBACK_HOST}:{port}"] = process
        context = await stack.enter_async_context(open_context(configuration.settings))
        yield Deployment(
            postgres=postgres,
            redis=redis,
            worker=worker,
            api_processes_by_url=api_processes_by_url,
            push_relay=push_relay,
            mail_sink=mail_sink,
            context=context,
            seeder=DatabaseSeeder(context, directory / "sites"),
        )
