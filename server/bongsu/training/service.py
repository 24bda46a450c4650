from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.training.models import SimulationRun
from bongsu.training.schemas import RunFields


async def store_runs(session: AsyncSession, *, user_id: UUID, runs: Sequence[RunFields]) -> None:
    """Insert `runs`, skipping each id that is already stored for `user_id`."""
    await session.execute(
        insert(SimulationRun).on_conflict_do_nothing(),
        [{**run.model_dump(by_alias=False), "user_id": user_id} for run in runs],
    )


async def list_best_runs(session: AsyncSession, *, user_id: UUID) -> Sequence[SimulationRun]:
    """Return one run per scenario: the highest score, then the shortest, then the earliest."""
    runs = await session.scalars(
        select(SimulationRun)
        .where(SimulationRun.user_id == user_id)
        .ext(distinct_on(SimulationRun.scenario_id))
        .order_by(
            SimulationRun.scenario_id,
            SimulationRun.score.desc(),
            SimulationRun.duration_sec,
            SimulationRun.started_at,
        )
    )
    return runs.all()
