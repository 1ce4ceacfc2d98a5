from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from fairlead.contracts.models import Contract
from fairlead.core.database import is_among
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, PayoutAccount, TransactionKind
from fairlead.escrow.schemas import TransactionStatus, TransactionSummary
from fairlead.providers.escrow import TransferInstructions, TransferState


def has_pending_hold(contract_id: Any) -> ColumnElement[bool]:
    """Return the SQL condition for `contract_id`, a value or a column."""
    return exists().where(
        EscrowTransaction.contract_id == contract_id,
        EscrowTransaction.kind == TransactionKind.HOLD,
        EscrowTransaction.state == TransferState.PENDING,
    )


def is_awaiting_bank_details() -> ColumnElement[bool]:
    """Return the SQL condition for an EscrowTransaction that is joined to its Contract."""
    return and_(
        EscrowTransaction.kind == TransactionKind.RELEASE,
        EscrowTransaction.state == TransferState.PENDING,
        EscrowTransaction.provider_ref.is_(None),
        ~exists().where(PayoutAccount.user_id == Contract.crew_id),
    )


def get_account_holder_id(contract: Contract, transaction: EscrowTransaction) -> UUID:
    """Return the party whose bank account sends or receives the money of `transaction`."""
    return contract.crew_id if transaction.kind is TransactionKind.RELEASE else contract.employer_id


def get_status(transaction: EscrowTransaction, *, awaits_bank_details: bool) -> TransactionStatus:
    if awaits_bank_details:
        return TransactionStatus.AWAITING_BANK_DETAILS
    if transaction.instructions:
        return TransactionStatus.AWAITING_TRANSFER
    if transaction.timed_out:
        return TransactionStatus.TIMED_OUT
    return TransactionStatus(transaction.state)


async def load_transaction_summaries(
    uow: UnitOfWork, contract_ids: Iterable[UUID], *, viewer_id: UUID
) -> defaultdict[UUID, list[TransactionSummary]]:
    """Load each contract's transactions, oldest first. The caller has checked the viewer's access."""
    rows = await uow.session.execute(
        select(EscrowTransaction, Contract.employer_id, is_awaiting_bank_details())
        .join(Contract)
        .where(is_among(Contract.id, set(contract_ids)))
        .order_by(EscrowTransaction.id)
    )
    summaries = defaultdict(list)
    for transaction, employer_id, awaits_bank_details in rows:
        instructions = transaction.instructions if viewer_id == employer_id else None
        summaries[transaction.contract_id].append(
            TransactionSummary(
                id=transaction.id,
                kind=transaction.kind,
                state=transaction.state,
                status=get_status(transaction, awaits_bank_details=awaits_bank_details),
                amount_minor=transaction.amount_minor,
                currency=transaction.currency,
                failure_reason=transaction.failure_reason,
                instructions=TransferInstructions.model_validate(instructions) if instructions else None,
                created_at=transaction.created_at,
                expires_at=transaction.expires_at,
                resolved_at=transaction.resolved_at,
                retry_at=transaction.retry_at,
            )
        )
    return summaries
