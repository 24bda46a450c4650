"""A site's members, with whether an alarm would reach their phones."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.models import User, UserSession
from bongsu.notifications.models import Delivery
from bongsu.pagination import fetch_page
from bongsu.schemas import Page
from bongsu.sites.models import MemberChange, Membership
from bongsu.sites.schemas import MemberChangeView, MemberView

MAX_CONTACT_AGE = timedelta(days=7)

_IS_SESSION_DELIVERY = and_(
    Delivery.user_id == UserSession.user_id, Delivery.session_id == UserSession.id
)
_LAST_RECEIPT = (
    select(Delivery.acknowledged_at)
    .where(_IS_SESSION_DELIVERY, Delivery.acknowledged_at.is_not(None))
    .order_by(Delivery.created_at.desc())
    .limit(1)
    .lateral()
)
_LAST_CONTACT_AT = func.greatest(UserSession.last_seen_at, _LAST_RECEIPT.c.acknowledged_at)
_HAS_MISSED_NOTIFICATION = exists().where(
    _IS_SESSION_DELIVERY, Delivery.created_at > _LAST_CONTACT_AT, Delivery.acknowledged_at.is_(None)
)
_IS_SESSION_REACHABLE = and_(
    bindparam("min_contact_at") <= _LAST_CONTACT_AT, ~_HAS_MISSED_NOTIFICATION
)
_SELECT_MEMBERS = (
    select(
        *Membership.__table__.columns,
        User.display_name,
        User.email,
        case(
            (~Membership.notify_enabled, "muted"),
            (func.count(UserSession.id) == 0, "signed_out"),
            (func.bool_or(_IS_SESSION_REACHABLE), "reachable"),
            else_="unconfirmed",
        ).label("reachability"),
        func.max(UserSession.last_seen_at).label("last_seen_at"),
        func.max(_LAST_RECEIPT.c.acknowledged_at).label("last_received_at"),
    )
    .join_from(Membership, User)
    .outerjoin(
        UserSession, and_(UserSession.user_id == User.id, UserSession.expires_at > bindparam("now"))
    )
    .outerjoin(_LAST_RECEIPT, true())
    .where(Membership.site_id == bindparam("site_id"))
    .group_by(Membership.site_id, Membership.user_id, User.id)
    .order_by(Membership.role != "manager", User.display_name, User.id)
)


async def list_members(
    session: AsyncSession, *, site_id: UUID, now: datetime, user_id: UUID | None = None
) -> list[MemberView]:
    """Return the members, managers first, or only the one with `user_id`."""
    statement = _SELECT_MEMBERS if user_id is None else _SELECT_MEMBERS.where(User.id == user_id)
    rows = await session.execute(
        statement, {"site_id": site_id, "now": now, "min_contact_at": now - MAX_CONTACT_AGE}
    )
    return [MemberView.model_validate(row._asdict()) for row in rows]


async def list_member_changes(
    session: AsyncSession, *, site_id: UUID, cursor: str | None
) -> Page[MemberChangeView]:
    changes, next_cursor = await fetch_page(
        session,
        select(MemberChange).filter_by(site_id=site_id),
        keys=(MemberChange.sequence_number,),
        cursor=cursor,
    )
    items = [MemberChangeView.model_validate(change) for change in changes]
    return Page[MemberChangeView](items=items, next_cursor=next_cursor)
