from base64 import urlsafe_b64encode
from hashlib import sha256

from pydantic import SecretStr

from fairlead.banking.provider import BankTransferEscrowProvider
from fairlead.banking.settings import BankingSettings
from fairlead.core.clock import Clock
from fairlead.core.database import create_database_engine
from fairlead.core.money import Currency
from fairlead.providers.escrow import TransferRequest, TransferResult
from tests.fakes.escrow import FakeEscrowProvider

BANK_TRANSFER_CURRENCY = Currency.GBP

# The key is constant so that any checkout can read the development database, which holds invented accounts.
EXAMPLE_BANKING_SETTINGS = BankingSettings(
    bank_account_name="Fairlead Client Account",
    bank_name="Example Bank",
    bank_iban="GB82WEST12345698765432",
    bank_bic="WESTGB22",
    bank_encryption_key=SecretStr(urlsafe_b64encode(sha256(b"development").digest()).decode()),
)


class DevEscrowProvider(BankTransferEscrowProvider):
    """Sends BANK_TRANSFER_CURRENCY to the production provider, so that the Payments page can be tried.

    Every other currency goes to the fake, which settles without staff.
    """

    def __init__(self, database_url: str, clock: Clock, fake: FakeEscrowProvider) -> None:
        super().__init__(EXAMPLE_BANKING_SETTINGS, create_database_engine(database_url, pool_size=2), clock)
        self._fake = fake

    async def hold(self, request: TransferRequest) -> TransferResult:
        hold = super().hold if request.currency is BANK_TRANSFER_CURRENCY else self._fake.hold
        return await hold(request)

    async def cancel_hold(self, request: TransferRequest) -> TransferResult:
        cancel = super().cancel_hold if request.currency is BANK_TRANSFER_CURRENCY else self._fake.cancel_hold
        return await cancel(request)

    async def release(
        self, request: TransferRequest, *, hold_ref: str, fee_minor: int, payout_account_ref: str | None
    ) -> TransferResult:
        release = super().release if request.currency is BANK_TRANSFER_CURRENCY else self._fake.release
        return await release(
            request, hold_ref=hold_ref, fee_minor=fee_minor, payout_account_ref=payout_account_ref
        )

    async def refund(self, request: TransferRequest, *, hold_ref: str) -> TransferResult:
        refund = super().refund if request.currency is BANK_TRANSFER_CURRENCY else self._fake.refund
        return await refund(request, hold_ref=hold_ref)
