from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
import structlog

from saygist.errors import UnavailableError
from saygist.settings import Settings

SMTP_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


async def send_mail(settings: Settings, recipient: str, subject: str, text: str) -> None:
    sender_domain = parseaddr(settings.mail_sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(text)
    url = settings.smtp_url
    try:
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            local_hostname=sender_domain,
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp+starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The server's reply can contain the recipient, so only the error type is logged.
        logger.error("mail_failed", error_type=type(error).__name__)
        raise UnavailableError(
            "We couldn’t send the email. Check the address, or try again in a moment."
        ) from error
