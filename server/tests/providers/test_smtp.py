import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from fairlead.core.settings import MailSettings
from fairlead.providers.protocols import DeliveryFailedError
from fairlead.providers.smtp import GatewaySmsSender, SmtpMailSender


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture
async def mail_sender(smtp_handler):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        port = server.sockets[0].getsockname()[1]
        yield SmtpMailSender(
            MailSettings(
                smtp_host="127.0.0.1", smtp_port=port, smtp_security="none", mail_from="hello@example.com"
            )
        )


async def test_mail_reaches_smtp_server(mail_sender, smtp_handler):
    await mail_sender.send(address="deck@example.com", subject="Offer from Inés", body="€900")

    [message] = smtp_handler.messages
    assert (message["To"], message["Subject"], message.get_content().strip()) == (
        "deck@example.com",
        "Offer from Inés",
        "€900",
    )


async def test_line_break_in_subject_stays_in_subject(mail_sender, smtp_handler):
    await mail_sender.send(address="deck@example.com", subject="Offer\r\nBcc: other@example.com", body="")

    assert smtp_handler.messages[0]["Subject"] == "Offer Bcc: other@example.com"


async def test_refused_mail_raises_delivery_error(mail_sender, smtp_handler):
    smtp_handler.reply = "451 Try again later"

    with pytest.raises(DeliveryFailedError):
        await mail_sender.send(address="deck@example.com", subject="Offer", body="")


async def test_sms_is_mailed_to_gateway(mail_sender, smtp_handler):
    await GatewaySmsSender(mail_sender, "sms.example.com").send(phone="+33639981234", body="004217")

    assert smtp_handler.messages[0]["To"] == "33639981234@sms.example.com"
