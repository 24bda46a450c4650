import asyncio

import pytest


@pytest.fixture
def update_member(client, site):
    async def _update_member(actor, target, **body):
        url = f"/sites/{site.id}/members/{target.id}"
        return await client.patch(url, json=body, headers=actor.headers)

    return _update_member


@pytest.fixture
def remove_member(client, site):
    async def _remove_member(actor, target):
        return await client.delete(f"/sites/{site.id}/members/{target.id}", headers=actor.headers)

    return _remove_member


@pytest.fixture
def list_changes(client, site, manager):
    async def get_items():
        response = await client.get(f"/sites/{site.id}/member-changes", headers=manager.headers)
        items = response.json()["items"]
        return [(item["type"], item["memberName"], item["actorName"]) for item in items]

    return get_items


async def test_members_are_listed_with_managers_first(client, factory, site, manager):
    await factory.create_member(site, role="member", name="Ahn")

    items = (await client.get(f"/sites/{site.id}/members", headers=manager.headers)).json()["items"]

    assert [(item["displayName"], item["role"], item["canReset"]) for item in items] == [
        ("Kim", "manager", True),
        ("Ahn", "member", False),
    ]


async def test_a_manager_grants_the_reset_right(manager, member, update_member):
    assert (await update_member(manager, member, canReset=True)).json()["canReset"] is True


async def test_a_member_cannot_grant_the_reset_right(member, update_member):
    assert (await update_member(member, member, canReset=True)).status_code == 403


async def test_a_manager_keeps_the_reset_right(manager, update_member):
    response = await update_member(manager, manager, canReset=False)

    assert (response.status_code, response.json()["code"]) == (409, "manager_reset_required")


async def test_a_member_mutes_their_own_notifications(member, update_member):
    response = await update_member(member, member, notifyEnabled=False)

    assert response.json()["notifyEnabled"] is False


async def test_a_manager_cannot_mute_another_member(manager, member, update_member):
    assert (await update_member(manager, member, notifyEnabled=False)).status_code == 403


async def test_a_partly_forbidden_update_changes_nothing(member, update_member):
    await update_member(member, member, notifyEnabled=False, canReset=True)

    assert (await update_member(member, member)).json()["notifyEnabled"] is True


async def test_a_user_outside_the_site_is_not_found(factory, manager, update_member):
    response = await update_member(manager, await factory.create_user(), canReset=True)

    assert response.status_code == 404


async def test_a_changed_right_reaches_the_members_socket(
    manager, member, update_member, connect_socket
):
    socket = await connect_socket(member)

    await update_member(manager, member, canReset=True)

    assert (await socket.receive("membership:update"))["userId"] == str(member.id)


async def test_a_removed_member_loses_access(client, site, manager, member, remove_member):
    await remove_member(manager, member)

    response = await client.get(f"/sites/{site.id}/dashboard", headers=member.headers)
    assert response.status_code == 404


async def test_removal_is_the_last_event_that_a_member_receives_from_the_site(
    client, factory, manager, member, remove_member, update_member, connect_socket
):
    other_site = await factory.create_site()
    await factory.create_member(other_site, user=member)
    socket = await connect_socket(member)

    await remove_member(manager, member)
    await update_member(manager, manager, notifyEnabled=False)
    await client.patch(
        f"/sites/{other_site.id}/members/{member.id}", json={}, headers=member.headers
    )

    assert (await socket.receive("membership:update"))["removed"] is True
    assert (await socket.receive("membership:update"))["siteId"] == str(other_site.id)


async def test_a_member_cannot_remove_another(manager, member, remove_member):
    assert (await remove_member(member, manager)).status_code == 403


async def test_a_member_can_leave(member, remove_member, list_changes):
    await remove_member(member, member)

    assert await list_changes() == [("left", "Lee", None)]


async def test_the_last_manager_cannot_leave(manager, member, remove_member):
    response = await remove_member(manager, manager)

    assert (response.status_code, response.json()["code"]) == (409, "last_manager")


async def test_one_of_several_managers_leaving_at_once_stays(factory, site, remove_member):
    managers = [await factory.create_member(site) for _ in range(4)]

    responses = await asyncio.gather(*(remove_member(manager, manager) for manager in managers))

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 409]


async def test_two_managers_cannot_remove_each_other(factory, site, manager, remove_member):
    other = await factory.create_member(site)

    responses = await asyncio.gather(remove_member(manager, other), remove_member(other, manager))

    assert sorted(response.status_code for response in responses) == [204, 404]


async def test_changes_are_recorded_newest_first(
    manager, member, update_member, remove_member, list_changes
):
    await update_member(manager, member, canReset=True)
    await update_member(manager, member, canReset=False)
    await remove_member(manager, member)

    assert await list_changes() == [
        ("removed", "Lee", "Kim"),
        ("reset_withdrawn", "Lee", "Kim"),
        ("reset_granted", "Lee", "Kim"),
    ]


async def test_an_unchanged_right_is_not_recorded(manager, member, update_member, list_changes):
    await update_member(manager, member, canReset=False)

    assert await list_changes() == []
