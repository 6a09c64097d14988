import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from dosekin.core.errors import ApiError, ErrorCode
from dosekin.core.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_FAILURE_CODE = 500


def get_sender_domain(sender: str) -> str:
    return parseaddr(sender)[1].rpartition("@")[2]


def build_message(sender: str, recipient: str, subject: str, body: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=get_sender_domain(sender))
    message.set_content(body, cte="quoted-printable")
    return message


def is_permanent_rejection(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= FIRST_PERMANENT_FAILURE_CODE for refusal in error.recipients
    )


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    try:
        await aiosmtplib.send(
            build_message(settings.mail_sender, recipient, subject, body),
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            local_hostname=get_sender_domain(settings.mail_sender),
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's message can contain the recipient, so only its type is logged.
        logger.warning("SMTP delivery failed: %s", type(error).__name__)
        if is_permanent_rejection(error):
            raise ApiError(
                ErrorCode.EMAIL_REJECTED, "The mail server rejected the address."
            ) from error
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The mail server is unavailable.") from error
