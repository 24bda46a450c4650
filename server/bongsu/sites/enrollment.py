"""The codes with which a provider lets people join a site. Only a keyed hash is stored."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.rate_limits import RateLimit, enforce_limit, record_attempt
from bongsu.auth.tokens import hash_secret, normalize_code
from bongsu.errors import ApiError
from bongsu.settings import Settings
from bongsu.sites.members import AlreadyJoinedError, add_member
from bongsu.sites.models import EnrollmentCode, Membership, Role

# 0, O, 1, I and L are left out because people confuse them.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10
CODE_SUFFIX_LENGTH = 3
DEFAULT_LIFETIME = timedelta(days=7)

FAILURE_WINDOW = timedelta(hours=1)
MAX_FAILURES_PER_USER = 10

CodeStatus = Literal["active", "used", "expired", "revoked"]


class UnknownCodeError(ApiError):
    status_code = 404
    code = "unknown_code"
    detail = "No such enrollment code exists"


class ExpiredCodeError(ApiError):
    status_code = 410
    code = "expired_code"
    detail = "The enrollment code has expired, has been used up or has been revoked"


@dataclass(frozen=True)
class IssuedEnrollmentCode:
    id: UUID
    code: str
    expires_at: datetime


async def create_enrollment_code(
    session: AsyncSession,
    *,
    site_id: UUID,
    role: Role,
    can_reset: bool,
    settings: Settings,
    now: datetime,
    max_use_count: int = 1,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> IssuedEnrollmentCode:
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    row = EnrollmentCode(
        site_id=site_id,
        code_hash=_hash_code(settings, code),
        code_suffix=code[-CODE_SUFFIX_LENGTH:],
        role=role,
        can_reset=can_reset or role == "manager",
        max_use_count=max_use_count,
        created_at=now,
        expires_at=now + lifetime,
    )
    session.add(row)
    await session.flush()
    return IssuedEnrollmentCode(row.id, code, row.expires_at)


def get_code_status(code: EnrollmentCode, now: datetime) -> CodeStatus:
    if code.revoked_at is not None:
        return "revoked"
    if code.use_count >= code.max_use_count:
        return "used"
    return "expired" if code.expires_at <= now else "active"


async def redeem_enrollment_code(
    session: AsyncSession, *, code: str, user_id: UUID, settings: Settings, now: datetime
) -> UUID:
    """Add the user to the code's site and return its id. A failed attempt is committed."""
    failure_limit = RateLimit(f"join-failure:{user_id}", MAX_FAILURES_PER_USER, FAILURE_WINDOW)
    await enforce_limit(session, failure_limit, now=now)

    row = await _lock_code(session, settings, code)
    # Someone who enters their code twice is told that they have joined, not that it is used up.
    if row is not None and await session.get(Membership, (row.site_id, user_id)) is not None:
        raise AlreadyJoinedError(site_id=str(row.site_id))
    if row is None or get_code_status(row, now) != "active":
        record_attempt(session, failure_limit, now=now)
        await session.commit()
        raise UnknownCodeError if row is None else ExpiredCodeError

    row.use_count += 1
    await add_member(
        session,
        site_id=row.site_id,
        user_id=user_id,
        role=row.role,
        can_reset=row.can_reset,
        now=now,
    )
    return row.site_id


async def list_enrollment_codes(session: AsyncSession, *, site_id: UUID) -> list[EnrollmentCode]:
    statement = select(EnrollmentCode).filter_by(site_id=site_id)
    return list(await session.scalars(statement.order_by(EnrollmentCode.created_at.desc())))


async def revoke_enrollment_code(
    session: AsyncSession, *, code_or_id: str, settings: Settings, now: datetime
) -> EnrollmentCode:
    try:
        code_id = UUID(code_or_id)
    except ValueError:
        row = await _lock_code(session, settings, code_or_id)
    else:
        row = await session.get(EnrollmentCode, code_id)
    if row is None:
        raise UnknownCodeError
    row.revoked_at = row.revoked_at or now
    return row


async def _lock_code(session: AsyncSession, settings: Settings, code: str) -> EnrollmentCode | None:
    statement = select(EnrollmentCode).filter_by(code_hash=_hash_code(settings, code))
    return (await session.scalars(statement.with_for_update())).one_or_none()


def _hash_code(settings: Settings, code: str) -> str:
    return hash_secret(settings, purpose="enrollment-code", value=normalize_code(code))
