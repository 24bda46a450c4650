from uuid import UUID

from fastapi import APIRouter

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import AppSettings, DatabaseSession, Now
from bongsu.errors import ForbiddenError, NotFoundError, RateLimitedError, describe_errors
from bongsu.files.dependencies import Signer
from bongsu.schemas import Page
from bongsu.sites import enrollment, member_queries, members, queries
from bongsu.sites.access import require_membership
from bongsu.sites.schemas import JoinRequest, MemberChangeView, MemberUpdate, MemberView, SiteView
from bongsu.sites.status_schemas import DashboardView, SiteListItem

router = APIRouter(tags=["sites"])


@router.get("/sites")
async def list_sites(user: CurrentUser, session: DatabaseSession, now: Now) -> Page[SiteListItem]:
    """List all of the user's sites, each with its 20 most urgent open alarms."""
    items = await queries.list_joined_sites(session, user_id=user.id, now=now)
    return Page[SiteListItem](items=items)


@router.post(
    "/sites/join",
    responses=describe_errors(
        enrollment.UnknownCodeError,
        enrollment.ExpiredCodeError,
        members.AlreadyJoinedError,
        RateLimitedError,
    ),
)
async def join_site(
    body: JoinRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    signer: Signer,
    now: Now,
) -> SiteView:
    site_id = await enrollment.redeem_enrollment_code(
        session, code=body.code, user_id=user.id, settings=settings, now=now
    )
    return await queries.get_site_view(session, site_id=site_id, signer=signer)


@router.get("/sites/{site_id}/dashboard", responses=describe_errors(NotFoundError))
async def get_dashboard(
    site_id: UUID, user: CurrentUser, session: DatabaseSession, signer: Signer, now: Now
) -> DashboardView:
    return await queries.get_dashboard(
        session, site_id=site_id, user_id=user.id, signer=signer, now=now
    )


@router.get("/sites/{site_id}/members", responses=describe_errors(NotFoundError))
async def list_members(
    site_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> Page[MemberView]:
    await require_membership(session, site_id=site_id, user_id=user.id)
    items = await member_queries.list_members(session, site_id=site_id, now=now)
    return Page[MemberView](items=items)


@router.patch(
    "/sites/{site_id}/members/{user_id}",
    responses=describe_errors(NotFoundError, ForbiddenError, members.ManagerResetRequiredError),
)
async def update_member(
    site_id: UUID,
    user_id: UUID,
    body: MemberUpdate,
    actor: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> MemberView:
    """A manager changes `canReset`; each member changes their own `notifyEnabled`."""
    await members.update_member(
        session, site_id=site_id, user_id=user_id, changes=body, actor=actor, now=now
    )
    [member] = await member_queries.list_members(session, site_id=site_id, user_id=user_id, now=now)
    return member


@router.delete(
    "/sites/{site_id}/members/{user_id}",
    status_code=204,
    responses=describe_errors(NotFoundError, ForbiddenError, members.LastManagerError),
)
async def remove_member(
    site_id: UUID, user_id: UUID, actor: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    """Leave the site or, as a manager, remove another member."""
    await members.remove_member(session, site_id=site_id, user_id=user_id, actor=actor, now=now)


@router.get("/sites/{site_id}/member-changes", responses=describe_errors(NotFoundError))
async def list_member_changes(
    site_id: UUID, user: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[MemberChangeView]:
    """List who joined, left, or gained or lost the reset right, newest first."""
    await require_membership(session, site_id=site_id, user_id=user.id)
    return await member_queries.list_member_changes(session, site_id=site_id, cursor=cursor)
