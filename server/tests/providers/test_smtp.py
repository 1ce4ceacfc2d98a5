import pytest

from fairlead.core.settings import MailSettings
from fairlead.providers.protocols import DeliveryFailedError
from fairlead.providers.smtp import GatewaySmsSender, SmtpMailSender
from tests.smtp_server import LocalSmtpServer


@pytest.fixture
async def smtp_server():
    server = LocalSmtpServer()
    await server.start_listening()
    yield server
    server.stop_listening()


@pytest.fixture
def mail_sender(smtp_server):
    return SmtpMailSender(
        MailSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            smtp_security="none",
            mail_from="hello@example.com",
        )
    )


async def test_mail_reaches_smtp_server(mail_sender, smtp_server):
    await mail_sender.send(address="deck@example.com", subject="Offer from Inés", body="€900")

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"], message.get_content().strip()) == (
        "deck@example.com",
        "Offer from Inés",
        "€900",
    )


async def test_line_break_in_subject_stays_in_subject(mail_sender, smtp_server):
    await mail_sender.send(address="deck@example.com", subject="Offer\r\nBcc: other@example.com", body="")

    assert smtp_server.messages[0]["Subject"] == "Offer Bcc: other@example.com"


async def test_refused_mail_raises_delivery_error(mail_sender, smtp_server):
    smtp_server.reply = "451 Try again later"

    with pytest.raises(DeliveryFailedError):
        await mail_sender.send(address="deck@example.com", subject="Offer", body="")


async def test_sms_is_mailed_to_gateway(mail_sender, smtp_server):
    await GatewaySmsSender(mail_sender, "sms.example.com").send(phone="+33639981234", body="004217")

    assert smtp_server.messages[0]["To"] == "33639981234@sms.example.com"
