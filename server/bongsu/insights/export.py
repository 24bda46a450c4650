from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from bongsu.alarms.models import Alarm
from bongsu.alarms.queries import build_history_conditions
from bongsu.alarms.schemas import AlarmFilters
from bongsu.errors import ApiError
from bongsu.insights.workbook import AlarmRow, build_workbook
from bongsu.process_pool import run_in_process
from bongsu.receivers.models import Zone
from bongsu.schemas import Language
from bongsu.sites.models import Site

# Keeps the response well within the app's download timeout.
MAX_ROW_COUNT = 20_000


class ExportTooLargeError(ApiError):
    status_code = 422
    code = "export_too_large"
    detail = "More than maxRowCount alarms match the filters; narrow `from` and `to`"


async def export_alarms(
    session: AsyncSession, *, site: Site, filters: AlarmFilters, language: Language
) -> bytes:
    """Return the alarms that match `filters` as an XLSX file, newest first."""
    rows = await list_rows(session, site=site, filters=filters)
    # Returns the connection to the pool while the worker process runs.
    await session.commit()
    return await run_in_process(build_workbook, rows, language, site.time_zone)


async def list_rows(session: AsyncSession, *, site: Site, filters: AlarmFilters) -> list[AlarmRow]:
    def convert_to_local(column: Mapped[Any]) -> ColumnElement[Any]:
        return func.date_trunc("second", func.timezone(site.time_zone, column))

    conditions = build_history_conditions(site, filters)
    if await session.scalar(select(Alarm.id).where(*conditions).offset(MAX_ROW_COUNT).limit(1)):
        raise ExportTooLargeError(max_row_count=MAX_ROW_COUNT)
    rows = await session.execute(
        select(
            convert_to_local(Alarm.occurred_at),
            Alarm.type,
            Zone.number,
            Zone.floor,
            Zone.name,
            Alarm.status,
            Alarm.outcome,
            Alarm.confirmed_by_name,
            convert_to_local(Alarm.confirmed_at),
            Alarm.confirmed_at - Alarm.occurred_at,
            Alarm.corrected_by_name,
            Alarm.reset_by_name,
            convert_to_local(Alarm.closed_at),
            Alarm.note,
        )
        .join_from(Alarm, Zone)
        .where(*conditions)
        .order_by(Alarm.occurred_at.desc(), Alarm.id.desc())
    )
    return [AlarmRow._make(row) for row in rows]
