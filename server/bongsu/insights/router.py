from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import DatabaseSession, Now
from bongsu.errors import NotFoundError, describe_errors
from bongsu.insights import export, service
from bongsu.insights.schemas import ExportQuery, InsightsQuery, InsightsResponse
from bongsu.sites.access import require_membership
from bongsu.sites.models import Site

router = APIRouter(tags=["insights"], responses=describe_errors(NotFoundError))


class SpreadsheetResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


async def get_joined_site(site_id: UUID, session: DatabaseSession, user: CurrentUser) -> Site:
    await require_membership(session, site_id=site_id, user_id=user.id)
    return await session.get_one(Site, site_id)


JoinedSite = Annotated[Site, Depends(get_joined_site)]


@router.get("/sites/{site_id}/insights")
async def get_insights(
    site: JoinedSite, query: Annotated[InsightsQuery, Query()], session: DatabaseSession, now: Now
) -> InsightsResponse:
    """Summarize the alarms of a date range. A longer range is cut to its last 53 weeks."""
    return await service.get_insights(session, site=site, query=query, now=now)


@router.get("/sites/{site_id}/alarm-export", response_class=SpreadsheetResponse)
async def export_alarms(
    site: JoinedSite,
    query: Annotated[ExportQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
) -> SpreadsheetResponse:
    """Export the filtered history. `language` defaults to the user's.

    Over 20,000 alarms: 422 `export_too_large`, with `maxRowCount`.
    """
    language = query.language or user.language
    content = await export.export_alarms(session, site=site, filters=query, language=language)
    disposition = 'attachment; filename="alarm-history.xlsx"'
    return SpreadsheetResponse(content, headers={"Content-Disposition": disposition})
