"""Attempts the due outbox rows over the socket and the push webhook, at least once each."""

import asyncio
import logging
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

import aiohttp
from pydantic_core import from_json
from sqlalchemy import Row, text

from bongsu.context import AppContext
from bongsu.notifications.outbox import NOTIFICATION_LIFETIME
from bongsu.notifications.wording import render_notification
from bongsu.realtime.messages import Message
from bongsu.realtime.publish import publish_messages

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
# The delay doubles after each attempt. It exceeds the webhook timeout, so it also acts as the
# lease of a claimed row.
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(seconds=60)
WEBHOOK_TIMEOUT = aiohttp.ClientTimeout(total=8)

# Evaluated before every attempt, so that cancellation, sign-out, muting and removal from the
# site all take effect at once.
SELECT_CONTENT_IF_DELIVERABLE = """
    SELECT notifications.type, notifications.data::text, users.language
    FROM notifications, user_sessions, users
    WHERE notifications.id = delivery.notification_id AND notifications.expires_at > :now
      AND user_sessions.id = delivery.session_id AND user_sessions.expires_at > :now
      AND users.id = delivery.user_id
      AND (notifications.site_id IS NULL OR (
          SELECT notify_enabled FROM memberships
          WHERE site_id = notifications.site_id AND user_id = users.id
      ))
    LIMIT 1
"""

# A fire repeats until it is acknowledged. Any other type repeats until its push is accepted.
# The rows are updated by an upsert, which uses the primary key whatever the table statistics say.
CLAIM_DUE_DELIVERIES = text(f"""
    WITH due AS (
        SELECT * FROM deliveries
        WHERE next_attempt_at <= :now
        ORDER BY attempt_count, next_attempt_at
        LIMIT {BATCH_SIZE}
        FOR UPDATE SKIP LOCKED
    ), attempts AS (
        SELECT delivery.*, content.*, token, platform, content.type IS NOT NULL AS is_deliverable
        FROM due AS delivery
        LEFT JOIN LATERAL ({SELECT_CONTENT_IF_DELIVERABLE}) AS content ON true
        LEFT JOIN push_tokens
            ON push_tokens.session_id = delivery.session_id AND :is_push_configured
    ), rescheduled AS (
        INSERT INTO deliveries (
            notification_id, session_id, user_id, created_at,
            attempt_count, next_attempt_at, sent_at
        )
        SELECT
            notification_id, session_id, user_id, created_at,
            attempt_count + is_deliverable::int,
            CASE WHEN is_deliverable AND (type = 'fire' OR token IS NOT NULL)
                THEN :now + least(:first_delay * 2 ^ least(attempt_count, 10), :max_delay) END,
            coalesce(sent_at, CASE WHEN is_deliverable AND token IS NULL THEN :now END)
        FROM attempts
        ON CONFLICT (notification_id, session_id) DO UPDATE SET
            attempt_count = excluded.attempt_count,
            next_attempt_at = excluded.next_attempt_at,
            sent_at = excluded.sent_at
    )
    SELECT notification_id, session_id, is_deliverable, type, data, language, token, platform,
           sent_at IS NOT NULL AS is_repeat
    FROM attempts
""")

MARK_PUSHES_ACCEPTED = text("""
    UPDATE deliveries SET
        sent_at = coalesce(sent_at, :now),
        next_attempt_at = CASE WHEN notifications.type = 'fire' THEN next_attempt_at END
    FROM notifications
    WHERE notifications.id = notification_id AND (notification_id, session_id) IN (
        SELECT * FROM unnest(CAST(:notification_ids AS uuid[]), CAST(:session_ids AS uuid[]))
    )
""")

SELECT_UNACKNOWLEDGED = text(f"""
    SELECT delivery.notification_id, delivery.session_id, content.*
    FROM deliveries AS delivery, LATERAL ({SELECT_CONTENT_IF_DELIVERABLE}) AS content
    WHERE user_id = (SELECT user_id FROM user_sessions WHERE id = :session_id)
      AND created_at > :created_after AND session_id = :session_id AND acknowledged_at IS NULL
    ORDER BY created_at
""")


