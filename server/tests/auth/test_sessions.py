import jwt
import pytest
from sqlalchemy import func, select

from bongsu.auth.models import LoginCode, RateLimitAttempt, UserSession
from bongsu.auth.sessions import extend_sessions
from bongsu.auth.tasks import delete_expired_rows, warn_expiring_sessions
from bongsu.auth.tokens import sign_token


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
def get_status(client):
    async def _get_status(token):
        response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
        return response.status_code

    return _get_status


async def test_a_session_expires_after_ninety_idle_days(clock, user, get_status):
    clock.advance(days=90)

    assert await get_status(user.token) == 401


async def test_a_request_extends_the_session(clock, user, get_status):
    clock.advance(days=89)
    await get_status(user.token)
    clock.advance(days=89)

    assert await get_status(user.token) == 200


async def test_a_request_does_not_wait_for_a_concurrent_extension(context, clock, user, get_status):
    clock.advance(days=1)

    async with context.session_factory.begin() as session:
        await extend_sessions(session, session_ids=[user.session_id], now=clock.now())

        assert await get_status(user.token) == 200


async def test_a_token_signed_for_another_purpose_is_refused(settings, user, get_status):
    token = sign_token(settings, purpose="file", subject=str(user.session_id), expires_at=None)

    assert await get_status(token) == 401


async def test_an_unsigned_token_is_refused(user, get_status):
    assert await get_status(jwt.encode({"sub": str(user.session_id)}, None, "none")) == 401


async def test_sign_out_revokes_only_the_calling_session(client, factory, user, get_status):
    other_phone = await factory.create_second_session(user)

    await client.post("/auth/sign-out", headers=user.headers)

    assert [await get_status(user.token), await get_status(other_phone.token)] == [401, 200]


async def test_sign_out_closes_the_sessions_socket(client, connect_socket, user):
    socket = await connect_socket(user)

    await client.post("/auth/sign-out", headers=user.headers)

    await socket.wait_until_disconnected()


@pytest.mark.parametrize(("idle_day_count", "expected_mail_count"), [(82, 0), (83, 1), (90, 0)])
async def test_the_warning_is_mailed_in_the_last_week(
    context, clock, smtp, user, idle_day_count, expected_mail_count
):
    clock.advance(days=idle_day_count)

    await warn_expiring_sessions(context)

    assert [mail["To"] for mail in smtp.receive_all()] == [user.email] * expected_mail_count


async def test_the_warning_is_mailed_once(context, clock, smtp, user):
    clock.advance(days=84)

    await warn_expiring_sessions(context)
    await warn_expiring_sessions(context)

    assert len(smtp.receive_all()) == 1


async def test_the_warning_uses_the_users_language(context, clock, factory, smtp):
    await factory.create_user(language="ko")
    clock.advance(days=84)

    await warn_expiring_sessions(context)

    assert "84일 동안" in (await smtp.receive()).get_content()


async def test_a_refused_warning_is_retried(context, clock, smtp, user):
    clock.advance(days=84)
    smtp.is_failing = True
    await warn_expiring_sessions(context)
    smtp.is_failing = False

    await warn_expiring_sessions(context)

    assert len(smtp.receive_all()) == 1


async def test_an_extended_session_is_warned_again(context, clock, smtp, user, get_status):
    for _ in range(2):
        clock.advance(days=84)
        await warn_expiring_sessions(context)
        await get_status(user.token)

    assert len(smtp.receive_all()) == 2


@pytest.mark.parametrize("model", [LoginCode, RateLimitAttempt, UserSession])
@pytest.mark.parametrize(("age_days", "is_kept"), [(0, True), (90, False)])
async def test_only_expired_rows_are_deleted(
    context, clock, user, request_code, model, age_days, is_kept
):
    await request_code()
    clock.advance(days=age_days)

    await delete_expired_rows(context)

    async with context.session_factory() as session:
        assert bool(await session.scalar(select(func.count()).select_from(model))) is is_kept
