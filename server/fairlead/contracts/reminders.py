from sqlalchemy import exists, select

from fairlead.contracts.deadlines import calculate_next_reminder
from fairlead.contracts.models import FUNDED_STATES, Contract, ContractState
from fairlead.contracts.notices import DEADLINE_REMINDERS, RENEWAL_REMINDER, notify_party
from fairlead.contracts.state_machine import get_awaited_actor
from fairlead.core.unit_of_work import UnitOfWork

UNFULFILLED_STATES = (ContractState.DECLINED, ContractState.CANCELLED, ContractState.REFUNDED)


async def send_deadline_reminder(uow: UnitOfWork, contract: Contract) -> None:
    """Remind the awaited party, or both parties if neither is awaited."""
    contract.reminder_at = calculate_next_reminder(contract, uow.now)
    awaited_party_id = contract.get_party_id(get_awaited_actor(contract))
    for party_id in [awaited_party_id] if awaited_party_id else contract.party_ids:
        await notify_party(uow, contract, party_id, DEADLINE_REMINDERS[contract.state])


async def send_renewal_reminder(uow: UnitOfWork, contract: Contract) -> None:
    contract.renewal_reminder_at = None
    has_renewal = exists().where(
        Contract.previous_contract_id == contract.id, Contract.state.not_in(UNFULFILLED_STATES)
    )
    if contract.state in FUNDED_STATES and not await uow.session.scalar(select(has_renewal)):
        for party_id in contract.party_ids:
            await notify_party(uow, contract, party_id, RENEWAL_REMINDER)
