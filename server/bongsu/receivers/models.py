from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base, UuidPrimaryKey
from bongsu.sites.models import Site


class ReceiverState(StrEnum):
    NORMAL = "normal"
    FIRE = "fire"
    FAULT = "fault"
    OFFLINE = "offline"


class ZoneState(StrEnum):
    NORMAL = "normal"
    ALARM = "alarm"
    FAULT = "fault"
    DISABLED = "disabled"


class Receiver(Base):
    """A site's panel. Every change to its zones, alarms or commands first locks this row."""

    __tablename__ = "receivers"

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey(Site.id), unique=True)
    model: Mapped[str]
    remote_reset_enabled: Mapped[bool] = mapped_column(default=False)
    camera_id: Mapped[UUID | None]
    gateway_key_hash: Mapped[str | None] = mapped_column(unique=True)
    # Not indexed, so that a heartbeat is a heap-only update.
    last_heartbeat: Mapped[datetime | None]
    # Set when an outage is announced, and cleared by the next heartbeat.
    outage_notification_id: Mapped[UUID | None]


class Zone(Base):
    __tablename__ = "zones"
    __table_args__ = (
        UniqueConstraint("receiver_id", "number"),
        Index("ix_zones_disabled", "receiver_id", postgresql_where=text("state = 'disabled'")),
    )

    id: Mapped[UuidPrimaryKey]
    receiver_id: Mapped[UUID] = mapped_column(ForeignKey(Receiver.id))
    number: Mapped[int]
    name: Mapped[str] = mapped_column(default="")
    floor: Mapped[str] = mapped_column(default="")
    x: Mapped[float | None]
    y: Mapped[float | None]
    state: Mapped[ZoneState] = mapped_column(default=ZoneState.NORMAL)
    # When the panel was last reset remotely with a fire alarm in this zone.
    last_reset_at: Mapped[datetime | None]
    # The zone is absent from the site's current zone list. It still raises alarms.
    is_removed: Mapped[bool] = mapped_column(default=False, server_default=false())


class GatewayEvent(Base):
    """The id of an applied event, which makes a repeated report idempotent."""

    __tablename__ = "gateway_events"

    receiver_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
