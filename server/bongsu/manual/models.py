from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base, UuidPrimaryKey


class ArticleCategory(StrEnum):
    INFO = "info"
    RESPONSE = "response"
    REGULATION = "regulation"


class ManualPublication(Base):
    """One version of the guide."""

    __tablename__ = "manual_publications"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    published_at: Mapped[datetime]
    # False when the articles came from the provider's own directory.
    is_bundled: Mapped[bool]


class ManualArticle(Base):
    """An article in every language. A withdrawn row stays, so that phones learn of it."""

    __tablename__ = "manual_articles"

    id: Mapped[UuidPrimaryKey]
    slug: Mapped[str] = mapped_column(unique=True)
    category: Mapped[ArticleCategory]
    position: Mapped[int]
    title_by_language: Mapped[dict[str, str]] = mapped_column(JSONB)
    body_by_language: Mapped[dict[str, str]] = mapped_column(JSONB)
    is_withdrawn: Mapped[bool]
    # The publication that last changed this row.
    version: Mapped[int]


class Bookmark(Base):
    __tablename__ = "bookmarks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    article_id: Mapped[UUID] = mapped_column(ForeignKey("manual_articles.id"), primary_key=True)
    created_at: Mapped[datetime]
