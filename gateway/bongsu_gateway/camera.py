"""Uploads snapshots of the panel, and publishes the camera's stream."""

import asyncio
import logging
import time
from collections import deque
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime

from bongsu_gateway.api import ApiClient, ApiError
from bongsu_gateway.backoff import Backoff
from bongsu_gateway.config import CameraConfig
from bongsu_gateway.events import Event
from bongsu_gateway.ffmpeg import FfmpegError, capture_jpeg, relay_stream

logger = logging.getLogger(__name__)

SNAPSHOT_INTERVAL_SEC = 60.0
PUBLISH_CHECK_INTERVAL_SEC = 60.0
STABLE_STREAM_DURATION_SEC = 60.0
MAX_EVENT_IDS_PER_SNAPSHOT = 100
MAX_PENDING_SNAPSHOTS = 100
# The site has no camera, or the image is too large or invalid. A retry gets the same answer.
PERMANENT_STATUS_CODES = (409, 413, 422)


@dataclass(frozen=True)
class Snapshot:
    image: bytes
    captured_at: datetime
    event_ids: list[str]


class Camera:
    """Captures and uploads in separate tasks, so that a slow uplink does not delay a capture."""

    def __init__(self, config: CameraConfig, api: ApiClient) -> None:
        self._rtsp_url = config.rtsp_url
        self._api = api
        self._event_ids: list[str] = []
        self._capture_requested = asyncio.Event()
        self._pending_snapshots: deque[Snapshot] = deque(maxlen=MAX_PENDING_SNAPSHOTS)
        self._snapshot_added = asyncio.Event()

    def request_snapshot(self, events: Sequence[Event]) -> None:
        """Schedule a capture for the alarms, faults and reset results among `events`."""
        for event in events:
            if event["type"] == "reset_result" or event["state"] in ("alarm", "fault"):
                self._event_ids.append(event["id"])
                self._capture_requested.set()

    async def capture_forever(self) -> None:
        while True:
            next_capture_at = asyncio.get_running_loop().time() + SNAPSHOT_INTERVAL_SEC
            self._capture_requested.clear()
            event_ids, self._event_ids = self._event_ids, []
            try:
                self._queue_snapshot(await capture_jpeg(self._rtsp_url), event_ids)
            except FfmpegError as error:
                # event_ids are dropped: a later picture would not show the panel at that event.
                logger.warning("Snapshot capture failed: %s", error)
            with suppress(TimeoutError):
                async with asyncio.timeout_at(next_capture_at):
                    await self._capture_requested.wait()

    def _queue_snapshot(self, image: bytes, event_ids: list[str]) -> None:
        if not event_ids and self._pending_snapshots:
            # During an outage, periodic snapshots must not push out those of events.
            return
        captured_at = datetime.now(UTC)
        for start in range(0, max(len(event_ids), 1), MAX_EVENT_IDS_PER_SNAPSHOT):
            batch = event_ids[start : start + MAX_EVENT_IDS_PER_SNAPSHOT]
            self._pending_snapshots.append(Snapshot(image, captured_at, batch))
        self._snapshot_added.set()

    async def upload_forever(self) -> None:
        backoff = Backoff("Snapshot upload", max_delay_sec=15)
        while True:
            while not self._pending_snapshots:
                self._snapshot_added.clear()
                await self._snapshot_added.wait()
            snapshot = self._pending_snapshots.popleft()
            try:
                await self._api.upload_snapshot(
                    snapshot.image, snapshot.captured_at, snapshot.event_ids
                )
            except ApiError as error:
                if snapshot.event_ids and error.status_code not in PERMANENT_STATUS_CODES:
                    self._pending_snapshots.appendleft(snapshot)
                await backoff.wait_after_failure(error)
            else:
                backoff.record_success()

    async def publish_forever(self) -> None:
        backoff = Backoff("Stream publishing", max_delay_sec=15)
        while True:
            started_at = time.monotonic()
            try:
                # The URL's token is short-lived, so each attempt fetches a new one.
                if publish_url := await self._api.fetch_publish_url():
                    await relay_stream(self._rtsp_url, publish_url)
                    raise FfmpegError("the camera ended the stream")
                await asyncio.sleep(PUBLISH_CHECK_INTERVAL_SEC)
            except (ApiError, FfmpegError) as error:
                if time.monotonic() - started_at > STABLE_STREAM_DURATION_SEC:
                    backoff.record_success()
                await backoff.wait_after_failure(error)
