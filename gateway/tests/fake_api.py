"""The server's /gateway routes, in memory, for tests that need it to misbehave."""

import asyncio
from uuid import uuid4

from aiohttp import web
from aiohttp.test_utils import TestServer

from tests.polling import wait_until

GATEWAY_KEY = "test-key"


class FakeApi:
    def __init__(self):
        self.reports = []
        self.snapshots = []
        self.publish_url = None
        # Path -> (status, body) to answer with instead of handling the request.
        self.failures = {}
        self.failed_request_count = 0
        self._commands = asyncio.Queue()
        app = web.Application(middlewares=[self._filter_request])
        app.router.add_post("/gateway/reports", self._receive_report)
        app.router.add_get("/gateway/commands", self._send_command)
        app.router.add_put("/gateway/snapshot", self._receive_snapshot)
        app.router.add_get("/gateway/camera", self._send_camera)
        self.server = TestServer(app, host="127.0.0.1")

    @property
    def events(self):
        return [event for report in self.reports for event in report]

    def get_states(self, zone_number):
        return [event["state"] for event in self.events if event.get("zoneNumber") == zone_number]

    async def wait_for_state(self, zone_number, state):
        await wait_until(lambda: self.get_states(zone_number)[-1:] == [state])

    def queue_command(self, zone_numbers, *, timeout_sec=30, command_id=None):
        command_id = command_id or str(uuid4())
        self._commands.put_nowait(
            {"id": command_id, "timeoutSec": timeout_sec, "confirmedZoneNumbers": zone_numbers}
        )
        return command_id

    async def wait_for_result(self, command_id):
        results = await wait_until(
            lambda: [event for event in self.events if event.get("commandId") == command_id]
        )
        return results[0]

    async def run_command(self, zone_numbers, **options):
        return await self.wait_for_result(self.queue_command(zone_numbers, **options))

    @web.middleware
    async def _filter_request(self, request, handler):
        if request.headers.get("Authorization") != f"Bearer {GATEWAY_KEY}":
            raise web.HTTPUnauthorized
        if request.path in self.failures:
            self.failed_request_count += 1
            status, body = self.failures[request.path]
            return web.Response(status=status, text=body)
        return await handler(request)

    async def _receive_report(self, request):
        self.reports.append((await request.json())["events"])
        return web.json_response({"rejectedEventIds": []})

    async def _send_command(self, _request):
        return web.json_response({"items": [await self._commands.get()]})

    async def _receive_snapshot(self, request):
        image = await request.read()
        self.snapshots.append({"image": image, "eventIds": request.query.getall("eventId", [])})
        return web.Response(status=204)

    async def _send_camera(self, _request):
        return web.json_response({"publishUrl": self.publish_url})
