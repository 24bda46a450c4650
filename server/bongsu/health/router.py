from fastapi import APIRouter

from bongsu.dependencies import AppSettings, DatabaseSession, Now
from bongsu.health import service
from bongsu.health.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: DatabaseSession, settings: AppSettings, now: Now) -> Health:
    """Answer 200 while the database does."""
    return await service.get_health(session, settings=settings, now=now)
