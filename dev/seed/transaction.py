"""Makes many requests and jobs of the real server commit together."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from sqlalchemy import StaticPool
from sqlalchemy.ext.asyncio import create_async_engine

from bongsu.context import AppContext
from dev.stack.database import build_libpq_url


class DeferredCommitConnection(psycopg.AsyncConnection):
    """Ignores its callers' transaction boundaries. Closing it without `commit_all` discards all."""

    async def commit(self) -> None:
        pass

    async def rollback(self) -> None:
        pass

    async def commit_all(self) -> None:
        await super().commit()


@asynccontextmanager
async def use_single_transaction(context: AppContext) -> AsyncIterator[None]:
    """Bind `context` to one transaction, which commits only if the block succeeds."""
    connection = await DeferredCommitConnection.connect(
        build_libpq_url(context.settings.database_url)
    )

    async def get_connection() -> DeferredCommitConnection:
        return connection

    context.engine = context.alarm_engine = create_async_engine(
        "postgresql+psycopg://", async_creator=get_connection, poolclass=StaticPool
    )
    context.session_factory.configure(bind=context.engine)
    try:
        yield
        await connection.commit_all()
    finally:
        await connection.close()
