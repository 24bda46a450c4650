"""E-mails each fire that nobody has confirmed as a non-fire in time."""

import asyncio
from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.escalation_wording import render_escalation_mail
from bongsu.alarms.events import emit_alarm_updates
from bongsu.alarms.models import (
    Alarm,
    AlarmOutcome,
    EscalationMail,
    TimelineEntry,
    TimelineEntryType,
)
from bongsu.auth.models import User
from bongsu.context import AppContext
from bongsu.mail import MailSendError, send_mail
from bongsu.notifications.outbox import NOTIFICATION_LIFETIME
from bongsu.receivers.service import lock_receiver
from bongsu.sites.models import Membership, Site

RECIPIENT_BATCH_SIZE = 10
# After this delay a claimed mail is due again, whether its attempt failed or its process died.
RETRY_DELAY = timedelta(seconds=30)

IS_RECIPIENT = Membership.notify_enabled | (Membership.role == "manager")
IS_STILL_APPLICABLE = exists().where(
    Alarm.id == EscalationMail.alarm_id,
    Alarm.outcome.is_(None) | (Alarm.outcome == AlarmOutcome.REAL_FIRE),
    Membership.site_id == Alarm.site_id,
    Membership.user_id == EscalationMail.user_id,
    IS_RECIPIENT,
)


async def escalate_fires(context: AppContext) -> None:
    started_at = context.clock.now()
    async with context.session_factory.begin() as session:
        await _enqueue_mails(session, started_at)
        await session.execute(
            delete(EscalationMail)
            .where(EscalationMail.next_attempt_at <= started_at)
            .where(~IS_STILL_APPLICABLE | (EscalationMail.expires_at <= started_at))
        )
    while batch := await _claim_mails(context, due_at=started_at):
        await asyncio.gather(
            *(_send_mail(context, user, site, alarms) for (user, site), alarms in batch.items())
        )


async def _enqueue_mails(session: AsyncSession, now: datetime) -> None:
    due_alarm_ids = (
        select(Alarm.id)
        .where(Alarm.escalation_due_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    escalated = (
        update(Alarm)
        .where(Alarm.id.in_(due_alarm_ids))
        .values(escalation_due_at=None)
        .returning(Alarm.id, Alarm.site_id)
        .cte()
    )
    mails = select(
        escalated.c.id, Membership.user_id, literal(now), literal(now + NOTIFICATION_LIFETIME)
    ).where(Membership.site_id == escalated.c.site_id, IS_RECIPIENT)
    await session.execute(
        insert(EscalationMail)
        .from_select(["alarm_id", "user_id", "next_attempt_at", "expires_at"], mails)
        .on_conflict_do_nothing()
    )


async def _claim_mails(
    context: AppContext, *, due_at: datetime
) -> dict[tuple[User, Site], list[Alarm]]:
    """Lease the due mails of a few users. Fires of one site are combined in one message."""
    is_due = EscalationMail.next_attempt_at <= due_at
    key_columns = (EscalationMail.alarm_id, EscalationMail.user_id)
    user_ids = select(EscalationMail.user_id).where(is_due).distinct().limit(RECIPIENT_BATCH_SIZE)
    due_keys = (
        select(*key_columns)
        .where(is_due, EscalationMail.user_id.in_(user_ids))
        .with_for_update(skip_locked=True)
    )
    claimed = (
        update(EscalationMail)
        .where(tuple_(*key_columns).in_(due_keys))
        .values(next_attempt_at=context.clock.now() + RETRY_DELAY)
        .returning(*key_columns)
        .cte()
    )
    alarms_by_message: dict[tuple[User, Site], list[Alarm]] = defaultdict(list)
    async with context.session_factory.begin() as session:
        for user, site, alarm in await session.execute(
            select(User, Site, Alarm).where(
                User.id == claimed.c.user_id,
                Alarm.id == claimed.c.alarm_id,
                Site.id == Alarm.site_id,
            )
        ):
            alarms_by_message[user, site].append(alarm)
    return alarms_by_message


async def _send_mail(context: AppContext, user: User, site: Site, alarms: list[Alarm]) -> None:
    subject, body = render_escalation_mail(site, alarms, user.language)
    try:
        await send_mail(context.settings, recipient=user.email, subject=subject, body=body)
    except MailSendError:
        return  # It is due again when its lease ends.
    alarm_ids = [alarm.id for alarm in alarms]
    async with context.session_factory.begin() as session:
        await lock_receiver(session, alarms[0].receiver_id)
        await session.execute(
            update(EscalationMail)
            .where(EscalationMail.user_id == user.id, EscalationMail.alarm_id.in_(alarm_ids))
            .values(next_attempt_at=None)
        )
        await _record_first_mail(session, alarm_ids, context.clock.now())


async def _record_first_mail(session: AsyncSession, alarm_ids: list[UUID], now: datetime) -> None:
    recorded_ids = await session.scalars(
        insert(TimelineEntry).on_conflict_do_nothing().returning(TimelineEntry.alarm_id),
        [
            {"alarm_id": alarm_id, "type": TimelineEntryType.ESCALATED, "occurred_at": now}
            for alarm_id in alarm_ids
        ],
    )
    alarms = await session.scalars(select(Alarm).where(Alarm.id.in_(recorded_ids.all())))
    await emit_alarm_updates(session, *alarms)
