from uuid import uuid4

from dev.seed.chat import seed_message
from dev.seed.context import SeedContext
from dev.seed.contract_steps import DEFAULT_TERMS, SeedContract, seed_contract
from dev.seed.past_contracts import PAST_CONTRACTS
from fairlead.contracts.disputes import dispute_contract, reply_to_dispute
from fairlead.contracts.models import ContractState as State
from fairlead.contracts.offers import counter_offer, propose_offer
from fairlead.contracts.schemas import CounterInput, ProposalInput, TermsInput
from fairlead.core.money import Currency, RateUnit

# In chronological order, so that each chat is too.
CONTRACTS = {
    "maya_wash": SeedContract("tom", "halcyon", "maya", "Wash-down dayworker", -160, -157, 15000),
    "sipho_season": SeedContract("hugo", "corvina", "sipho", "Relief bosun", -150, -141, 26000),
    "maya_polish": SeedContract("margaux", "yard", "maya", "Hull polishing", -129, -125, 18000),
    "luca_charter": SeedContract("ines", "vesper", "luca", "Charter chef", -120, -114, 38000),
    "callum_watermaker": SeedContract("tom", "halcyon", "callum", "Watermaker repair", -118, -116, 34000),
    "maya_show": SeedContract(
        "dana", "agency", "maya", "Show crew", -112, -110, 22000, currency=Currency.USD
    ),
    "wes_show": SeedContract("dana", "agency", "wes", "Show crew", -112, -108, 20000, currency=Currency.USD),
    "maya_relief": SeedContract("tom", "halcyon", "maya", "Relief deckhand", -99, -94, 20000),
    "sipho_yard": SeedContract("margaux", "yard", "sipho", "Haul-out lead", -90, -86, 25000),
    "callum_service": SeedContract("hugo", "corvina", "callum", "Generator service", -80, -78, 36000),
    "maya_crossing": SeedContract("freya", "tern", "maya", "Regatta deckhand", -72, -63, 17000),
    "elodie_fairing": SeedContract("margaux", "yard", "elodie", "Fairing and paint", -66, -57, 21000),
    "sipho_teak": SeedContract("tom", "halcyon", "sipho", "Teak and varnish", -58, -53, 24000),
    "noor_charter": SeedContract("ines", "vesper", "noor", "Charter stew", -52, -46, 19000),
    "luca_owner": SeedContract("tom", "halcyon", "luca", "Chef, owner’s trip", -47, -43, 40000),
    "maya_refit": SeedContract("ines", "vesper", "maya", "Refit deckhand", -42, -35, 15300),
    "teo_festival": SeedContract("ines", "vesper", "teo", "Tender driver", -33, -29, 25000),
    "maya_delivery": SeedContract("freya", "tern", "maya", "Delivery from Palma", -27, -24, 22000),
    "amara_delivery": SeedContract("freya", "tern", "amara", "Delivery from Palma", -27, -24, 22000),
    "teo_transfers": SeedContract("tom", "halcyon", "teo", "Guest transfers", -25, -20, 24000),
    "refunded": SeedContract("margaux", "yard", "maya", "Antifouling", -19, -17, 17000, State.REFUNDED),
    "sipho_rig": SeedContract("freya", "tern", "sipho", "Rig check", -18, -16, 26000),
    "declined": SeedContract("tom", "halcyon", "callum", "Relief engineer", -15, -9, 28000, State.DECLINED),
    "cancelled": SeedContract("tom", "halcyon", "amara", "Passage crew", -13, -12, 20000, State.CANCELLED),
    "ben_daywork": SeedContract("tom", "halcyon", "ben", "Deck daywork", -11, -10, 15000),
    "completed": SeedContract("hugo", "corvina", "maya", "Deck daywork", -9, -7, 18000),
    "submitted": SeedContract(
        "tom", "halcyon", "maya", "Pre-charter deckhand", -6, -2, 20000, State.SUBMITTED
    ),
    "disputed": SeedContract("hugo", "corvina", "teo", "Tender driver", -6, -3, 24000, State.SUBMITTED),
    "unanswered": SeedContract("tom", "halcyon", "sean", "Tender repair", -4, -2, 30000, State.IN_PROGRESS),
    "in_progress": SeedContract("tom", "halcyon", "sipho", "Relief bosun", -1, 3, 26000, State.IN_PROGRESS),
    "accepted": SeedContract("tom", "halcyon", "noor", "Turnaround stew", 4, 6, 18000, State.ACCEPTED),
    "proposed": SeedContract("tom", "halcyon", "marta", "Crew cook", 8, 11, 25000, State.PROPOSED),
    "funded": SeedContract("freya", "tern", "maya", "Sea-trial deckhand", 21, 23, 20000, State.FUNDED),
}

