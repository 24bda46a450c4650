"""Route dependencies. They are coroutines because FastAPI runs plain functions in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.context import AppContext
from bongsu.settings import Settings


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: Context) -> Settings:
    return context.settings


async def get_now(context: Context) -> datetime:
    return context.clock.now()


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with context.session_factory() as session:
        yield session
        await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
Now = Annotated[datetime, Depends(get_now)]
# The function scope ends before the response starts, so a 2xx status implies a commit.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
