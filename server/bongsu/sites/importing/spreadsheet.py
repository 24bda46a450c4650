"""Reads a CSV or XLSX file into rows of cell values. A row's index is its row number minus 1."""

import csv
import warnings
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO, StringIO
from pathlib import Path
from typing import TYPE_CHECKING
from zipfile import ZipFile

from bongsu.files.input_files import InputFileError, decode_text, read_input_file

if TYPE_CHECKING:
    from openpyxl.worksheet.worksheet import Worksheet

Row = Sequence[object]

XLSX_SIGNATURE = b"PK\x03\x04"
# Excel 97 workbooks and password-protected ones.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
CSV_DELIMITERS = ",;\t"
MAX_UNCOMPRESSED_MEGABYTES = 30
MAX_WORKSHEET_ROW_COUNT = 100_000
MAX_WORKSHEET_COLUMN_COUNT = 52


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    title: str | None
    rows: Sequence[Row]


def read_sheets(path: Path, *, is_header_row: Callable[[Row], bool]) -> list[Sheet]:
    """Return the visible sheets. A CSV file's delimiter is the one that yields a header row."""
    content = read_input_file(path)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise InputFileError(path, "save this workbook as XLSX without a password, or as CSV")
    if content.startswith(XLSX_SIGNATURE):
        return _read_workbook(content, path)
    return [_read_csv(decode_text(content, path), path, is_header_row)]


def _read_csv(text: str, path: Path, is_header_row: Callable[[Row], bool]) -> Sheet:
    delimiter = _find_delimiter(text, is_header_row)
    rows: list[Row] = []
    try:
        for row in csv.reader(
            StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
        ):
            rows.append(row)
    except csv.Error as error:
        message = f"row {len(rows) + 1}: check the quotation marks ({error})"
        raise InputFileError(path, message) from error
    return Sheet(None, rows)


def _find_delimiter(text: str, is_header_row: Callable[[Row], bool]) -> str:
    for delimiter in CSV_DELIMITERS:
        rows = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        with suppress(csv.Error):
            if any(map(is_header_row, rows)):
                return delimiter
    return CSV_DELIMITERS[0]


def _read_workbook(content: bytes, path: Path) -> list[Sheet]:
    # Importing openpyxl takes longer than reading a CSV file.
    from openpyxl import load_workbook

    try:
        byte_count = sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist())
        if byte_count > MAX_UNCOMPRESSED_MEGABYTES * 1024 * 1024:
            raise ValueError(f"it expands to more than {MAX_UNCOMPRESSED_MEGABYTES} MB")
        # openpyxl warns about the formatting features that it ignores.
        with warnings.catch_warnings(action="ignore"):
            workbook = load_workbook(BytesIO(content), data_only=True)
    except Exception as error:  # openpyxl raises many exception types for a corrupt file.
        raise InputFileError(path, f"not a readable XLSX workbook: {error}") from error
    return [
        _read_worksheet(worksheet, path)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _read_worksheet(worksheet: "Worksheet", path: Path) -> Sheet:
    if worksheet.max_row > MAX_WORKSHEET_ROW_COUNT:
        message = f"sheet {worksheet.title!r} has more than {MAX_WORKSHEET_ROW_COUNT} rows"
        raise InputFileError(path, message)
    column_count = min(worksheet.max_column, MAX_WORKSHEET_COLUMN_COUNT)
    rows = [list(row) for row in worksheet.iter_rows(max_col=column_count, values_only=True)]
    # A cell merged downward, typically a floor, stores its value in the first row only.
    for merged in worksheet.merged_cells.ranges:
        if merged.min_col <= column_count:
            for row in rows[merged.min_row : merged.max_row]:
                row[merged.min_col - 1] = rows[merged.min_row - 1][merged.min_col - 1]
    return Sheet(worksheet.title, rows)
