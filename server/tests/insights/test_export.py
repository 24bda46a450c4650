from datetime import datetime, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from bongsu.insights import export


@pytest.fixture
def request_export(client, site, member):
    async def _request_export(params=None):
        path = f"/sites/{site.id}/alarm-export"
        return await client.get(path, params=params, headers=member.headers)

    return _request_export


def read_rows(response):
    """Return each data row as a dictionary from heading to cell."""
    header, *rows = load_workbook(BytesIO(response.raise_for_status().content)).active.rows
    return [dict(zip([cell.value for cell in header], row, strict=True)) for row in rows]


async def test_row_has_typed_values_in_the_sites_time_zone(create_alarm, request_export):
    await create_alarm(
        "2027-01-08T00:30",
        confirm_sec=95,
        confirmed_by_name="Kim",
        reset_by_name="Lee",
        closed_at=datetime.fromisoformat("2027-01-08T00:40+09:00"),
        note="Steam",
    )

    [row] = read_rows(await request_export())

    assert {heading: cell.value for heading, cell in row.items()} == {
        "Time (Asia/Seoul)": datetime.fromisoformat("2027-01-08T00:30"),
        "Type": "Fire",
        "Zone": 3,
        "Floor": "3F",
        "Location": "Room 3",
        "Status": "Reset",
        "Outcome": "Non-fire: other",
        "Confirmed by": "Kim",
        "Confirmed at": datetime.fromisoformat("2027-01-08T00:31:35"),
        "Time to confirm": timedelta(seconds=95),
        "Corrected by": None,
        "Reset by": "Lee",
        "Closed at": datetime.fromisoformat("2027-01-08T00:40"),
        "Note": "Steam",
    }


async def test_korean_export_has_korean_headings_and_labels(create_alarm, request_export):
    await create_alarm(outcome="nonfire_fault")

    [row] = read_rows(await request_export({"language": "ko"}))

    assert row["확인 결과"].value == "비화재보: 감지기 오작동"


@pytest.mark.parametrize(
    "note",
    [
        "=1+1",
        "+82 10-1234-5678",
        "-3층",
        "@SUM(A1)",
        "#N/A",
        "007",
        "3-1",
        '똠방각하, "누수" 🔥\n둘째 줄',
        "<b>&amp;",
        "bell\x07 \uffff",
        "_x0041_",
    ],
)
async def test_note_stays_text(create_alarm, request_export, note):
    await create_alarm(note=note)

    [row] = read_rows(await request_export())

    assert (row["Note"].data_type, unescape(row["Note"].value)) == ("s", note)


async def test_display_name_stays_text(create_alarm, request_export):
    await create_alarm(confirmed_by_name="=NOW()")

    [row] = read_rows(await request_export())

    assert row["Confirmed by"].data_type == "s"


@pytest.mark.parametrize(
    ("params", "expected_notes"),
    [
        ({}, ["newest", "middle", "oldest"]),
        ({"type": "fault"}, ["middle"]),
        ({"status": "cleared"}, ["oldest"]),
        ({"from": "2027-01-06", "to": "2027-01-07"}, ["newest", "middle"]),
        ({"status": "active"}, []),
    ],
)
async def test_applies_the_history_filters(create_alarm, request_export, params, expected_notes):
    await create_alarm("2027-01-05T23:59", status="cleared", note="oldest")
    await create_alarm("2027-01-07T23:59", note="newest")
    await create_alarm("2027-01-06T00:00", type="fault", note="middle")

    rows = read_rows(await request_export(params))

    assert [row["Note"].value for row in rows] == expected_notes


async def test_exports_up_to_the_row_limit(monkeypatch, create_alarm, request_export):
    monkeypatch.setattr(export, "MAX_ROW_COUNT", 1)
    await create_alarm()

    assert len(read_rows(await request_export())) == 1


async def test_refuses_instead_of_truncating(monkeypatch, create_alarm, request_export):
    monkeypatch.setattr(export, "MAX_ROW_COUNT", 1)
    await create_alarm()
    await create_alarm()

    error = (await request_export()).json()

    assert (error["code"], error["maxRowCount"]) == ("export_too_large", 1)
