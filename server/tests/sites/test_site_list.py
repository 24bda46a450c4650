from datetime import datetime

import pytest

from bongsu.sites.models import FloorPlan


@pytest.fixture
def list_sites(client):
    async def get_items(user):
        return (await client.get("/sites", headers=user.headers)).json()["items"]

    return get_items


@pytest.fixture
def get_dashboard(client, site, manager):
    async def get_body():
        return (await client.get(f"/sites/{site.id}/dashboard", headers=manager.headers)).json()

    return get_body


async def test_a_new_user_has_no_sites(client, factory, site):
    user = await factory.create_user()

    response = await client.get("/sites", headers=user.headers)

    assert response.json() == {"items": [], "nextCursor": None}


async def test_joined_sites_are_listed_by_name(factory, manager, list_sites):
    await factory.create_member(await factory.create_site(name="Arirang Hall"), user=manager)

    assert [item["name"] for item in await list_sites(manager)] == ["Arirang Hall", "Hanbit Tower"]


async def test_a_site_without_alarms_is_normal(manager, list_sites):
    [item] = await list_sites(manager)

    assert (item["receiverState"], item["openFireCount"], item["lastEventAt"]) == (
        "normal",
        0,
        None,
    )


async def test_offline_does_not_hide_an_open_fire(clock, factory, site, manager, list_sites):
    await factory.create_alarm(site)
    clock.advance(seconds=121)

    [item] = await list_sites(manager)

    assert (item["receiverState"], item["openFireCount"]) == ("offline", 1)


async def test_the_last_event_includes_closed_alarms(clock, factory, site, manager, list_sites):
    await factory.create_alarm(site, status="cleared")

    [item] = await list_sites(manager)

    assert datetime.fromisoformat(item["lastEventAt"]) == clock.now()


async def test_the_list_has_twenty_alarms_a_site_and_counts_all(factory, list_sites):
    site = await factory.create_site(zone_count=22)
    manager = await factory.create_member(site)
    for zone_number in site.zone_ids:
        await factory.create_alarm(site, zone_number=zone_number)

    [item] = await list_sites(manager)

    assert (len(item["openAlarms"]), item["openFireCount"]) == (20, 22)


@pytest.mark.parametrize(("other_role", "expected"), [("member", True), ("manager", False)])
async def test_the_last_manager_is_flagged(
    factory, site, manager, list_sites, other_role, expected
):
    await factory.create_member(site, role=other_role)

    [item] = await list_sites(manager)

    assert item["isLastManager"] is expected


@pytest.mark.parametrize(("is_other_notified", "expected"), [(False, True), (True, False)])
async def test_the_last_alerted_member_is_flagged(
    factory, site, manager, list_sites, is_other_notified, expected
):
    await factory.create_member(site, notify_enabled=is_other_notified)

    [item] = await list_sites(manager)

    assert item["isLastAlertedMember"] is expected


async def test_a_signed_out_member_does_not_count_as_alerted(client, manager, member, list_sites):
    await client.post("/auth/sign-out", headers=member.headers)

    [item] = await list_sites(manager)

    assert item["isLastAlertedMember"] is True


async def test_the_dashboard_lists_zones_by_number(get_dashboard):
    assert [zone["number"] for zone in (await get_dashboard())["zones"]] == [1, 2, 3, 4, 5]


async def test_the_dashboard_lists_open_alarms_with_fires_first(factory, site, get_dashboard):
    await factory.create_alarm(site, zone_number=1, type="fault")
    await factory.create_alarm(site, zone_number=2, status="cleared")
    await factory.create_alarm(site, zone_number=3)

    alarms = (await get_dashboard())["openAlarms"]

    assert [alarm["zone"]["number"] for alarm in alarms] == [3, 1]


async def test_the_dashboard_has_a_signed_url_for_each_floor_plan(factory, site, get_dashboard):
    await factory.add(
        FloorPlan(site_id=site.id, floor="1F", storage_key="plans/1.png", width=40, height=30),
        FloorPlan(site_id=site.id, floor="2F", storage_key="plans/2.png", width=40, height=30),
    )

    plans = (await get_dashboard())["site"]["floorPlans"]

    assert [plan["imageUrl"].partition("?token=")[:2] for plan in plans] == [
        ("http://testserver/files/plans/1.png", "?token="),
        ("http://testserver/files/plans/2.png", "?token="),
    ]
