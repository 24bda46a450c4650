"""Publishing inside a transaction: every API process receives the messages when it commits."""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from bongsu.realtime.messages import CHANNEL, Message, build_site_event, encode_messages
from bongsu.schemas import ApiModel

# The payloads are lines of one string, because psycopg escapes the items of an array in Python.
NOTIFY = text(f"""
    SELECT count(pg_notify('{CHANNEL}', payload))
    FROM unnest(string_to_array(:payloads, chr(10))) AS payload
""")


async def publish_messages(session: AsyncSession | AsyncConnection, *messages: Message) -> None:
    if messages:
        await session.execute(NOTIFY, {"payloads": encode_messages(messages)})


async def emit_to_site(
    session: AsyncSession, site_id: UUID, event_name: str, payload: ApiModel
) -> None:
    await publish_messages(session, build_site_event(site_id, event_name, payload))


async def add_user_to_site(session: AsyncSession, user_id: UUID, site_id: UUID) -> None:
    await publish_messages(session, Message("join", [str(user_id)], str(site_id)))


async def remove_user_from_site(session: AsyncSession, user_id: UUID, site_id: UUID) -> None:
    await publish_messages(session, Message("leave", [str(user_id)], str(site_id)))


async def close_session_sockets(session: AsyncSession, session_id: UUID) -> None:
    await publish_messages(session, Message("disconnect", [str(session_id)]))
