"""Inspection records: filing, reading, and changes by their performer."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.sessions import AuthenticatedUser
from bongsu.errors import ForbiddenError, InvalidRequestError, NotFoundError
from bongsu.inspections.errors import InspectionDeletedError, InspectionIdConflictError
from bongsu.inspections.models import Inspection
from bongsu.inspections.schemas import InspectionContent, NewInspection
from bongsu.pagination import fetch_page
from bongsu.sites.access import require_membership
from bongsu.sites.models import Site

PAGE_SIZE = 30
SORT_KEYS = (Inspection.date, Inspection.created_at, Inspection.id)
VISIBLE_INSPECTIONS = select(Inspection).where(Inspection.deleted_at.is_(None))


async def create_inspection(
    session: AsyncSession, *, user: AuthenticatedUser, content: NewInspection, now: datetime
) -> Inspection:
    """Store the inspection, or return the stored one unchanged when `content.id` is resent."""
    await require_membership(session, site_id=content.site_id, user_id=user.id)
    await _reject_future_date(session, content.site_id, content.date, now)
    await session.execute(
        insert(Inspection)
        .values(
            id=content.id,
            site_id=content.site_id,
            performed_by=user.id,
            performer_name=user.display_name,
            created_at=now,
            **_build_column_values(content),
        )
        .on_conflict_do_nothing()
    )
    inspection = await session.get_one(Inspection, content.id)
    if inspection.performed_by != user.id or inspection.site_id != content.site_id:
        raise InspectionIdConflictError
    if inspection.deleted_at:
        raise InspectionDeletedError
    return inspection


async def list_inspections(
    session: AsyncSession, *, user_id: UUID, site_id: UUID, cursor: str | None
) -> tuple[Sequence[Inspection], str | None]:
    await require_membership(session, site_id=site_id, user_id=user_id)
    statement = VISIBLE_INSPECTIONS.where(Inspection.site_id == site_id)
    return await fetch_page(session, statement, keys=SORT_KEYS, cursor=cursor, page_size=PAGE_SIZE)


async def get_inspection(
    session: AsyncSession, *, user_id: UUID, inspection_id: UUID, for_update: bool = False
) -> Inspection:
    inspection = await session.get(
        Inspection, inspection_id, with_for_update=for_update, populate_existing=True
    )
    if inspection is None or inspection.deleted_at:
        raise NotFoundError
    await require_membership(session, site_id=inspection.site_id, user_id=user_id)
    return inspection


async def lock_own_inspection(
    session: AsyncSession, *, user_id: UUID, inspection_id: UUID
) -> Inspection:
    """Lock the inspection for a change, which only its performer may make."""
    inspection = await get_inspection(
        session, user_id=user_id, inspection_id=inspection_id, for_update=True
    )
    if inspection.performed_by != user_id:
        raise ForbiddenError("Only the performer can change an inspection")
    return inspection


async def update_inspection(
    session: AsyncSession,
    *,
    user_id: UUID,
    inspection_id: UUID,
    content: InspectionContent,
    now: datetime,
) -> Inspection:
    inspection = await lock_own_inspection(session, user_id=user_id, inspection_id=inspection_id)
    await _reject_future_date(session, inspection.site_id, content.date, now)
    await session.execute(
        update(Inspection)
        .where(Inspection.id == inspection_id)
        .values(edited_at=now, **_build_column_values(content))
    )
    return inspection


async def delete_inspection(
    session: AsyncSession, *, user_id: UUID, inspection_id: UUID, now: datetime
) -> None:
    inspection = await lock_own_inspection(session, user_id=user_id, inspection_id=inspection_id)
    inspection.deleted_at = now


async def _reject_future_date(
    session: AsyncSession, site_id: UUID, inspection_date: date, now: datetime
) -> None:
    site = await session.get_one(Site, site_id)
    today = now.astimezone(ZoneInfo(site.time_zone)).date()
    if inspection_date > today:
        raise InvalidRequestError("date", f"must not be after {today}, today in {site.time_zone}")


def _build_column_values(content: InspectionContent) -> dict[str, Any]:
    return {
        "date": content.date,
        "items": [item.model_dump() for item in content.items],
        "note": content.note or "",
    }
