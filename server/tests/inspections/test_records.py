import asyncio
import unicodedata
from datetime import datetime
from uuid import UUID, uuid4

import pytest

from bongsu.inspections.models import Inspection
from tests.inspections.support import ITEMS, TODAY


async def test_another_member_sees_the_record_with_its_performer(author, manager, record):
    [listed] = (await manager.get_page())["items"]

    assert listed["performerName"] == author.user.name
    assert listed["items"] == ITEMS


async def test_performer_in_the_request_is_ignored(author, manager):
    record = await author.create_record(performedBy=str(manager.user.id), performerName="Other")

    assert record["performedBy"] == str(author.user.id)
    assert record["performerName"] == author.user.name


async def test_item_keeps_its_section_and_action(author):
    items = [{"label": "Battery", "result": "fail", "section": "Receiver", "action": "Replaced"}]

    assert (await author.create_record(items=items))["items"] == items


async def test_resend_returns_the_stored_record(author, record):
    assert await author.create_record(id=record["id"], note="Changed") == record


async def test_concurrent_resends_store_one_record(author):
    record_id = str(uuid4())

    await asyncio.gather(*(author.create_record(id=record_id) for _ in range(4)))

    assert len((await author.get_page())["items"]) == 1


async def test_id_of_another_users_record_is_a_conflict(manager, record):
    response = await manager.post_record(id=record["id"])

    assert (response.status_code, response.json()["code"]) == (409, "inspection_id_conflict")


async def test_resend_does_not_restore_a_deleted_record(author, record):
    await author.delete_record(record)

    response = await author.post_record(id=record["id"])

    assert (response.status_code, response.json()["code"]) == (410, "inspection_deleted")


@pytest.mark.parametrize("seoul_time", ["00:30", "08:59"])
async def test_today_in_the_site_time_zone_is_accepted_before_utc_midnight(
    author, clock, seoul_time
):
    clock.set(datetime.fromisoformat(f"2027-01-10T{seoul_time}+09:00"))

    assert (await author.create_record(date="2027-01-10"))["date"] == "2027-01-10"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"date": "2027-01-10"}, "date"),
        ({"items": []}, "items"),
        ({"items": ITEMS[:1] * 201}, "items"),
        ({"items": [{"label": " ", "result": "pass"}]}, "items.0.label"),
        ({"items": [{"label": "a\x00", "result": "pass"}]}, "items.0.label"),
        ({"items": [{"label": "Battery", "result": None}]}, "items.0.result"),
        ({"note": "가" * 1001}, "note"),
    ],
)
async def test_invalid_content_names_the_field(author, fields, expected_field):
    response = await author.post_record(**fields)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


async def test_note_length_counts_composed_code_points(author):
    note = "한" * 999 + "🔥"

    record = await author.create_record(note=unicodedata.normalize("NFD", note))

    assert record["note"] == note


async def test_pages_list_every_record_latest_date_first(author):
    dates = [f"2026-12-{day:02}" for day in range(31, 0, -1)]
    for date in dates:
        await author.create_record(date=date)

    first_page = await author.get_page()
    second_page = await author.get_page(cursor=first_page["nextCursor"])

    assert [item["date"] for item in first_page["items"] + second_page["items"]] == dates
    assert second_page["nextCursor"] is None


async def test_edit_replaces_the_content(author, record):
    response = await author.put_record(record, items=ITEMS[:1], note="Battery replaced")

    assert (response.json()["items"], response.json()["note"]) == (ITEMS[:1], "Battery replaced")
    assert await author.reload_record(record) == response.json()


async def test_edit_records_its_time(author, record, clock):
    clock.advance(days=1)

    edited = (await author.put_record(record)).json()

    assert record["editedAt"] is None
    assert datetime.fromisoformat(edited["editedAt"]) == clock.now()


async def test_edit_rejects_a_future_date(author, record):
    response = await author.put_record(record, date="2027-01-10")

    assert response.status_code == 422
    assert (await author.reload_record(record))["date"] == TODAY


async def test_manager_cannot_edit_another_members_record(manager, record):
    assert (await manager.put_record(record, note="Changed")).status_code == 403


async def test_manager_cannot_delete_another_members_record(manager, record):
    assert (await manager.delete_record(record)).status_code == 403


async def test_deleted_record_is_hidden(author, record):
    await author.delete_record(record)

    assert (await author.get_page())["items"] == []
    assert (await author.send_request("GET", f"/{record['id']}")).status_code == 404


async def test_deleted_record_keeps_its_row(author, record, context):
    await author.delete_record(record)

    async with context.session_factory() as session:
        assert (await session.get_one(Inspection, UUID(record["id"]))).items == ITEMS


async def test_record_keeps_the_performer_name_after_account_deletion(
    client, author, manager, record
):
    (await client.delete("/me", headers=author.user.headers)).raise_for_status()

    stored = await manager.reload_record(record)

    assert (stored["performedBy"], stored["performerName"]) == (None, author.user.name)


async def test_non_member_gets_not_found_from_every_route(non_member, record):
    site_query = f"siteId={non_member.site_id}"

    responses = [
        await non_member.post_record(),
        await non_member.put_record(record),
        await non_member.delete_record(record),
        await non_member.put_photo(record),
        await non_member.delete_photo(record, uuid4()),
        await non_member.send_request("GET", f"?{site_query}"),
        await non_member.send_request("GET", f"/{record['id']}"),
        await non_member.send_request("GET", f"/{record['id']}/report"),
        await non_member.send_request("GET", f"/report?{site_query}&month=2027-01"),
    ]

    assert {response.status_code for response in responses} == {404}
