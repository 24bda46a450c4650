"""Loads the inspections of a report and has a worker process render them."""

from calendar import monthrange
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.files.storage import FileStorage
from bongsu.inspections.models import Inspection
from bongsu.inspections.report.content import Report, ReportItem, ReportRecord
from bongsu.inspections.report.document import render_report
from bongsu.inspections.service import SORT_KEYS, VISIBLE_INSPECTIONS
from bongsu.process_pool import run_in_process
from bongsu.schemas import Language
from bongsu.sites.access import require_membership
from bongsu.sites.models import Site


async def list_month_inspections(
    session: AsyncSession, *, user_id: UUID, site_id: UUID, month: date
) -> Sequence[Inspection]:
    """Return the inspections of the month that starts on `month`, oldest first."""
    await require_membership(session, site_id=site_id, user_id=user_id)
    last_day = month.replace(day=monthrange(month.year, month.month)[1])
    inspections = await session.scalars(
        VISIBLE_INSPECTIONS.where(
            Inspection.site_id == site_id, Inspection.date.between(month, last_day)
        ).order_by(*SORT_KEYS)
    )
    return inspections.all()


async def create_report_pdf(
    session: AsyncSession,
    *,
    storage: FileStorage,
    site_id: UUID,
    inspections: Sequence[Inspection],
    language: Language,
    now: datetime,
    month: date | None = None,
) -> bytes:
    site = await session.get_one(Site, site_id)
    # Release the connection: reports that queue for a worker process must not exhaust the pool.
    await session.commit()
    time_zone = ZoneInfo(site.time_zone)
    report = Report(
        language=language,
        site_name=site.name,
        address_text=site.address_text,
        generated_at=now.astimezone(time_zone),
        records=[_build_record(inspection, storage, time_zone) for inspection in inspections],
        month=month,
    )
    return await run_in_process(render_report, report)


def _build_record(
    inspection: Inspection, storage: FileStorage, time_zone: ZoneInfo
) -> ReportRecord:
    return ReportRecord(
        id=str(inspection.id),
        date=inspection.date,
        performer_name=inspection.performer_name,
        items=[ReportItem(**item) for item in inspection.items],
        note=inspection.note,
        photo_paths=[storage.get_path(photo.thumbnail_storage_key) for photo in inspection.photos],
        created_at=inspection.created_at.astimezone(time_zone),
        edited_at=inspection.edited_at.astimezone(time_zone) if inspection.edited_at else None,
    )
