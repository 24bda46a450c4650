"""Periodic jobs. Running one twice has one effect."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update

from bongsu.auth.messages import SESSION_EXPIRY_TEMPLATES
from bongsu.auth.models import LoginCode, RateLimitAttempt, User, UserSession
from bongsu.context import AppContext
from bongsu.mail import MailSendError, send_mail

WARNING_PERIOD = timedelta(days=7)


async def warn_expiring_sessions(context: AppContext) -> None:
    now = context.clock.now()
    async with context.session_factory() as session:
        session_ids = await session.scalars(select(UserSession.id).where(_is_warning_due(now)))
    for session_id in session_ids:
        try:
            await _send_expiry_warning(context, session_id, now)
        except MailSendError:
            continue  # The next run retries it.


async def delete_expired_rows(context: AppContext) -> None:
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        await session.execute(delete(LoginCode).where(LoginCode.expires_at <= now))
        await session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= now))
        await session.execute(delete(UserSession).where(UserSession.expires_at <= now))


def _is_warning_due(now: datetime) -> ColumnElement[bool]:
    return and_(
        UserSession.expires_at > now,
        UserSession.expires_at <= now + WARNING_PERIOD,
        UserSession.expiry_warned_at.is_(None),
    )


async def _send_expiry_warning(context: AppContext, session_id: UUID, now: datetime) -> None:
    # The update commits only after the mail is accepted, so a failure or a crash loses no warning.
    async with context.session_factory.begin() as session:
        user_session = await session.scalar(
            update(UserSession)
            .where(UserSession.id == session_id, _is_warning_due(now))
            .values(expiry_warned_at=now)
            .returning(UserSession)
        )
        if user_session is None:
            return
        user = await session.get_one(User, user_session.user_id)
        template = SESSION_EXPIRY_TEMPLATES[user.language]
        await send_mail(
            context.settings,
            recipient=user.email,
            subject=template.subject,
            body=template.body.format(idle_day_count=(now - user_session.last_seen_at).days),
        )
