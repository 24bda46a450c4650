import unicodedata
from datetime import date

import pytest
from openpyxl import Workbook

from bongsu.files.input_files import InputFileError
from bongsu.sites.importing.zone_list import ZoneDefinition, read_zone_list

HEADER = ["number", "name", "floor", "x", "y"]
ROWS = [[1, "지하 주차장", "B1", 0.25, 0.5], [2, "기계실", "B1"], [1003, "전기실", "3", 1, 0]]
EXPECTED_ZONES = [ZoneDefinition(*row) for row in ROWS]

HEADER_LINE = "number,name,floor,x,y\n"
DATA_LINES = "1,지하 주차장,B1,0.25,0.5\n2,기계실,B1,,\n1003,전기실,3,1,0\n"
CLEAN_CSV = HEADER_LINE + DATA_LINES

EQUIVALENT_CSV_BY_NAME = {
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "decimal commas": CLEAN_CSV.replace(",", ";").replace(".", ","),
    "separator hint": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "cr": CLEAN_CSV.replace("\n", "\r"),
    "padded cells": CLEAN_CSV.replace(",", " , "),
    "korean headers": "번호,이름,층,X,Y\n" + DATA_LINES,
    "trade headers": "회로 번호,경계구역명,층수,X 좌표 (0~1),Y 좌표 (0~1)\n" + DATA_LINES,
    "upper-case headers": HEADER_LINE.upper() + DATA_LINES,
    "title rows": "한빛타워 경계구역 일람표, 2027년\n\n" + CLEAN_CSV,
    "blank rows": CLEAN_CSV.replace("\n", "\n\n,,,,\n"),
    "repeated header": CLEAN_CSV.replace("1003", HEADER_LINE + "1003"),
    "extra column": CLEAN_CSV.replace("\n", ",비고\n"),
    "short row": CLEAN_CSV.replace("B1,,", "B1"),
    "missing value markers": CLEAN_CSV.replace("B1,,", "B1,-,N/A"),
    "percentages": CLEAN_CSV.replace("0.25,0.5", "25%,50%"),
    "thousands separator": CLEAN_CSV.replace("1003", '"1,003"'),
    "padded and decimal numbers": CLEAN_CSV.replace("\n1,", "\n001,").replace("\n2,", "\n2.0,"),
    "full-width digits": CLEAN_CSV.replace("1003", "１００３"),
    "decomposed hangul": unicodedata.normalize("NFD", "번호,이름,층,x,y\n" + DATA_LINES),
    "line break in a cell": CLEAN_CSV.replace("지하 주차장", '"지하\n주차장"'),
}


@pytest.fixture
def read_csv(tmp_path):
    def _read_csv(text, encoding="utf-8"):
        path = tmp_path / "zones.csv"
        path.write_bytes(text.encode(encoding))
        return read_zone_list(path)

    return _read_csv


@pytest.fixture
def read_workbook(tmp_path):
    def _read_workbook(workbook):
        workbook.save(tmp_path / "zones.xlsx")
        return read_zone_list(tmp_path / "zones.xlsx")

    return _read_workbook


def build_workbook(**rows_by_title):
    workbook = Workbook()
    for title, rows in rows_by_title.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp949"])
def test_each_encoding_gives_the_same_zones(read_csv, encoding):
    assert read_csv(CLEAN_CSV, encoding) == EXPECTED_ZONES


def test_cp949_names_that_mix_scripts_are_read(read_csv):
    text = HEADER_LINE + "".join(f"{number},EPS실,B1,,\n" for number in range(30))

    assert {zone.name for zone in read_csv(text, "cp949")} == {"EPS실"}


@pytest.mark.parametrize("name", EQUIVALENT_CSV_BY_NAME)
def test_each_layout_gives_the_same_zones(read_csv, name):
    assert read_csv(EQUIVALENT_CSV_BY_NAME[name]) == EXPECTED_ZONES


