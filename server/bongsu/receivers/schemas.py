from datetime import datetime
from uuid import UUID

from bongsu.receivers.models import ReceiverState, ZoneState
from bongsu.schemas import ApiModel


class ReceiverView(ApiModel):
    id: UUID
    site_id: UUID
    model: str
    state: ReceiverState
    last_heartbeat: datetime | None
    camera_id: UUID | None
    remote_reset_enabled: bool


class ZoneView(ApiModel):
    id: UUID
    receiver_id: UUID
    number: int
    name: str = ""
    floor: str = ""
    x: float | None = None
    y: float | None = None
    state: ZoneState = ZoneState.NORMAL


class ReceiverStateChange(ApiModel):
    """The payload of the `receiver:state` socket event."""

    site_id: UUID
    receiver_id: UUID
    state: ReceiverState
    last_heartbeat: datetime | None
