import asyncio
import unicodedata

import pytest

from bongsu.alarms.models import Alarm
from bongsu.database import Base
from tests.auth.conftest import EMAIL


async def test_a_name_is_stored_trimmed_and_composed(client, factory):
    user = await factory.create_user()
    decomposed_name = unicodedata.normalize("NFD", " 김민지 ")

    await client.patch("/me", json={"displayName": decomposed_name}, headers=user.headers)

    assert (await client.get("/me", headers=user.headers)).json()["displayName"] == "김민지"


async def test_changing_the_language_keeps_the_name(client, factory):
    user = await factory.create_user(name="Kim")

    body = (await client.patch("/me", json={"language": "ko"}, headers=user.headers)).json()

    assert (body["language"], body["displayName"]) == ("ko", "Kim")


@pytest.mark.parametrize(
    ("name", "expected_status"), [("  ", 422), ("🔥" * 60, 200), ("가" * 61, 422), ("a\0", 422)]
)
async def test_a_name_has_one_to_sixty_code_points(client, factory, name, expected_status):
    user = await factory.create_user()

    response = await client.patch("/me", json={"displayName": name}, headers=user.headers)

    assert response.status_code == expected_status


async def test_deletion_revokes_every_session(client, factory):
    user = await factory.create_user()
    other_phone = await factory.create_second_session(user)

    await client.delete("/me", headers=user.headers)

    assert (await client.get("/me", headers=other_phone.headers)).status_code == 401


async def test_deletion_closes_every_socket(client, factory, connect_socket):
    user = await factory.create_user()
    socket = await connect_socket(await factory.create_second_session(user))

    await client.delete("/me", headers=user.headers)

    await socket.wait_until_disconnected()


async def test_deletion_leaves_the_name_on_records(client, context, factory):
    site = await factory.create_site()
    user = await factory.create_member(site)
    alarm = await factory.create_alarm(site, confirmed_by=user.id, confirmed_by_name="Kim")

    await client.delete("/me", headers=user.headers)

    async with context.session_factory() as session:
        stored_alarm = await session.get_one(Alarm, alarm.id)
    assert (stored_alarm.confirmed_by, stored_alarm.confirmed_by_name) == (None, "Kim")


async def test_concurrent_deletions_are_recorded_as_leaving_once(client, factory):
    site = await factory.create_site()
    last_manager = await factory.create_member(site, name="Kim")
    member = await factory.create_member(site, role="member", name="Lee")

    await asyncio.gather(*(client.delete("/me", headers=last_manager.headers) for _ in range(3)))

    response = await client.get(f"/sites/{site.id}/member-changes", headers=member.headers)
    [change] = response.json()["items"]
    assert (change["type"], change["memberName"]) == ("left", "Kim")


async def test_a_deleted_address_signs_in_to_a_new_account(
    client, factory, request_code, verify_code
):
    user = await factory.create_user(email=EMAIL)
    await client.delete("/me", headers=user.headers)

    response = await verify_code(await request_code())

    assert response.json()["user"]["id"] != str(user.id)


def test_no_foreign_key_blocks_sign_out_or_account_deletion(app):
    blocking_columns = [
        str(key.parent)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name in ("users", "user_sessions") and key.ondelete is None
    ]

    assert blocking_columns == []
