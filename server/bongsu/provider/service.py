from collections.abc import Sequence
from typing import get_args

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.provider.models import ProviderLink
from bongsu.provider.schemas import LinkDefinition, ProviderLinkView
from bongsu.schemas import Language


async def list_links(session: AsyncSession, *, language: Language) -> list[ProviderLinkView]:
    links = await session.scalars(
        select(ProviderLink).filter_by(language=language).order_by(ProviderLink.sort_index)
    )
    return [ProviderLinkView.model_validate(link) for link in links]


async def replace_links(session: AsyncSession, *, links: Sequence[LinkDefinition]) -> None:
    await session.execute(delete(ProviderLink))
    session.add_all(
        ProviderLink(
            language=language,
            sort_index=index,
            title=getattr(link.title, language),
            description=getattr(link.description, language) if link.description else "",
            url=str(link.url),
        )
        for index, link in enumerate(links)
        for language in get_args(Language)
    )
