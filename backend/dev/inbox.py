"""A local SMTP server that keeps the latest sign-in code of each recipient."""

import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.infrastructure import find_free_port


class Inbox:
    def __init__(self, on_code: Callable[[str, str], None] | None = None) -> None:
        self.codes_by_email: dict[str, str] = {}
        self._on_code = on_code

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        subject = message_from_bytes(envelope.original_content or b"")["Subject"]
        code = re.findall(r"\d{6}", subject)[0]
        for email in envelope.rcpt_tos:
            self.codes_by_email[email] = code
            if self._on_code:
                self._on_code(email, code)
        return "250 OK"

    @contextmanager
    def serve(self, port: int | None = None) -> Iterator[str]:
        """Yields the `SMTP_URL` of the running server."""
        port = port or find_free_port()
        controller = Controller(self, "127.0.0.1", port, server_hostname="localhost")
        controller.start()
        try:
            yield f"smtp://127.0.0.1:{controller.port}"
        finally:
            controller.stop()
