from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.auth.models import UserSession
from bongsu.database import Base, UuidPrimaryKey


class NotificationType(StrEnum):
    FIRE = "fire"
    FAULT = "fault"
    RECEIVER_OFFLINE = "receiver_offline"
    TEST = "test"


class Notification(Base):
    """The content that all recipients share. It is worded per language at each attempt."""

    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    type: Mapped[NotificationType]
    site_id: Mapped[UUID | None]
    alarm_id: Mapped[UUID | None]
    data: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    # No attempt starts after this time. Cancelling a notification moves it to the present.
    expires_at: Mapped[datetime]


class Delivery(Base):
    """The outbox: one notification for one session.

    It has no foreign keys, so that a concurrent sign-out or account deletion can neither block
    nor fail the transaction that stores a fire. Each attempt checks the session instead.
    """

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(
            "ix_deliveries_due",
            "attempt_count",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null when no further attempt is needed.
    next_attempt_at: Mapped[datetime | None]
    # When the push webhook first accepted it; without a push, when it was first emitted.
    sent_at: Mapped[datetime | None]
    # When the phone reported that it displayed the notification.
    acknowledged_at: Mapped[datetime | None]


class PushToken(Base):
    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserSession.id, ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[str]