@dataclass(frozen=True)
class Push:
    notification_id: UUID
    session_id: UUID
    is_repeat: bool
    body: dict[str, Any]


async def deliver_due_notifications(context: AppContext) -> None:
    if pushes := await claim_due_deliveries(context):
        async with aiohttp.ClientSession() as http_session:
            await send_pushes(context, http_session, pushes)


async def claim_due_deliveries(context: AppContext) -> list[Push]:
    """Emit each due delivery to its socket and schedule its retry. Return the pushes to send."""
    pushes: list[Push] = []
    while True:
        parameters = {
            "now": context.clock.now(),
            "first_delay": FIRST_RETRY_DELAY,
            "max_delay": MAX_RETRY_DELAY,
            "is_push_configured": context.settings.push_webhook_url is not None,
        }
        async with context.alarm_engine.begin() as connection:
            rows = (await connection.execute(CLAIM_DUE_DELIVERIES, parameters)).all()
            attempts = [row for row in rows if row.is_deliverable]
            messages = _build_messages(attempts)
            await publish_messages(connection, *messages.values())
        for row in attempts:
            if row.token:
                payload = messages[row.notification_id, row.language].payload
                body = {"token": row.token, "platform": row.platform, **payload}
                pushes.append(Push(row.notification_id, row.session_id, row.is_repeat, body))
        if len(rows) < BATCH_SIZE:
            return pushes


async def send_pushes(
    context: AppContext, http_session: aiohttp.ClientSession, pushes: list[Push]
) -> None:
    """POST `pushes` concurrently, without holding a database connection."""
    url = str(context.settings.push_webhook_url)
    # The last requests time out when the webhook is slow, so first alerts of fires go first.
    pushes = sorted(pushes, key=lambda push: (push.is_repeat, push.body["type"] != "fire"))
    failures = await asyncio.gather(*(_post_push(http_session, url, push) for push in pushes))
    if failure_counts := Counter(filter(None, failures)):
        logger.warning("Push webhook requests failed: %s", dict(failure_counts))
    accepted = [push for push, failure in zip(pushes, failures, strict=True) if not failure]
    if accepted:
        parameters = {
            "now": context.clock.now(),
            "notification_ids": [push.notification_id for push in accepted],
            "session_ids": [push.session_id for push in accepted],
        }
        async with context.engine.begin() as connection:
            await connection.execute(MARK_PUSHES_ACCEPTED, parameters)


async def list_unacknowledged_messages(context: AppContext, session_id: UUID) -> list[Message]:
    """Return the notifications that a session may have missed while it was disconnected."""
    now = context.clock.now()
    parameters = {
        "session_id": session_id,
        "now": now,
        "created_after": now - NOTIFICATION_LIFETIME,
    }
    async with context.engine.begin() as connection:
        rows = await connection.execute(SELECT_UNACKNOWLEDGED, parameters)
    return list(_build_messages(rows.all()).values())


def _build_messages(rows: Sequence[Row[Any]]) -> dict[tuple[UUID, str], Message]:
    """Return one socket message per notification id and language."""
    messages = {}
    for row in rows:
        key = (row.notification_id, row.language)
        if key not in messages:
            data = from_json(row.data)
            view = render_notification(row.notification_id, row.type, data, row.language)
            messages[key] = Message("emit", [], "notification:new", view.model_dump(mode="json"))
        messages[key].targets.append(str(row.session_id))
    return messages


async def _post_push(http_session: aiohttp.ClientSession, url: str, push: Push) -> str | None:
    """Return None on success, or a failure description that omits `url`, which may be secret."""
    try:
        async with http_session.post(
            url, json=push.body, timeout=WEBHOOK_TIMEOUT, allow_redirects=False
        ) as response:
            await response.read()
            return None if 200 <= response.status < 300 else f"HTTP {response.status}"
    except (aiohttp.ClientError, TimeoutError) as error:
        return type(error).__name__
