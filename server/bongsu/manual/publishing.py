from dataclasses import asdict, dataclass, field
from datetime import datetime

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.manual.models import ManualArticle, ManualPublication
from bongsu.manual.sources import BUNDLED_DIRECTORY, ArticleSource, load_sources


@dataclass
class PublishResult:
    version: int
    added_slugs: list[str] = field(default_factory=list)
    updated_slugs: list[str] = field(default_factory=list)
    withdrawn_slugs: list[str] = field(default_factory=list)


async def publish_articles(
    session: AsyncSession, *, sources: list[ArticleSource], is_bundled: bool, now: datetime
) -> PublishResult:
    """Make the published guide equal to `sources`. Only changed articles get the new version."""
    latest = await lock_latest_publication(session)
    result = PublishResult(version=latest.version if latest else 0)
    next_version = result.version + 1
    articles = {article.slug: article for article in await session.scalars(select(ManualArticle))}

    for source in sources:
        values = asdict(source) | {"is_withdrawn": False}
        article = articles.pop(source.slug, None)
        if article is None:
            session.add(ManualArticle(**values, version=next_version))
            result.added_slugs.append(source.slug)
        elif any(getattr(article, name) != value for name, value in values.items()):
            await session.merge(ManualArticle(**values, id=article.id, version=next_version))
            result.updated_slugs.append(source.slug)

    for article in articles.values():
        if not article.is_withdrawn:
            article.is_withdrawn = True
            article.version = next_version
            result.withdrawn_slugs.append(article.slug)

    has_changes = result.added_slugs or result.updated_slugs or result.withdrawn_slugs
    if has_changes or latest is None or latest.is_bundled != is_bundled:
        session.add(
            ManualPublication(version=next_version, published_at=now, is_bundled=is_bundled)
        )
        result.version = next_version
    return result


async def update_bundled_articles(session: AsyncSession, *, now: datetime) -> None:
    """Publish this release's articles, unless the provider has published its own."""
    latest = await lock_latest_publication(session)
    if latest is None or latest.is_bundled:
        sources = load_sources(BUNDLED_DIRECTORY)
        await publish_articles(session, sources=sources, is_bundled=True, now=now)


async def lock_latest_publication(session: AsyncSession) -> ManualPublication | None:
    """Serialize publishers, so that versions commit in order. Readers are not blocked."""
    await session.execute(text("LOCK TABLE manual_publications IN EXCLUSIVE MODE"))
    newest_first = select(ManualPublication).order_by(ManualPublication.version.desc())
    return (await session.scalars(newest_first.limit(1))).first()
