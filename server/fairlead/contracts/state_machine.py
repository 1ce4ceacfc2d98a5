"""The contract state machine, as data. Every state change is one row of TRANSITIONS."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto

from fairlead.contracts.deadlines import calculate_employer_cancel_deadline
from fairlead.contracts.errors import ActionNotAllowedError
from fairlead.contracts.models import FUNDED_STATES, OFFER_STATES, Actor, Contract
from fairlead.contracts.models import ContractAction as Action
from fairlead.contracts.models import ContractState as State


class OfferRole(Enum):
    """A party, identified by its relation to the latest offer."""

    AUTHOR = auto()
    RECIPIENT = auto()


@dataclass(frozen=True)
class Transition:
    from_states: Collection[State]
    action: Action
    actors: Collection[Actor | OfferRole]
    to_state: State
    guard: Callable[[Contract, datetime], bool] | None = None


def can_employer_cancel(contract: Contract, now: datetime) -> bool:
    return now < calculate_employer_cancel_deadline(contract)


# A contract is created in PROPOSED. Actor.SYSTEM has at most one row per state: that state's timer.
TRANSITIONS = (
    Transition(OFFER_STATES, Action.COUNTER, [OfferRole.RECIPIENT], State.COUNTERED),
    Transition(OFFER_STATES, Action.ACCEPT, [OfferRole.RECIPIENT], State.ACCEPTED),
    Transition(OFFER_STATES, Action.DECLINE, [OfferRole.RECIPIENT], State.DECLINED),
    Transition(OFFER_STATES, Action.WITHDRAW, [OfferRole.AUTHOR], State.CANCELLED),
    Transition(OFFER_STATES, Action.EXPIRE, [Actor.SYSTEM], State.CANCELLED),
    Transition([State.ACCEPTED], Action.FUND, [Actor.EMPLOYER], State.FUNDED),
    Transition([State.ACCEPTED], Action.CANCEL, [Actor.EMPLOYER, Actor.CREW, Actor.SYSTEM], State.CANCELLED),
    Transition([State.FUNDED], Action.CANCEL, [Actor.CREW], State.REFUNDED),
    Transition([State.FUNDED], Action.CANCEL, [Actor.EMPLOYER], State.REFUNDED, guard=can_employer_cancel),
    Transition([State.FUNDED], Action.START, [Actor.SYSTEM], State.IN_PROGRESS),
    Transition([State.IN_PROGRESS], Action.SUBMIT, [Actor.CREW], State.SUBMITTED),
    Transition([State.SUBMITTED], Action.CONFIRM, [Actor.EMPLOYER, Actor.SYSTEM], State.COMPLETED),
    Transition(FUNDED_STATES, Action.DISPUTE, [Actor.EMPLOYER, Actor.CREW, Actor.STAFF], State.DISPUTED),
    Transition([State.IN_PROGRESS], Action.DISPUTE, [Actor.SYSTEM], State.DISPUTED),
    Transition([State.DISPUTED], Action.RELEASE, [Actor.STAFF], State.COMPLETED),
    Transition([State.DISPUTED], Action.REFUND, [Actor.STAFF], State.REFUNDED),
)

# The actor of each state's expected next action. FUNDED and the final states have none.
AWAITED_ACTORS: dict[State, Actor | OfferRole] = {
    State.PROPOSED: OfferRole.RECIPIENT,
    State.COUNTERED: OfferRole.RECIPIENT,
    State.ACCEPTED: Actor.EMPLOYER,
    State.IN_PROGRESS: Actor.CREW,
    State.SUBMITTED: Actor.EMPLOYER,
    State.DISPUTED: Actor.STAFF,
}


def resolve_actor(contract: Contract, actor: Actor | OfferRole) -> Actor:
    if actor is OfferRole.AUTHOR:
        return contract.get_actor(contract.offer_author_id)
    if actor is OfferRole.RECIPIENT:
        return contract.get_actor(contract.get_other_party_id(contract.offer_author_id))
    return actor


def get_allowed_transitions(contract: Contract, actor: Actor, now: datetime) -> dict[Action, State]:
    """Map each action that `actor` may perform on `contract` at `now` to the resulting state."""
    return {
        transition.action: transition.to_state
        for transition in TRANSITIONS
        if contract.state in transition.from_states
        and any(resolve_actor(contract, allowed_actor) is actor for allowed_actor in transition.actors)
        and (transition.guard is None or transition.guard(contract, now))
    }


def get_awaited_actor(contract: Contract) -> Actor | None:
    awaited_actor = AWAITED_ACTORS.get(contract.state)
    return resolve_actor(contract, awaited_actor) if awaited_actor else None


def get_timer_action(contract: Contract, now: datetime) -> Action:
    """Return the action that a passed `contract.deadline_at` triggers."""
    (action,) = get_allowed_transitions(contract, Actor.SYSTEM, now)
    return action


def require_transition(contract: Contract, action: Action, actor: Actor, now: datetime) -> State:
    """Return the state that `action` leads to, or raise if TRANSITIONS does not allow it."""
    to_state = get_allowed_transitions(contract, actor, now).get(action)
    if to_state is None:
        raise ActionNotAllowedError(
            f"action={action} by actor={actor} is not allowed in state={contract.state} "
            f"of contract_id={contract.id}"
        )
    return to_state
