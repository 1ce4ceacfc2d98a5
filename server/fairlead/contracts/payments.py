"""Moves a contract's money in three steps, so that a crash between any two loses nothing.

1. With the contract locked, insert a pending escrow transaction.
2. After the commit, call the provider, with that row's id as the idempotency key.
3. Lock the contract again, record the result and apply it.
"""

from functools import partial
from uuid import UUID

from fairlead.contracts.access import has_suspended_party, lock_contract
from fairlead.contracts.announcements import emit_contract_update
from fairlead.contracts.deadlines import is_deadline_passed
from fairlead.contracts.models import Actor, Contract, ContractAction, ContractState
from fairlead.contracts.transitions import apply_transition
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work
from fairlead.escrow.models import EscrowTransaction, TransactionKind
from fairlead.escrow.provider_calls import call_provider
from fairlead.escrow.results import record_result
from fairlead.escrow.service import open_refund
from fairlead.providers.escrow import TransferState


def process_after_commit(uow: UnitOfWork, transaction: EscrowTransaction) -> None:
    uow.run_after_commit(partial(process_escrow_transaction, uow.runtime, transaction.id))


async def apply_succeeded_hold(uow: UnitOfWork, contract: Contract) -> None:
    if contract.state is ContractState.CANCELLED:
        process_after_commit(uow, await open_refund(uow, contract))
        return
    await apply_transition(uow, contract, ContractAction.FUND, Actor.EMPLOYER)
    if await has_suspended_party(uow, contract):
        await apply_transition(uow, contract, ContractAction.DISPUTE, Actor.STAFF)
    elif is_deadline_passed(contract, uow.now):
        await apply_transition(uow, contract, ContractAction.START, Actor.SYSTEM)


async def process_escrow_transaction(runtime: Runtime, transaction_id: UUID) -> None:
    """Run steps 2 and 3. Repeated and concurrent calls apply a result once."""
    response = await call_provider(runtime, transaction_id)
    if response is None:
        return
    async with begin_unit_of_work(runtime) as uow:
        contract = await lock_contract(uow, response.contract_id)
        transaction = await record_result(uow, contract, response)
        if transaction is None:
            return
        if transaction.kind is TransactionKind.HOLD and transaction.state is TransferState.SUCCEEDED:
            await apply_succeeded_hold(uow, contract)
        emit_contract_update(uow, contract)
