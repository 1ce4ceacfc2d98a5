"""The third step of an escrow call: the result is recorded while the caller holds the contract's lock."""

from datetime import timedelta

from sqlalchemy import select, update

from fairlead.contracts.models import Contract, ContractState
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import SETTLEMENT_KINDS, EscrowTransaction, TransactionKind
from fairlead.escrow.notices import notify_result
from fairlead.escrow.provider_calls import ProviderResponse
from fairlead.providers.escrow import FailureReason, TransferResult, TransferState

# The delay after the first, second and later failures of a settlement. The last one repeats.
RETRY_DELAYS = (timedelta(minutes=15), timedelta(hours=1), timedelta(hours=4), timedelta(hours=24))


def get_retry_delay(attempt_number: int) -> timedelta:
    return RETRY_DELAYS[min(attempt_number, len(RETRY_DELAYS)) - 1]


def apply_result(transaction: EscrowTransaction, result: TransferResult) -> None:
    transaction.state = result.state
    transaction.provider_ref = result.provider_ref
    transaction.failure_reason = result.failure_reason
    transaction.instructions = result.instructions.model_dump() if result.instructions else None


def build_fee(contract: Contract, release: EscrowTransaction) -> EscrowTransaction:
    return EscrowTransaction(
        contract_id=contract.id,
        kind=TransactionKind.FEE,
        state=TransferState.SUCCEEDED,
        amount_minor=contract.amount_minor - release.amount_minor,
        currency=release.currency,
        provider_ref=release.provider_ref,
        created_at=release.resolved_at,
        resolved_at=release.resolved_at,
    )


async def record_result(
    uow: UnitOfWork, contract: Contract, response: ProviderResponse
) -> EscrowTransaction | None:
    """Return the row if `response` changed it. A row is returned as succeeded or failed only once."""
    transaction = await uow.session.scalar(
        select(EscrowTransaction)
        .filter_by(id=response.transaction_id, state=TransferState.PENDING)
        .with_for_update()
    )
    if transaction is None:
        return None

    transaction.timed_out = response.result is None
    if response.result is not None:
        apply_result(transaction, response.result)
    if transaction.state is TransferState.PENDING:
        return transaction if uow.session.is_modified(transaction) else None

    transaction.resolved_at = uow.now
    if transaction.failure_reason is FailureReason.EXPIRED and contract.state is ContractState.CANCELLED:
        transaction.failure_reason = FailureReason.CANCELLED
    if transaction.state is TransferState.FAILED and transaction.kind in SETTLEMENT_KINDS:
        transaction.retry_at = uow.now + get_retry_delay(transaction.attempt_number)
    if transaction.state is TransferState.SUCCEEDED and transaction.kind is TransactionKind.RELEASE:
        uow.session.add(build_fee(contract, transaction))
    await notify_result(uow, contract, transaction)
    return transaction


async def record_return(uow: UnitOfWork, contract: Contract, settlement: EscrowTransaction) -> None:
    """Fail `settlement`, whose money came back, and its fee, so that the balance is the whole amount again.

    `settlement` can still be pending. Failing it makes `record_result` ignore a success that is under way.
    """
    await uow.session.execute(
        update(EscrowTransaction)
        .where(
            EscrowTransaction.contract_id == contract.id,
            EscrowTransaction.kind.in_([settlement.kind, TransactionKind.FEE]),
            EscrowTransaction.state != TransferState.FAILED,
        )
        .values(
            state=TransferState.FAILED,
            failure_reason=FailureReason.RETURNED,
            timed_out=False,
            resolved_at=uow.now,
        )
    )
    await uow.session.refresh(settlement)
    await notify_result(uow, contract, settlement)
