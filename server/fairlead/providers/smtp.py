from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from fairlead.core.settings import MailSettings
from fairlead.providers.protocols import DeliveryFailedError, MailSender

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailSender:
    def __init__(self, settings: MailSettings) -> None:
        self.settings = settings

    async def send(self, *, address: str, subject: str, body: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = formataddr(("Fairlead", settings.mail_from))
        message["To"] = address
        # `subject` can contain users' text, and a header cannot contain a line break.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.mail_from.rpartition("@")[2])
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryFailedError(f"SMTP delivery failed with {type(error).__name__}") from error


class GatewaySmsSender:
    """Sends SMS as mail to `<number without +>@<gateway_domain>`."""

    def __init__(self, mail_sender: MailSender, gateway_domain: str) -> None:
        self.mail_sender = mail_sender
        self.gateway_domain = gateway_domain

    async def send(self, *, phone: str, body: str) -> None:
        address = f"{phone.removeprefix('+')}@{self.gateway_domain}"
        await self.mail_sender.send(address=address, subject="Fairlead", body=body)
