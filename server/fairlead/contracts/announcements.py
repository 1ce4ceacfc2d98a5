"""Publishes a transition to the timeline, the chat, the parties' sockets and their notifications."""

from fairlead.chat.service import post_offer_message, post_system_message
from fairlead.contracts.deadlines import is_submitted_early
from fairlead.contracts.models import (
    OFFER_STATES,
    Actor,
    Contract,
    ContractAction,
    ContractEvent,
    ContractState,
)
from fairlead.contracts.notices import EVENT_NOTICES, EventCode, notify_party
from fairlead.contracts.schemas import ContractUpdate
from fairlead.core.unit_of_work import UnitOfWork

OFFER_EVENT_CODES = {
    ContractAction.PROPOSE: EventCode.PROPOSED,
    ContractAction.COUNTER: EventCode.COUNTERED,
    ContractAction.ACCEPT: EventCode.ACCEPTED,
    ContractAction.DECLINE: EventCode.DECLINED,
    ContractAction.WITHDRAW: EventCode.WITHDRAWN,
    ContractAction.EXPIRE: EventCode.EXPIRED,
}
DEFAULT_EVENT_CODES = {
    **OFFER_EVENT_CODES,
    ContractAction.FUND: EventCode.FUNDED,
    ContractAction.CANCEL: EventCode.CANCELLED,
    ContractAction.START: EventCode.STARTED,
    ContractAction.SUBMIT: EventCode.SUBMITTED,
    ContractAction.CONFIRM: EventCode.CONFIRMED,
    ContractAction.DISPUTE: EventCode.DISPUTED,
    ContractAction.RELEASE: EventCode.RELEASED,
    ContractAction.REFUND: EventCode.REFUNDED,
}


def get_event_code(contract: Contract, action: ContractAction, actor: Actor) -> EventCode:
    match action:
        case ContractAction.CANCEL if actor is Actor.SYSTEM:
            return EventCode.NOT_FUNDED
        case ContractAction.CANCEL if contract.state is ContractState.REFUNDED:
            return EventCode.CANCELLED_WITH_REFUND
        case ContractAction.SUBMIT if is_submitted_early(contract):
            return EventCode.SUBMITTED_EARLY
        case ContractAction.CONFIRM if actor is Actor.SYSTEM:
            return EventCode.AUTO_COMPLETED
        case ContractAction.DISPUTE if actor in (Actor.SYSTEM, Actor.STAFF):
            return EventCode.ESCALATED
        case _:
            return DEFAULT_EVENT_CODES[action]


def emit_contract_update(uow: UnitOfWork, contract: Contract, event: str = "contract:update") -> None:
    uow.emit_event(contract.party_ids, event, ContractUpdate.model_validate(contract))


async def post_chat_message(uow: UnitOfWork, contract: Contract, actor: Actor, code: EventCode) -> None:
    if contract.state in OFFER_STATES:
        await post_offer_message(
            uow,
            sender_id=contract.offer_author_id,
            recipient_id=contract.get_other_party_id(contract.offer_author_id),
            contract_id=contract.id,
            version=contract.version,
        )
    else:
        await post_system_message(
            uow,
            participant_ids=contract.party_ids,
            actor_id=contract.get_party_id(actor),
            contract_id=contract.id,
            version=contract.version,
            code=code,
        )


async def announce_transition(
    uow: UnitOfWork, contract: Contract, action: ContractAction, actor: Actor
) -> None:
    uow.session.add(
        ContractEvent(
            contract_id=contract.id,
            action=action,
            actor=actor,
            state=contract.state,
            version=contract.version,
            created_at=uow.now,
        )
    )
    code = get_event_code(contract, action, actor)
    emit_contract_update(uow, contract, "offer:update" if action in OFFER_EVENT_CODES else "contract:update")
    await post_chat_message(uow, contract, actor, code)
    for party_id in contract.party_ids:
        # Funding completes later than the employer's request, so its actor is notified too.
        if contract.get_actor(party_id) is not actor or action is ContractAction.FUND:
            await notify_party(uow, contract, party_id, EVENT_NOTICES[code])
