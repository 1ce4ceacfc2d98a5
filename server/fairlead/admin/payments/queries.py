from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import aliased

from fairlead.admin.payments.schemas import (
    FailedSettlement,
    HoldSummary,
    OutgoingTransferSummary,
    PaymentCounts,
    RecordedCredit,
)
from fairlead.banking.models import BankHold, IncomingTransfer, OutgoingState, OutgoingTransfer
from fairlead.banking.provider import get_cipher
from fairlead.contracts.models import Contract
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import SETTLEMENT_KINDS, EscrowTransaction
from fairlead.escrow.queries import get_account_holder_id
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import load_user_summaries
from fairlead.providers.bank_details import remove_separators
from fairlead.providers.escrow import TransferState


def is_outstanding_failure() -> ColumnElement[bool]:
    """Return the condition for the latest failed settlement of a contract that is still unsettled."""
    later = aliased(EscrowTransaction)
    return and_(
        EscrowTransaction.kind.in_(SETTLEMENT_KINDS),
        EscrowTransaction.state == TransferState.FAILED,
        ~exists().where(
            later.contract_id == EscrowTransaction.contract_id,
            later.attempt_number > EscrowTransaction.attempt_number,
            later.state != TransferState.PENDING,
        ),
    )


async def count_payments(uow: UnitOfWork) -> PaymentCounts:
    conditions = {
        "expected": BankHold.state == TransferState.PENDING,
        "queued": OutgoingTransfer.state == OutgoingState.QUEUED,
        "exported": OutgoingTransfer.state == OutgoingState.EXPORTED,
        "failed": is_outstanding_failure(),
    }
    counts = [select(func.count()).where(condition).label(name) for name, condition in conditions.items()]
    return PaymentCounts.model_validate((await uow.session.execute(select(*counts))).one())


async def count_open_payment_tasks(uow: UnitOfWork) -> int:
    counts = await count_payments(uow)
    return counts.expected + counts.queued + counts.exported + counts.failed


async def load_credits(
    uow: UnitOfWork, hold_ids: Iterable[UUID]
) -> defaultdict[UUID | None, list[RecordedCredit]]:
    credits_by_hold = defaultdict(list)
    for credit in await uow.session.scalars(
        select(IncomingTransfer)
        .where(IncomingTransfer.hold_id.in_(set(hold_ids)))
        .order_by(IncomingTransfer.id)
    ):
        credits_by_hold[credit.hold_id].append(RecordedCredit.model_validate(credit))
    return credits_by_hold


async def list_holds(
    uow: UnitOfWork, *, state: TransferState | None, query: str, page: PageRequest
) -> Page[HoldSummary]:
    """`query` matches the payment reference or the employer."""
    statement = (
        select(BankHold, Contract)
        .join_from(BankHold, EscrowTransaction, EscrowTransaction.id == BankHold.id)
        .join(Contract)
    )
    if state is not None:
        statement = statement.where(BankHold.state == state)
    matches = []
    if query:
        statement = statement.join(Profile, Profile.user_id == Contract.employer_id)
        matches = [
            BankHold.reference.contains(remove_separators(query), autoescape=True),
            match_search_text(Profile.search_text, query),
        ]
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[BankHold.created_at, BankHold.id], any_of=matches
    )
    employers = await load_user_summaries(uow, (row.Contract.employer_id for row in rows))
    credits_by_hold = await load_credits(uow, (row.BankHold.id for row in rows))
    holds = [
        HoldSummary(
            id=hold.id,
            reference=hold.reference,
            amount_minor=hold.amount_minor,
            currency=hold.currency,
            state=hold.state,
            failure_reason=hold.failure_reason,
            created_at=hold.created_at,
            contract_title=contract.title,
            contract_state=contract.state,
            employer=employers[contract.employer_id],
            credits=credits_by_hold[hold.id],
        )
        for hold, contract, *_ in rows
    ]
    return Page(items=holds, next_cursor=next_cursor)


def build_outgoing_summary(
    uow: UnitOfWork, transfer: OutgoingTransfer, contract_title: str | None
) -> OutgoingTransferSummary:
    recipient = get_cipher(uow.runtime).decrypt_details(transfer.encrypted_recipient)
    return OutgoingTransferSummary(
        id=transfer.id,
        purpose=transfer.purpose,
        state=transfer.state,
        reference=transfer.reference,
        amount_minor=transfer.amount_minor,
        currency=transfer.currency,
        holder_name=recipient.holder_name,
        last4=recipient.last4,
        contract_title=contract_title,
        export_id=transfer.export_id,
        state_changed_at=transfer.resolved_at or transfer.exported_at or transfer.created_at,
    )


async def list_outgoing_transfers(
    uow: UnitOfWork, *, state: OutgoingState, page: PageRequest
) -> Page[OutgoingTransferSummary]:
    statement = (
        select(OutgoingTransfer, Contract.title)
        .join_from(OutgoingTransfer, IncomingTransfer)
        .outerjoin(EscrowTransaction, EscrowTransaction.id == IncomingTransfer.hold_id)
        .outerjoin(Contract, Contract.id == EscrowTransaction.contract_id)
        .where(OutgoingTransfer.state == state)
    )
    rows, next_cursor = await fetch_page(
        uow.session,
        statement,
        page,
        sort_keys=[OutgoingTransfer.created_at, OutgoingTransfer.id],
        descending=state is OutgoingState.PAID,
    )
    return Page(
        items=[build_outgoing_summary(uow, row.OutgoingTransfer, row.title) for row in rows],
        next_cursor=next_cursor,
    )


async def list_failed_settlements(uow: UnitOfWork, page: PageRequest) -> Page[FailedSettlement]:
    statement = (
        select(EscrowTransaction, Contract, OutgoingTransfer.failure_note)
        .join_from(EscrowTransaction, Contract)
        .outerjoin(OutgoingTransfer, OutgoingTransfer.id == EscrowTransaction.id)
        .where(is_outstanding_failure())
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[EscrowTransaction.id], descending=False
    )
    users = await load_user_summaries(uow, (user_id for row in rows for user_id in row.Contract.party_ids))
    settlements = [
        FailedSettlement(
            id=transaction.id,
            kind=transaction.kind,
            amount_minor=transaction.amount_minor,
            currency=transaction.currency,
            contract_title=contract.title,
            recipient=users[get_account_holder_id(contract, transaction)],
            failure_reason=transaction.failure_reason,
            failure_note=failure_note,
            attempt_number=transaction.attempt_number,
            retry_at=transaction.retry_at,
        )
        for transaction, contract, failure_note, *_ in rows
    ]
    return Page(items=settlements, next_cursor=next_cursor)
