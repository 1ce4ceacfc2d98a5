"""Takes one seeded contract through its states, with the clock set to the time of each step."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from dev.seed.context import TIME_ZONE, SeedContext
from fairlead.contracts.models import ContractState as State
from fairlead.contracts.offers import accept_offer, decline_offer, propose_offer
from fairlead.contracts.schemas import ProposalInput
from fairlead.contracts.service import (
    cancel_contract,
    confirm_contract,
    fund_contract,
    lock_current_contract,
    submit_contract,
)
from fairlead.contracts.tasks import reconcile_pending_transactions
from fairlead.core.money import Currency, RateUnit

DEFAULT_TERMS = "08:00–17:00, lunch aboard"

# The states that a contract passes through after PROPOSED, for each state in which a seed can leave it.
PATHS = {
    State.PROPOSED: [],
    State.DECLINED: [State.DECLINED],
    State.ACCEPTED: [State.ACCEPTED],
    State.CANCELLED: [State.ACCEPTED, State.CANCELLED],
    State.FUNDED: [State.ACCEPTED, State.FUNDED],
    State.REFUNDED: [State.ACCEPTED, State.FUNDED, State.REFUNDED],
    State.IN_PROGRESS: [State.ACCEPTED, State.FUNDED, State.IN_PROGRESS],
    State.SUBMITTED: [State.ACCEPTED, State.FUNDED, State.IN_PROGRESS, State.SUBMITTED],
    State.COMPLETED: [State.ACCEPTED, State.FUNDED, State.IN_PROGRESS, State.SUBMITTED, State.COMPLETED],
}


@dataclass(frozen=True)
class SeedContract:
    """The parties and the organization are seed keys. Days count from today."""

    employer: str
    organization: str
    crew: str
    title: str
    start_day: int
    end_day: int
    day_rate_minor: int
    state: State = State.COMPLETED
    currency: Currency = Currency.EUR

    @property
    def offer_day(self) -> int:
        return min(self.start_day - 3, -1)


def get_step_time(seed: SeedContract, state: State) -> tuple[int, int, int]:
    """Return the day, hour and minute at which `seed` enters `state`."""
    return {
        State.PROPOSED: (seed.offer_day, 9, 38),
        State.ACCEPTED: (seed.offer_day, 9, 44),
        State.FUNDED: (seed.offer_day, 11, 20),
        State.IN_PROGRESS: (seed.start_day, 0, 1),
        State.SUBMITTED: (seed.end_day, 17, 0),
        State.COMPLETED: (seed.end_day + 1, 9, 10),
    }.get(state, (seed.offer_day, 16, 5))


async def advance_contract(context: SeedContext, seed: SeedContract, contract_id: UUID, state: State) -> None:
    employer_id, crew_id = context.users[seed.employer], context.users[seed.crew]
    context.set_local_time(*get_step_time(seed, state))
    async with context.begin_unit_of_work() as uow:
        match state:
            case State.ACCEPTED:
                await accept_offer(uow, user_id=crew_id, contract_id=contract_id, version=1)
            case State.DECLINED:
                await decline_offer(uow, user_id=crew_id, contract_id=contract_id, version=1)
            case State.FUNDED:
                await fund_contract(uow, user_id=employer_id, contract_id=contract_id)
            case State.CANCELLED | State.REFUNDED:
                await cancel_contract(uow, user_id=employer_id, contract_id=contract_id)
            case State.IN_PROGRESS:
                # Locking applies the start deadline, which has just passed.
                await lock_current_contract(uow, user_id=crew_id, contract_id=contract_id)
            case State.SUBMITTED:
                await submit_contract(uow, user_id=crew_id, contract_id=contract_id)
            case State.COMPLETED:
                await confirm_contract(uow, user_id=employer_id, contract_id=contract_id)
    if state in (State.FUNDED, State.REFUNDED, State.COMPLETED):
        await reconcile_pending_transactions(context.environment.runtime)


async def seed_contract(context: SeedContext, seed: SeedContract) -> UUID:
    details = ProposalInput(
        client_id=uuid4(),
        recipient_id=context.users[seed.crew],
        organization_id=context.organizations[seed.organization],
        title=seed.title,
        time_zone=TIME_ZONE,
        start_date=context.get_date(seed.start_day),
        end_date=context.get_date(seed.end_day),
        rate_minor=seed.day_rate_minor,
        rate_unit=RateUnit.DAY,
        currency=seed.currency,
        terms=DEFAULT_TERMS,
    )
    context.set_local_time(*get_step_time(seed, State.PROPOSED))
    async with context.begin_unit_of_work() as uow:
        contract = await propose_offer(uow, user_id=context.users[seed.employer], details=details)
    for state in PATHS[seed.state]:
        await advance_contract(context, seed, contract.id, state)
    return contract.id
