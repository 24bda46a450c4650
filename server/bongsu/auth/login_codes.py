"""The six-digit codes that prove ownership of an e-mail address."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.auth.messages import LOGIN_CODE_TEMPLATES
from bongsu.auth.models import LoginCode
from bongsu.auth.rate_limits import RateLimit, delete_attempt, enforce_limit, record_attempt
from bongsu.auth.tokens import hash_secret, normalize_code
from bongsu.context import AppContext
from bongsu.errors import ApiError
from bongsu.mail import MailSendError, send_mail
from bongsu.schemas import Language
from bongsu.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS_PER_CODE = 5

REQUEST_WINDOW = timedelta(minutes=10)
MAX_REQUESTS_PER_ADDRESS_AND_IP = 5
MAX_REQUESTS_PER_IP = 100

FAILURE_WINDOW = timedelta(hours=1)
MAX_FAILURES_PER_ADDRESS = 20


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    detail = "The code is wrong, has expired or has already been used"


async def send_login_code(
    context: AppContext, *, email: str, language: Language, client_ip: str
) -> None:
    """Mail a new code, which replaces the previous one only once the SMTP server has accepted it.

    No database connection is held while the mail is sent.
    """
    now = context.clock.now()
    ip_limit = RateLimit(f"login-request:{client_ip}", MAX_REQUESTS_PER_IP, REQUEST_WINDOW)
    address_limit = RateLimit(
        f"login-request:{client_ip}:{email}", MAX_REQUESTS_PER_ADDRESS_AND_IP, REQUEST_WINDOW
    )
    async with context.session_factory.begin() as session:
        await enforce_limit(session, ip_limit, now=now)
        await enforce_limit(session, address_limit, now=now)
        record_attempt(session, ip_limit, now=now)
        address_attempt_id = record_attempt(session, address_limit, now=now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    template = LOGIN_CODE_TEMPLATES[language]
    try:
        await send_mail(
            context.settings,
            recipient=email,
            subject=template.subject.format(code=code),
            body=template.body.format(code=code, minute_count=CODE_LIFETIME_MINUTES),
        )
    except MailSendError:
        # Retries during a mail outage must not lock the user out after it.
        async with context.session_factory.begin() as session:
            await delete_attempt(session, address_attempt_id)
        raise

    values = {
        "code_hash": _hash_login_code(context.settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with context.session_factory.begin() as session:
        await session.execute(
            insert(LoginCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[LoginCode.email], set_=values)
        )


async def consume_login_code(
    session: AsyncSession, *, email: str, code: str, settings: Settings, now: datetime
) -> None:
    """Delete the code if it matches. Otherwise commit the failed attempt and raise."""
    failure_limit = RateLimit(f"login-failure:{email}", MAX_FAILURES_PER_ADDRESS, FAILURE_WINDOW)
    await enforce_limit(session, failure_limit, now=now)

    login_code = await session.get(LoginCode, email, with_for_update=True)
    if (
        login_code is not None
        and login_code.expires_at > now
        and login_code.failed_attempt_count < MAX_FAILED_ATTEMPTS_PER_CODE
    ):
        if hmac.compare_digest(login_code.code_hash, _hash_login_code(settings, email, code)):
            await session.delete(login_code)
            return
        login_code.failed_attempt_count += 1

    record_attempt(session, failure_limit, now=now)
    await session.commit()
    raise InvalidCodeError


def _hash_login_code(settings: Settings, email: str, code: str) -> str:
    return hash_secret(settings, purpose="login-code", value=f"{email} {normalize_code(code)}")