def test_columns_can_be_reordered_and_lack_coordinates(read_csv):
    assert read_csv("층,이름,번호\n1F,로비,7\n") == [ZoneDefinition(7, "로비", "1F")]


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("x7,Hall,1F,,", "row 5, column 'number': expected a whole number .* found 'x7'"),
        ("1.000,Hall,1F,,", "row 5, column 'number'"),
        ("9999999999,Hall,1F,,", "row 5, column 'number'"),
        ("2,Hall,1F,,", "row 5, column 'number': zone 2 is also in row 3"),
        ("7,,1F,,", "row 5, column 'name': .* found an empty cell"),
        ("7,#REF!,1F,,", "row 5, column 'name'"),
        ("7,Hall,,,", "row 5, column 'floor'"),
        ("7,Hall,1F,320,240", "row 5, column 'x': expected a fraction"),
        ("7,Hall,1F,0.5,inf", "row 5, column 'y'"),
        ("7,Hall,1F,0.5,", "row 5, column 'y': give both x and y"),
        ("7,Hall,1F,0,1,0,1", "row 5, column 6: the row has more cells than the header"),
        ('7,"Hall,1F,,\n8,Lobby,1F,,', "row 5: check the quotation marks"),
    ],
)
def test_an_invalid_row_is_named_with_its_column(read_csv, line, expected_message):
    with pytest.raises(InputFileError, match=expected_message):
        read_csv(CLEAN_CSV + line)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no row has the column headers"),
        (DATA_LINES, "no row has the column headers"),
        (HEADER_LINE, "expected 1 to 20000 zones, found 0"),
        ("number,name\n1,Hall\n", "row 1: column 'floor' is missing"),
        ("number,name,floor,x\n1,Hall,1F,0\n", "row 1: column 'y' is missing"),
        ("No.,회로번호,이름,층\n1,7,로비,1F\n", "columns 'No.' and '회로번호': both mean number"),
    ],
)
def test_an_unusable_header_is_refused(read_csv, text, expected_message):
    with pytest.raises(InputFileError, match=expected_message):
        read_csv(text)


def test_twenty_errors_are_reported_and_the_rest_counted(read_csv):
    with pytest.raises(InputFileError, match=r"row 21, .*\n.*further rows with errors: 5$"):
        read_csv(HEADER_LINE + "?,Hall,1F,,\n" * 25)


def test_an_oversized_file_is_refused(read_csv):
    with pytest.raises(InputFileError, match="larger than 10 MB"):
        read_csv(CLEAN_CSV + "\n" * 11_000_000)


def test_a_workbook_with_a_title_and_a_margin_gives_the_same_zones(read_workbook):
    rows = [["경계구역 일람표"], [], *([None, *row] for row in [HEADER, *ROWS])]

    assert read_workbook(build_workbook(zones=rows)) == EXPECTED_ZONES


def test_a_merged_floor_cell_applies_to_each_of_its_rows(read_workbook):
    workbook = build_workbook(zones=[HEADER, *ROWS])
    workbook["zones"].merge_cells("C2:C3")

    assert read_workbook(workbook) == EXPECTED_ZONES


def test_the_zones_of_several_sheets_are_combined(read_workbook):
    workbook = build_workbook(tower=[HEADER, ROWS[2]], basement=[HEADER, *ROWS[:2]])

    assert read_workbook(workbook) == EXPECTED_ZONES


def test_a_hidden_sheet_is_ignored(read_workbook):
    workbook = build_workbook(zones=[HEADER, *ROWS], draft=[HEADER, [9, "Old hall", "1F"]])
    workbook["draft"].sheet_state = "hidden"

    assert read_workbook(workbook) == EXPECTED_ZONES


def test_a_numeric_floor_cell_is_read_as_text(read_workbook):
    [zone] = read_workbook(build_workbook(zones=[HEADER, [7.0, 301, 3.0]]))

    assert zone == ZoneDefinition(7, "301", "3")


def test_a_floor_that_became_a_date_is_refused(read_workbook):
    workbook = build_workbook(zones=[HEADER, [7, "Stairs", date(2027, 1, 3)]])

    with pytest.raises(InputFileError, match=r"sheet 'zones', row 2, column 'floor': .* date"):
        read_workbook(workbook)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [("PK\x03\x04truncated", "not a readable XLSX"), ("\xd0\xcf\x11\xe0", "save this workbook")],
)
def test_an_unreadable_workbook_is_refused(read_csv, text, expected_message):
    with pytest.raises(InputFileError, match=expected_message):
        read_csv(text, "latin-1")
