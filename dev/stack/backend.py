"""A running API, real or fake, with the mail page and the fake gateways beside it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from dev.fake_gateway.app import GatewayPool, create_gateway_app, open_gateway_pool
from dev.mail_sink import MailSink, create_mail_app
from dev.seed.seeder import Seeder
from dev.stack.addresses import Addresses
from dev.stack.network import serve_app
from dev.stack.processes import ChildProcess


@dataclass(frozen=True)
class Backend:
    addresses: Addresses
    seeder: Seeder
    gateways: GatewayPool
    mail_sink: MailSink
    environment: dict[str, str] = field(default_factory=dict)
    processes: list[ChildProcess] = field(default_factory=list)
    notice: str | None = None  # What this backend lacks.


@asynccontextmanager
async def serve_mail_page_and_gateways(
    addresses: Addresses, mail_sink: MailSink
) -> AsyncIterator[GatewayPool]:
    async with (
        open_gateway_pool(addresses.get_url("api")) as pool,
        serve_app(create_gateway_app(pool), addresses.host, addresses.ports["gateway"]),
        serve_app(create_mail_app(mail_sink), addresses.host, addresses.ports["mail"]),
    ):
        yield pool
