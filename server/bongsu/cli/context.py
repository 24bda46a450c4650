from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.cli.support import CommandError
from bongsu.context import open_context
from bongsu.files.storage import FileStorage
from bongsu.settings import Settings
from bongsu.sites.models import Site


@dataclass(frozen=True)
class CommandContext:
    session: AsyncSession
    settings: Settings
    storage: FileStorage
    now: datetime

    async def get_site(self, slug: str) -> Site:
        site = await self.session.scalar(select(Site).where(Site.slug == slug.strip().lower()))
        if site is None:
            raise CommandError(f"No site has the slug {slug!r}. `site list` shows every slug.")
        return site


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"BONGSU_{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise CommandError("\n".join(lines)) from None


@asynccontextmanager
async def open_command_context() -> AsyncIterator[CommandContext]:
    settings = load_settings()
    async with open_context(settings) as context, context.session_factory.begin() as session:
        storage = FileStorage(settings.storage_directory)
        yield CommandContext(session, settings, storage, context.clock.now())
