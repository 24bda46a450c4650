"""An SMTP server that delivers nothing, and a page that shows what it received."""

import asyncio
import email
import email.policy
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from uuid import UUID, uuid4

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI

from bongsu.schemas import ApiModel
from dev.pages import create_page_app
from dev.stack.network import LOOPBACK_HOST

MAX_MESSAGE_COUNT = 500
LOGIN_CODE_PATTERN = re.compile(r"\b\d{6}\b", re.ASCII)


class Message(ApiModel):
    id: UUID
    recipient: str
    subject: str
    text: str
    login_code: str | None
    received_at: datetime


class MailSink:
    def __init__(self) -> None:
        self.messages: deque[Message] = deque(maxlen=MAX_MESSAGE_COUNT)
        self.is_failing = False
        self.refusal_count = 0

    def add_message(self, *, recipient: str, subject: str, text: str) -> None:
        login_code = LOGIN_CODE_PATTERN.search(text)
        message = Message(
            id=uuid4(),
            recipient=recipient,
            subject=subject,
            text=text,
            login_code=login_code[0] if login_code else None,
            received_at=datetime.now(UTC),
        )
        self.messages.append(message)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_failing:
            self.refusal_count += 1
            return "451 The mail sink is set to fail"
        assert envelope.original_content is not None
        parsed = email.message_from_bytes(envelope.original_content, policy=email.policy.default)
        for recipient in envelope.rcpt_tos:
            self.add_message(
                recipient=recipient, subject=str(parsed["Subject"]), text=parsed.get_content()
            )
        return "250 OK"


@asynccontextmanager
async def serve_smtp(sink: MailSink) -> AsyncIterator[str]:
    """Accept mail for `sink` on a free loopback port, and yield the `smtp://` URL."""
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), LOOPBACK_HOST, 0
    )
    try:
        yield f"smtp://{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}"
    finally:
        server.close()


def create_mail_app(sink: MailSink) -> FastAPI:
    app = create_page_app("mail.html")

    @app.get("/api/messages")
    async def list_messages() -> list[Message]:
        return list(sink.messages)

    return app
