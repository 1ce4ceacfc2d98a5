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
    PreviousAttempt,
    RecordedCredit,
)
from fairlead.banking.models import BankHold, IncomingTransfer, OutgoingState, OutgoingTransfer
from fairlead.banking.provider import get_cipher
from fairlead.banking.retries import get_approval_block_end
from fairlead.contracts.models import Contract
from fairlead.core.database import count_rows
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import SETTLEMENT_KINDS, EscrowTransaction, PayoutAccount, TransactionKind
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
        "in_review": OutgoingTransfer.state == OutgoingState.IN_REVIEW,
        "queued": OutgoingTransfer.state == OutgoingState.QUEUED,
        "exported": OutgoingTransfer.state == OutgoingState.EXPORTED,
        "failed": is_outstanding_failure(),
    }
    counts = [select(func.count()).where(condition).label(name) for name, condition in conditions.items()]
    return PaymentCounts.model_validate((await uow.session.execute(select(*counts))).one())


async def count_open_payment_tasks(uow: UnitOfWork) -> int:
    """A failed settlement counts only until its retry exists, so that one payment is one task."""
    counts = await count_payments(uow)
    delayed_count = await count_rows(uow.session, EscrowTransaction.retry_at.is_not(None))
    return counts.expected + counts.in_review + counts.queued + counts.exported + delayed_count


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


def build_previous_attempt(uow: UnitOfWork, attempt: OutgoingTransfer, staff_id: UUID) -> PreviousAttempt:
    return PreviousAttempt(
        reference=attempt.reference,
        last4=get_cipher(uow.runtime).decrypt_details(attempt.encrypted_recipient).last4,
        failure_note=attempt.failure_note,
        is_returned=attempt.return_credit_id is not None,
        approval_blocked_until=get_approval_block_end(attempt, staff_id, uow.now),
    )


def build_outgoing_summary(
    uow: UnitOfWork,
    transfer: OutgoingTransfer,
    contract_title: str | None,
    previous_attempt: PreviousAttempt | None,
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
        previous_attempt=previous_attempt,
    )


async def list_outgoing_transfers(
    uow: UnitOfWork, *, staff_id: UUID, state: OutgoingState, query: str, page: PageRequest
) -> Page[OutgoingTransferSummary]:
    """`query` matches the transfer's reference."""
    previous = aliased(OutgoingTransfer)
    statement = (
        select(OutgoingTransfer, Contract.title, previous)
        .join_from(
            OutgoingTransfer, IncomingTransfer, IncomingTransfer.id == OutgoingTransfer.incoming_transfer_id
        )
        .outerjoin(previous, previous.id == OutgoingTransfer.previous_attempt_id)
        .outerjoin(EscrowTransaction, EscrowTransaction.id == IncomingTransfer.hold_id)
        .outerjoin(Contract, Contract.id == EscrowTransaction.contract_id)
        .where(OutgoingTransfer.state == state)
    )
    if query:
        statement = statement.where(
            OutgoingTransfer.reference.contains(remove_separators(query), autoescape=True)
        )
    rows, next_cursor = await fetch_page(
        uow.session,
        statement,
        page,
        sort_keys=[OutgoingTransfer.created_at, OutgoingTransfer.id],
        descending=state is OutgoingState.PAID,
    )
    transfers = [
        build_outgoing_summary(
            uow, transfer, title, build_previous_attempt(uow, attempt, staff_id) if attempt else None
        )
        for transfer, title, attempt, *_ in rows
    ]
    return Page(items=transfers, next_cursor=next_cursor)


async def list_failed_settlements(uow: UnitOfWork, page: PageRequest) -> Page[FailedSettlement]:
    crew_has_account = exists().where(PayoutAccount.user_id == Contract.crew_id)
    statement = (
        select(EscrowTransaction, Contract, OutgoingTransfer.failure_note, crew_has_account)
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
            awaits_bank_details=transaction.kind is TransactionKind.RELEASE and not has_account,
        )
        for transaction, contract, failure_note, has_account, *_ in rows
    ]
    return Page(items=settlements, next_cursor=next_cursor)
