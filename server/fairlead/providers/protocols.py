from dataclasses import dataclass
from typing import Protocol

from fairlead.core.errors import ServiceUnavailableError
from fairlead.core.realtime import Realtime
from fairlead.providers.escrow import EscrowProvider
from fairlead.providers.push import PushService


class DeliveryFailedError(ServiceUnavailableError):
    code = "delivery_failed"


class MailSender(Protocol):
    async def send(self, *, address: str, subject: str, body: str) -> None:
        """Raise DeliveryFailedError unless the message was accepted for delivery."""


class SmsSender(Protocol):
    async def send(self, *, phone: str, body: str) -> None:
        """Send to the E.164 number `phone`. Raise DeliveryFailedError unless the message was accepted."""


@dataclass(frozen=True)
class Providers:
    """The implementations that an entry point chooses. Without `sms`, sign-in is by email only."""

    mail: MailSender
    sms: SmsSender | None
    push: PushService
    escrow: EscrowProvider
    realtime: Realtime
