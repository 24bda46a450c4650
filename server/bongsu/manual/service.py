from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.errors import NotFoundError
from bongsu.manual.models import Bookmark, ManualArticle, ManualPublication
from bongsu.manual.schemas import ArticleResponse, BookmarkResponse, ManualChanges
from bongsu.schemas import Language


async def list_changes(session: AsyncSession, *, since: int, language: Language) -> ManualChanges:
    # The version is read first: a publication that commits between the two statements is then
    # sent again on the next request, instead of being skipped.
    version = await session.scalar(select(func.max(ManualPublication.version))) or 0
    # A client is ahead of the server after the database has been restored from a backup.
    is_snapshot = since == 0 or since > version
    articles = await session.scalars(
        select(ManualArticle)
        .where(~ManualArticle.is_withdrawn if is_snapshot else ManualArticle.version > since)
        .order_by(ManualArticle.category, ManualArticle.position, ManualArticle.slug)
    )
    return ManualChanges(
        items=[build_article_response(article, language) for article in articles],
        next_cursor=None,
        version=version,
        is_snapshot=is_snapshot,
    )


def build_article_response(article: ManualArticle, language: Language) -> ArticleResponse:
    return ArticleResponse(
        id=article.id,
        slug=article.slug,
        category=article.category,
        position=article.position,
        title=article.title_by_language[language],
        body_markdown="" if article.is_withdrawn else article.body_by_language[language],
        version=article.version,
        is_withdrawn=article.is_withdrawn,
    )


async def list_bookmarks(session: AsyncSession, *, user_id: UUID) -> list[BookmarkResponse]:
    bookmarks = await session.scalars(
        select(Bookmark)
        .where(Bookmark.user_id == user_id)
        .order_by(Bookmark.created_at.desc(), Bookmark.article_id)
    )
    return [BookmarkResponse.model_validate(bookmark) for bookmark in bookmarks]


async def add_bookmark(
    session: AsyncSession, *, user_id: UUID, article_id: UUID, now: datetime
) -> None:
    if await session.get(ManualArticle, article_id) is None:
        raise NotFoundError(f"No article has the id {article_id}")
    await session.execute(
        insert(Bookmark)
        .values(user_id=user_id, article_id=article_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def remove_bookmark(session: AsyncSession, *, user_id: UUID, article_id: UUID) -> None:
    await session.execute(
        delete(Bookmark).where(Bookmark.user_id == user_id, Bookmark.article_id == article_id)
    )
