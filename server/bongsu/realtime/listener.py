"""Forwards PostgreSQL notifications to this process's hub."""

import asyncio
import logging

import psycopg

from bongsu.context import AppContext
from bongsu.realtime.hub import Hub
from bongsu.realtime.messages import CHANNEL, MessageDecoder

logger = logging.getLogger(__name__)

APPLICATION_NAME = "bongsu-listener"
RECONNECT_DELAY_SEC = 1


async def run_listener(context: AppContext, hub: Hub, first_attempt_done: asyncio.Event) -> None:
    """Listen until cancelled, reconnecting after any failure."""
    url = context.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                url, autocommit=True, application_name=APPLICATION_NAME
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL}")
                hub.resume_service()
                first_attempt_done.set()
                decoder = MessageDecoder()
                async for notification in connection.notifies():
                    for message in decoder.decode_payload(notification.payload):
                        await hub.dispatch_message(message)
        except psycopg.OperationalError as error:
            logger.error("LISTEN connection failed: %s", error)
            # A database restart has broken the pooled connections as well.
            await context.close_connections()
        except Exception:
            logger.exception("Message dispatch failed")
        first_attempt_done.set()
        await hub.suspend_service()
        await asyncio.sleep(RECONNECT_DELAY_SEC)
