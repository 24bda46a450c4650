"""Real SMTP and HTTP servers on loopback that record what the server sends."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiohttp import web
from aiohttp.test_utils import RawTestServer
from aiosmtpd.smtp import SMTP

RECEIVE_TIMEOUT_SEC = 30


class Inbox:
    def __init__(self):
        self.url = None
        self.is_failing = False
        self._messages = asyncio.Queue()

    async def receive(self):
        """Return the oldest unread message, waiting for one if necessary."""
        return await asyncio.wait_for(self._messages.get(), RECEIVE_TIMEOUT_SEC)

    def receive_all(self):
        """Return the unread messages without waiting."""
        return [self._messages.get_nowait() for _ in range(self._messages.qsize())]

    def verify_and_reset(self):
        self.is_failing = False
        unread_messages = self.receive_all()
        assert not unread_messages, f"unexpected messages: {list(map(str, unread_messages))}"


class SmtpInbox(Inbox):
    """Holds `EmailMessage` objects. A refused message is not recorded."""

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_failing:
            return "451 Temporary failure"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self._messages.put_nowait(message)
        return "250 OK"


class WebhookInbox(Inbox):
    """Holds JSON bodies, including those of the requests that it answers with 503."""

    async def handle_request(self, request):
        self._messages.put_nowait(await request.json())
        return web.Response(status=503 if self.is_failing else 204)


@asynccontextmanager
async def run_smtp_server():
    inbox = SmtpInbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        inbox.url = f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        yield inbox


@asynccontextmanager
async def run_webhook_server():
    inbox = WebhookInbox()
    async with RawTestServer(inbox.handle_request) as server:
        inbox.url = str(server.make_url("/push"))
        yield inbox
