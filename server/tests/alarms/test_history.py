from base64 import urlsafe_b64encode
from datetime import datetime, timedelta
from uuid import UUID

import pytest


def encode_cursor(timestamp):
    return urlsafe_b64encode(f'["{timestamp}", "{UUID(int=0)}"]'.encode()).decode()


async def list_alarm_ids(phone, **filters):
    return [UUID(alarm["id"]) for alarm in await phone.list_alarms(**filters)]


async def test_history_is_newest_first(factory, site, phone, clock):
    newer = await factory.create_alarm(site, zone_number=1)
    older = await factory.create_alarm(site, occurred_at=clock.now() - timedelta(hours=1))

    assert await list_alarm_ids(phone) == [newer.id, older.id]


async def test_pages_of_30_cover_alarms_with_equal_times(factory, site, phone):
    alarms = [await factory.create_alarm(site, status="cleared") for _ in range(31)]

    first = await phone.get_json("/alarms", siteId=str(site.id))
    second = await phone.get_json("/alarms", siteId=str(site.id), cursor=first["nextCursor"])

    assert (len(first["items"]), second["nextCursor"]) == (30, None)
    listed_ids = [alarm["id"] for alarm in first["items"] + second["items"]]
    assert sorted(listed_ids) == sorted(str(alarm.id) for alarm in alarms)


async def test_type_and_status_filters_combine(factory, site, phone):
    expected = await factory.create_alarm(site, type="fault", status="cleared")
    await factory.create_alarm(site, type="fault", status="active")
    await factory.create_alarm(site, type="fire", status="cleared")

    assert await list_alarm_ids(phone, type="fault", status="cleared") == [expected.id]


@pytest.mark.parametrize(
    ("seoul_time", "expected_count"),
    [("01-08T23:59:59", 0), ("01-09T00:00:00", 1), ("01-09T23:59:59", 1), ("01-10T00:00:00", 0)],
)
async def test_dates_are_inclusive_in_the_sites_time_zone(
    factory, site, phone, seoul_time, expected_count
):
    await factory.create_alarm(site, occurred_at=datetime.fromisoformat(f"2026-{seoul_time}+09:00"))

    alarms = await phone.list_alarms(**{"from": "2026-01-09", "to": "2026-01-09"})

    assert len(alarms) == expected_count


async def test_history_without_a_site_id_has_only_joined_sites(factory, site, phone):
    expected = await factory.create_alarm(site)
    await factory.create_alarm(await factory.create_site())

    page = await phone.get_json("/alarms")

    assert [alarm["id"] for alarm in page["items"]] == [str(expected.id)]


async def test_pages_merge_the_users_sites(factory, site, phone, clock):
    other_site = await factory.create_site()
    await factory.create_member(other_site, user=phone.user)
    expected_ids = []
    for alarm_site in [site] * 32 + [other_site, site] * 5:
        clock.advance(seconds=1)
        expected_ids.insert(0, str((await factory.create_alarm(alarm_site, status="cleared")).id))

    first = await phone.get_json("/alarms")
    second = await phone.get_json("/alarms", cursor=first["nextCursor"])

    assert [alarm["id"] for alarm in first["items"] + second["items"]] == expected_ids


async def test_user_without_sites_has_an_empty_history(client, factory, fire):
    response = await client.get("/alarms", headers=(await factory.create_user()).headers)

    assert response.json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cursor", "broken"),
        ("cursor", "한\x00"),
        ("cursor", encode_cursor("2026-01-01T00:00:00")),
        ("from", "0001-01-01"),
        ("to", "9999-12-31"),
        ("status", "burning"),
    ],
)
async def test_invalid_parameter_is_named(phone, field, value):
    response = await phone.request("GET", "/alarms", **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == field


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
async def test_cursor_with_an_extreme_time_is_not_a_server_error(phone, timestamp):
    response = await phone.request("GET", "/alarms", cursor=encode_cursor(timestamp))

    assert response.status_code == 200


async def test_empty_filters_are_ignored(phone, fire):
    empty_filters = dict.fromkeys(["siteId", "type", "status", "from", "to", "cursor"], "")

    page = await phone.get_json("/alarms", **empty_filters)

    assert [alarm["id"] for alarm in page["items"]] == [fire["id"]]
