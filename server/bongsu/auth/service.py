from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.models import User, UserSession
from bongsu.auth.schemas import MAX_DISPLAY_NAME_LENGTH, ProfileUpdate
from bongsu.auth.sessions import revoke_session
from bongsu.errors import UnauthorizedError
from bongsu.schemas import Language
from bongsu.sites.members import leave_all_sites

DEFAULT_LANGUAGE: Language = "en"


async def get_or_create_user(
    session: AsyncSession, *, email: str, language: Language | None, now: datetime
) -> User:
    """Return the account of the normalized `email`. A `language` replaces the stored one."""
    statement = (
        insert(User)
        .values(
            email=email,
            display_name=email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH],
            language=language or DEFAULT_LANGUAGE,
            created_at=now,
        )
        .on_conflict_do_update(
            index_elements=[User.email], set_={"language": language or User.language}
        )
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def get_account_language(session: AsyncSession, *, email: str) -> Language:
    language = await session.scalar(select(User.language).where(User.email == email))
    return language or DEFAULT_LANGUAGE


async def get_user(session: AsyncSession, *, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        # Another phone deleted the account after this request was authenticated.
        raise UnauthorizedError
    return user


async def update_profile(session: AsyncSession, *, user_id: UUID, update: ProfileUpdate) -> User:
    user = await get_user(session, user_id=user_id)
    user.display_name = update.display_name or user.display_name
    user.language = update.language or user.language
    return user


async def delete_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Delete the user and their personal rows. Records keep their own copy of the user's name."""
    await leave_all_sites(session, user_id=user_id, now=now)
    session_ids = await session.scalars(select(UserSession.id).filter_by(user_id=user_id))
    for session_id in session_ids:
        await revoke_session(session, session_id=session_id)
    await session.execute(delete(User).where(User.id == user_id))
