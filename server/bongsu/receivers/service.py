import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.realtime.publish import emit_to_site
from bongsu.receivers.models import Receiver, Zone, ZoneState
from bongsu.receivers.schemas import ReceiverStateChange, ReceiverView, ZoneView
from bongsu.receivers.state import build_state_column

ZONE_LIST = TypeAdapter(list[ZoneView])


def hash_gateway_key(key: str) -> str:
    """The hash is unkeyed, so that rotating the secret key disconnects no gateway."""
    return hashlib.sha256(key.encode()).hexdigest()


async def replace_gateway_key(session: AsyncSession, *, site_id: UUID) -> str:
    """Return a new key for the site's receiver, which invalidates the previous one."""
    key = secrets.token_hex(32)
    await session.execute(
        update(Receiver)
        .where(Receiver.site_id == site_id)
        .values(gateway_key_hash=hash_gateway_key(key))
    )
    return key


async def lock_receiver(session: AsyncSession, receiver_id: UUID) -> Receiver:
    """Serialize this transaction with the receiver's reports, confirmations and resets."""
    return await session.get_one(
        Receiver, receiver_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def get_receiver_view(session: AsyncSession, *, site_id: UUID, now: datetime) -> ReceiverView:
    statement = select(*Receiver.__table__.columns, build_state_column(now).label("state"))
    result = await session.execute(statement.where(Receiver.site_id == site_id))
    return ReceiverView.model_validate(result.one()._asdict())


async def list_zones(session: AsyncSession, *, receiver_id: UUID) -> list[ZoneView]:
    """Return the zones by number. A removed zone is listed only while it is in alarm or fault."""
    rows = await session.execute(
        select(*(getattr(Zone, name) for name in ZoneView.model_fields))
        .where(Zone.receiver_id == receiver_id)
        .where(~Zone.is_removed | Zone.state.in_([ZoneState.ALARM, ZoneState.FAULT]))
        .order_by(Zone.number)
    )
    keys = list(rows.keys())
    return ZONE_LIST.validate_python([dict(zip(keys, row, strict=True)) for row in rows.all()])


async def emit_receiver_state(session: AsyncSession, *, site_id: UUID, now: datetime) -> None:
    receiver = await get_receiver_view(session, site_id=site_id, now=now)
    change = ReceiverStateChange(
        site_id=site_id,
        receiver_id=receiver.id,
        state=receiver.state,
        last_heartbeat=receiver.last_heartbeat,
    )
    await emit_to_site(session, site_id, "receiver:state", change)
