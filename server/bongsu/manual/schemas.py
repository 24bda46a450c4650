from datetime import datetime
from uuid import UUID

from pydantic import Field

from bongsu.manual.models import ArticleCategory
from bongsu.schemas import ApiModel, Page


class ArticleResponse(ApiModel):
    id: UUID
    slug: str
    category: ArticleCategory
    position: int = Field(description="Sort key within the category.")
    title: str
    body_markdown: str = Field(description="Empty when the article is withdrawn.")
    version: int
    is_withdrawn: bool


class ManualChanges(Page[ArticleResponse]):
    version: int = Field(description="The value of `since` for the next request.")
    is_snapshot: bool = Field(
        description="`items` is the whole guide, and replaces the client's stored articles."
    )


class BookmarkResponse(ApiModel):
    article_id: UUID
    created_at: datetime
