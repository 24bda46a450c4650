import asyncio
from collections import defaultdict

import socketio

from tests.support.fakes import RECEIVE_TIMEOUT_SEC


class RecordingSocket:
    """A real Socket.IO client that queues the events it receives, by name."""

    def __init__(self):
        self._payloads = defaultdict(asyncio.Queue)
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", self._record_event)
        self._client.on("connect_error", lambda error: self._record_event("connect_error", error))
        self._client.on("disconnect", lambda reason: self._record_event("disconnect", reason))

    def _record_event(self, event_name, payload):
        self._payloads[event_name].put_nowait(payload)

    async def connect(self, url, auth):
        await self._client.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=RECEIVE_TIMEOUT_SEC
        )

    async def disconnect(self):
        await self._client.disconnect()

    async def receive(self, event_name):
        """Return the oldest unread payload of `event_name`, waiting for one if necessary."""
        return await asyncio.wait_for(self._payloads[event_name].get(), RECEIVE_TIMEOUT_SEC)

    def count_unread(self, event_name):
        return self._payloads[event_name].qsize()

    async def wait_until_disconnected(self):
        await self.receive("disconnect")
