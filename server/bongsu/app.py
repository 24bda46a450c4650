from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute

from bongsu.background import run_background_tasks
from bongsu.clock import Clock
from bongsu.context import AppContext
from bongsu.error_handlers import add_error_handlers
from bongsu.errors import (
    DatabaseUnavailableError,
    InvalidRequestError,
    PayloadTooLargeError,
    UnauthorizedError,
    describe_errors,
)
from bongsu.health.router import router as health_router
from bongsu.middleware import BodyLimitMiddleware, NoStoreMiddleware
from bongsu.realtime.hub import Hub
from bongsu.receivers.report_queue import ReportQueue
from bongsu.routers import ROUTERS
from bongsu.settings import Settings


def _build_operation_id(route: APIRoute) -> str:
    return f"{route.tags[0]}_{route.name}"


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_background_tasks(app.state.context, app.state.hub):
        yield
    await app.state.context.close_connections()


def create_api() -> FastAPI:
    """Build the routes alone, which needs neither settings nor a database."""
    app = FastAPI(
        title="Bongsu API",
        version="0.1.0",
        lifespan=_manage_lifespan,
        generate_unique_id_function=_build_operation_id,
        responses=describe_errors(
            UnauthorizedError, PayloadTooLargeError, InvalidRequestError, DatabaseUnavailableError
        ),
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    for router in (*ROUTERS, health_router):
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None, clock: Clock | None = None) -> FastAPI:
    context = AppContext(settings or Settings(), clock or Clock())
    app = create_api()
    app.state.context = context
    app.state.hub = hub = Hub(context)
    app.state.report_queue = ReportQueue(context)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    if context.settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=context.settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Date"],
        )
    # Outermost, so that an open socket retains no state of the other middleware.
    app.add_middleware(lambda http_app: socketio.ASGIApp(hub.server, other_asgi_app=http_app))
    return app
