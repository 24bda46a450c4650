"""Writes alarm history as XLSX, whose cells are typed and whose text needs no code page."""

import re
from datetime import datetime, timedelta
from io import BytesIO
from typing import Any, NamedTuple

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter


class AlarmRow(NamedTuple):
    """Times are naive, in the site's time zone, because Excel has no time zones."""

    occurred_at: datetime
    type: str
    zone_number: int
    floor: str
    zone_name: str
    status: str
    outcome: str | None
    confirmed_by_name: str | None
    confirmed_at: datetime | None
    confirm_duration: timedelta | None
    corrected_by_name: str | None
    reset_by_name: str | None
    closed_at: datetime | None
    note: str | None


# The width and the headings of each field of AlarmRow, in its order.
COLUMNS = (
    (26, {"en": "Time ({time_zone})", "ko": "발생 시각 ({time_zone})"}),
    (10, {"en": "Type", "ko": "종류"}),
    (12, {"en": "Zone", "ko": "구역 번호"}),
    (11, {"en": "Floor", "ko": "층"}),
    (26, {"en": "Location", "ko": "위치"}),
    (12, {"en": "Status", "ko": "상태"}),
    (26, {"en": "Outcome", "ko": "확인 결과"}),
    (18, {"en": "Confirmed by", "ko": "확인자"}),
    (21, {"en": "Confirmed at", "ko": "확인 시각"}),
    (19, {"en": "Time to confirm", "ko": "확인 소요 시간"}),
    (18, {"en": "Corrected by", "ko": "정정자"}),
    (18, {"en": "Reset by", "ko": "복구 요청자"}),
    (21, {"en": "Closed at", "ko": "종료 시각"}),
    (60, {"en": "Note", "ko": "메모"}),
)
SHEET_TITLE = {"en": "Alarm history", "ko": "경보 이력"}
VALUE_LABELS = {
    "fire": {"en": "Fire", "ko": "화재"},
    "fault": {"en": "Fault", "ko": "고장"},
    "active": {"en": "Active", "ko": "경보 중"},
    "confirmed": {"en": "Confirmed", "ko": "확인됨"},
    "reset": {"en": "Reset", "ko": "복구됨"},
    "cleared": {"en": "Cleared", "ko": "해제됨"},
    "real_fire": {"en": "Real fire", "ko": "실제 화재"},
    "nonfire_fault": {"en": "Non-fire: detector fault", "ko": "비화재보: 감지기 오작동"},
    "nonfire_other": {"en": "Non-fire: other", "ko": "비화재보: 기타"},
}
# XLSX writes a character that XML forbids as _xHHHH_, so a literal _xHHHH_ is escaped as well.
ESCAPED_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


def build_workbook(rows: list[AlarmRow], language: str, time_zone: str) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(SHEET_TITLE[language])
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(COLUMNS))}{len(rows) + 1}"

    header = []
    for column_number, (width, headings) in enumerate(COLUMNS, start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = width
        cell = WriteOnlyCell(sheet, headings[language].format(time_zone=time_zone))
        cell.font = Font(bold=True)
        cell.fill = PatternFill("solid", fgColor="E9ECF1")
        header.append(cell)
    sheet.append(header)

    for row in rows:
        values = row._replace(
            type=VALUE_LABELS[row.type][language],
            status=VALUE_LABELS[row.status][language],
            outcome=row.outcome and VALUE_LABELS[row.outcome][language],
        )
        sheet.append([build_cell(sheet, value) for value in values])

    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_cell(sheet: Any, value: Any) -> Cell | None:
    if value is None or value == "":
        return None
    if not isinstance(value, str):
        return WriteOnlyCell(sheet, value)
    cell = WriteOnlyCell(sheet, ESCAPED_CHARACTERS.sub(escape_character, value))
    # Overrides the type that openpyxl infers: formula for "=1+1", error for "#N/A".
    cell.data_type = "s"
    if value.startswith(("=", "+", "-", "@")):
        # Keeps the cell text after someone edits it.
        cell.quotePrefix = True
    return cell


def escape_character(match: re.Match[str]) -> str:
    return f"_x{ord(match[0]):04X}_"
