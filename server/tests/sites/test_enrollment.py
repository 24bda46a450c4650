import asyncio
import re
from collections import Counter

import pytest

from bongsu.sites.enrollment import create_enrollment_code


@pytest.fixture
async def user(factory):
    return await factory.create_user(name="Park")


@pytest.fixture
def create_code(context, site):
    async def _create_code(role="member", can_reset=False, **options):
        async with context.session_factory.begin() as session:
            issued = await create_enrollment_code(
                session,
                site_id=site.id,
                role=role,
                can_reset=can_reset,
                settings=context.settings,
                now=context.clock.now(),
                **options,
            )
        return issued.code

    return _create_code


@pytest.fixture
def join_site(client):
    async def _join_site(user, code):
        return await client.post("/sites/join", json={"code": code}, headers=user.headers)

    return _join_site


def convert_to_full_width(text):
    return "".join(chr(ord(character) - ord("A") + ord("Ａ")) for character in text)


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_a_code_has_ten_unambiguous_characters(create_code):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{10}", await create_code())


async def test_joining_returns_the_site(site, user, create_code, join_site):
    response = await join_site(user, await create_code())

    assert response.json() == {
        "id": str(site.id),
        "name": "Hanbit Tower",
        "addressText": "12 Hanbit-ro, Mapo-gu, Seoul",
        "timeZone": "Asia/Seoul",
        "floorPlans": [],
    }


@pytest.mark.parametrize(
    ("role", "can_reset", "expected_can_reset"),
    [("member", False, False), ("member", True, True), ("manager", False, True)],
)
async def test_the_code_sets_the_role_and_reset_right(
    client, user, create_code, join_site, role, can_reset, expected_can_reset
):
    await join_site(user, await create_code(role, can_reset))

    [item] = (await client.get("/sites", headers=user.headers)).json()["items"]
    assert (item["membership"]["role"], item["membership"]["canReset"]) == (
        role,
        expected_can_reset,
    )


@pytest.mark.parametrize("retype_code", [str.lower, " ".join, "-".join, convert_to_full_width])
async def test_a_code_ignores_case_spaces_hyphens_and_width(
    user, create_code, join_site, retype_code
):
    assert (await join_site(user, retype_code(await create_code()))).status_code == 200


async def test_an_unknown_code_is_refused(user, join_site):
    assert get_error(await join_site(user, "ZZZZZZZZZZ")) == (404, "unknown_code")


async def test_a_code_expires_after_seven_days(clock, user, create_code, join_site):
    code = await create_code()
    clock.advance(days=7)

    assert get_error(await join_site(user, code)) == (410, "expired_code")


@pytest.mark.parametrize("max_use_count", [1, 3])
async def test_concurrent_joins_do_not_exceed_the_use_count(
    factory, create_code, join_site, max_use_count
):
    code = await create_code(max_use_count=max_use_count)
    users = [await factory.create_user() for _ in range(6)]

    responses = await asyncio.gather(*(join_site(user, code) for user in users))

    statuses = Counter(response.status_code for response in responses)
    assert statuses == {200: max_use_count, 410: 6 - max_use_count}


async def test_entering_a_code_twice_reports_already_joined(user, create_code, join_site):
    code = await create_code()
    await join_site(user, code)

    assert get_error(await join_site(user, code)) == (409, "already_joined")


async def test_already_joined_does_not_use_the_code_up(member, user, create_code, join_site):
    code = await create_code()
    await join_site(member, code)

    assert (await join_site(user, code)).status_code == 200


@pytest.mark.parametrize(
    ("failure_count", "elapsed_minutes", "expected_status"),
    [(9, 0, 200), (10, 59, 429), (10, 60, 200)],
)
async def test_a_user_gets_ten_failed_attempts_an_hour(
    clock, user, create_code, join_site, failure_count, elapsed_minutes, expected_status
):
    await asyncio.gather(*(join_site(user, "ZZZZZZZZZZ") for _ in range(failure_count)))
    clock.advance(minutes=elapsed_minutes)

    assert (await join_site(user, await create_code())).status_code == expected_status


async def test_joining_subscribes_an_open_socket(
    site, user, create_code, join_site, connect_socket
):
    socket = await connect_socket(user)

    await join_site(user, await create_code())

    event = await socket.receive("membership:update")
    assert (event["siteId"], event["userId"], event["removed"]) == (
        str(site.id),
        str(user.id),
        False,
    )


async def test_joining_is_recorded(client, site, user, create_code, join_site):
    await join_site(user, await create_code())

    response = await client.get(f"/sites/{site.id}/member-changes", headers=user.headers)
    [change] = response.json()["items"]
    assert (change["type"], change["memberName"]) == ("joined", "Park")
