import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib

from bongsu.errors import ApiError
from bongsu.settings import Settings

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, so that a silent SMTP server is reported as a mail failure.
SMTP_TIMEOUT_SEC = 10


class MailSendError(ApiError):
    status_code = 503
    code = "mail_send_failed"
    detail = "The SMTP server did not accept the message"


async def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message. An smtp:// connection uses STARTTLS when the server offers it."""
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    # A subject can contain a site or zone name, and a header can't contain a line break.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)

    url = settings.smtp_url
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=url.host,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=url.scheme == "smtps",
            local_hostname=sender_domain,
            timeout=SMTP_TIMEOUT_SEC,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("SMTP delivery through %s failed: %s", url.host, error)
        raise MailSendError from error
