"""The actions on an accepted contract. Each locks the contract and applies a passed deadline first."""

from uuid import UUID

from sqlalchemy import select

from fairlead.contracts.access import has_party, has_suspended_party, lock_contract
from fairlead.contracts.announcements import emit_contract_update
from fairlead.contracts.deadlines import is_deadline_passed
from fairlead.contracts.errors import PartyUnavailableError
from fairlead.contracts.models import Actor, Contract, ContractAction, ContractState
from fairlead.contracts.payments import process_after_commit
from fairlead.contracts.state_machine import get_timer_action, require_transition
from fairlead.contracts.transitions import apply_transition
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.queries import has_pending_hold
from fairlead.escrow.service import expire_pending_hold, open_hold, open_refund, open_release


async def perform_action(uow: UnitOfWork, contract: Contract, action: ContractAction, actor: Actor) -> None:
    """Apply `action` to the locked `contract`, and start the escrow call that its new state needs."""
    await apply_transition(uow, contract, action, actor)
    if contract.state is ContractState.COMPLETED:
        process_after_commit(uow, await open_release(uow, contract))
    elif contract.state is ContractState.REFUNDED:
        process_after_commit(uow, await open_refund(uow, contract))
    elif contract.state is ContractState.CANCELLED and (hold := await expire_pending_hold(uow, contract)):
        process_after_commit(uow, hold)


async def apply_passed_deadline(uow: UnitOfWork, contract: Contract) -> None:
    """Fire the timer of the locked `contract` if it is due. A pending hold postpones it."""
    if is_deadline_passed(contract, uow.now) and not await uow.session.scalar(
        select(has_pending_hold(contract.id))
    ):
        await perform_action(uow, contract, get_timer_action(contract, uow.now), Actor.SYSTEM)


async def lock_current_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    """Lock a contract of `user_id`, in the state that it would have if the scheduler had just run."""
    contract = await lock_contract(uow, contract_id, has_party(user_id))
    await apply_passed_deadline(uow, contract)
    return contract


async def fund_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    """Open the hold, or retry the pending one. The contract becomes funded when that hold succeeds."""
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    require_transition(contract, ContractAction.FUND, contract.get_actor(user_id), uow.now)
    if await has_suspended_party(uow, contract):
        raise PartyUnavailableError(
            f"crew_id={contract.crew_id} is unavailable for contract_id={contract_id}"
        )
    emit_contract_update(uow, contract)
    process_after_commit(uow, await open_hold(uow, contract))
    return contract


async def cancel_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    await perform_action(uow, contract, ContractAction.CANCEL, contract.get_actor(user_id))
    return contract


async def submit_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    await perform_action(uow, contract, ContractAction.SUBMIT, contract.get_actor(user_id))
    return contract


async def confirm_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    await perform_action(uow, contract, ContractAction.CONFIRM, contract.get_actor(user_id))
    return contract
