import socket

import pytest
from pydantic import AnyUrl

from bongsu.mail import MailSendError, send_mail

RECIPIENT = "kim@example.com"


async def test_korean_text_arrives_unchanged(context, smtp):
    await send_mail(context.settings, recipient=RECIPIENT, subject="화재 경보", body="지하 1층\n")

    mail = await smtp.receive()
    assert (mail["Subject"], mail.get_content().strip()) == ("화재 경보", "지하 1층")


async def test_a_line_break_in_the_subject_adds_no_header(context, smtp):
    subject = "Fire at Tower\r\nBcc: other@example.com"

    await send_mail(context.settings, recipient=RECIPIENT, subject=subject, body="")

    mail = await smtp.receive()
    assert (mail["Subject"], mail["Bcc"]) == ("Fire at Tower Bcc: other@example.com", None)


async def test_an_unreachable_server_raises_mail_send_error(settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        smtp_url = AnyUrl(f"smtp://127.0.0.1:{bound_socket.getsockname()[1]}")
        unreachable_settings = settings.model_copy(update={"smtp_url": smtp_url})

        with pytest.raises(MailSendError):
            await send_mail(unreachable_settings, recipient=RECIPIENT, subject="", body="")
