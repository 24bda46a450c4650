from datetime import datetime
from uuid import uuid4

import pytest

from bongsu.notifications.models import Delivery


@pytest.fixture
def get_item(client, site, manager):
    async def _get_item(member):
        response = await client.get(f"/sites/{site.id}/members", headers=manager.headers)
        return next(item for item in response.json()["items"] if item["userId"] == str(member.id))

    return _get_item


@pytest.fixture
def add_delivery(clock, factory):
    async def _add_delivery(phone, *, is_acknowledged):
        await factory.add(
            Delivery(
                notification_id=uuid4(),
                session_id=phone.session_id,
                user_id=phone.id,
                created_at=clock.now(),
                acknowledged_at=clock.now() if is_acknowledged else None,
            )
        )

    return _add_delivery


@pytest.mark.parametrize(("idle_day_count", "expected"), [(7, "reachable"), (8, "unconfirmed")])
async def test_a_phone_is_reachable_for_seven_days_after_it_was_seen(
    clock, member, get_item, idle_day_count, expected
):
    clock.advance(days=idle_day_count)

    assert (await get_item(member))["reachability"] == expected


async def test_an_acknowledgement_makes_a_phone_reachable(clock, member, get_item, add_delivery):
    clock.advance(days=30)
    await add_delivery(member, is_acknowledged=True)

    item = await get_item(member)

    assert item["reachability"] == "reachable"
    assert datetime.fromisoformat(item["lastReceivedAt"]) == clock.now()


async def test_a_missed_notification_makes_a_phone_unconfirmed(
    clock, member, get_item, add_delivery
):
    clock.advance(hours=1)
    await add_delivery(member, is_acknowledged=False)

    assert (await get_item(member))["reachability"] == "unconfirmed"


async def test_a_later_acknowledgement_outweighs_a_missed_notification(
    clock, member, get_item, add_delivery
):
    for is_acknowledged in (False, True):
        clock.advance(hours=1)
        await add_delivery(member, is_acknowledged=is_acknowledged)

    assert (await get_item(member))["reachability"] == "reachable"


async def test_one_reachable_phone_is_enough(clock, factory, member, get_item, add_delivery):
    other_phone = await factory.create_second_session(member)
    clock.advance(hours=1)
    await add_delivery(member, is_acknowledged=False)
    await add_delivery(other_phone, is_acknowledged=True)

    assert (await get_item(member))["reachability"] == "reachable"


async def test_a_member_with_notifications_off_is_muted(factory, site, get_item):
    member = await factory.create_member(site, notify_enabled=False)

    assert (await get_item(member))["reachability"] == "muted"


async def test_a_member_without_a_session_is_signed_out(client, member, get_item):
    await client.post("/auth/sign-out", headers=member.headers)

    assert (await get_item(member))["reachability"] == "signed_out"
