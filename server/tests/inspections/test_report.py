from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.inspections.support import ITEMS


async def get_pdf(inspection_client, path, **parameters):
    response = await inspection_client.send_request("GET", path, params=parameters)
    assert response.headers["content-type"] == "application/pdf"
    return PdfReader(BytesIO(response.content))


async def get_record_pdf(inspection_client, record, language="en"):
    return await get_pdf(inspection_client, f"/{record['id']}/report", language=language)


async def get_month_pdf(inspection_client, month):
    return await get_pdf(
        inspection_client, "/report", siteId=inspection_client.site_id, month=month, language="en"
    )


def extract_text(pdf):
    return "\n".join(page.extract_text() for page in pdf.pages)


async def test_report_names_the_performer(author, manager, record):
    assert author.user.name in extract_text(await get_record_pdf(manager, record))


async def test_korean_report_contains_results_actions_and_note(author):
    items = [{"label": "예비전원시험", "result": "fail", "action": "배터리 교체"}]
    record = await author.create_record(items=items, note="지하 1층 전기실")

    text = extract_text(await get_record_pdf(author, record, "ko"))

    for expected in ("소방 점검 기록", "예비전원시험", "불량", "배터리 교체", "지하 1층 전기실"):
        assert expected in text


async def test_times_are_in_the_site_time_zone(author, record):
    assert "9 Jan 2027, 14:00" in extract_text(await get_record_pdf(author, record))


async def test_markup_in_a_note_stays_text(author):
    note = '<b>1 & 2</b> <img src="missing.png"/> <para'
    record = await author.create_record(note=note)

    assert note in extract_text(await get_record_pdf(author, record))


async def test_report_contains_every_photo(author, record):
    await author.add_photos(record, 5)

    pdf = await get_record_pdf(author, record)

    assert sum(len(page.images) for page in pdf.pages) == 5


async def test_largest_record_continues_over_pages(author):
    long_text = "가\n" * 99 + "가"
    items = [
        {"label": f"Item-{index}", "result": "fail", "section": "W" * 200, "action": long_text}
        for index in range(200)
    ]
    record = await author.create_record(items=items, note="a\n" * 498 + "End")

    words = extract_text(await get_record_pdf(author, record)).split()

    assert {"Item-199", "End"} <= set(words)


async def test_every_page_says_that_it_is_not_an_official_form(author, record):
    pdf = await get_month_pdf(author, "2027-01")

    assert ["not an official form" in page.extract_text() for page in pdf.pages] == [True, True]


async def test_every_page_of_a_record_names_its_date_and_performer(author):
    record = await author.create_record(items=ITEMS * 20)

    pdf = await get_record_pdf(author, record)

    assert len(pdf.pages) > 1
    assert all(f"9 January 2027 · {author.user.name}" in page.extract_text() for page in pdf.pages)


async def test_month_report_covers_exactly_that_month(author):
    for date in ("2026-11-30", "2026-12-31", "2026-12-01", "2027-01-01"):
        await author.create_record(date=date, note=f"Dated {date}")

    lines = extract_text(await get_month_pdf(author, "2026-12")).splitlines()

    assert [line for line in lines if "Dated" in line] == ["Dated 2026-12-01", "Dated 2026-12-31"]


async def test_month_report_omits_deleted_records(author, record):
    await author.delete_record(record)

    assert "No inspection was recorded" in extract_text(await get_month_pdf(author, "2027-01"))


@pytest.mark.parametrize("month", ["2027-13", "0000-01", "2027-1", "2027-01-01"])
async def test_invalid_month_is_rejected(author, month):
    parameters = {"siteId": author.site_id, "month": month}

    assert (await author.send_request("GET", "/report", params=parameters)).status_code == 422
