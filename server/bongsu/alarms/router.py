from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from bongsu.alarms import queries, service
from bongsu.alarms.detail import build_alarm_detail, build_timeline
from bongsu.alarms.errors import AlarmNotCorrectableError, AlreadyConfirmedError
from bongsu.alarms.models import TimelineEntryType
from bongsu.alarms.schemas import (
    AlarmDetail,
    AlarmListQuery,
    AlarmView,
    ConfirmRequest,
    CorrectionRequest,
    TimelineEntryView,
)
from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import AppSettings, DatabaseSession, Now
from bongsu.errors import NotFoundError, describe_errors
from bongsu.files.dependencies import Signer
from bongsu.schemas import Page

router = APIRouter(tags=["alarms"], responses=describe_errors(NotFoundError))


@router.get("/alarms")
async def list_alarms(
    query: Annotated[AlarmListQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[AlarmView]:
    """List 30 alarms a page, newest first. Without `siteId`, those of all the caller's sites."""
    return await queries.list_alarms(session, query=query, user_id=user.id)


@router.get("/alarms/{alarm_id}")
async def get_alarm(
    alarm_id: UUID, user: CurrentUser, session: DatabaseSession, signer: Signer, now: Now
) -> AlarmDetail:
    alarm = await queries.get_alarm(session, alarm_id=alarm_id, user_id=user.id)
    return await build_alarm_detail(session, alarm, signer=signer, now=now)


@router.get("/alarms/{alarm_id}/timeline")
async def get_timeline(
    alarm_id: UUID, user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: Now
) -> Page[TimelineEntryView]:
    alarm = await queries.get_alarm(session, alarm_id=alarm_id, user_id=user.id)
    entries = await build_timeline(session, alarm, settings=settings, now=now)
    return Page[TimelineEntryView](items=entries)


@router.post("/alarms/{alarm_id}/confirm", responses=describe_errors(AlreadyConfirmedError))
async def confirm_alarm(
    alarm_id: UUID,
    body: ConfirmRequest,
    user: CurrentUser,
    session: DatabaseSession,
    signer: Signer,
    now: Now,
) -> AlarmDetail:
    alarm = await service.confirm_alarm(
        session, alarm_id=alarm_id, outcome=body.outcome, note=body.note, user=user, now=now
    )
    return await build_alarm_detail(session, alarm, signer=signer, now=now)


@router.post("/alarms/{alarm_id}/checking")
async def start_checking(
    alarm_id: UUID, user: CurrentUser, session: DatabaseSession, signer: Signer, now: Now
) -> AlarmDetail:
    """Tell the other members that the caller is going to the zone."""
    alarm = await service.record_member_activity(
        session, TimelineEntryType.CHECKING, alarm_id=alarm_id, user=user, now=now
    )
    return await build_alarm_detail(session, alarm, signer=signer, now=now)


@router.post("/alarms/{alarm_id}/correction", responses=describe_errors(AlarmNotCorrectableError))
async def correct_alarm(
    alarm_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    signer: Signer,
    now: Now,
    body: CorrectionRequest | None = None,
) -> AlarmDetail:
    """Raise a non-fire confirmation to a real fire."""
    note = body.note if body else None
    alarm = await service.correct_alarm(session, alarm_id=alarm_id, note=note, user=user, now=now)
    return await build_alarm_detail(session, alarm, signer=signer, now=now)
