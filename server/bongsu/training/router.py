from fastapi import APIRouter

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import DatabaseSession
from bongsu.schemas import Page
from bongsu.training import service
from bongsu.training.schemas import RunUpload, RunView

router = APIRouter(tags=["training"])


@router.post("/training/runs", status_code=204)
async def upload_runs(body: RunUpload, user: CurrentUser, session: DatabaseSession) -> None:
    """Store finished simulator runs. A run that was already uploaded is ignored."""
    await service.store_runs(session, user_id=user.id, runs=body.items)


@router.get("/training/best-runs")
async def list_best_runs(user: CurrentUser, session: DatabaseSession) -> Page[RunView]:
    """List the caller's best run of each scenario, in one page."""
    runs = await service.list_best_runs(session, user_id=user.id)
    return Page(items=[RunView.model_validate(run) for run in runs])
