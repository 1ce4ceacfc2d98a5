"""Contracts as one of their parties sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from fairlead.contracts.access import get_contract, has_party, lock_contracts
from fairlead.contracts.deadlines import (
    calculate_employer_cancel_deadline,
    is_deadline_passed,
    is_submitted_early,
)
from fairlead.contracts.history import load_dispute, load_offers, load_timeline
from fairlead.contracts.models import (
    FUNDED_STATES,
    OFFER_STATES,
    RENEWABLE_STATES,
    Contract,
    ContractAction,
    ContractState,
)
from fairlead.contracts.schemas import ContractDetail, ContractFields, ContractGroup, ContractSummary
from fairlead.contracts.service import apply_passed_deadline
from fairlead.contracts.state_machine import get_allowed_transitions, get_awaited_actor
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import PayoutAccount
from fairlead.escrow.queries import load_transaction_summaries
from fairlead.organizations.service import load_organization_summaries
from fairlead.profiles.summaries import load_user_summaries
from fairlead.providers.escrow import TransferState

GROUP_STATES = {
    ContractGroup.OFFERS: OFFER_STATES,
    ContractGroup.ACTIVE: (ContractState.ACCEPTED, *FUNDED_STATES, ContractState.DISPUTED),
    ContractGroup.PAST: (
        ContractState.COMPLETED,
        ContractState.REFUNDED,
        ContractState.DECLINED,
        ContractState.CANCELLED,
    ),
}


async def refresh_overdue_contracts(uow: UnitOfWork, contracts: Sequence[Contract]) -> None:
    """Apply passed deadlines to `contracts` in place. A read takes no lock while none has passed."""
    overdue_ids = [contract.id for contract in contracts if is_deadline_passed(contract, uow.now)]
    if overdue_ids:
        for contract in await lock_contracts(uow, Contract.id.in_(overdue_ids)):
            await apply_passed_deadline(uow, contract)


async def build_summaries(
    uow: UnitOfWork, contracts: Sequence[Contract], viewer_id: UUID
) -> list[ContractSummary]:
    users = await load_user_summaries(uow, (contract.get_other_party_id(viewer_id) for contract in contracts))
    organizations = await load_organization_summaries(
        uow, (contract.organization_id for contract in contracts)
    )
    return [
        ContractSummary(
            **dict(ContractFields.model_validate(contract)),
            organization=organizations.get(contract.organization_id),
            other_party=users[contract.get_other_party_id(viewer_id)],
            viewer_role=contract.get_actor(viewer_id),
            awaited_actor=get_awaited_actor(contract),
        )
        for contract in contracts
    ]


async def build_detail(uow: UnitOfWork, contract: Contract, viewer_id: UUID) -> ContractDetail:
    (summary,) = await build_summaries(uow, [contract], viewer_id)
    timeline = await load_timeline(uow, contract.id)
    transactions = (await load_transaction_summaries(uow, [contract.id], viewer_id=viewer_id))[contract.id]

    allowed_transitions = get_allowed_transitions(contract, summary.viewer_role, uow.now)
    if any(transaction.state is TransferState.PENDING for transaction in transactions):
        allowed_transitions.pop(ContractAction.FUND, None)
    was_disputed = any(entry.state is ContractState.DISPUTED for entry in timeline)
    is_crew = viewer_id == contract.crew_id

    return ContractDetail(
        **dict(summary),
        previous_contract_id=contract.previous_contract_id,
        time_zone=contract.time_zone,
        part_time=not contract.blocks_dates,
        submitted_early=is_submitted_early(contract),
        employer_cancel_deadline_at=calculate_employer_cancel_deadline(contract),
        allowed_actions=list(allowed_transitions),
        can_renew=contract.state in RENEWABLE_STATES,
        needs_payout_account=is_crew and await uow.session.get(PayoutAccount, viewer_id) is None,
        offers=await load_offers(uow, contract.id),
        timeline=timeline,
        transactions=transactions,
        dispute=await load_dispute(uow, contract.id) if was_disputed else None,
    )


async def get_contract_detail(uow: UnitOfWork, *, viewer_id: UUID, contract_id: UUID) -> ContractDetail:
    contract = await get_contract(uow, user_id=viewer_id, contract_id=contract_id)
    await refresh_overdue_contracts(uow, [contract])
    return await build_detail(uow, contract, viewer_id)


async def list_contracts(
    uow: UnitOfWork, *, viewer_id: UUID, group: ContractGroup | None, page: PageRequest
) -> Page[ContractSummary]:
    statement = select(Contract).where(has_party(viewer_id))
    if group:
        statement = statement.where(Contract.state.in_(GROUP_STATES[group]))
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Contract.state_changed_at, Contract.id]
    )
    contracts = [row.Contract for row in rows]
    await refresh_overdue_contracts(uow, contracts)
    return Page(items=await build_summaries(uow, contracts, viewer_id), next_cursor=next_cursor)
