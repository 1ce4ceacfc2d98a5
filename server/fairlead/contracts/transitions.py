"""Applies one transition to a locked contract, with every effect except escrow transactions."""

from datetime import datetime

from fairlead.contracts.announcements import announce_transition
from fairlead.contracts.deadlines import (
    calculate_deadline,
    calculate_next_reminder,
    calculate_renewal_reminder,
)
from fairlead.contracts.models import (
    Actor,
    CancelReason,
    Contract,
    ContractAction,
    ContractState,
    Dispute,
    DisputeCause,
)
from fairlead.contracts.state_machine import require_transition
from fairlead.core.money import RateUnit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.service import return_position, take_position
from fairlead.rewards.service import award_job_completion

CANCEL_REASONS = {
    (ContractAction.WITHDRAW, Actor.EMPLOYER): CancelReason.WITHDRAWN,
    (ContractAction.WITHDRAW, Actor.CREW): CancelReason.WITHDRAWN,
    (ContractAction.EXPIRE, Actor.SYSTEM): CancelReason.EXPIRED,
    (ContractAction.CANCEL, Actor.SYSTEM): CancelReason.NOT_FUNDED,
    (ContractAction.CANCEL, Actor.EMPLOYER): CancelReason.BY_EMPLOYER,
    (ContractAction.CANCEL, Actor.CREW): CancelReason.BY_CREW,
}
DISPUTE_CAUSES = {
    Actor.EMPLOYER: DisputeCause.BY_EMPLOYER,
    Actor.CREW: DisputeCause.BY_CREW,
    Actor.SYSTEM: DisputeCause.ABANDONED,
    Actor.STAFF: DisputeCause.SUSPENSION,
}


def enter_state(contract: Contract, state: ContractState, now: datetime) -> None:
    """Set `contract.state` and restart its timer and reminders."""
    contract.state = state
    contract.state_changed_at = now
    contract.deadline_at = calculate_deadline(contract)
    contract.reminder_at = calculate_next_reminder(contract, now)


async def update_position(uow: UnitOfWork, contract: Contract) -> None:
    """Take a position of the job at acceptance, and return it at a cancellation or a refund."""
    if contract.job_id is None or contract.is_renewal:
        return
    if contract.state is ContractState.ACCEPTED:
        await take_position(uow, contract.job_id)
        contract.holds_position = True
    elif contract.holds_position and contract.state in (ContractState.CANCELLED, ContractState.REFUNDED):
        await return_position(uow, contract.job_id)
        contract.holds_position = False


async def apply_transition(uow: UnitOfWork, contract: Contract, action: ContractAction, actor: Actor) -> None:
    enter_state(contract, require_transition(contract, action, actor, uow.now), uow.now)
    contract.cancel_reason = CANCEL_REASONS.get((action, actor))
    match contract.state:
        case ContractState.FUNDED:
            contract.funded_at = uow.now
            if contract.rate_unit is RateUnit.MONTH:
                contract.renewal_reminder_at = calculate_renewal_reminder(contract)
        case ContractState.SUBMITTED:
            contract.submitted_at = uow.now
        case ContractState.COMPLETED:
            contract.completed_at = uow.now
        case ContractState.DISPUTED:
            uow.session.add(Dispute(contract_id=contract.id, cause=DISPUTE_CAUSES[actor], opened_at=uow.now))

    # These lock the job, the conversation and the profile, in the order that every feature uses.
    await update_position(uow, contract)
    await announce_transition(uow, contract, action, actor)
    if contract.state is ContractState.COMPLETED:
        await award_job_completion(uow, crew_id=contract.crew_id, contract_id=contract.id)
