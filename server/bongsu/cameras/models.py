from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base, UuidPrimaryKey
from bongsu.receivers.models import Receiver


class Camera(Base):
    """The camera aimed at a receiver, with its latest snapshot."""

    __tablename__ = "cameras"

    id: Mapped[UuidPrimaryKey]
    receiver_id: Mapped[UUID] = mapped_column(ForeignKey(Receiver.id), unique=True)
    snapshot_key: Mapped[str | None]
    snapshot_at: Mapped[datetime | None]


class EventSnapshot(Base):
    """The panel's picture at a gateway event. It may arrive first, and outlives the camera."""

    __tablename__ = "event_snapshots"

    receiver_id: Mapped[UUID] = mapped_column(ForeignKey(Receiver.id), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
