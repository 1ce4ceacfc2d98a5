"""The first step of an escrow call: a pending row, inserted while the caller holds the contract's lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from fairlead.contracts.models import Contract
from fairlead.core.errors import ConflictError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import SETTLEMENT_KINDS, EscrowTransaction, TransactionKind
from fairlead.providers.escrow import TransferState

HOLD_TTL = timedelta(days=5)


class EscrowNotFundedError(ConflictError):
    code = "escrow_not_funded"


class EscrowAlreadySettledError(ConflictError):
    code = "escrow_already_settled"


async def find_active_transaction(
    uow: UnitOfWork, contract_id: UUID, *kinds: TransactionKind
) -> EscrowTransaction | None:
    """Return the contract's pending or succeeded row of one of `kinds`."""
    return await uow.session.scalar(
        select(EscrowTransaction).where(
            EscrowTransaction.contract_id == contract_id,
            EscrowTransaction.kind.in_(kinds),
            EscrowTransaction.state != TransferState.FAILED,
        )
    )


async def insert_transaction(
    uow: UnitOfWork, contract: Contract, kind: TransactionKind, amount_minor: int
) -> EscrowTransaction:
    transaction = EscrowTransaction(
        contract_id=contract.id,
        kind=kind,
        amount_minor=amount_minor,
        currency=contract.currency,
        created_at=uow.now,
        expires_at=uow.now + HOLD_TTL if kind is TransactionKind.HOLD else None,
    )
    uow.session.add(transaction)
    await uow.session.flush()
    return transaction


async def open_hold(uow: UnitOfWork, contract: Contract) -> EscrowTransaction:
    """Return the contract's pending or succeeded hold, inserting a pending one if it has none."""
    hold = await find_active_transaction(uow, contract.id, TransactionKind.HOLD)
    return hold or await insert_transaction(uow, contract, TransactionKind.HOLD, contract.amount_minor)


async def expire_pending_hold(uow: UnitOfWork, contract: Contract) -> EscrowTransaction | None:
    """Return the contract's pending hold, if any, after making its next provider call a cancellation."""
    hold = await find_active_transaction(uow, contract.id, TransactionKind.HOLD)
    if hold is None or hold.state is not TransferState.PENDING:
        return None
    hold.expires_at = uow.now
    hold.instructions = None
    return hold


async def open_settlement(
    uow: UnitOfWork, contract: Contract, kind: TransactionKind, amount_minor: int
) -> EscrowTransaction:
    hold = await find_active_transaction(uow, contract.id, TransactionKind.HOLD)
    if hold is None or hold.state is not TransferState.SUCCEEDED:
        raise EscrowNotFundedError(f"contract_id={contract.id} has no succeeded hold")
    settlement = await find_active_transaction(uow, contract.id, *SETTLEMENT_KINDS)
    if settlement is not None and settlement.kind is not kind:
        raise EscrowAlreadySettledError(f"contract_id={contract.id} already has a {settlement.kind}")
    return settlement or await insert_transaction(uow, contract, kind, amount_minor)


async def open_release(uow: UnitOfWork, contract: Contract) -> EscrowTransaction:
    """Return the contract's pending or succeeded release, inserting a pending one if it has none."""
    return await open_settlement(uow, contract, TransactionKind.RELEASE, contract.payout_minor)


async def open_refund(uow: UnitOfWork, contract: Contract) -> EscrowTransaction:
    """Return the contract's pending or succeeded refund, inserting a pending one if it has none."""
    return await open_settlement(uow, contract, TransactionKind.REFUND, contract.amount_minor)


async def retry_settlement(uow: UnitOfWork, failed: EscrowTransaction) -> EscrowTransaction:
    """Repeat the locked row `failed` as a new pending row, which has a new idempotency key."""
    failed.retry_at = None
    retry = await find_active_transaction(uow, failed.contract_id, *SETTLEMENT_KINDS)
    if retry is None:
        contract = await uow.session.get_one(Contract, failed.contract_id)
        retry = await insert_transaction(uow, contract, failed.kind, failed.amount_minor)
        retry.attempt_number = failed.attempt_number + 1
    return retry
