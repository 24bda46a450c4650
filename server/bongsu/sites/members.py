"""Changes to a site's members. Each is recorded, and reaches open sockets when it commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.models import User
from bongsu.auth.sessions import AuthenticatedUser
from bongsu.errors import ApiError, ForbiddenError
from bongsu.realtime.publish import add_user_to_site, emit_to_site, remove_user_from_site
from bongsu.sites.access import require_membership
from bongsu.sites.models import MemberChange, MemberChangeType, Membership, Role, Site
from bongsu.sites.schemas import MembershipEvent, MemberUpdate


class AlreadyJoinedError(ApiError):
    status_code = 409
    code = "already_joined"
    detail = "The user is already a member of this site"


class LastManagerError(ApiError):
    status_code = 409
    code = "last_manager"
    detail = "A site's last manager can't leave it"


class ManagerResetRequiredError(ApiError):
    status_code = 409
    code = "manager_reset_required"
    detail = "canReset is always true for a manager"


async def add_member(
    session: AsyncSession,
    *,
    site_id: UUID,
    user_id: UUID,
    role: Role,
    can_reset: bool,
    now: datetime,
) -> None:
    inserted_user_id = await session.scalar(
        insert(Membership)
        .values(site_id=site_id, user_id=user_id, role=role, can_reset=can_reset, joined_at=now)
        .on_conflict_do_nothing()
        .returning(Membership.user_id)
    )
    if inserted_user_id is None:
        raise AlreadyJoinedError(site_id=str(site_id))
    await _record_change(session, site_id, user_id, "joined", actor_name=None, now=now)
    await add_user_to_site(session, user_id, site_id)
    await _emit_update(session, site_id, user_id, removed=False)


async def update_member(
    session: AsyncSession,
    *,
    site_id: UUID,
    user_id: UUID,
    changes: MemberUpdate,
    actor: AuthenticatedUser,
    now: datetime,
) -> None:
    actor_membership, membership = await _lock_memberships(session, site_id, actor.id, user_id)
    if changes.notify_enabled is not None:
        if user_id != actor.id:
            raise ForbiddenError("Only the member can change notifyEnabled")
        membership.notify_enabled = changes.notify_enabled
    if changes.can_reset is not None:
        if actor_membership.role != "manager":
            raise ForbiddenError("Only a manager can change canReset")
        await _set_reset_right(session, membership, changes.can_reset, actor, now)
    await _emit_update(session, site_id, user_id, removed=False)


async def remove_member(
    session: AsyncSession, *, site_id: UUID, user_id: UUID, actor: AuthenticatedUser, now: datetime
) -> None:
    """Let `actor` leave the site or, as a manager, remove another member."""
    actor_membership, membership = await _lock_memberships(session, site_id, actor.id, user_id)
    if user_id == actor.id:
        if membership.role == "manager" and not await _has_other_manager(session, membership):
            raise LastManagerError
        await delete_membership(session, site_id, user_id, "left", actor_name=None, now=now)
    elif actor_membership.role == "manager":
        await delete_membership(
            session, site_id, user_id, "removed", actor_name=actor.display_name, now=now
        )
    else:
        raise ForbiddenError("Only a manager can remove another member")


async def leave_all_sites(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    site_ids = await session.scalars(
        select(Membership.site_id).filter_by(user_id=user_id).order_by(Membership.site_id)
    )
    for site_id in site_ids:
        await _lock_site(session, site_id)
        await delete_membership(session, site_id, user_id, "left", actor_name=None, now=now)


async def delete_membership(
    session: AsyncSession,
    site_id: UUID,
    user_id: UUID,
    change_type: MemberChangeType,
    *,
    actor_name: str | None,
    now: datetime,
) -> None:
    """Delete without a permission check. Pending pushes stop, as each attempt needs the row."""
    statement = delete(Membership).filter_by(site_id=site_id, user_id=user_id)
    if await session.scalar(statement.returning(Membership.user_id)) is None:
        return  # A concurrent request has deleted and recorded it.
    await _record_change(session, site_id, user_id, change_type, actor_name=actor_name, now=now)
    await _emit_update(session, site_id, user_id, removed=True)
    await remove_user_from_site(session, user_id, site_id)


async def _lock_site(session: AsyncSession, site_id: UUID) -> None:
    # FOR NO KEY UPDATE doesn't block the insert of an alarm that refers to the site.
    await session.execute(select(Site.id).filter_by(id=site_id).with_for_update(key_share=True))


async def _lock_memberships(
    session: AsyncSession, site_id: UUID, actor_id: UUID, user_id: UUID
) -> tuple[Membership, Membership]:
    """Serialize a site's changes, so that two managers can't both leave or remove each other."""
    await _lock_site(session, site_id)
    return (
        await require_membership(session, site_id=site_id, user_id=actor_id),
        await require_membership(session, site_id=site_id, user_id=user_id),
    )


async def _has_other_manager(session: AsyncSession, membership: Membership) -> bool:
    other_manager_exists = exists().where(
        Membership.site_id == membership.site_id,
        Membership.user_id != membership.user_id,
        Membership.role == "manager",
    )
    return bool(await session.scalar(select(other_manager_exists)))


async def _set_reset_right(
    session: AsyncSession,
    membership: Membership,
    can_reset: bool,
    actor: AuthenticatedUser,
    now: datetime,
) -> None:
    if membership.can_reset == can_reset:
        return
    if membership.role == "manager":
        raise ManagerResetRequiredError
    membership.can_reset = can_reset
    await _record_change(
        session,
        membership.site_id,
        membership.user_id,
        "reset_granted" if can_reset else "reset_withdrawn",
        actor_name=actor.display_name,
        now=now,
    )


async def _record_change(
    session: AsyncSession,
    site_id: UUID,
    user_id: UUID,
    change_type: MemberChangeType,
    *,
    actor_name: str | None,
    now: datetime,
) -> None:
    await session.execute(
        insert(MemberChange).values(
            site_id=site_id,
            type=change_type,
            member_name=select(User.display_name).filter_by(id=user_id).scalar_subquery(),
            actor_name=actor_name,
            occurred_at=now,
        )
    )


async def _emit_update(
    session: AsyncSession, site_id: UUID, user_id: UUID, *, removed: bool
) -> None:
    event = MembershipEvent(site_id=site_id, user_id=user_id, removed=removed)
    await emit_to_site(session, site_id, "membership:update", event)
