import asyncio
import re
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class SmtpSink:
    """An SMTP server on the test's event loop. `messages` holds each accepted `EmailMessage`."""

    def __init__(self):
        self.messages = []
        self.port = 0
        # While this is cleared, a sender waits for the reply to its message.
        self.can_reply = asyncio.Event()
        self.can_reply.set()

    async def start(self, implicit_tls_context=None, **smtp_options):
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", **smtp_options),
            "127.0.0.1",
            self.port,
            ssl=implicit_tls_context,
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        await self.can_reply.wait()
        return "250 OK"

    def get_last_text(self, recipient):
        message = [message for message in self.messages if message["To"] == recipient][-1]
        return message.get_body(("plain",)).get_content()

    def get_last_code(self, recipient):
        return re.search(r"\b[0-9]{6}\b", self.get_last_text(recipient))[0]
