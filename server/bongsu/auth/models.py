from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base, UuidPrimaryKey
from bongsu.schemas import Language


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(Text)
    created_at: Mapped[datetime]


class UserSession(Base):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    expiry_warned_at: Mapped[datetime | None]


class LoginCode(Base):
    """The latest code that was mailed to an address."""

    __tablename__ = "login_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitAttempt(Base):
    """One attempt, which counts against the limit named by `key` until `expires_at`."""

    __tablename__ = "rate_limit_attempts"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key: Mapped[str]
    expires_at: Mapped[datetime]
