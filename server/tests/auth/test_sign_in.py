import asyncio

import pytest
from sqlalchemy import select

from bongsu.auth.models import LoginCode
from tests.auth.conftest import EMAIL

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


async def test_the_mailed_code_gives_a_working_token(client, request_code, verify_code):
    body = (await verify_code(await request_code())).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert response.json() == body["user"]


async def test_the_display_name_starts_as_the_local_part(request_code, verify_code):
    response = await verify_code(await request_code())

    assert response.json()["user"]["displayName"] == "minji.kim"


@pytest.mark.parametrize("typed_email", [" Minji.Kim@Example.COM\n", "minji.kim＠ｅxample.com"])
async def test_a_differently_typed_address_is_the_same_account(
    factory, request_code, verify_code, typed_email
):
    user = await factory.create_user(email=EMAIL)

    response = await verify_code(await request_code(typed_email), EMAIL.upper())

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "email", ["", "minji", "a@b", "a@example.com, b@example.com", "a@example.com\nBcc: b@b.com"]
)
async def test_an_invalid_address_is_refused_by_field(client, email):
    response = await client.post("/auth/request", json={"email": email})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "email"


async def test_a_pasted_code_ignores_spaces_and_full_width_digits(request_code, verify_code):
    code = await request_code()

    response = await verify_code(f" {code[:3]} {code[3:].translate(FULL_WIDTH_DIGITS)}")

    assert response.status_code == 200


async def test_a_code_works_once_among_concurrent_attempts(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_a_code_is_valid_for_its_own_address_only(request_code, verify_code):
    response = await verify_code(await request_code(), "other@example.com")

    assert response.json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 400)])
async def test_a_code_expires_after_ten_minutes(
    clock, request_code, verify_code, age_sec, expected_status
):
    code = await request_code()
    clock.advance(seconds=age_sec)

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_a_code_is_void_after_five_wrong_attempts(
    request_code, verify_code, failure_count, expected_status
):
    code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(failure_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_a_new_code_replaces_the_previous_one(request_code, verify_code):
    previous_code = await request_code()
    while await request_code() == previous_code:
        pass

    assert (await verify_code(previous_code)).status_code == 400


async def test_the_code_is_not_stored(context, request_code):
    code = await request_code()

    async with context.session_factory() as session:
        stored_row = (await session.execute(select(LoginCode.__table__))).one()

    assert code not in stored_row


async def test_a_refused_mail_is_reported(client, smtp):
    smtp.is_failing = True

    response = await client.post("/auth/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_send_failed")


async def test_a_failed_resend_keeps_the_delivered_code(client, smtp, request_code, verify_code):
    code = await request_code()
    smtp.is_failing = True
    await client.post("/auth/request", json={"email": EMAIL})

    assert (await verify_code(code)).status_code == 200


@pytest.mark.parametrize(("language", "expected_text"), [("en", "sign-in"), ("ko", "인증번호")])
async def test_the_mail_uses_the_requested_language(client, smtp, language, expected_text):
    await client.post("/auth/request", json={"email": EMAIL, "language": language})

    assert expected_text in (await smtp.receive())["Subject"]


async def test_the_mail_defaults_to_the_accounts_language(client, factory, smtp):
    await factory.create_user(email=EMAIL, language="ko")

    await client.post("/auth/request", json={"email": EMAIL})

    assert "인증번호" in (await smtp.receive()).get_content()


@pytest.mark.parametrize(("language", "expected_language"), [("en", "en"), (None, "ko")])
async def test_signing_in_changes_the_language_only_when_it_is_given(
    factory, request_code, verify_code, language, expected_language
):
    await factory.create_user(email=EMAIL, language="ko")

    response = await verify_code(await request_code(), language=language)

    assert response.json()["user"]["language"] == expected_language
