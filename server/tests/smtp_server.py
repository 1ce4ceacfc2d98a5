import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class LocalSmtpServer:
    """A real SMTP server on loopback that records its messages. Port 0 selects a free one."""

    def __init__(self, port=0):
        self.port = port
        self.messages = []
        self.reply = "250 OK"
        self._listener = None

    async def start_listening(self):
        self._listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.port
        )
        self.port = self._listener.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._listener.close()

    def list_subjects(self, address):
        return [message["Subject"] for message in self.messages if message["To"] == address]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply
