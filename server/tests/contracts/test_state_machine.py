"""Every state, action and actor, through HTTP. The expectations are independent of the server's table."""

from itertools import product

import pytest

from fairlead.contracts.models import ContractState
from tests.contracts import factories
from tests.contracts.factories import fetch_contract, perform_action, send_action

ACTIONS = ["counter", "accept", "decline", "withdraw", "fund", "cancel", "submit", "confirm", "dispute"]
STAFF_ACTIONS = ["release", "refund"]

# (state, actor, action, expected state). The employer proposes, so the crew member counters.
ALLOWED_TRANSITIONS = [
    ("proposed", "crew", "counter", "countered"),
    ("proposed", "crew", "accept", "accepted"),
    ("proposed", "crew", "decline", "declined"),
    ("proposed", "employer", "withdraw", "cancelled"),
    ("countered", "employer", "counter", "countered"),
    ("countered", "employer", "accept", "accepted"),
    ("countered", "employer", "decline", "declined"),
    ("countered", "crew", "withdraw", "cancelled"),
    ("accepted", "employer", "fund", "funded"),
    ("accepted", "employer", "cancel", "cancelled"),
    ("accepted", "crew", "cancel", "cancelled"),
    ("funded", "employer", "cancel", "refunded"),
    ("funded", "crew", "cancel", "refunded"),
    ("funded", "employer", "dispute", "disputed"),
    ("funded", "crew", "dispute", "disputed"),
    ("in_progress", "crew", "submit", "submitted"),
    ("in_progress", "employer", "dispute", "disputed"),
    ("in_progress", "crew", "dispute", "disputed"),
    ("submitted", "employer", "confirm", "completed"),
    ("submitted", "employer", "dispute", "disputed"),
    ("submitted", "crew", "dispute", "disputed"),
    ("disputed", "staff", "release", "completed"),
    ("disputed", "staff", "refund", "refunded"),
]

# For each state: its factory, and the crew member's action that follows it, if any.
STATE_SETUPS = {
    "proposed": (factories.create_offer, None),
    "countered": (factories.create_offer, "counter"),
    "declined": (factories.create_offer, "decline"),
    "accepted": (factories.create_accepted_contract, None),
    "cancelled": (factories.create_accepted_contract, "cancel"),
    "funded": (factories.create_funded_contract, None),
    "refunded": (factories.create_funded_contract, "cancel"),
    "in_progress": (factories.create_started_contract, None),
    "submitted": (factories.create_submitted_contract, None),
    "completed": (factories.create_completed_contract, None),
    "disputed": (factories.create_disputed_contract, None),
}


@pytest.fixture
def clients(employer, crew, staff, unrelated_user):
    return {"employer": employer, "crew": crew, "staff": staff, "unrelated": unrelated_user}


async def create_contract(clients, state):
    create, crew_action = STATE_SETUPS[state]
    contract = await create(clients["employer"], clients["crew"])
    return await perform_action(clients["crew"], contract, crew_action) if crew_action else contract


def list_allowed_actions(state, actor):
    return [action for *key, action, _ in ALLOWED_TRANSITIONS if key == [state, actor]]


def get_expected_refusal_status(actor, action):
    if (actor == "staff") != (action in STAFF_ACTIONS):
        return 403
    return 404 if actor == "unrelated" else 409


@pytest.mark.parametrize(("state", "actor", "action", "expected_state"), ALLOWED_TRANSITIONS)
async def test_allowed_action_changes_state(clients, run_scheduler, state, actor, action, expected_state):
    contract = await create_contract(clients, state)

    await perform_action(clients[actor], contract, action)
    await run_scheduler()

    assert (await fetch_contract(clients["crew"], contract))["state"] == expected_state


@pytest.mark.parametrize("state", ContractState)
async def test_every_other_action_is_refused(clients, state):
    contract = await create_contract(clients, state)

    for actor, action in product(clients, ACTIONS + STAFF_ACTIONS):
        if action not in list_allowed_actions(state, actor):
            response = await send_action(clients[actor], contract, action)
            assert response.status_code == get_expected_refusal_status(actor, action), (actor, action)

    assert (await fetch_contract(clients["crew"], contract))["state"] == state


@pytest.mark.parametrize("state", ContractState)
async def test_detail_lists_allowed_actions_of_viewer(employer, crew, state):
    parties = {"employer": employer, "crew": crew}
    contract = await create_contract(parties, state)

    for actor, client in parties.items():
        assert (await fetch_contract(client, contract))["allowedActions"] == list_allowed_actions(
            state, actor
        )


@pytest.mark.parametrize(
    ("state", "expected_state"),
    [
        ("proposed", "cancelled"),
        ("countered", "cancelled"),
        ("declined", "declined"),
        ("accepted", "cancelled"),
        ("cancelled", "cancelled"),
        ("funded", "in_progress"),
        ("refunded", "refunded"),
        ("in_progress", "disputed"),
        ("submitted", "completed"),
        ("completed", "completed"),
        ("disputed", "disputed"),
    ],
)
async def test_scheduler_fires_timer_of_state(employer, crew, clock, run_scheduler, state, expected_state):
    contract = await create_contract({"employer": employer, "crew": crew}, state)
    clock.advance_time(days=20)

    await run_scheduler()

    assert await factories.read_stored_state(employer.runtime, contract) == expected_state
