"""Sends queued events and heartbeats, one report at a time."""

import asyncio
import logging
import time
from contextlib import suppress

from bongsu_gateway.api import ApiClient, ApiError
from bongsu_gateway.backoff import Backoff
from bongsu_gateway.monitor import POLL_INTERVAL_SEC, Monitor
from bongsu_gateway.store import Store

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SEC = 30.0
MAX_EVENTS_PER_REPORT = 1000


async def report_forever(api: ApiClient, store: Store, monitor: Monitor) -> None:
    backoff = Backoff("Report", max_delay_sec=2)
    heartbeat_due_at = time.monotonic()
    while True:
        events = store.get_events(MAX_EVENTS_PER_REPORT)
        remaining_sec = heartbeat_due_at - time.monotonic()
        if not events and (remaining_sec > 0 or not monitor.has_trusted_reading):
            with suppress(TimeoutError):
                async with asyncio.timeout(max(remaining_sec, POLL_INTERVAL_SEC)):
                    await store.wait_for_events()
            continue
        try:
            receipt = await api.send_report(events)
        except ApiError as error:
            # A 4xx keeps the events too: they are delivered once the key or proxy is corrected.
            await backoff.wait_after_failure(error)
            continue
        backoff.record_success()
        for event in events:
            if event["id"] in receipt.rejected_event_ids:
                logger.error("The server rejected event %s", event)
        store.remove_events(len(events))
        heartbeat_due_at = time.monotonic() + HEARTBEAT_INTERVAL_SEC
