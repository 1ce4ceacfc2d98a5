"""Selects the pending transactions that one scheduler run asks the provider about."""

from uuid import UUID

from sqlalchemy import or_, select, update

from fairlead.contracts.models import Contract
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work
from fairlead.escrow.models import EscrowTransaction, TransactionKind
from fairlead.escrow.queries import is_awaiting_bank_details
from fairlead.providers.escrow import TransferState

# Thousands of bank transfers can be pending for days, and polling them all would occupy the server.
POLL_BATCH_SIZE = 50


async def claim_pending_transaction_ids(runtime: Runtime) -> list[UUID]:
    """Return every unacknowledged or expired row and a batch of the least recently polled, oldest first."""
    async with begin_unit_of_work(runtime) as uow:
        pending = (
            select(EscrowTransaction.id)
            .join(Contract)
            .where(EscrowTransaction.state == TransferState.PENDING, ~is_awaiting_bank_details())
        )
        due_ids = await uow.session.scalars(
            pending.where(
                or_(EscrowTransaction.provider_ref.is_(None), EscrowTransaction.expires_at <= uow.now)
            )
        )
        batch = await uow.session.scalars(
            pending.order_by(EscrowTransaction.polled_at.nulls_first(), EscrowTransaction.id)
            .limit(POLL_BATCH_SIZE)
            .with_for_update(of=EscrowTransaction, skip_locked=True)
        )
        batch_ids = batch.all()
        await uow.session.execute(
            update(EscrowTransaction).where(EscrowTransaction.id.in_(batch_ids)).values(polled_at=uow.now)
        )
        return sorted({*due_ids, *batch_ids})


async def prioritize_pending_releases(uow: UnitOfWork, crew_id: UUID) -> None:
    """Put the pending releases of `crew_id` in the next batch."""
    await uow.session.execute(
        update(EscrowTransaction)
        .filter_by(kind=TransactionKind.RELEASE, state=TransferState.PENDING)
        .where(EscrowTransaction.contract_id.in_(select(Contract.id).filter_by(crew_id=crew_id)))
        .values(polled_at=None)
    )
