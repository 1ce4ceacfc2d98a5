from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fairlead.auth.schemas import OneTimeCode
from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel
from fairlead.escrow.models import TransactionKind
from fairlead.providers.bank_details import BankDetails
from fairlead.providers.escrow import FailureReason, TransferInstructions, TransferState


class TransactionStatus(StrEnum):
    """A transaction's state, with `pending` divided by cause."""

    PENDING = "pending"
    AWAITING_TRANSFER = "awaiting_transfer"
    AWAITING_BANK_DETAILS = "awaiting_bank_details"
    TIMED_OUT = "timed_out"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class TransactionSummary(ApiModel):
    id: UUID
    kind: TransactionKind
    state: TransferState
    status: TransactionStatus
    amount_minor: int
    currency: Currency
    failure_reason: FailureReason | None
    # Only the employer receives them.
    instructions: TransferInstructions | None
    created_at: datetime
    expires_at: datetime | None
    resolved_at: datetime | None
    retry_at: datetime | None


class PayoutAccountInput(BankDetails):
    # A fresh sign-in code, required to replace an account.
    code: OneTimeCode | None = None


class PayoutAccountSummary(ApiModel):
    last4: str
    is_iban: bool
    updated_at: datetime
