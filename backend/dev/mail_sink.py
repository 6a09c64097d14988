"""An SMTP server on loopback that keeps the last message for each recipient."""

import email
import email.policy
import re
import socket
from collections.abc import Callable
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import LOOPBACK

CODE_PATTERN = re.compile(r"\b[0-9]{8}\b")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as probe:
        return int(probe.getsockname()[1])


class MailSink:
    def __init__(self, on_code: Callable[[str, str | None], None] | None = None) -> None:
        self.port = find_free_port()
        self.messages_by_recipient: dict[str, EmailMessage] = {}
        self._on_code = on_code

    def start(self) -> None:
        self._controller = Controller(
            self, hostname=LOOPBACK, port=self.port, server_hostname="localhost", ready_timeout=30
        )
        self._controller.start()

    def stop(self) -> None:
        self._controller.stop()

    def find_code(self, recipient: str) -> str | None:
        message = self.messages_by_recipient.get(recipient.strip().lower())
        match = CODE_PATTERN.search(message.get_content()) if message else None
        return match.group() if match else None

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        for recipient in envelope.rcpt_tos:
            self.messages_by_recipient[recipient] = message
            if self._on_code:
                self._on_code(recipient, self.find_code(recipient))
        return "250 OK"
