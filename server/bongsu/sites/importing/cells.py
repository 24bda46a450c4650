"""Parsers for the cells of a zone list. Each raises ValueError with a message for the installer."""

import re
import unicodedata

from bongsu.schemas import MAX_INT32

MAX_NAME_LENGTH = 200
MAX_FLOOR_LENGTH = 40

# 3, 003, 3.0, 3번, 1,003 and 1 003. "1.003" and "1.000" are ambiguous and don't match.
ZONE_NUMBER_PATTERN = re.compile(r"(\d{1,10}|\d{1,3}(?:[, ]\d{3}){1,3})(?:[.,]00?)? ?번?", re.ASCII)
# 0.25, .25, 0,25, 2.5E-01 and 25%.
COORDINATE_PATTERN = re.compile(r"(\d*[.,]?\d+(?:e[+-]?\d+)?) ?(%?)", re.ASCII)
MISSING_VALUE_MARKERS = {
    "",
    "-",
    "--",
    "–",
    "—",
    "na",
    "n/a",
    "#n/a",
    "nan",
    "null",
    "none",
    "없음",
}
# A failed formula or a control character.
INVALID_LABEL_PATTERN = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NULL!|NUM!)|[\x00-\x1f\x7f]")


def get_cell_text(value: object) -> str:
    """Return the value as one line of NFC text."""
    if value is None:
        return ""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = re.sub("[\x00\u200b\ufeff]", "", str(value))
    return " ".join(unicodedata.normalize("NFC", text).split())


def fold_text(text: str) -> str:
    """Remove differences of case and character width."""
    return unicodedata.normalize("NFKC", text).casefold()


def parse_zone_number(value: object) -> int:
    text = get_cell_text(value)
    match = ZONE_NUMBER_PATTERN.fullmatch(fold_text(text))
    if match and (number := int(re.sub("[, ]", "", match[1]))) <= MAX_INT32:
        return number
    raise ValueError(f"expected a whole number from 0 to {MAX_INT32}, found {_quote_text(text)}")


def parse_coordinate(value: object) -> float | None:
    text = get_cell_text(value)
    if fold_text(text) in MISSING_VALUE_MARKERS:
        return None
    if match := COORDINATE_PATTERN.fullmatch(fold_text(text)):
        coordinate = float(match[1].replace(",", ".")) / (100 if match[2] else 1)
        if coordinate <= 1:
            return round(coordinate, 6)
    raise ValueError(f"expected a fraction of the plan from 0 to 1, found {_quote_text(text)}")


def parse_zone_name(value: object) -> str:
    return _parse_label(value, MAX_NAME_LENGTH)


def parse_floor(value: object) -> str:
    return _parse_label(value, MAX_FLOOR_LENGTH)


def _parse_label(value: object, max_length: int) -> str:
    if not isinstance(value, str | int | float | None):
        raise ValueError("the spreadsheet turned this value into a date; format the cell as text")
    text = get_cell_text(value)
    if not 1 <= len(text) <= max_length or INVALID_LABEL_PATTERN.search(text):
        raise ValueError(
            f"expected text of 1 to {max_length} characters, found {_quote_text(text)}"
        )
    return text


def _quote_text(text: str) -> str:
    if not text:
        return "an empty cell"
    return repr(text if len(text) <= 40 else f"{text[:40]}…")
