import asyncio
from collections import Counter

import httpx
import pytest

from tests.auth.conftest import EMAIL


@pytest.fixture
def send_requests(app, context, smtp):
    """Request codes concurrently from one client IP, and count the response statuses."""

    async def _send_requests(emails, client_ip="127.0.0.1"):
        transport = httpx.ASGITransport(app, client=(client_ip, 1234))
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            responses = await asyncio.gather(
                *(client.post("/auth/request", json={"email": email}) for email in emails)
            )
        smtp.receive_all()
        return Counter(response.status_code for response in responses)

    return _send_requests


async def test_an_address_gets_five_requests_from_one_ip(send_requests):
    assert await send_requests([EMAIL] * 8) == {204: 5, 429: 3}


async def test_the_address_limit_does_not_affect_another_ip(send_requests):
    await send_requests([EMAIL] * 5)

    assert await send_requests([EMAIL], client_ip="127.0.0.2") == {204: 1}


async def test_an_ip_gets_one_hundred_requests(send_requests):
    statuses = Counter()
    for index in range(21):
        statuses += await send_requests([f"staff{index}@example.com"] * 5)

    assert statuses == {204: 100, 429: 5}


async def test_the_refusal_says_when_to_retry(client, clock, send_requests):
    await send_requests([EMAIL] * 5)
    clock.advance(minutes=4)

    response = await client.post("/auth/request", json={"email": EMAIL})

    assert (response.json()["code"], response.json()["retryAfterSec"]) == ("rate_limited", 360)


async def test_the_request_limit_ends_after_ten_minutes(clock, send_requests):
    await send_requests([EMAIL] * 6)
    clock.advance(minutes=10)

    assert await send_requests([EMAIL]) == {204: 1}


async def test_retries_during_a_mail_outage_do_not_use_up_the_address_limit(smtp, send_requests):
    smtp.is_failing = True
    await send_requests([EMAIL] * 5)
    smtp.is_failing = False

    assert await send_requests([EMAIL]) == {204: 1}


async def test_an_address_gets_twenty_wrong_attempts(verify_code):
    responses = await asyncio.gather(*(verify_code("000000") for _ in range(23)))

    assert Counter(response.status_code for response in responses) == {400: 20, 429: 3}


async def test_the_attempt_limit_ends_after_an_hour(clock, request_code, verify_code):
    await asyncio.gather(*(verify_code("000000") for _ in range(20)))
    clock.advance(hours=1)

    assert (await verify_code(await request_code())).status_code == 200


async def test_no_limit_affects_an_existing_session(client, factory, send_requests, verify_code):
    user = await factory.create_user(email=EMAIL)
    await send_requests([EMAIL] * 6)
    await asyncio.gather(*(verify_code("wrong") for _ in range(21)))

    assert (await client.get("/sites", headers=user.headers)).status_code == 200
