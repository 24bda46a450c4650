from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from bongsu.alarms.queries import LAST_EVENT_AT, OPEN_FIRE_COUNT, list_open_alarms
from bongsu.auth.models import UserSession
from bongsu.files.signing import UrlSigner
from bongsu.receivers.models import Receiver
from bongsu.receivers.service import get_receiver_view, list_zones
from bongsu.receivers.state import build_state_column
from bongsu.sites.access import require_membership
from bongsu.sites.models import Membership, Site
from bongsu.sites.schemas import MembershipView, SiteView, build_site_view
from bongsu.sites.status_schemas import DashboardView, ProviderSiteStatus, SiteListItem

MAX_LISTED_ALARMS_PER_SITE = 20


def _count_members(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    statement = select(func.count()).where(Membership.site_id == Site.id, *conditions)
    return statement.correlate(Site).scalar_subquery()


_IS_MANAGER = Membership.role == "manager"
_IS_ALERTED = Membership.notify_enabled & exists().where(
    UserSession.user_id == Membership.user_id, UserSession.expires_at > bindparam("now")
)
_IS_CALLER = Membership.user_id == bindparam("user_id")

_SELECT_STATUSES = select(
    Site.id,
    Site.name,
    Site.address_text,
    Site.time_zone,
    Receiver.id.label("receiver_id"),
    Receiver.last_heartbeat,
    OPEN_FIRE_COUNT.label("open_fire_count"),
    LAST_EVENT_AT.label("last_event_at"),
).join_from(Site, Receiver)

_SELECT_JOINED_SITES = (
    _SELECT_STATUSES.add_columns(
        Membership,
        (_IS_MANAGER & (_count_members(~_IS_CALLER, _IS_MANAGER) == 0)).label("is_last_manager"),
        (Membership.notify_enabled & (_count_members(~_IS_CALLER, _IS_ALERTED) == 0)).label(
            "is_last_alerted_member"
        ),
    )
    .join_from(Site, Membership)
    .where(_IS_CALLER)
    .order_by(Site.name, Site.id)
)

_SELECT_ALL_SITES = _SELECT_STATUSES.add_columns(
    Site.slug,
    Receiver.gateway_key_hash.is_not(None).label("has_gateway_key"),
    _count_members().label("member_count"),
    _count_members(_IS_MANAGER).label("manager_count"),
    _count_members(_IS_ALERTED).label("alerted_count"),
).order_by(Site.slug)


async def list_joined_sites(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[SiteListItem]:
    statement = _SELECT_JOINED_SITES.add_columns(build_state_column(now).label("receiver_state"))
    rows = (await session.execute(statement, {"user_id": user_id, "now": now})).all()
    alarms_by_site = await list_open_alarms(
        session, site_ids=[row.id for row in rows], limit_per_site=MAX_LISTED_ALARMS_PER_SITE
    )
    return [
        SiteListItem(**row._asdict(), membership=row.Membership, open_alarms=alarms_by_site[row.id])
        for row in rows
    ]


async def list_site_statuses(session: AsyncSession, *, now: datetime) -> list[ProviderSiteStatus]:
    statement = _SELECT_ALL_SITES.add_columns(build_state_column(now).label("receiver_state"))
    rows = await session.execute(statement, {"now": now})
    return [ProviderSiteStatus.model_validate(row._asdict()) for row in rows]


async def get_site_view(session: AsyncSession, *, site_id: UUID, signer: UrlSigner) -> SiteView:
    site = await session.get_one(Site, site_id, options=[joinedload(Site.floor_plans)])
    return build_site_view(site, signer)


async def get_dashboard(
    session: AsyncSession, *, site_id: UUID, user_id: UUID, signer: UrlSigner, now: datetime
) -> DashboardView:
    membership = await require_membership(session, site_id=site_id, user_id=user_id)
    receiver = await get_receiver_view(session, site_id=site_id, now=now)
    return DashboardView(
        site=await get_site_view(session, site_id=site_id, signer=signer),
        membership=MembershipView.model_validate(membership),
        receiver=receiver,
        zones=await list_zones(session, receiver_id=receiver.id),
        open_alarms=(await list_open_alarms(session, site_ids=[site_id]))[site_id],
    )
