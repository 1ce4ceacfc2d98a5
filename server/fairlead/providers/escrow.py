from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel
from fairlead.providers.bank_details import BankDetails


class TransferState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class FailureReason(StrEnum):
    DECLINED = "declined"
    # A hold was closed before its money arrived.
    EXPIRED = "expired"
    # The ledger's name for EXPIRED when the hold was closed because its contract was cancelled.
    CANCELLED = "cancelled"
    # The recipient's bank sent a paid release or refund back.
    RETURNED = "returned"
    # The money that arrived for a hold differed from its amount, and is returned to the sender.
    WRONG_AMOUNT = "wrong_amount"
    # A release or refund named a hold that has no such balance.
    INSUFFICIENT_BALANCE = "insufficient_balance"


class TransferInstructions(ApiModel):
    """Where the employer sends the money of a pending hold."""

    account_name: str
    bank_name: str
    iban: str
    bic: str
    reference: str


@dataclass(frozen=True)
class TransferRequest:
    idempotency_key: UUID
    amount_minor: int
    currency: Currency


@dataclass(frozen=True)
class TransferResult:
    state: TransferState
    # None for a pending release that the provider has withdrawn for lack of a payout account.
    provider_ref: str | None
    failure_reason: FailureReason | None = None
    instructions: TransferInstructions | None = None


@dataclass(frozen=True)
class PayoutAccountResult:
    provider_ref: str
    last4: str


class EscrowProvider(Protocol):
    """Holds, releases and refunds the money of contracts.

    A call that repeats an `idempotency_key` moves no more money and returns the current result.
    TimeoutError means that the outcome is unknown. The ledger does not ask again after a succeeded or
    failed result, so money that comes back later is reported to it with `reverse_settlement`.
    """

    async def hold(self, request: TransferRequest) -> TransferResult:
        """Collect the amount from the employer."""

    async def cancel_hold(self, request: TransferRequest) -> TransferResult:
        """Fail the hold of `request` unless it has succeeded, and return its final result."""

    async def release(
        self, request: TransferRequest, *, hold_ref: str, fee_minor: int, payout_account_ref: str | None
    ) -> TransferResult:
        """Pay the amount out and keep `fee_minor`. Together they must equal the hold.

        `payout_account_ref` is None only in a repeated call, after the account was deleted. A payout that
        has not been sent yet then stays pending until a call names another account.
        """

    async def refund(self, request: TransferRequest, *, hold_ref: str) -> TransferResult:
        """Return the whole hold to the account that funded it."""

    async def create_payout_account(self, details: BankDetails) -> PayoutAccountResult:
        """Store `details`, or raise an InvalidInputError that names the invalid field."""

    async def delete_payout_account(self, provider_ref: str) -> None:
        """Erase the stored details. Transfers that already use them are unaffected."""
