from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairlead.banking.models import OutgoingPurpose, OutgoingState
from fairlead.contracts.models import ContractState
from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel, RequiredLongText, RequiredShortText
from fairlead.escrow.models import TransactionKind
from fairlead.profiles.schemas import UserSummary
from fairlead.providers.escrow import FailureReason, TransferState

MAX_EXPORT_SIZE = 1000


class PaymentCounts(ApiModel):
    expected: int
    in_review: int
    queued: int
    exported: int
    failed: int


class RecordedCredit(ApiModel):
    bank_transaction_id: str
    amount_minor: int
    currency: Currency
    funds_hold: bool
    created_at: datetime


class HoldSummary(ApiModel):
    id: UUID
    reference: str
    amount_minor: int
    currency: Currency
    state: TransferState
    failure_reason: FailureReason | None
    created_at: datetime
    contract_title: str
    contract_state: ContractState
    employer: UserSummary
    credits: list[RecordedCredit]


class PreviousAttempt(ApiModel):
    reference: str
    last4: str
    failure_note: str | None
    # Whether the bank paid it and then sent it back.
    is_returned: bool
    # Set while the viewer cannot approve the retry, because they recorded this failure.
    approval_blocked_until: datetime | None


class OutgoingTransferSummary(ApiModel):
    id: UUID
    purpose: OutgoingPurpose
    state: OutgoingState
    reference: str
    amount_minor: int
    currency: Currency
    holder_name: str
    last4: str
    # Null for the return of a credit that matched no hold.
    contract_title: str | None
    export_id: UUID | None
    state_changed_at: datetime
    previous_attempt: PreviousAttempt | None


class FailedSettlement(ApiModel):
    id: UUID
    kind: TransactionKind
    amount_minor: int
    currency: Currency
    contract_title: str
    recipient: UserSummary
    failure_reason: FailureReason | None
    failure_note: str | None
    attempt_number: int
    # Null while the next attempt is pending.
    retry_at: datetime | None
    awaits_bank_details: bool


class ExportRequest(ApiModel):
    transfer_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_EXPORT_SIZE)]


class ExportFile(ApiModel):
    file_name: str
    csv: str


class PaymentNote(ApiModel):
    note: RequiredLongText


class StatementLine(ApiModel):
    bank_transaction_id: RequiredShortText


class ReturnedTransferInput(StatementLine, PaymentNote):
    """The credit with which a paid transfer came back, and the bank's reason."""
