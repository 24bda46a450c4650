"""Sliding-window limits. They are stored in the database, so that all API processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.models import RateLimitAttempt
from bongsu.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempt_count: int
    window: timedelta


async def enforce_limit(session: AsyncSession, limit: RateLimit, *, now: datetime) -> None:
    """Raise RateLimitedError when `limit` is used up.

    The key stays locked until the transaction ends, so concurrent attempts can't exceed the limit.
    """
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(limit.key, 0))))
    blocked_until = await session.scalar(
        select(RateLimitAttempt.expires_at)
        .where(RateLimitAttempt.key == limit.key, RateLimitAttempt.expires_at > now)
        .order_by(RateLimitAttempt.expires_at.desc())
        .offset(limit.max_attempt_count - 1)
        .limit(1)
    )
    if blocked_until is not None:
        raise RateLimitedError(retry_after_sec=math.ceil((blocked_until - now).total_seconds()))


def record_attempt(session: AsyncSession, limit: RateLimit, *, now: datetime) -> UUID:
    attempt = RateLimitAttempt(id=uuid4(), key=limit.key, expires_at=now + limit.window)
    session.add(attempt)
    return attempt.id


async def delete_attempt(session: AsyncSession, attempt_id: UUID) -> None:
    await session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id == attempt_id))
