"""A dispute freezes a contract's escrow until staff release or refund it."""

from uuid import UUID

from fairlead.applications.service import mark_application_declined
from fairlead.audit.service import record_audit_entry
from fairlead.contracts.access import has_party, lock_contract, lock_contracts
from fairlead.contracts.announcements import emit_contract_update
from fairlead.contracts.errors import ActionNotAllowedError, OwnDisputeError, StatementExistsError
from fairlead.contracts.models import (
    FUNDED_STATES,
    Actor,
    Contract,
    ContractAction,
    ContractState,
    Dispute,
    DisputeStatement,
)
from fairlead.contracts.notices import STATEMENT_NOTICE, notify_party
from fairlead.contracts.schemas import Resolution
from fairlead.contracts.service import apply_passed_deadline, lock_current_contract, perform_action
from fairlead.core.unit_of_work import UnitOfWork


def add_statement(uow: UnitOfWork, contract: Contract, *, author_id: UUID, text: str) -> None:
    uow.session.add(
        DisputeStatement(contract_id=contract.id, author_id=author_id, text=text, created_at=uow.now)
    )


async def dispute_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, statement: str) -> Contract:
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    await perform_action(uow, contract, ContractAction.DISPUTE, contract.get_actor(user_id))
    add_statement(uow, contract, author_id=user_id, text=statement)
    return contract


async def reply_to_dispute(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, statement: str) -> Contract:
    """Add the one statement of a party that did not open the dispute."""
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    if contract.state is not ContractState.DISPUTED:
        raise ActionNotAllowedError(
            f"contract_id={contract_id} in state={contract.state} has no open dispute"
        )
    if await uow.session.get(DisputeStatement, (contract_id, user_id)):
        raise StatementExistsError(f"user_id={user_id} already has a statement on contract_id={contract_id}")
    add_statement(uow, contract, author_id=user_id, text=statement)
    emit_contract_update(uow, contract)
    await notify_party(uow, contract, contract.get_other_party_id(user_id), STATEMENT_NOTICE)
    return contract


async def resolve_dispute(
    uow: UnitOfWork, *, staff_id: UUID, contract_id: UUID, resolution: Resolution, note: str
) -> None:
    contract = await lock_contract(uow, contract_id)
    if staff_id in contract.party_ids:
        raise OwnDisputeError(f"staff_id={staff_id} is a party to contract_id={contract_id}")
    await perform_action(uow, contract, resolution, Actor.STAFF)
    if resolution is ContractAction.REFUND and contract.job_id and not contract.is_renewal:
        # The job reopens, and must not list this crew member as a candidate to replace themselves.
        await mark_application_declined(uow, job_id=contract.job_id, crew_id=contract.crew_id)

    dispute = await uow.session.get_one(Dispute, contract_id)
    dispute.resolved_at = uow.now
    dispute.resolution_note = note
    record_audit_entry(
        uow,
        staff_id=staff_id,
        action=f"dispute.{resolution}",
        target_id=contract_id,
        subject_id=contract.crew_id if resolution is ContractAction.RELEASE else contract.employer_id,
        note=note,
    )


async def dispute_contracts_of_suspended_user(uow: UnitOfWork, *, user_id: UUID) -> None:
    # An accepted contract is locked too, so that a concurrent hold result waits for the suspension.
    locked_states = (ContractState.ACCEPTED, *FUNDED_STATES)
    for contract in await lock_contracts(uow, has_party(user_id), Contract.state.in_(locked_states)):
        await apply_passed_deadline(uow, contract)
        if contract.state in FUNDED_STATES:
            await perform_action(uow, contract, ContractAction.DISPUTE, Actor.STAFF)
