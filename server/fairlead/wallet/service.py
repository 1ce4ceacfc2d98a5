"""A user's totals and entries. Each contract is classified by its latest hold, release or refund."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, true

from fairlead.auth.models import Mode
from fairlead.contracts.models import Contract, ContractState
from fairlead.core.clock import get_local_date
from fairlead.core.money import Currency, Price, split_amount
from fairlead.core.months import list_recent_months
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, TransactionKind
from fairlead.escrow.queries import load_transaction_summaries
from fairlead.escrow.schemas import TransactionSummary
from fairlead.organizations.service import load_organization_summaries
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import load_user_summaries
from fairlead.providers.escrow import FailureReason, TransferState
from fairlead.wallet.schemas import CurrencyTotals, EntryTransaction, MonthTotal, Wallet, WalletEntry

CHART_MONTH_COUNT = 6


@dataclass(frozen=True)
class LatestTransaction:
    currency: Currency
    price: Price
    kind: TransactionKind
    state: TransferState
    resolved_month: date | None


def is_party(user_id: UUID, mode: Mode) -> ColumnElement[bool]:
    return (Contract.crew_id if mode is Mode.CREW else Contract.employer_id) == user_id


def is_wallet_entry(user_id: UUID, mode: Mode) -> ColumnElement[bool]:
    """Match a Contract with transactions. If all of them failed, match it only until it is cancelled."""
    has_transaction = exists().where(
        EscrowTransaction.contract_id == Contract.id,
        or_(EscrowTransaction.state != TransferState.FAILED, Contract.state == ContractState.ACCEPTED),
    )
    return and_(is_party(user_id, mode), has_transaction)


async def load_time_zone(uow: UnitOfWork, user_id: UUID) -> str:
    return (await uow.session.scalars(select(Profile.time_zone).filter_by(user_id=user_id))).one()


async def load_latest_transactions(
    uow: UnitOfWork, *, user_id: UUID, mode: Mode, time_zone: str
) -> list[LatestTransaction]:
    latest = (
        select(EscrowTransaction.kind, EscrowTransaction.state, EscrowTransaction.resolved_at)
        .where(EscrowTransaction.contract_id == Contract.id, EscrowTransaction.kind != TransactionKind.FEE)
        .order_by(EscrowTransaction.id.desc())
        .limit(1)
        .lateral()
    )
    rows = await uow.session.execute(
        select(Contract.currency, Contract.amount_minor, latest.c.kind, latest.c.state, latest.c.resolved_at)
        .join_from(Contract, latest, true())
        .where(is_wallet_entry(user_id, mode))
    )
    return [
        LatestTransaction(
            currency=currency,
            price=split_amount(amount_minor),
            kind=kind,
            state=state,
            resolved_month=get_local_date(resolved_at, time_zone).replace(day=1) if resolved_at else None,
        )
        for currency, amount_minor, kind, state, resolved_at in rows
    ]


def build_currency_totals(
    transactions: Sequence[LatestTransaction], *, currency: Currency, mode: Mode, months: Sequence[date]
) -> CurrencyTotals:
    def filter_rows(kind: TransactionKind, *states: TransferState) -> list[LatestTransaction]:
        return [
            row
            for row in transactions
            if row.currency is currency and row.kind is kind and row.state in states
        ]

    def sum_amounts(rows: Sequence[LatestTransaction], *, after_fee: bool = mode is Mode.CREW) -> int:
        return sum(row.price.payout_minor if after_fee else row.price.amount_minor for row in rows)

    paid = filter_rows(TransactionKind.RELEASE, TransferState.SUCCEEDED)
    held = filter_rows(TransactionKind.HOLD, TransferState.SUCCEEDED)
    # A failed settlement is retried, so its money is still owed.
    owed_states = (TransferState.PENDING, TransferState.FAILED)
    return CurrencyTotals(
        currency=currency,
        paid_minor=sum_amounts(paid),
        paid_count=len(paid),
        held_minor=sum_amounts(held, after_fee=False),
        held_payout_minor=sum_amounts(held, after_fee=True),
        held_count=len(held),
        pending_hold_minor=sum_amounts(filter_rows(TransactionKind.HOLD, TransferState.PENDING)),
        pending_release_minor=sum_amounts(filter_rows(TransactionKind.RELEASE, *owed_states)),
        pending_refund_minor=sum_amounts(filter_rows(TransactionKind.REFUND, *owed_states), after_fee=False),
        months=[
            MonthTotal(
                month=month, amount_minor=sum_amounts([row for row in paid if row.resolved_month == month])
            )
            for month in months
        ],
    )


async def get_wallet(uow: UnitOfWork, *, user_id: UUID, mode: Mode) -> Wallet:
    time_zone = await load_time_zone(uow, user_id)
    transactions = await load_latest_transactions(uow, user_id=user_id, mode=mode, time_zone=time_zone)
    months = list_recent_months(get_local_date(uow.now, time_zone), CHART_MONTH_COUNT)
    contract_counts = Counter(sorted(transaction.currency for transaction in transactions))
    return Wallet(
        totals=[
            build_currency_totals(transactions, currency=currency, mode=mode, months=months)
            for currency, _ in contract_counts.most_common()
        ]
    )


def build_entry_transaction(transactions: Sequence[TransactionSummary]) -> EntryTransaction:
    *_, latest = (transaction for transaction in transactions if transaction.kind is not TransactionKind.FEE)
    return EntryTransaction.model_validate(latest)


async def list_wallet_entries(
    uow: UnitOfWork, *, user_id: UUID, mode: Mode, page: PageRequest
) -> Page[WalletEntry]:
    rows, next_cursor = await fetch_page(
        uow.session,
        select(Contract).where(is_wallet_entry(user_id, mode)),
        page,
        sort_keys=[Contract.start_date, Contract.id],
    )
    contracts: list[Contract] = [row.Contract for row in rows]
    users = await load_user_summaries(uow, (contract.get_other_party_id(user_id) for contract in contracts))
    organizations = await load_organization_summaries(
        uow, (contract.organization_id for contract in contracts)
    )
    transactions = await load_transaction_summaries(
        uow, (contract.id for contract in contracts), viewer_id=user_id
    )
    entries = [
        WalletEntry(
            id=contract.id,
            title=contract.title,
            state=contract.state,
            start_date=contract.start_date,
            end_date=contract.end_date,
            counterparty=users[contract.get_other_party_id(user_id)],
            organization=organizations.get(contract.organization_id),
            currency=contract.currency,
            amount_minor=contract.amount_minor,
            payout_minor=contract.payout_minor,
            latest_transaction=build_entry_transaction(transactions[contract.id]),
            was_returned=any(
                row.failure_reason is FailureReason.RETURNED for row in transactions[contract.id]
            ),
        )
        for contract in contracts
    ]
    return Page(items=entries, next_cursor=next_cursor)
