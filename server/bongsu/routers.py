"""The router of every domain, in matching order."""

from bongsu.alarms.router import router as alarms_router
from bongsu.auth.router import router as auth_router
from bongsu.cameras.router import router as cameras_router
from bongsu.files.router import router as files_router
from bongsu.insights.router import router as insights_router
from bongsu.inspections.router import router as inspections_router
from bongsu.manual.router import router as manual_router
from bongsu.notifications.router import router as notifications_router
from bongsu.provider.router import router as provider_router
from bongsu.receivers.router import router as receivers_router
from bongsu.resets.router import router as resets_router
from bongsu.sites.router import router as sites_router
from bongsu.training.router import router as training_router

# Gateway reports are the most frequent requests, so their router is matched first.
ROUTERS = (
    receivers_router,
    resets_router,
    notifications_router,
    alarms_router,
    sites_router,
    auth_router,
    cameras_router,
    files_router,
    insights_router,
    inspections_router,
    manual_router,
    provider_router,
    training_router,
)
