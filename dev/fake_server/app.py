import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from bongsu.error_handlers import add_error_handlers
from bongsu.errors import ApiError
from bongsu.settings import Settings
from dev.fake_server import refusals
from dev.fake_server.routes import accounts, alarms, content, gateway, inspections, resets, sites
from dev.fake_server.seeder import MemorySeeder
from dev.fake_server.store import MemoryStore
from dev.mail_sink import MailSink
from dev.stack.addresses import Addresses
from dev.stack.backend import Backend, serve_mail_page_and_gateways
from dev.stack.network import serve_app

NOTICE = (
    "This is the in-memory fake server: it forgets everything when it stops, and routes outside "
    "its core set answer 501. See docs/development.md."
)


class RouteNotImplementedError(ApiError):
    status_code = 501
    code = "not_implemented"
    detail = "The fake server does not implement this route; use npm run dev"


def create_fake_api() -> FastAPI:
    app = FastAPI(docs_url=None, redoc_url=None)
    app.state.refusals = []
    add_error_handlers(app)
    app.include_router(refusals.router)
    for module in (accounts, alarms, content, gateway, inspections, resets, sites):
        app.include_router(module.router, dependencies=[Depends(refusals.raise_matching_refusal)])

    # A 404 would tell the app that the user has lost access to the site.
    @app.api_route(
        "/{path:path}", methods=["GET", "POST", "PUT", "PATCH", "DELETE"], include_in_schema=False
    )
    async def reject_other_route() -> None:
        raise RouteNotImplementedError

    return app


@asynccontextmanager
async def run_fake_backend(addresses: Addresses) -> AsyncIterator[Backend]:
    # Only the fields that sign and build a camera's URLs are read.
    settings = Settings.model_construct(
        database_url="",
        secret_key=SecretStr(secrets.token_hex()),
        public_url=addresses.get_url("api"),
        stream_url=addresses.get_stream_url(),
    )
    store = MemoryStore(settings, MailSink())
    api = create_fake_api()
    api.state.store = store
    cors_app = CORSMiddleware(
        api, addresses.list_preview_origins(), allow_methods=["*"], allow_headers=["*"]
    )
    app = socketio.ASGIApp(store.socket_server, cors_app)
    async with (
        serve_app(app, addresses.host, addresses.ports["api"]),
        serve_mail_page_and_gateways(addresses, store.mail_sink) as gateways,
    ):
        yield Backend(addresses, MemorySeeder(store), gateways, store.mail_sink, notice=NOTICE)
