from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import DatabaseSession, Now
from bongsu.errors import NotFoundError, describe_errors
from bongsu.manual import service
from bongsu.manual.schemas import BookmarkResponse, ManualChanges
from bongsu.schemas import MAX_INT32, Language, Page

router = APIRouter(tags=["manual"])


@router.get("/manual")
async def list_changes(
    session: DatabaseSession,
    user: CurrentUser,
    since: Annotated[int, Query(ge=0, le=MAX_INT32)] = 0,
    language: Language | None = None,
) -> ManualChanges:
    """List every article changed after version `since`. `language` defaults to the user's."""
    return await service.list_changes(session, since=since, language=language or user.language)


@router.get("/bookmarks")
async def list_bookmarks(session: DatabaseSession, user: CurrentUser) -> Page[BookmarkResponse]:
    """List all of the user's bookmarks in one page, newest first."""
    return Page(items=await service.list_bookmarks(session, user_id=user.id), next_cursor=None)


@router.put("/bookmarks/{article_id}", status_code=204, responses=describe_errors(NotFoundError))
async def add_bookmark(
    article_id: UUID, session: DatabaseSession, user: CurrentUser, now: Now
) -> None:
    """Bookmark an article. Idempotent."""
    await service.add_bookmark(session, user_id=user.id, article_id=article_id, now=now)


@router.delete("/bookmarks/{article_id}", status_code=204)
async def remove_bookmark(article_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    """Remove a bookmark. Idempotent."""
    await service.remove_bookmark(session, user_id=user.id, article_id=article_id)
