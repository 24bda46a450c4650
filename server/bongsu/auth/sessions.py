"""Session tokens. A token names a row, whose expiry moves forward while the phone uses it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.models import User, UserSession
from bongsu.auth.tokens import sign_token, verify_token
from bongsu.realtime.publish import close_session_sockets
from bongsu.schemas import Language
from bongsu.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
# Requests within this interval of the last extension don't write to the session's row.
EXTENSION_INTERVAL = timedelta(minutes=5)
TOKEN_PURPOSE = "session"

# Every request runs this statement, so it is built once.
SELECT_LIVE_SESSION = (
    select(User.id, User.email, User.display_name, User.language, UserSession.last_seen_at)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    email: str
    display_name: str
    language: Language


@dataclass(frozen=True)
class IssuedSession:
    id: UUID
    token: str


async def create_session(
    session: AsyncSession, *, user_id: UUID, settings: Settings, now: datetime
) -> IssuedSession:
    row = UserSession(
        user_id=user_id, created_at=now, last_seen_at=now, expires_at=now + SESSION_LIFETIME
    )
    session.add(row)
    await session.flush()
    token = sign_token(settings, purpose=TOKEN_PURPOSE, subject=str(row.id), expires_at=None)
    return IssuedSession(row.id, token)


async def authenticate_token(
    session: AsyncSession, *, token: str, settings: Settings, now: datetime
) -> AuthenticatedUser | None:
    """Return the user whose live session `token` names, and extend that session."""
    subject = verify_token(settings, token, purpose=TOKEN_PURPOSE, now=now)
    if subject is None:
        return None
    session_id = UUID(subject)
    result = await session.execute(SELECT_LIVE_SESSION, {"session_id": session_id, "now": now})
    row = result.one_or_none()
    if row is None:
        return None
    if now - row.last_seen_at >= EXTENSION_INTERVAL:
        await extend_sessions(session, session_ids=[session_id], now=now)
    return AuthenticatedUser(row.id, session_id, row.email, row.display_name, row.language)


async def extend_sessions(
    session: AsyncSession, *, session_ids: Collection[UUID], now: datetime
) -> None:
    # A locked row is already being extended. Skipping it means that a confirmation never waits
    # for a slow upload from the same phone.
    unlocked_ids = (
        select(UserSession.id)
        .where(
            UserSession.id == any_(literal(list(session_ids), ARRAY(Uuid))),
            UserSession.expires_at > now,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    await session.execute(
        update(UserSession)
        .where(UserSession.id.in_(unlocked_ids))
        .values(last_seen_at=now, expires_at=now + SESSION_LIFETIME, expiry_warned_at=None)
    )


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    """Delete the session, with its push token, and close its sockets."""
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
    await close_session_sockets(session, session_id)
