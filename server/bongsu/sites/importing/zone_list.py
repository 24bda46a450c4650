"""Finds the zones in an installer's spreadsheet. It never guesses at an ambiguous file."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from typing import Any

from bongsu.files.input_files import InputFileError
from bongsu.sites.importing import cells
from bongsu.sites.importing.cells import fold_text, get_cell_text
from bongsu.sites.importing.spreadsheet import Row, Sheet, read_sheets

MAX_ZONE_COUNT = 20_000
MAX_REPORTED_ERROR_COUNT = 20

# Headers are compared without case, spaces, punctuation or a note in brackets.
HEADERS_BY_FIELD = {
    "number": "number no zonenumber zoneno 번호 구역번호 회로번호 경계구역번호",
    "name": "name zonename 이름 명칭 구역명 구역이름 회로명 경계구역명",
    "floor": "floor 층 층수 층별",
    "x": "x x좌표 좌표x",
    "y": "y y좌표 좌표y",
}
FIELD_BY_HEADER = {
    header: field for field, headers in HEADERS_BY_FIELD.items() for header in headers.split()
}
PARSER_BY_FIELD: dict[str, Callable[[object], Any]] = {
    "number": cells.parse_zone_number,
    "name": cells.parse_zone_name,
    "floor": cells.parse_floor,
    "x": cells.parse_coordinate,
    "y": cells.parse_coordinate,
}
EXPECTED_HEADERS = "number (번호), name (이름), floor (층) and, for pins, both x and y"


@dataclass(frozen=True)
class ZoneDefinition:
    number: int
    name: str
    floor: str
    x: float | None = None
    y: float | None = None


@dataclass(frozen=True)
class Header:
    row_index: int
    labels: list[str]
    column_index_by_field: dict[str, int]


class CellError(ValueError):
    def __init__(self, header: Header, field: str, message: str) -> None:
        label = header.labels[header.column_index_by_field[field]]
        super().__init__(f"column {label!r}: {message}")


def read_zone_list(path: Path) -> list[ZoneDefinition]:
    """Return the zones of every sheet that has a header row, by number."""
    zones: list[ZoneDefinition] = []
    location_by_number: dict[int, str] = {}
    errors: list[str] = []
    for location, header, row in _read_data_rows(path):
        try:
            zone = _parse_zone(header, row)
            first_location = location_by_number.setdefault(zone.number, location)
            if first_location != location:
                raise CellError(header, "number", f"zone {zone.number} is also in {first_location}")
            zones.append(zone)
        except ValueError as error:
            errors.append(f"{location}, {error}")
    if (omitted_count := len(errors) - MAX_REPORTED_ERROR_COUNT) > 0:
        errors[MAX_REPORTED_ERROR_COUNT:] = [f"further rows with errors: {omitted_count}"]
    if errors:
        raise InputFileError(path, *errors)
    return sorted(zones, key=lambda zone: zone.number)


def _read_data_rows(path: Path) -> list[tuple[str, Header, Row]]:
    data_rows = []
    has_header = False
    for sheet in read_sheets(path, is_header_row=_is_header_row):
        header = _find_header(sheet, path)
        if header is None:
            continue
        has_header = True
        for index in range(header.row_index + 1, len(sheet.rows)):
            texts = [get_cell_text(value) for value in sheet.rows[index]]
            # A list laid out for printing repeats its header on each page.
            if any(texts) and texts != header.labels:
                data_rows.append((_describe_row(sheet, index), header, sheet.rows[index]))
    if not has_header:
        raise InputFileError(path, f"no row has the column headers {EXPECTED_HEADERS}")
    if not 1 <= len(data_rows) <= MAX_ZONE_COUNT:
        raise InputFileError(path, f"expected 1 to {MAX_ZONE_COUNT} zones, found {len(data_rows)}")
    return data_rows


@lru_cache(maxsize=256)
def _get_field(label: str) -> str | None:
    return FIELD_BY_HEADER.get(re.sub(r"[(\[].*|[\W_]", "", fold_text(label)))


def _is_header_row(row: Row) -> bool:
    return len(row) > 1 and len({_get_field(get_cell_text(value)) for value in row} - {None}) > 1


def _find_header(sheet: Sheet, path: Path) -> Header | None:
    row_index = next((index for index, row in enumerate(sheet.rows) if _is_header_row(row)), None)
    if row_index is None:
        return None
    location = _describe_row(sheet, row_index)
    labels = [get_cell_text(value) for value in sheet.rows[row_index]]
    index_by_field: dict[str, int] = {}
    for index, label in enumerate(labels):
        field = _get_field(label)
        if field is not None and index_by_field.setdefault(field, index) != index:
            columns = f"columns {labels[index_by_field[field]]!r} and {label!r}"
            raise InputFileError(path, f"{location}, {columns}: both mean {field}; rename one")

    required_fields = ["number", "name", "floor"]
    if "x" in index_by_field or "y" in index_by_field:
        required_fields += ["x", "y"]
    for field in required_fields:
        if field not in index_by_field:
            message = f"{location}: column {field!r} is missing; expected {EXPECTED_HEADERS}"
            raise InputFileError(path, message)
    return Header(row_index, labels, index_by_field)


def _parse_zone(header: Header, row: Row) -> ZoneDefinition:
    column_count = len(header.labels)
    if any(map(get_cell_text, row[column_count:])):
        raise ValueError(
            f"column {column_count + 1}: the row has more cells than the header; "
            "put quotation marks around a value that contains the delimiter"
        )
    values = {}
    for field, index in header.column_index_by_field.items():
        try:
            values[field] = PARSER_BY_FIELD[field](row[index] if index < len(row) else None)
        except ValueError as error:
            raise CellError(header, field, str(error)) from None
    zone = ZoneDefinition(**values)
    if (zone.x is None) != (zone.y is None):
        raise CellError(header, "x" if zone.x is None else "y", "give both x and y, or neither")
    return zone


def _describe_row(sheet: Sheet, index: int) -> str:
    return f"row {index + 1}" if sheet.title is None else f"sheet {sheet.title!r}, row {index + 1}"
