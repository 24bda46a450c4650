"""A receiver's state is computed on read, so no stored "normal" can go stale."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Enum, case, exists, literal_column, or_, type_coerce

from bongsu.alarms.models import IS_OPEN, Alarm, AlarmType
from bongsu.receivers.models import Receiver, ReceiverState, Zone

HEARTBEAT_TIMEOUT = timedelta(seconds=120)

_HAS_OPEN_ALARM = exists().where(Alarm.site_id == Receiver.site_id, IS_OPEN).correlate(Receiver)
_HAS_OPEN_FIRE = _HAS_OPEN_ALARM.where(Alarm.type == AlarmType.FIRE)
_HAS_DISABLED_ZONE = (
    exists()
    .where(Zone.receiver_id == Receiver.id)
    .where(Zone.state == literal_column("'disabled'"), ~Zone.is_removed)
    .correlate(Receiver)
)
_STATE_TYPE: Any = Enum(ReceiverState, native_enum=False, values_callable=list)


def build_state_column(now: datetime) -> ColumnElement[ReceiverState]:
    """Return the state at `now`, as a column of a query over `Receiver`."""
    is_offline = or_(
        Receiver.last_heartbeat.is_(None), Receiver.last_heartbeat < now - HEARTBEAT_TIMEOUT
    )
    state = case(
        (is_offline, ReceiverState.OFFLINE.value),
        (_HAS_OPEN_FIRE, ReceiverState.FIRE.value),
        (_HAS_OPEN_ALARM | _HAS_DISABLED_ZONE, ReceiverState.FAULT.value),
        else_=ReceiverState.NORMAL.value,
    )
    return type_coerce(state, _STATE_TYPE)


def is_heartbeat_expired(last_heartbeat: datetime | None, now: datetime) -> bool:
    return last_heartbeat is None or last_heartbeat < now - HEARTBEAT_TIMEOUT
