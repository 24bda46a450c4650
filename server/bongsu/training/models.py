from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base


class SimulationRun(Base):
    """A finished simulator run. The phone generates `id`, so it is unique only per user."""

    __tablename__ = "simulation_runs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    scenario_id: Mapped[str]
    started_at: Mapped[datetime]
    duration_sec: Mapped[int]
    correct_steps: Mapped[int]
    total_steps: Mapped[int]
    score: Mapped[int]
