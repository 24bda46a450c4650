from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base


class Component(StrEnum):
    API = "api"
    SCHEDULER = "scheduler"


class ComponentHeartbeat(Base):
    """The liveness of a server component, shared by all of its processes."""

    __tablename__ = "component_heartbeats"

    component: Mapped[Component] = mapped_column(primary_key=True)
    last_seen_at: Mapped[datetime]
    # The start of the current uninterrupted series of heartbeats.
    up_since: Mapped[datetime]