# (sender key, recipient key, day, hour, body), sent before each dispute opens.
DISPUTE_MESSAGES = [
    ("hugo", "teo", -3, 18, "Where were you this afternoon? We had guests waiting on the beach."),
    ("teo", "hugo", -3, 19, "The mate stood me down at noon, when the engine alarm went off again."),
    ("hugo", "teo", -3, 20, "Nobody told me that. I can’t sign off four full days."),
    ("sean", "tom", -2, 15, "Still no sign of the impeller kit. Do you want me to keep waiting?"),
    ("tom", "sean", -2, 16, "No, leave it. We’ll settle up once the tender is running."),
]

# (contract key, author key, day, text). The first statement on a contract opens its dispute.
STATEMENTS = [
    (
        "disputed",
        "hugo",
        -2,
        "Teo left at noon on the last day and we had to hire a water taxi for the guests. "
        "I’m happy to pay for the days he worked, but not for all four.",
    ),
    (
        "disputed",
        "teo",
        -1,
        "The mate sent me home at noon because the tender’s engine alarm kept going off. "
        "I offered to stay on board and was told there was no need.",
    ),
    (
        "unanswered",
        "sean",
        -1,
        "The parts never arrived, so I couldn’t finish the repair. I was on the dock all three days.",
    ),
]


async def seed_disputes(context: SeedContext) -> None:
    for sender_key, recipient_key, day, hour, body in DISPUTE_MESSAGES:
        context.set_local_time(day, hour, 5)
        await seed_message(context, sender_key, recipient_key, body)

    disputed_keys = set()
    for key, author_key, day, text in STATEMENTS:
        add_statement = reply_to_dispute if key in disputed_keys else dispute_contract
        disputed_keys.add(key)
        context.set_local_time(day, 10, 15)
        async with context.begin_unit_of_work() as uow:
            await add_statement(
                uow, user_id=context.users[author_key], contract_id=context.contracts[key], statement=text
            )


def build_charter_terms(context: SeedContext, *, rate_minor: int, end_day: int) -> TermsInput:
    return TermsInput(
        start_date=context.get_date(1),
        end_date=context.get_date(end_day),
        rate_minor=rate_minor,
        rate_unit=RateUnit.DAY,
        currency=Currency.EUR,
        terms=DEFAULT_TERMS,
    )


async def seed_counter_offer(context: SeedContext) -> None:
    maya_id, tom_id = context.users["maya"], context.users["tom"]
    proposal = ProposalInput(
        client_id=uuid4(),
        recipient_id=tom_id,
        job_id=context.jobs["charter_deckhand"],
        **dict(build_charter_terms(context, rate_minor=22000, end_day=4)),
    )
    context.set_time_ago(minutes=40)
    async with context.begin_unit_of_work() as uow:
        contract = await propose_offer(uow, user_id=maya_id, details=proposal)

    counter = CounterInput(version=1, **dict(build_charter_terms(context, rate_minor=20000, end_day=5)))
    context.set_time_ago(minutes=3)
    await seed_message(context, "tom", "maya", "I can stretch to €200 if you stay for the guest drop-off.")
    async with context.begin_unit_of_work() as uow:
        await counter_offer(uow, user_id=tom_id, contract_id=contract.id, details=counter)
    context.contracts["countered"] = contract.id


async def seed_contracts(context: SeedContext) -> None:
    for key, seed in (PAST_CONTRACTS | CONTRACTS).items():
        context.contracts[key] = await seed_contract(context, seed)
    await seed_disputes(context)
    await seed_counter_offer(context)
