from datetime import date, datetime
from uuid import UUID

from fairlead.contracts.models import ContractState
from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel
from fairlead.escrow.models import TransactionKind
from fairlead.escrow.schemas import TransactionStatus
from fairlead.organizations.schemas import OrganizationSummary
from fairlead.profiles.schemas import UserSummary
from fairlead.providers.escrow import TransferState


class MonthTotal(ApiModel):
    # The first day of the month.
    month: date
    amount_minor: int


class CurrencyTotals(ApiModel):
    """Paid and pending amounts are after the fee for crew, and include it for employers."""

    currency: Currency
    paid_minor: int
    paid_count: int
    held_minor: int
    held_payout_minor: int
    held_count: int
    pending_hold_minor: int
    pending_release_minor: int
    pending_refund_minor: int
    months: list[MonthTotal]


class Wallet(ApiModel):
    # The currency with the most contracts comes first.
    totals: list[CurrencyTotals]


class EntryTransaction(ApiModel):
    kind: TransactionKind
    state: TransferState
    status: TransactionStatus
    resolved_at: datetime | None


class WalletEntry(ApiModel):
    # The contract's id.
    id: UUID
    title: str
    state: ContractState
    start_date: date
    end_date: date
    counterparty: UserSummary
    organization: OrganizationSummary | None
    currency: Currency
    amount_minor: int
    payout_minor: int
    # The latest hold, release or refund. The contract's detail lists every transaction.
    latest_transaction: EntryTransaction
    # True if the bank has returned a release or refund of the contract.
    was_returned: bool


class StatementAmounts(ApiModel):
    """amount_minor = fee_minor + payout_minor + refund_minor."""

    currency: Currency
    amount_minor: int
    fee_minor: int
    payout_minor: int
    refund_minor: int


class StatementLine(StatementAmounts):
    kind: TransactionKind
    settled_on: date
    title: str
    start_date: date
    end_date: date
    counterparty_name: str
    organization_name: str | None


class Statement(ApiModel):
    start_date: date
    end_date: date
    lines: list[StatementLine]
    totals: list[StatementAmounts]
